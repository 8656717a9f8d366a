import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TONES, type Tone } from '../theme/colors';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** With large text the action wraps below, so that the message keeps this width. */
const MIN_MESSAGE_WIDTH = 84;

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
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={text} />
      <View style={styles.body}>
        <AppText
          variant="small"
          weight="medium"
          color={text}
          style={[styles.message, { flexBasis }]}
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: LAYOUT.minTargetSize,
    minWidth: LAYOUT.minTargetSize,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
