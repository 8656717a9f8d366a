import { type ValueKey, buildUserKey, listValues } from './valueKeys';

/** Stored by the device that locks a decision, until that lock has its suggested tasks. */
export type TaskSuggestionRequest = { decisionId: string; lockId: string };

export function getTaskSuggestionKey(
  decisionId: string,
): ValueKey<TaskSuggestionRequest> {
  return buildUserKey(`taskSuggestion/${decisionId}`);
}

export function listTaskSuggestionRequests(
  values: ReadonlyMap<string, unknown>,
): TaskSuggestionRequest[] {
  return listValues(values, getTaskSuggestionKey(''));
}
