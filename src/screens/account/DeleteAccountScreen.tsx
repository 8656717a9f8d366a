import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deleteAccount } from '../../auth/accountActions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardGroup } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toastStore';
import { useClient } from '../../context/ClientContext';
import { useServices } from '../../context/ServicesContext';
import { normalizeText } from '../../domain/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import { ExportRow } from '../settings/ExportRow';
import { describeError } from './errorMessages';
import { ScreenIntro } from './ScreenIntro';
import { SignInRequiredCard } from './SignInRequiredCard';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const client = useClient();
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const isOnline = useIsOnline();
  const isActive = useSessionStatus() === 'active';
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAccount(client),
    onSuccess: () =>
      showToast({ message: 'Your account and its data are deleted.' }),
  });
  const isConfirmed = normalizeText(confirmation) === CONFIRMATION_WORD;

  const footer = (
    <>
      {!isOnline && <OfflineBanner action="deleting your account" />}
      {isOnline && deletion.error && (
        <Banner tone="error" message={describeError(deletion.error)} />
      )}
      <Card style={styles.field}>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          hint={
            confirmation === confirmation.toUpperCase()
              ? null
              : 'Use capital letters.'
          }
          onChangeText={setConfirmation}
        />
      </Card>
      <Button
        label={deletion.isPending ? 'Deleting…' : 'Delete everything'}
        variant="destructive"
        isBusy={deletion.isPending}
        isDisabled={!isConfirmed || !isOnline}
        onPress={() => deletion.mutate()}
      />
    </>
  );

  return (
    <ScrollScreen header={<StackHeader />} footer={isActive && footer}>
      <ScreenIntro title="Delete account and data">
        Your decisions, conversations, tasks and outcomes are erased from our
        server and from every phone you use. This can't be undone.
      </ScreenIntro>
      <Banner
        icon="information-outline"
        message="This doesn't cancel a Pro subscription. The store keeps billing until you cancel there."
      />
      <CardGroup>
        <ListRow
          icon="open-in-new"
          title="Manage subscription"
          role="link"
          onPress={() => openUrl(billing.managementUrl)}
        />
        <ExportRow />
      </CardGroup>
      {!isActive && <SignInRequiredCard />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 10 },
});
