import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { CheckRing } from '../../components/CheckRing';
import { showToast } from '../../components/toastStore';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useThemedStyles } from '../../context/ThemeContext';
import { formatTaskSchedule } from '../../domain/schedule';
import { getOpenTaskLimitError } from '../../domain/tasks';
import { useClock } from '../../hooks/useClock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Colors } from '../../theme/colors';
import { LAYOUT } from '../../theme/layout';
import type { Decision, Task } from '../../types/records';
import { ScheduleControl } from '../schedule/ScheduleControl';

export const DRAG_DELAY_MS = 350;
/** A longer title takes the row's full width, with Schedule below it. */
const MAX_INLINE_TITLE_LENGTH = 60;

type TaskRowProps = {
  task: Task;
  decision: Decision;
  index: number;
  onEdit(): void;
  onDelete(): void;
  onToggle(): void;
  onMove(toIndex: number): void;
};

export function TaskRow({
  task,
  decision,
  index,
  onEdit,
  onDelete,
  onToggle,
  onMove,
}: TaskRowProps) {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isCrowded =
    useIsNarrow() || task.title.length > MAX_INLINE_TITLE_LENGTH;
  const isStacked = isCrowded && task.scheduledAt === null;
  const schedule = useClock(now =>
    task.done ? null : formatTaskSchedule(task, now),
  );

  const actions = [
    index > 0 && { label: 'Move up', run: () => onMove(index - 1) },
    index < decision.tasks.length - 1 && {
      label: 'Move down',
      run: () => onMove(index + 1),
    },
    { label: 'Delete', run: onDelete },
  ].filter(action => action !== false);

  function toggleDone() {
    const limitError = task.done && getOpenTaskLimitError(decision);
    if (limitError) {
      showToast({ message: limitError });
    } else {
      onToggle();
    }
  }

  return (
    <View style={[styles.cell, isDragged && styles.dragged]}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.done}
          onPress={toggleDone}
          style={styles.checkbox}
        >
          <CheckRing isChecked={task.done} />
        </Touchable>
        <View style={[styles.body, !isStacked && styles.row]}>
          <Touchable
            aria-label={[`Edit ${task.title}`, schedule]
              .filter(Boolean)
              .join(', ')}
            accessibilityActions={actions.map(({ label }) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions
                .find(({ label }) => label === nativeEvent.actionName)
                ?.run()
            }
            onPress={onEdit}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={() => {
              haptics.trigger('impact');
              startDrag();
            }}
            style={[styles.texts, !isStacked && styles.body]}
          >
            <TaskTitle task={task} />
            {schedule !== null && (
              <AppText variant="caption" color="captionText">
                {schedule}
              </AppText>
            )}
          </Touchable>
          {!task.done && (
            <View style={isStacked && styles.secondLine}>
              <ScheduleControl task={task} deadline={decision.deadline} />
            </View>
          )}
        </View>
      </View>
      <Divider />
    </View>
  );
}

export function TaskTitle({ task }: { task: Task }) {
  const styles = useThemedStyles(createStyles);
  return (
    <AppText
      color={task.done ? 'captionText' : 'text'}
      selectable={false}
      style={task.done && styles.doneTitle}
    >
      {task.title}
    </AppText>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    cell: { paddingHorizontal: LAYOUT.cardPadding },
    dragged: { backgroundColor: colors.controlBackground },
    row: { flexDirection: 'row', alignItems: 'center' },
    // The target extends over the card's padding.
    checkbox: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      marginLeft: -LAYOUT.cardPadding,
      paddingLeft: LAYOUT.cardPadding,
      paddingRight: LAYOUT.gap,
    },
    body: { flex: 1 },
    texts: {
      minHeight: LAYOUT.rowHeight,
      justifyContent: 'center',
      paddingVertical: 9,
      paddingRight: 8,
    },
    secondLine: {
      alignItems: 'flex-start',
      marginTop: -12,
      paddingBottom: 4,
      pointerEvents: 'box-none',
    },
    doneTitle: { textDecorationLine: 'line-through' },
  });
}
