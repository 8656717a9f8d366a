import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardGroup } from '../../components/Card';
import { DeleteDraftSheet } from '../../components/DeleteDraftSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useStartDecision } from '../../hooks/useStartDecision';
import type { UndecidedItem } from './useUndecidedItems';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete draft' }];

export function UndecidedSections({ items }: { items: UndecidedItem[] }) {
  const navigation = useNavigation();
  const startDecision = useStartDecision();
  const [isIdleListOpen, setIsIdleListOpen] = useState(false);
  const [decisionIdToDelete, setDecisionIdToDelete] = useState<string | null>(
    null,
  );
  const idleItems = items.filter(item => item.isIdle);

  function renderRow({
    decisionId,
    title,
    subtitle,
    isDeletable,
  }: UndecidedItem) {
    const requestDeletion = () => setDecisionIdToDelete(decisionId);
    return (
      <ListRow
        key={decisionId}
        title={title}
        titleLineCount={2}
        subtitle={subtitle}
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
        {items.filter(item => !item.isIdle).map(renderRow)}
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
            value={String(idleItems.length)}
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
          {isIdleListOpen && idleItems.map(renderRow)}
        </CardGroup>
      )}
      <DeleteDraftSheet
        decisionId={decisionIdToDelete}
        onClose={() => setDecisionIdToDelete(null)}
      />
    </>
  );
}
