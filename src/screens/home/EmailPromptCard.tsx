import { useClient } from '../../context/ClientContext';
import { wasEverLocked } from '../../domain/decision';
import { useHasPro } from '../../hooks/useHasPro';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useDecisions, useUser } from '../../hooks/useRecords';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import { buildUserKey } from '../../storage/valueKeys';
import { AddEmailCard } from '../account/AddEmailCard';

const DESCRIPTIONS = {
  lock: 'Without e-mail sign-in, a new phone or a reinstall starts empty.',
  purchase:
    'Without e-mail sign-in, a new phone starts empty. Add it and both Pro and your decisions follow you.',
};

const DISMISSED_KEY = buildUserKey<keyof typeof DESCRIPTIONS>(
  'dismissedEmailPrompt',
);

/** Offers e-mail sign-in after the first lock, and once more after a purchase. */
export function EmailPromptCard() {
  const { session } = useClient();
  const isActive = useSessionStatus() === 'active';
  const isLinked = Boolean(useUser()?.email) || !session.isAnonymous();
  const hasLock = useDecisions(wasEverLocked).length > 0;
  const isPro = useHasPro();
  const [dismissedTrigger, setDismissedTrigger] = useLocalValue(DISMISSED_KEY);

  const trigger = isPro ? 'purchase' : 'lock';
  const isDue = isPro
    ? dismissedTrigger !== 'purchase'
    : hasLock && !dismissedTrigger;
  if (!isActive || isLinked || !isDue) {
    return null;
  }
  return (
    <AddEmailCard
      description={DESCRIPTIONS[trigger]}
      onDismiss={() => setDismissedTrigger(trigger)}
    />
  );
}
