import type { ViewStyle } from 'react-native';
import type { Colors } from './colors';

export const LAYOUT = {
  screenMargin: 16,
  /** The inset that aligns bare text with the text-like edge of a rounded card. */
  textInset: 4,
  gap: 12,
  cardRadius: 22,
  cardPadding: 16,
  capsuleRadius: 999,
  rowHeight: 54,
  buttonHeight: 54,
  headerButtonSize: 48,
  tabBarHeight: 60,
  minTargetSize: 44,
  maxContentWidth: 600,
};

/** Centers content, within the screen margins, at no more than the tablet width. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: LAYOUT.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: LAYOUT.screenMargin,
} satisfies ViewStyle;

export const FLOATING_SHADOW = {
  boxShadow: '0 2px 12px rgba(0, 0, 0, 0.06)',
} satisfies ViewStyle;

/** The fill and outline of cards and outlined controls. */
export function createSurface(colors: Colors) {
  return {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.divider,
  } satisfies ViewStyle;
}
