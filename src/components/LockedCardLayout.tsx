import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../theme/layout';
import { AppText } from './AppText';
import { CheckRing } from './CheckRing';
import { SegmentedProgress } from './SegmentedProgress';

type LockedSummaryProps = {
  category: string;
  title: string;
  countdown: ReactNode;
  doneCount: number;
  taskCount: number;
};

/** The upper part of a locked decision's card. */
export function LockedSummary({
  category,
  title,
  countdown,
  doneCount,
  taskCount,
}: LockedSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={[styles.row, styles.topRow]}>
        <AppText variant="caption" color="captionText">
          {category}
        </AppText>
        {countdown}
      </View>
      <AppText variant="heading" numberOfLines={3}>
        {title}
      </AppText>
      {taskCount > 0 && (
        <View style={[styles.row, styles.progressRow]}>
          <SegmentedProgress
            completedCount={doneCount}
            totalCount={taskCount}
          />
          <AppText
            variant="caption"
            weight="medium"
            color="captionText"
          >{`${doneCount}/${taskCount}`}</AppText>
        </View>
      )}
    </View>
  );
}

/** The lower part of a locked decision's card: its next task. */
export function NextTaskLine({
  isChecked,
  children,
}: PropsWithChildren<{ isChecked: boolean }>) {
  return (
    <View style={[styles.row, styles.taskLine]}>
      <CheckRing isChecked={isChecked} />
      <AppText variant="small" numberOfLines={2} style={styles.taskTitle}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  topRow: { justifyContent: 'space-between', flexWrap: 'wrap' },
  progressRow: { marginTop: 2 },
  taskLine: {
    minHeight: LAYOUT.minTargetSize,
    paddingVertical: 8,
    marginBottom: -10,
  },
  taskTitle: { flex: 1 },
});
