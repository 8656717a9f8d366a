import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useScrollContentStyle } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { groupByMonth } from '../../domain/history';
import { useClock } from '../../hooks/useClock';
import { LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatDate } from '../../utils/formatting';
import { HistoryRow } from './HistoryRow';

type MonthSection = { monthStart: Date };

type HistoryListProps = {
  decisions: readonly Decision[];
  query: string;
  header: ReactElement;
  emptyState: ReactElement;
};

export function HistoryList({
  decisions,
  query,
  header,
  emptyState,
}: HistoryListProps) {
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<SectionList<Decision, MonthSection>>(null);
  useScrollToTop(listRef);
  const currentYear = useClock(now => new Date(now).getFullYear());
  const sections = useMemo(
    () =>
      groupByMonth(decisions).map(({ monthStart, decisions: data }) => ({
        key: String(monthStart.getTime()),
        monthStart,
        data,
      })),
    [decisions],
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          decision={item}
          query={query}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      renderSectionHeader={({ section: { monthStart } }) => (
        <View style={styles.month}>
          <SectionLabel
            label={formatDate(
              monthStart,
              monthStart.getFullYear() === currentYear
                ? 'month'
                : 'monthWithYear',
            )}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      initialNumToRender={14}
      windowSize={9}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: LAYOUT.gap },
  month: { paddingVertical: LAYOUT.gap },
});
