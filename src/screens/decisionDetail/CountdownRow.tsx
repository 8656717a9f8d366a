import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { getDeadlineInstant } from '../../domain/deadline';
import type { LockedDecision } from '../../domain/decision';
import { useClock } from '../../hooks/useClock';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { TONES } from '../../theme/colors';
import { formatDate, formatDay } from '../../utils/formatting';

const RING_SIZE = 64;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** The ring shows the share of the time from the lock to the deadline that remains. */
export function CountdownRow({ decision }: { decision: LockedDecision }) {
  const { colors } = useTheme();
  const { text, urgency, tone } = useCountdown(decision.deadline);
  const isNarrow = useIsNarrow();
  const instant = getDeadlineInstant(decision.deadline);
  const arcLength = useClock(now => {
    const totalMs = instant.getTime() - Date.parse(decision.lockedAt);
    const share = (instant.getTime() - now) / Math.max(totalMs, 1);
    return Math.ceil(Math.min(Math.max(share, 0), 1) * CIRCUMFERENCE);
  });
  const color = urgency === 'normal' ? 'text' : TONES[tone].text;
  const trackColor =
    urgency === 'normal' ? 'progressTrack' : TONES[tone].background;

  return (
    <View accessible style={styles.row}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
          <Circle {...CIRCLE} stroke={colors[trackColor]} />
          {arcLength > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
            />
          )}
        </Svg>
        <Icon
          name={urgency === 'overdue' ? 'lock-alert' : 'lock'}
          color={color}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="statistic"
          color={color}
          style={isNarrow && styles.narrowText}
        >
          {text}
        </AppText>
        <AppText variant="caption" color="captionText">
          {`${formatDay(instant, 'withWeekday')}, ${formatDate(
            instant,
            'time',
          )}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 16,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  narrowText: { fontSize: 25, lineHeight: 30 },
  texts: { flex: 1, gap: 2 },
});
