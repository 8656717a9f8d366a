import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { DeleteDraftSheet } from '../../components/DeleteDraftSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsLoadingDecisions } from '../../hooks/useIsLoadingDecisions';
import { useStartDecision } from '../../hooks/useStartDecision';
import type { UndecidedItem } from './useUndecidedItems';

const PAGE_SIZE = 20;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete draft' }];

export function UndecidedSections({ items }: { items: UndecidedItem[] }) {
  const navigation = useNavigation();
  const startDecision = useStartDecision();
  const isLoading = useIsLoadingDecisions();
  const [isIdleListOpen, setIsIdleListOpen] = useState(false);
  const [decisionIdToDelete, setDecisionIdToDelete] = useState<string | null>(
    null,
  );
  const idleItems = items.filter(item => item.isIdle);
  const activePage = usePagination(items.filter(item => !item.isIdle));
  const idlePage = usePagination(idleItems);

  function renderRow({
    decisionId,
    title,
    formatSubtitle,
    isDeletable,
  }: UndecidedItem) {
    const requestDeletion = () => setDecisionIdToDelete(decisionId);
    return (
      <ListRow
        key={decisionId}
        title={title}
        titleLineCount={2}
        subtitle={formatSubtitle()}
        onPress={() => navigation.navigate('Coaching', { decisionId })}
        {...(isDeletable && {
          onLongPress: requestDeletion,
          accessibilityActions: DELETE_ACTIONS,
          onAccessibilityAction: requestDeletion,
        })}
      />
    );
  }

  return (
    <>
      <SectionLabel label="Still deciding" />
      <CardGroup>
        {activePage.visibleItems.map(renderRow)}
        {activePage.showMoreRow}
        <ListRow
          icon="plus"
          title="New decision"
          accessory={null}
          onPress={startDecision}
        />
      </CardGroup>
      {idleItems.length > 0 && (
        <CardGroup>
          <ListRow
            icon="archive-outline"
            title="Set aside"
            value={isLoading ? undefined : String(idleItems.length)}
            aria-expanded={isIdleListOpen}
            accessory={
              <Icon
                name={isIdleListOpen ? 'chevron-up' : 'chevron-down'}
                size={20}
                color="captionText"
              />
            }
            onPress={() => setIsIdleListOpen(!isIdleListOpen)}
          />
          {isIdleListOpen && idlePage.visibleItems.map(renderRow)}
          {isIdleListOpen && idlePage.showMoreRow}
        </CardGroup>
      )}
      <DeleteDraftSheet
        decisionId={decisionIdToDelete}
        onClose={() => setDecisionIdToDelete(null)}
      />
    </>
  );
}

/** The rows are in the footer of Home's list, which mounts all of them, so their number is limited. */
function usePagination(items: UndecidedItem[]) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isLoading = useIsLoadingDecisions();
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreRow: hiddenCount > 0 && (
      <ListRow
        icon="dots-horizontal"
        title="Show more"
        value={isLoading ? undefined : hiddenCount.toLocaleString()}
        accessory={null}
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    ),
  };
}
