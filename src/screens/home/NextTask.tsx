import { useEffect, useState } from 'react';
import { NextTaskLine } from '../../components/LockedCardLayout';
import { Touchable } from '../../components/Touchable';
import { useSetTaskDone } from '../../hooks/useSetTaskDone';
import type { Decision } from '../../types/records';

const CONFIRMATION_MS = 900;

/** The first open task. Once ticked it stays briefly, so a double tap cannot tick the next. */
export function NextTask({ decision }: { decision: Decision }) {
  const setTaskDone = useSetTaskDone();
  // A new object for each press, so that each press restarts the timer.
  const [lastPress, setLastPress] = useState<{ taskId: string } | null>(null);

  useEffect(() => {
    if (lastPress) {
      const timer = setTimeout(() => setLastPress(null), CONFIRMATION_MS);
      return () => clearTimeout(timer);
    }
  }, [lastPress]);

  const task = decision.tasks.find(
    ({ id, done }) => id === lastPress?.taskId || !done,
  );
  if (!task) {
    return null;
  }
  return (
    <Touchable
      key={task.id}
      role="checkbox"
      aria-checked={task.done}
      onPress={() => {
        setLastPress({ taskId: task.id });
        setTaskDone(task, !task.done);
      }}
    >
      <NextTaskLine isChecked={task.done}>{task.title}</NextTaskLine>
    </Touchable>
  );
}
