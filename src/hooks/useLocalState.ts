import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from '../context/ClientContext';
import type { LocalState } from '../storage/localDatabase';

function ignoreChanges(): () => void {
  return () => {};
}

/**
 * Reads from the local database, and renders again when the selection changes shallowly. While
 * `isPaused`, a change causes no render, but a render still reads the current state.
 */
export function useLocalState<Selection>(
  select: (state: LocalState) => Selection,
  { isPaused = false } = {},
): Selection {
  const { database } = useClient();
  const selectStable = useShallow(select);
  return useSyncExternalStore(
    isPaused ? ignoreChanges : database.subscribe,
    () => selectStable(database.get()),
  );
}
