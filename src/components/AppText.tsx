import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_STYLES,
  type TextVariant,
  getMaxFontScale,
} from '../theme/typography';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
