import { useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { isLocked } from '../../domain/decision';
import { formatPlan } from '../../domain/quota';
import { useClock } from '../../hooks/useClock';
import { useIsFirstPullPending } from '../../hooks/useIsFirstPullPending';
import { useLocalState } from '../../hooks/useLocalState';
import { useDecisions, useUser } from '../../hooks/useRecords';
import { useStartDecision } from '../../hooks/useStartDecision';
import { EmailPromptCard } from './EmailPromptCard';
import { HomeSkeleton } from './HomeSkeleton';
import { LockedDecisionCard } from './LockedDecisionCard';
import { SyncNotices } from './SyncNotices';
import { UndecidedSections } from './UndecidedSections';
import { useUndecidedItems } from './useUndecidedItems';

export function HomeScreen() {
  const lockedDecisions = useDecisions(isLocked);
  const undecidedItems = useUndecidedItems();
  const sortedDecisions = useMemo(
    () =>
      [...lockedDecisions].sort(
        (a, b) =>
          a.deadline.localeCompare(b.deadline) || a.id.localeCompare(b.id),
      ),
    [lockedDecisions],
  );

  return (
    <ScrollScreen
      header={
        <TabHeader title="Home">
          <PlanBadge />
        </TabHeader>
      }
    >
      <SyncNotices />
      {sortedDecisions.length > 0 && <SectionLabel label="Locked" />}
      {sortedDecisions.map(decision => (
        <LockedDecisionCard key={decision.id} decision={decision} />
      ))}
      {undecidedItems.length > 0 && (
        <UndecidedSections items={undecidedItems} />
      )}
      {sortedDecisions.length + undecidedItems.length === 0 && (
        <HomeEmptyState />
      )}
      <EmailPromptCard />
    </ScrollScreen>
  );
}

function PlanBadge() {
  const user = useUser();
  return <Badge label={useClock(now => formatPlan(user, now))} />;
}

function HomeEmptyState() {
  const startDecision = useStartDecision();
  const isLoading = useIsFirstPullPending();
  const hasHistory = useLocalState(state => state.records.decisions.size > 0);
  if (isLoading) {
    return <HomeSkeleton />;
  }
  return (
    <EmptyState
      icon={hasHistory ? 'check-all' : 'lock-open-variant-outline'}
      title={hasHistory ? 'Nothing open' : 'Nothing decided yet'}
      description={
        hasHistory
          ? 'Everything you locked is on your record. What is next?'
          : 'Bring the decision you have been carrying around the longest.'
      }
      action={{ label: 'New decision', icon: 'plus', onPress: startDecision }}
    />
  );
}
