import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TONES, type Tone } from '../theme/colors';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { text, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText
        variant="caption"
        weight="semiBold"
        color={text}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: LAYOUT.capsuleRadius,
  },
});
