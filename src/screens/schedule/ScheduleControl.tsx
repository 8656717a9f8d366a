import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LAYOUT } from '../../theme/layout';
import type { Task } from '../../types/records';
import { ScheduleSheet } from './ScheduleSheet';
import { useScheduleSheet } from './useScheduleSheet';

type ScheduleControlProps = { task: Task; deadline: string | null };

/** The trailing control of an open task's row, with the sheet that it opens. */
export function ScheduleControl({ task, deadline }: ScheduleControlProps) {
  const sheet = useScheduleSheet(task);
  const isScheduled = task.scheduledAt !== null;
  return (
    <>
      <Touchable
        aria-label={`${isScheduled ? 'Reschedule' : 'Schedule'} ${task.title}`}
        disabled={sheet.isOpening}
        onPress={sheet.open}
        style={styles.target}
      >
        {isScheduled ? (
          <Icon name="calendar-check" size={20} />
        ) : (
          <Badge label="Schedule" />
        )}
      </Touchable>
      <ScheduleSheet task={task} deadline={deadline} sheet={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: LAYOUT.minTargetSize,
    minHeight: LAYOUT.minTargetSize,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
