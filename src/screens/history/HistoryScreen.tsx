import { useDeferredValue, useMemo, useState } from 'react';
import { ChipGroup } from '../../components/Chip';
import { FirstPullOfflineBanner } from '../../components/FirstPullOfflineBanner';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollScreen } from '../../components/Screen';
import { isClosed } from '../../domain/decision';
import { isInHistory } from '../../domain/history';
import { searchDecisions } from '../../domain/search';
import { useIsLoadingDecisions } from '../../hooks/useIsLoadingDecisions';
import { useDecisions } from '../../hooks/useRecords';
import type { Decision } from '../../types/records';
import {
  EmptyHistory,
  NoFilterMatch,
  NoSearchMatch,
  type StatusFilter,
} from './HistoryEmptyStates';
import { HistoryList } from './HistoryList';
import { HistorySkeleton } from './HistorySkeleton';
import { SearchHeader } from './SearchHeader';
import { StatisticsCards } from './StatisticsCards';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'closed', label: 'Closed' },
  { value: 'reopened', label: 'Reopened' },
] as const;

export function HistoryScreen() {
  const decisions = useDecisions(isInHistory);
  const isLoading = useIsLoadingDecisions();
  if (!isLoading && decisions.length > 0) {
    // A close resets the filter, search and scroll position, which could each hide its row.
    const closedCount = decisions.filter(isClosed).length;
    return <PopulatedHistory key={closedCount} decisions={decisions} />;
  }
  return (
    <ScrollScreen header={<TabHeader title="Record" />}>
      {isLoading ? (
        <>
          <FirstPullOfflineBanner />
          <HistorySkeleton />
        </>
      ) : (
        <>
          <StatisticsCards />
          <EmptyHistory />
        </>
      )}
    </ScrollScreen>
  );
}

function PopulatedHistory({ decisions }: { decisions: Decision[] }) {
  const [filter, setFilter] = useState<StatusFilter>('all');
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const appliedQuery = useDeferredValue(query?.trim() ?? '');
  const isSearching = query !== null;
  const matches = useMemo(
    () =>
      searchDecisions(
        decisions.filter(({ status }) => filter === 'all' || status === filter),
        appliedQuery,
      ),
    [decisions, filter, appliedQuery],
  );
  const NoMatch = appliedQuery ? NoSearchMatch : NoFilterMatch;

  return (
    <Screen
      header={
        isSearching ? (
          <SearchHeader
            query={query}
            onChangeQuery={setQuery}
            onClose={() => setQuery(null)}
          />
        ) : (
          <TabHeader title="Record">
            <IconButton
              icon="magnify"
              label="Search"
              onPress={() => setQuery('')}
            />
          </TabHeader>
        )
      }
    >
      <HistoryList
        // Opening or closing the search returns the list to its top.
        key={String(isSearching)}
        decisions={matches}
        query={appliedQuery}
        header={
          <>
            {!isSearching && <StatisticsCards />}
            <ChipGroup<StatusFilter>
              label="Status"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        emptyState={
          <NoMatch filter={filter} onClearFilter={() => setFilter('all')} />
        }
      />
    </Screen>
  );
}
