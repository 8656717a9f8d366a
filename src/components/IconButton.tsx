import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { FLOATING_SHADOW, LAYOUT, createSurface } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'floating' | 'primary' | 'plain';
  size?: number;
  isDisabled?: boolean;
};

const ICON_COLORS = {
  floating: 'text',
  primary: 'actionText',
  plain: 'captionText',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  size = LAYOUT.headerButtonSize,
  isDisabled,
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.circle,
        styles[variant],
        isDisabled && styles.disabled,
        { width: size, height: size },
      ]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: LAYOUT.capsuleRadius,
    },
    floating: { ...createSurface(colors), ...FLOATING_SHADOW },
    primary: { backgroundColor: colors.actionBackground },
    plain: {},
    disabled: { opacity: 0.35 },
  });
}
