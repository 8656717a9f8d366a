import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TONES, type Tone } from '../theme/colors';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

/** An inline notice, which screen readers announce, with an optional next step. */
export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const { text, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={text} />
      <AppText
        variant="small"
        weight="medium"
        color={text}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="small"
            weight="semiBold"
            color={text}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 18,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: LAYOUT.minTargetSize,
    minWidth: LAYOUT.minTargetSize,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
