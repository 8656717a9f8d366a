import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { LAYOUT, createSurface } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** When given, the chip is a radio button. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({ label, onPress, icon, isSelected, style }: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'actionText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="small"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

type ChipGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
  /** Stretches the chips to fill the row. */
  isStretched?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: ChipGroupProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    chip: {
      ...createSurface(colors),
      minHeight: LAYOUT.minTargetSize,
      minWidth: LAYOUT.minTargetSize,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 15,
      borderRadius: LAYOUT.capsuleRadius,
    },
    selected: {
      backgroundColor: colors.actionBackground,
      borderColor: colors.actionBackground,
    },
    label: { flexShrink: 1 },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    stretched: { flexGrow: 1, paddingHorizontal: 6 },
  });
}
