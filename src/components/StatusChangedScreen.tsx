import { isClosed, isLocked } from '../domain/decision';
import { useResetToDecision } from '../hooks/useResetToDecision';
import type { Decision } from '../types/records';
import { EmptyState } from './EmptyState';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';
import { UnsentTextCard } from './UnsentTextCard';

function getTitle(decision: Decision): string {
  if (isClosed(decision)) {
    return 'Already closed';
  }
  return isLocked(decision) ? 'Already locked' : 'No longer locked';
}

type StatusChangedScreenProps = {
  decision: Decision;
  /** What the user had typed into the form. */
  unsavedText: string;
};

/** Replaces a form that no longer applies, because another device changed the decision's status. */
export function StatusChangedScreen({
  decision,
  unsavedText,
}: StatusChangedScreenProps) {
  const resetToDecision = useResetToDecision(decision.id);
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="sync"
        title={getTitle(decision)}
        description="This decision was changed on another device."
        action={{
          label: 'Open decision',
          onPress: () => resetToDecision('DecisionDetail'),
        }}
      />
      <UnsentTextCard name="unsaved text" text={unsavedText} />
    </ScrollScreen>
  );
}
