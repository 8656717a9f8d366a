import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { DeleteDraftSheet } from '../../components/DeleteDraftSheet';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useClient } from '../../context/ClientContext';
import { wasEverLocked } from '../../domain/decision';
import { useLocalState } from '../../hooks/useLocalState';
import type { Decision } from '../../types/records';
import { getDraft } from './draftStorage';

/** The width, at the default text size, that fits the title beside all three controls. */
const MIN_FULL_WIDTH = 375;

type CoachingHeaderProps = {
  decisionId: string;
  decision: Decision | undefined;
  canLock: boolean;
};

export function CoachingHeader({
  decisionId,
  decision,
  canLock,
}: CoachingHeaderProps) {
  const navigation = useNavigation();
  const { database } = useClient();
  const { width, fontScale } = useWindowDimensions();
  const [isDeleting, setIsDeleting] = useState(false);
  const hasText = useLocalState(
    () => getDraft(database, decisionId).text !== '',
  );
  const isDeletable = decision ? !wasEverLocked(decision) : hasText;
  const isTitleHidden = canLock && width / fontScale < MIN_FULL_WIDTH;

  return (
    <StackHeader title={isTitleHidden ? undefined : 'Sharpen'}>
      {isDeletable && (
        <IconButton
          icon="trash-can-outline"
          label="Delete draft"
          variant="plain"
          size={44}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {decision?.status === 'reopened' && (
        <IconButton
          icon="history"
          label="Details and history"
          variant="plain"
          size={44}
          onPress={() =>
            navigation.navigate('DecisionDetail', { decisionId }, { pop: true })
          }
        />
      )}
      {canLock && (
        <Button
          label="Ready to lock"
          icon="lock-outline"
          variant={decision?.isReady ? 'primary' : 'secondary'}
          isCompact
          maxFontSizeMultiplier={1.3}
          style={styles.lockButton}
          onPress={() => navigation.navigate('Lock', { decisionId })}
        />
      )}
      <DeleteDraftSheet
        decisionId={isDeleting ? decisionId : null}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.goBack()}
      />
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  lockButton: { flexShrink: 1 },
});
