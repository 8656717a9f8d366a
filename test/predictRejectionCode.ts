import {
  type DecisionMutation,
  applyMutation,
} from '../src/domain/applyMutation';
import type { Decision } from '../src/types/records';

/** Returns the code that the server gives `mutation` by the app's rules, or null when it applies. */
export function predictRejectionCode(
  decision: Decision | undefined,
  mutation: DecisionMutation,
) {
  if (!decision) {
    return mutation.type === 'deleteDecision' ? null : 'decision_not_found';
  }
  const result = applyMutation(decision, mutation);
  return typeof result === 'string' ? result : null;
}
