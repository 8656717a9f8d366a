import { v5 as deriveUuid } from 'uuid';
import type { Decision, MutationOf } from '../types/records';
import {
  type LockedDecision,
  MAX_OPEN_TASK_COUNT,
  MAX_TASK_COUNT,
  countDoneTasks,
  wasEverLocked,
} from './decision';

const RELOCK_SUGGESTION_THRESHOLD = 3;

function countOpenTasks(decision: Decision): number {
  return decision.tasks.length - countDoneTasks(decision);
}

/** Returns how many tasks can still be added to `decision`. */
function getTaskCapacity(decision: Decision): number {
  return Math.max(
    0,
    Math.min(
      MAX_OPEN_TASK_COUNT - countOpenTasks(decision),
      MAX_TASK_COUNT - decision.tasks.length,
    ),
  );
}

/** Returns why no further task can be open, or null when one can. */
export function getOpenTaskLimitError(decision: Decision): string | null {
  return countOpenTasks(decision) >= MAX_OPEN_TASK_COUNT
    ? `${MAX_OPEN_TASK_COUNT} open tasks is the limit. Finish or delete one first.`
    : null;
}

/** Returns why no task can be added, or null when one can. */
export function getTaskLimitError(decision: Decision): string | null {
  return decision.tasks.length >= MAX_TASK_COUNT
    ? `A decision holds ${MAX_TASK_COUNT} tasks. Delete one first.`
    : getOpenTaskLimitError(decision);
}

/** `decision` is the state before the lock. */
export function shouldSuggestTasks(decision: Decision): boolean {
  return (
    !wasEverLocked(decision) ||
    countOpenTasks(decision) < RELOCK_SUGGESTION_THRESHOLD
  );
}

/**
 * Returns the mutations that add `titles` as tasks, without repeating an existing title. Their
 * ids derive from `lockId` and the index, so a lock receives its suggestions only once.
 */
export function buildSuggestedTaskMutations(
  decision: LockedDecision,
  titles: readonly string[],
): Omit<MutationOf<'createTask'>, 'occurredAt'>[] {
  const { lockId, tasks } = decision;
  const mutations = titles.map((title, index) => ({
    type: 'createTask' as const,
    id: deriveUuid(`mutation/${index}`, lockId),
    decisionId: decision.id,
    taskId: deriveUuid(`task/${index}`, lockId),
    title,
  }));
  const existingIds = new Set(tasks.map(task => task.id));
  if (mutations.some(({ taskId }) => existingIds.has(taskId))) {
    return [];
  }
  const existingTitles = new Set(tasks.map(task => task.title.toLowerCase()));
  return mutations
    .filter(({ title }) => !existingTitles.has(title.toLowerCase()))
    .slice(0, getTaskCapacity(decision));
}
