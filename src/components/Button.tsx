import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { ColorName, Colors } from '../theme/colors';
import { LAYOUT, createSurface } from '../theme/layout';
import { getMaxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'actionText',
  secondary: 'text',
  plain: 'secondaryText',
  destructive: 'errorText',
} satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Blocks presses while the action runs. Say so in `label`, as in "Sending…". */
  isBusy?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  maxFontSizeMultiplier = getMaxFontScale('body'),
  style,
}: ButtonProps) {
  const styles = useThemedStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        isBusy && styles.busy,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText
        variant={isCompact ? 'small' : 'body'}
        weight="semiBold"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      minHeight: LAYOUT.buttonHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: 22,
      paddingVertical: 8,
      borderRadius: LAYOUT.capsuleRadius,
    },
    compact: { minHeight: LAYOUT.minTargetSize, paddingHorizontal: 16 },
    primary: { backgroundColor: colors.actionBackground },
    secondary: createSurface(colors),
    plain: { minHeight: LAYOUT.minTargetSize },
    destructive: { backgroundColor: colors.errorBackground },
    disabled: { opacity: 0.35 },
    busy: { opacity: 0.7 },
    label: { flexShrink: 1 },
  });
}
