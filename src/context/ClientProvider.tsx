import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useErrorBoundary } from 'react-error-boundary';
import { type Client, StorageOpenError, openClient } from '../auth/openClient';
import { ClientContext } from './ClientContext';
import { useServices } from './ServicesContext';

function createQueryClient(): QueryClient {
  // A user's action fails at once while offline; it must not run later, unasked.
  return new QueryClient({
    defaultOptions: { mutations: { networkMode: 'always' } },
  });
}

/** Renders its children once the data of their first frame is loaded, then loads the rest. */
export function ClientProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [queryClient] = useState(createQueryClient);
  const [client, setClient] = useState<Client | null>(null);

  useEffect(() => {
    openClient(services).then(setClient, showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    client?.database
      .loadDeferredDecisions()
      .catch(error => showBoundary(new StorageOpenError(error)));
  }, [client, showBoundary]);

  useEffect(
    () =>
      services.network.onChange(isOnline => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      client?.session.status.subscribe(() => {
        if (client.session.status.get() === 'signedOut') {
          queryClient.clear();
          // After a failure, the file stays in a cache directory, which the system clears.
          services.sharing.deleteSharedFile().catch(() => {});
        }
      }),
    [client, queryClient, services],
  );

  return (
    client && (
      <QueryClientProvider client={queryClient}>
        <ClientContext value={client}>{children}</ClientContext>
      </QueryClientProvider>
    )
  );
}
