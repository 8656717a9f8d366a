import { type PropsWithChildren, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { createHttpClient } from '../api/httpClient';
import { createPublicApiClient } from '../api/publicApiClient';
import { StorageOpenError } from '../auth/openClient';
import { useServices } from '../context/ServicesContext';
import { summarizeError } from '../domain/diagnostics';
import { removeEntries } from '../storage/storageFormat';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

/** Replaces the app after a crash, and reports the crash. It needs no stored data to work. */
export function AppErrorBoundary({ children }: PropsWithChildren) {
  const { apiBaseUrl, device, transport } = useServices();

  function reportError(error: unknown) {
    createPublicApiClient(createHttpClient(apiBaseUrl, transport))
      .sendDiagnostics({ ...summarizeError(error), ...device.getInfo() })
      // A report that cannot be delivered is dropped.
      .catch(() => {});
  }

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  const retry = () => resetErrorBoundary();
  return (
    <ScrollScreen>
      {error instanceof StorageOpenError ? (
        <StorageErrorState onRetry={retry} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          description="Your decisions and drafts are still saved."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </ScrollScreen>
  );
}

/** Offers a reset too, since corrupt storage would otherwise block the app at every launch. */
function StorageErrorState({ onRetry }: { onRetry(): void }) {
  const { keyValueStorage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseStorage() {
    await removeEntries(keyValueStorage, await keyValueStorage.getAllKeys());
  }

  return isConfirming ? (
    <EmptyState
      icon="trash-can-outline"
      title="Reset Firmday on this phone?"
      description="With e-mail sign-in, your synced record comes back when you sign in. Everything else is erased for good."
      action={{
        label: 'Erase and reset',
        variant: 'destructive',
        // After a failure, the retry shows this error screen again.
        onPress: () => eraseStorage().then(onRetry, onRetry),
      }}
    >
      <Button
        label="Cancel"
        variant="plain"
        onPress={() => setIsConfirming(false)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="database-alert-outline"
      title="Couldn't open your data"
      description="Nothing has been erased. Free up some space, update Firmday or restart the phone, then try again."
      action={{ label: 'Try again', onPress: onRetry }}
    >
      <Button
        label="Reset Firmday"
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
    </EmptyState>
  );
}
