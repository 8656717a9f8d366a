import type { TextStyle } from 'react-native';

// Each name is both the font's PostScript name (iOS) and its file name (Android).
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  serif: 'Newsreader-Medium',
};

export type FontWeight = 'regular' | 'medium' | 'semiBold';

export const TEXT_STYLES = {
  display: {
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 36,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 28,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 21, lineHeight: 26 },
  statistic: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 32,
    lineHeight: 36,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large type grows less with the system text size, as the platforms' own titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_STYLES[variant];
  if (fontSize >= TEXT_STYLES.title.fontSize) {
    return 1.4;
  }
  return variant === 'heading' ? 1.7 : 2;
}
