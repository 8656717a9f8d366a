import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from '../context/ClientContext';
import type { LocalState } from '../storage/localDatabase';

/** Reads from the local database, and renders again when the selection changes shallowly. */
export function useLocalState<Selection>(
  select: (state: LocalState) => Selection,
): Selection {
  const { database } = useClient();
  const selectStable = useShallow(select);
  return useSyncExternalStore(database.subscribe, () =>
    selectStable(database.get()),
  );
}
