import { OUTCOME_LABELS, OUTCOME_TONES } from '../domain/outcome';
import type { Decision } from '../types/records';
import { Badge } from './Badge';

/** Names the result of a closed decision, or marks a reopened one. Other statuses have no badge. */
export function StatusBadge({ decision }: { decision: Decision }) {
  if (decision.outcome) {
    const { result } = decision.outcome;
    return (
      <Badge
        label={OUTCOME_LABELS[result].shortTitle}
        tone={OUTCOME_TONES[result]}
      />
    );
  }
  return decision.status === 'reopened' ? (
    <Badge label="Reopened" tone="warning" />
  ) : null;
}
