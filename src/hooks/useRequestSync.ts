import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export const SYNC_QUERY_KEY = ['sync'];

/** Returns a function that starts a background sync, which retries until it succeeds. */
export function useRequestSync(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    // Without the cancellation, a request during the very first sync would be dropped.
    queryClient
      .cancelQueries({ queryKey: SYNC_QUERY_KEY })
      .then(() => queryClient.invalidateQueries({ queryKey: SYNC_QUERY_KEY }));
  }, [queryClient]);
}
