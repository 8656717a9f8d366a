import type { Mutation, RejectionCode } from '../types/records';
import type { Records } from './applyMutation';

/** A mutation that the server refused. It is kept, with its text, until the user dismisses it. */
export type Rejection = {
  mutation: Mutation;
  code: RejectionCode;
  /** The title of the task that the mutation addressed, which may no longer exist. */
  taskTitle?: string;
};

/** `records` are those from before the pull that brings the conflicting change. */
export function createRejection(
  mutation: Mutation,
  code: RejectionCode,
  records: Records,
): Rejection {
  if (!('taskId' in mutation)) {
    return { mutation, code };
  }
  const task = records.decisions
    .get(mutation.decisionId)
    ?.tasks.find(({ id }) => id === mutation.taskId);
  return { mutation, code, taskTitle: task?.title };
}

/** False for a mutation that the app made by itself, which the user would not recognise. */
export function isUserChange(mutation: Mutation): boolean {
  switch (mutation.type) {
    case 'updateTask':
      return [mutation.title, mutation.done, mutation.scheduledAt].some(
        value => value !== undefined,
      );
    case 'updateUser':
      return mutation.notificationsOn !== undefined;
    case 'saveDecisionType':
      return false;
    default:
      return true;
  }
}

/** False when nothing of the user's was lost, as when the requested state already holds. */
export function needsExplanation({ mutation, code }: Rejection): boolean {
  const isRemoval =
    mutation.type === 'deleteTask' ||
    (mutation.type === 'updateTask' && mutation.scheduledAt === null);
  const isAlreadyApplied =
    code === 'task_exists' || (isRemoval && code === 'task_not_found');
  return isUserChange(mutation) && !isAlreadyApplied;
}
