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

/** False when the requested state already holds, or when the app made the mutation by itself. */
export function needsExplanation({ mutation, code }: Rejection): boolean {
  switch (mutation.type) {
    case 'createTask':
      return code !== 'task_exists';
    case 'deleteTask':
      return code !== 'task_not_found';
    case 'updateTask':
      return [mutation.title, mutation.done, mutation.scheduledAt].some(
        value => value != null,
      );
    case 'updateUser':
      return mutation.notificationsOn != null;
    case 'saveDecisionType':
      return false;
    default:
      return true;
  }
}
