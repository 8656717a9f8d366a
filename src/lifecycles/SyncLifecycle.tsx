import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient } from '../context/ClientContext';
import { useLocalState } from '../hooks/useLocalState';
import { SYNC_QUERY_KEY, useRequestSync } from '../hooks/useRequestSync';

/** Syncs at start, on reconnect, on return to the foreground, and after each mutation. */
export function SyncLifecycle() {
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
  });

  useEffect(() => {
    if (lastMutationId) {
      requestSync();
    }
  }, [lastMutationId, requestSync]);

  return null;
}
