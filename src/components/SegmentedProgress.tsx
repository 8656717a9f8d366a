import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';

type SegmentedProgressProps = { completedCount: number; totalCount: number };

/** Decorative: show the counts as text beside it. */
export function SegmentedProgress({
  completedCount,
  totalCount,
}: SegmentedProgressProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={[styles.track, totalCount > 12 && styles.dense]}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    track: { flexGrow: 1, flexDirection: 'row', gap: 3 },
    dense: { gap: 1 },
    segment: {
      flex: 1,
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.progressTrack,
    },
    completed: { backgroundColor: colors.actionBackground },
  });
}
