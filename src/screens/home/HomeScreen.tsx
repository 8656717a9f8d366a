import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { type Lock, compareDeadlines } from '../../domain/decision';
import { useIsLoadingDecisions } from '../../hooks/useIsLoadingDecisions';
import { useLocalState } from '../../hooks/useLocalState';
import { usePlanLabel } from '../../hooks/usePlanLabel';
import { useLocks } from '../../hooks/useRecords';
import { useStartDecision } from '../../hooks/useStartDecision';
import { LAYOUT } from '../../theme/layout';
import { EmailPromptCard } from './EmailPromptCard';
import { HomeSkeleton } from './HomeSkeleton';
import { LockedDecisionCard } from './LockedDecisionCard';
import { SessionNotice } from './SessionNotice';
import { SyncNotices } from './SyncNotices';
import { UndecidedSections } from './UndecidedSections';
import { useUndecidedItems } from './useUndecidedItems';

const VISIBLE_CARD_COUNT = 5;

export function HomeScreen() {
  const contentStyle = useScrollContentStyle();
  const locks = useLocks();
  const undecidedItems = useUndecidedItems();
  const sortedLocks = useMemo(() => [...locks].sort(compareDeadlines), [locks]);

  const isEmpty = sortedLocks.length + undecidedItems.length === 0;

  return (
    <Screen
      header={
        <TabHeader title="Home">
          <PlanBadge />
        </TabHeader>
      }
    >
      <Animated.FlatList
        data={sortedLocks}
        renderItem={renderCard}
        itemLayoutAnimation={LinearTransition}
        initialNumToRender={VISIBLE_CARD_COUNT}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={styles.section}
        ListHeaderComponent={
          <>
            <SessionNotice />
            <SyncNotices />
            {sortedLocks.length > 0 && <SectionLabel label="Locked" />}
          </>
        }
        ListFooterComponentStyle={[styles.section, styles.footer]}
        ListFooterComponent={
          <>
            {undecidedItems.length > 0 && (
              <UndecidedSections items={undecidedItems} />
            )}
            {isEmpty && <HomeEmptyState />}
            <EmailPromptCard />
          </>
        }
      />
    </Screen>
  );
}

function renderCard({ item }: { item: Lock }) {
  return <LockedDecisionCard decisionId={item.id} />;
}

function PlanBadge() {
  const label = usePlanLabel();
  return label ? <Badge label={label} /> : null;
}

function HomeEmptyState() {
  const startDecision = useStartDecision();
  const isLoading = useIsLoadingDecisions();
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

const styles = StyleSheet.create({
  section: { gap: LAYOUT.gap },
  footer: { flexGrow: 1, paddingTop: LAYOUT.gap },
});
