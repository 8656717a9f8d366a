import { useEffect } from 'react';
import { showToast } from '../components/toastStore';
import { hasTrackedEvent } from '../domain/schedule';
import { useCalendarSync } from '../hooks/useCalendarSync';
import { useForegroundCount } from '../hooks/useForegroundCount';
import { useLocalState } from '../hooks/useLocalState';
import { useDecisions } from '../hooks/useRecords';
import type { Decision, Task } from '../types/records';

function hasTrackedEvents(decision: Decision): boolean {
  return decision.tasks.some(task => hasTrackedEvent(task, decision));
}

function reportDeletedEvents(tasks: Task[]): void {
  const openTaskCount = tasks.filter(task => !task.done).length;
  if (openTaskCount > 0) {
    showToast({
      message:
        openTaskCount === 1
          ? 'An event was deleted from your calendar, so its task is no longer scheduled.'
          : `${openTaskCount} events were deleted from your calendar, so their tasks are no longer scheduled.`,
    });
  }
}

/** Reconciles events and tasks when a task changes, and on return from other apps. */
export function CalendarLifecycle() {
  const calendarSync = useCalendarSync();
  const decisions = useDecisions(hasTrackedEvents);
  const isPullComplete = useLocalState(state => state.position.isComplete);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (isPullComplete) {
      calendarSync
        .reconcile(decisions.map(({ id }) => id))
        // The links are kept after a failure, so the next run repeats the work.
        .then(reportDeletedEvents, () => {});
    }
  }, [calendarSync, decisions, isPullComplete, foregroundCount]);

  return null;
}
