import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import { MAX_TASK_COUNT } from '../../domain/decision';
import { useDispatch } from '../../hooks/useDispatch';
import type { Decision, Task } from '../../types/records';
import { DRAG_DELAY_MS, TaskRow } from './TaskRow';

/** The pan starts just after a row's long press, so it blocks neither scrolling nor the back swipe. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 50;

type TaskListProps = {
  decision: Decision;
  onEdit(task: Task): void;
  onDelete(task: Task): void;
  onToggle(task: Task): void;
};

export function TaskList({
  decision,
  onEdit,
  onDelete,
  onToggle,
}: TaskListProps) {
  const dispatch = useDispatch();
  // A dropped row must stay where it is while its mutation is being stored.
  const [reorderedTasks, setReorderedTasks] = useState<Task[] | null>(null);
  const tasks = reorderedTasks ?? decision.tasks;
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS),
    [],
  );

  async function moveTask(fromIndex: number, toIndex: number) {
    const nextTasks = reorderItems(tasks, fromIndex, toIndex);
    setReorderedTasks(nextTasks);
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${tasks.length}`,
    );
    await dispatch({
      type: 'reorderTasks',
      decisionId: decision.id,
      taskIds: nextTasks.map(task => task.id),
    });
    setReorderedTasks(null);
  }

  return (
    <NestedReorderableList
      data={tasks}
      keyExtractor={task => task.id}
      initialNumToRender={MAX_TASK_COUNT}
      scrollEnabled={false}
      panGesture={panGesture}
      shouldUpdateActiveItem
      onReorder={({ from, to }) => moveTask(from, to)}
      renderItem={({ item, index }) => (
        <TaskRow
          task={item}
          decision={decision}
          index={index}
          onEdit={() => onEdit(item)}
          onDelete={() => onDelete(item)}
          onToggle={() => onToggle(item)}
          onMove={toIndex => moveTask(index, toIndex)}
        />
      )}
    />
  );
}
