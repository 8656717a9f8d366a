import { isClosed, isLocked } from '../domain/decision';
import { useResetToDecision } from '../hooks/useResetToDecision';
import type { Decision } from '../types/records';
import { EmptyState } from './EmptyState';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';

function getTitle(decision: Decision): string {
  if (isClosed(decision)) {
    return 'Already closed';
  }
  return isLocked(decision) ? 'Already locked' : 'No longer locked';
}

/** Replaces a form that no longer applies, because another device changed the decision's status. */
export function StatusChangedScreen({ decision }: { decision: Decision }) {
  const resetToDecision = useResetToDecision(decision.id);
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="sync"
        title={getTitle(decision)}
        description="This decision was changed on another device."
        action={{
          label: 'Open the decision',
          onPress: () => resetToDecision('DecisionDetail'),
        }}
      />
    </ScrollScreen>
  );
}
