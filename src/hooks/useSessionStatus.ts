import { useSyncExternalStore } from 'react';
import type { SessionStatus } from '../auth/session';
import { useClient } from '../context/ClientContext';

export function useSessionStatus(): SessionStatus {
  const { status } = useClient().session;
  return useSyncExternalStore(status.subscribe, status.get);
}
