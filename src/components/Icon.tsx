import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
