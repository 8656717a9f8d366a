import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { TOAST_DURATION_MS, showToast } from '../../components/toastStore';
import { useDispatch } from '../../hooks/useDispatch';
import type { Decision, Task } from '../../types/records';

type PendingDeletion = { task: Task; endUndoPeriod(): void };

/**
 * Deletes tasks with Undo. A deleted task is missing from the returned `decision` at once; its
 * mutation is enqueued when Undo expires, the screen is left, or `commitDeletion` is called.
 */
export function useTaskDeletion(storedDecision: Decision) {
  const dispatch = useDispatch();
  const [hiddenIds, setHiddenIds] = useState<readonly string[]>([]);
  const pendingRef = useRef<PendingDeletion | null>(null);

  const finishDeletion = useCallback(
    async (action: 'commit' | 'undo') => {
      if (!pendingRef.current) {
        return;
      }
      const { task, endUndoPeriod } = pendingRef.current;
      pendingRef.current = null;
      endUndoPeriod();
      if (action === 'commit') {
        await dispatch({
          type: 'deleteTask',
          decisionId: task.decisionId,
          taskId: task.id,
        });
      }
      setHiddenIds(ids => ids.filter(id => id !== task.id));
    },
    [dispatch],
  );

  const commitDeletion = useCallback(() => {
    finishDeletion('commit');
  }, [finishDeletion]);

  useFocusEffect(useCallback(() => commitDeletion, [commitDeletion]));

  function deleteTask(task: Task): void {
    if (pendingRef.current?.task.id === task.id) {
      return;
    }
    commitDeletion();
    setHiddenIds(ids => [...ids, task.id]);
    const timer = setTimeout(commitDeletion, TOAST_DURATION_MS);
    const hideToast = showToast({
      message: 'Task deleted',
      action: { label: 'Undo', onPress: () => finishDeletion('undo') },
    });
    pendingRef.current = {
      task,
      endUndoPeriod() {
        clearTimeout(timer);
        hideToast();
      },
    };
  }

  const decision = useMemo(
    () => ({
      ...storedDecision,
      tasks: storedDecision.tasks.filter(({ id }) => !hiddenIds.includes(id)),
    }),
    [storedDecision, hiddenIds],
  );

  return { decision, deleteTask, commitDeletion };
}
