import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useThemedStyles } from '../../../context/ThemeContext';
import type { Colors } from '../../../theme/colors';
import type { ReadonlyObservable } from '../../../utils/observable';
import { createCapsule } from '../composer/layout';
import type { MeterReadings } from './useVoiceInput';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;
/** The RMS amplitude of loud speech. */
const FULL_SCALE_LEVEL = 0.25;

/** The elapsed time and the latest levels of a recording. */
export function LevelMeter({
  readings,
}: {
  readings: ReadonlyObservable<MeterReadings>;
}) {
  const styles = useThemedStyles(createStyles);
  const { levels, elapsedMs } = useSyncExternalStore(
    readings.subscribe,
    readings.get,
  );
  return (
    <View style={styles.capsule}>
      <View style={styles.indicator} />
      <AppText role="timer" variant="small" weight="medium" style={styles.time}>
        {formatDuration(elapsedMs)}
      </AppText>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: getBarHeight(level) }]}
          />
        ))}
      </View>
    </View>
  );
}

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getBarHeight(level: number): number {
  const fraction = Math.sqrt(Math.min(1, level / FULL_SCALE_LEVEL));
  return Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    capsule: {
      ...createCapsule(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
    },
    indicator: {
      width: 9,
      height: 9,
      borderRadius: 5,
      backgroundColor: colors.errorText,
    },
    time: { fontVariant: ['tabular-nums'] },
    bars: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 2,
      overflow: 'hidden',
    },
    bar: { width: 3, borderRadius: 2, backgroundColor: colors.text },
  });
}
