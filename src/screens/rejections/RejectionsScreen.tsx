import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useClient } from '../../context/ClientContext';
import { useLocalState } from '../../hooks/useLocalState';
import type { ScreenProps } from '../../navigation/types';
import { LAYOUT } from '../../theme/layout';
import type { Mutation } from '../../types/records';
import { RejectionCard } from './RejectionCard';
import { listWrittenTexts } from './describeRejection';

export function RejectionsScreen({ navigation }: ScreenProps<'Rejections'>) {
  const { database } = useClient();
  const rejections = useLocalState(state => state.rejections);
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  function dismissRejection(mutationId: string): void {
    setConfirmingId(null);
    // The database publishes a failed write, and the app shows it as a notice.
    database.dismissRejection(mutationId).catch(() => {});
  }

  function handleDismiss(mutation: Mutation): void {
    if (listWrittenTexts(mutation).length > 0) {
      setConfirmingId(mutation.id);
    } else {
      dismissRejection(mutation.id);
    }
  }

  return (
    <ScrollScreen header={<StackHeader title="Unsaved changes" />}>
      {rejections.length === 0 ? (
        <EmptyState
          icon="check-all"
          title="Nothing to review"
          description="If a change can't be saved, it waits here with everything you wrote."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <AppText variant="small" color="secondaryText" style={styles.intro}>
          These changes aren't on your record. What you wrote stays here until
          you dismiss it.
        </AppText>
      )}
      {rejections.map(rejection => (
        <RejectionCard
          key={rejection.mutation.id}
          rejection={rejection}
          onDismiss={() => handleDismiss(rejection.mutation)}
        />
      ))}
      <ConfirmationSheet
        isOpen={confirmingId !== null}
        onClose={() => setConfirmingId(null)}
        title="Dismiss this change?"
        description="What you wrote for it is deleted for good. Copy it first if you still need it."
        confirmLabel="Dismiss and delete text"
        isDestructive
        onConfirm={() => confirmingId && dismissRejection(confirmingId)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: LAYOUT.textInset },
});
