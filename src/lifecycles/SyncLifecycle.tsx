import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useClient } from '../context/ClientContext';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocalState } from '../hooks/useLocalState';
import { SYNC_QUERY_KEY, useRequestSync } from '../hooks/useRequestSync';
import { openLiveConnection } from '../sync/liveConnection';

/** Syncs at start, on reconnect, on return to the foreground, and on each local or remote change. */
export function SyncLifecycle() {
  useBackgroundSync();
  useLiveConnection();
  return null;
}

function useBackgroundSync(): void {
  const { session, syncClient } = useClient();
  const requestSync = useRequestSync();
  const lastMutationId = useLocalState(
    ({ outbox }) => outbox[outbox.length - 1]?.id,
  );

  useQuery({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async () => {
      await syncClient.sync();
      await session.renewTokenIfOld();
      return null;
    },
    retry: true,
    // These would wait for the end of a retry delay; `requestSync` does not.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    notifyOnChangeProps: [],
  });

  useEffect(
    () => onlineManager.subscribe(isOnline => isOnline && requestSync()),
    [requestSync],
  );

  useEffect(
    () => focusManager.subscribe(isFocused => isFocused && requestSync()),
    [requestSync],
  );

  useEffect(() => {
    if (lastMutationId) {
      requestSync();
    }
  }, [lastMutationId, requestSync]);
}

function useLiveConnection(): void {
  const { apiBaseUrl, transport } = useServices();
  const { session, syncClient } = useClient();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isEnabled = isOnline && isFocused;
  // It changes with the user, whose token the socket must then send.
  const generation = useLocalState(state => state.generation);

  useEffect(() => {
    if (isEnabled) {
      const { getToken } = session;
      return openLiveConnection({
        apiBaseUrl,
        transport,
        getToken,
        syncClient,
      });
    }
  }, [isEnabled, generation, apiBaseUrl, transport, session, syncClient]);
}
