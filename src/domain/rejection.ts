import type { Mutation, RejectionCode } from '../types/records';

/** A mutation that the server refused. It is kept, with its text, until the user dismisses it. */
export type Rejection = { mutation: Mutation; code: RejectionCode };

/** False when the state that the mutation asked for already holds, so nothing was lost. */
export function needsExplanation({ mutation, code }: Rejection): boolean {
  const isRepeatedDeletion =
    mutation.type === 'deleteTask' && code === 'task_not_found';
  return code !== 'task_exists' && !isRepeatedDeletion;
}
