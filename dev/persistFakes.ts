import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import { readEntries, writeEntries } from '../src/storage/storageFormat';

/** Restores each fake's state and keeps saving it, as a phone keeps its settings. */
export async function persistFakes(
  fakes: Record<string, { state: StoreApi<object> }>,
  storage: KeyValueStorage,
): Promise<void> {
  const savedStates = await readEntries<object>(storage, Object.keys(fakes));
  for (const [name, { state }] of Object.entries(fakes)) {
    state.setState(savedStates.get(name) ?? {});
    state.subscribe(current => writeEntries(storage, { [name]: current }));
  }
}
