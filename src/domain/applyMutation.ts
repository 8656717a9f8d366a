import type {
  Decision,
  Mutation,
  MutationOf,
  Task,
  User,
} from '../types/records';
import { isDeadlineAllowed } from './deadline';
import {
  MAX_TASK_COUNT,
  isLocked,
  isUndecided,
  wasEverLocked,
} from './decision';

export type Records = {
  user: User | null;
  decisions: ReadonlyMap<string, Decision>;
};

export type DecisionMutation = Extract<Mutation, { decisionId: string }>;

type ChangeRejection =
  | 'stale_lock'
  | 'invalid_status'
  | 'invalid_deadline'
  | 'task_not_found'
  | 'task_exists'
  | 'task_limit_exceeded';

type Change = Decision | ChangeRejection;

/** Returns `records` with `mutations` applied in order, skipping those the server would reject. */
export function applyMutations(
  records: Records,
  mutations: readonly Mutation[],
): Records {
  if (mutations.length === 0) {
    return records;
  }
  const decisions = new Map(records.decisions);
  let { user } = records;
  for (const mutation of mutations) {
    if (!('decisionId' in mutation)) {
      user = user && applyUserMutation(user, mutation);
      continue;
    }
    const decision = decisions.get(mutation.decisionId);
    const result = decision && applyMutation(decision, mutation);
    if (result === null) {
      decisions.delete(mutation.decisionId);
    } else if (typeof result === 'object') {
      decisions.set(mutation.decisionId, result);
    }
  }
  return { user, decisions };
}

/**
 * Returns the changed decision, null for a deleted one, or the server's rejection code.
 * The server implements the same rules; `contract/` holds the cases that both run.
 */
export function applyMutation(
  decision: Decision,
  mutation: DecisionMutation,
): Change | null {
  if ('lockId' in mutation && mutation.lockId !== decision.lockId) {
    return 'stale_lock';
  }
  switch (mutation.type) {
    case 'lockDecision':
      return lockDecision(decision, mutation);
    case 'reopenDecision':
      return reopenDecision(decision, mutation);
    case 'closeDecision':
      return closeDecision(decision, mutation);
    case 'deleteDecision':
      return wasEverLocked(decision) ? 'invalid_status' : null;
    case 'createTask':
      return createTask(decision, mutation);
    case 'updateTask':
      return updateTask(decision, mutation);
    case 'reorderTasks':
      return reorderTasks(decision, mutation);
    case 'deleteTask':
      return deleteTask(decision, mutation);
  }
}

function lockDecision(
  decision: Decision,
  mutation: MutationOf<'lockDecision'>,
): Change {
  if (!isUndecided(decision)) {
    return 'invalid_status';
  }
  const localDate = mutation.occurredAt.slice(0, 'YYYY-MM-DD'.length);
  if (!isDeadlineAllowed(mutation.deadline, localDate)) {
    return 'invalid_deadline';
  }
  return {
    ...decision,
    status: 'locked',
    lockId: mutation.id,
    lockedAt: mutation.occurredAt,
    title: mutation.title,
    chosenOption: mutation.chosenOption,
    reasoning: mutation.reasoning,
    category: mutation.category,
    deadline: mutation.deadline,
    expectedResult: mutation.expectedResult || null,
    confidence: mutation.confidence ?? null,
  };
}

function reopenDecision(
  decision: Decision,
  mutation: MutationOf<'reopenDecision'>,
): Change {
  if (!isLocked(decision)) {
    return 'invalid_status';
  }
  const reopen = {
    id: mutation.id,
    decisionId: decision.id,
    reason: mutation.reason,
    createdAt: mutation.occurredAt,
    previousOption: decision.chosenOption,
    previousReasoning: decision.reasoning,
    previousDeadline: decision.deadline,
    previousLockedAt: decision.lockedAt,
  };
  return {
    ...decision,
    status: 'reopened',
    reopenCount: decision.reopenCount + 1,
    reopens: [...decision.reopens, reopen],
    deadline: null,
    isReady: false,
  };
}

function closeDecision(
  decision: Decision,
  mutation: MutationOf<'closeDecision'>,
): Change {
  if (!isLocked(decision)) {
    return 'invalid_status';
  }
  const { result, note, value, occurredAt } = mutation;
  return {
    ...decision,
    status: 'closed',
    closedAt: occurredAt,
    outcome: {
      decisionId: decision.id,
      result,
      note,
      value,
      loggedAt: occurredAt,
    },
  };
}

function hasEditableTasks(decision: Decision): boolean {
  return decision.status === 'locked' || decision.status === 'reopened';
}

function hasTask(decision: Decision, taskId: string): boolean {
  return decision.tasks.some(task => task.id === taskId);
}

function createTask(
  decision: Decision,
  mutation: MutationOf<'createTask'>,
): Change {
  if (hasTask(decision, mutation.taskId)) {
    return 'task_exists';
  }
  if (!hasEditableTasks(decision)) {
    return 'invalid_status';
  }
  if (decision.tasks.length >= MAX_TASK_COUNT) {
    return 'task_limit_exceeded';
  }
  const task: Task = {
    id: mutation.taskId,
    decisionId: decision.id,
    title: mutation.title,
    position:
      Math.max(-1, ...decision.tasks.map(({ position }) => position)) + 1,
    done: false,
    doneAt: null,
    scheduledAt: null,
    calendarEventId: null,
    calendarInstallId: null,
  };
  return { ...decision, tasks: [...decision.tasks, task] };
}

function updateTask(
  decision: Decision,
  mutation: MutationOf<'updateTask'>,
): Change {
  if (!hasTask(decision, mutation.taskId)) {
    return 'task_not_found';
  }
  // Calendar fields stay writable after a close, when a device removes its future events.
  const changesContent = mutation.title != null || mutation.done != null;
  if (changesContent && !hasEditableTasks(decision)) {
    return 'invalid_status';
  }
  const tasks = decision.tasks.map(task =>
    task.id === mutation.taskId ? mergeTaskFields(task, mutation) : task,
  );
  return { ...decision, tasks };
}

function mergeTaskFields(task: Task, mutation: MutationOf<'updateTask'>): Task {
  const {
    scheduledAt = task.scheduledAt,
    calendarEventId = task.calendarEventId,
    calendarInstallId = task.calendarInstallId,
  } = mutation;
  const done = mutation.done ?? task.done;
  return {
    ...task,
    title: mutation.title ?? task.title,
    done,
    doneAt: done ? task.doneAt ?? mutation.occurredAt : null,
    scheduledAt,
    calendarEventId,
    calendarInstallId,
  };
}

function reorderTasks(
  decision: Decision,
  { taskIds }: MutationOf<'reorderTasks'>,
): Change {
  if (!hasEditableTasks(decision)) {
    return 'invalid_status';
  }
  const getRank = ({ id }: Task) =>
    taskIds.includes(id) ? taskIds.indexOf(id) : taskIds.length;
  const tasks = [...decision.tasks]
    .sort((a, b) => getRank(a) - getRank(b) || a.position - b.position)
    .map((task, position) => ({ ...task, position }));
  return { ...decision, tasks };
}

function deleteTask(
  decision: Decision,
  { taskId }: MutationOf<'deleteTask'>,
): Change {
  if (!hasTask(decision, taskId)) {
    return 'task_not_found';
  }
  if (!hasEditableTasks(decision)) {
    return 'invalid_status';
  }
  return {
    ...decision,
    tasks: decision.tasks.filter(task => task.id !== taskId),
  };
}

function applyUserMutation(
  user: User,
  mutation: MutationOf<'updateUser' | 'saveDecisionType'>,
): User {
  if (mutation.type === 'updateUser') {
    // pushToken is left to the pull: a server without APNs keys accepts it and stores nothing.
    return {
      ...user,
      notificationsOn: mutation.notificationsOn ?? user.notificationsOn,
      timeZone: mutation.timeZone ?? user.timeZone,
    };
  }
  const { speed, followThrough, trigger, basedOnCount, occurredAt } = mutation;
  if (basedOnCount <= (user.decisionType?.basedOnCount ?? 0)) {
    return user;
  }
  return {
    ...user,
    decisionType: {
      speed,
      followThrough,
      trigger,
      basedOnCount,
      computedAt: occurredAt,
    },
  };
}
