import type { Records } from '../domain/applyMutation';
import type { Rejection } from '../domain/rejection';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Decision, Mutation } from '../types/records';

/** Increment it with a migration in `loadStoredData` whenever a stored shape changes. */
const STORAGE_VERSION = 1;

export const KEYS = {
  version: 'version',
  user: 'user',
  outbox: 'outbox',
  rejections: 'rejections',
  position: 'position',
};

export const PREFIXES = {
  decision: 'decision/',
  conversation: 'conversation/',
  /** Drafts and settings of the current user. */
  userValue: 'value/',
  /** Settings that outlive a sign-out. */
  deviceValue: 'device/',
};

export type SyncPosition = {
  cursor: number;
  epoch: string | null;
  /** False until a pull has reached its last page. */
  isComplete: boolean;
};

export const INITIAL_POSITION: SyncPosition = {
  cursor: 0,
  epoch: null,
  isComplete: false,
};

export type StoredData = {
  /** The records as last pulled, without the outbox. */
  serverRecords: Records;
  outbox: readonly Mutation[];
  rejections: readonly Rejection[];
  position: SyncPosition;
  values: ReadonlyMap<string, unknown>;
};

export async function readEntries<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, Value>> {
  const entries = new Map<string, Value>();
  for (const [key, json] of Object.entries(await storage.getMany(keys))) {
    if (json !== null) {
      entries.set(key, JSON.parse(json));
    }
  }
  return entries;
}

export function writeEntries(
  storage: KeyValueStorage,
  entries: Record<string, unknown>,
): Promise<void> {
  const serialized = Object.entries(entries).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return storage.setMany(Object.fromEntries(serialized));
}

/** Reads everything except conversations, which screens load on demand. */
export async function loadStoredData(
  storage: KeyValueStorage,
): Promise<StoredData> {
  const keys = (await storage.getAllKeys()).filter(
    key => !key.startsWith(PREFIXES.conversation),
  );
  const entries = await readEntries<unknown>(storage, keys);
  const getEntry = <Value>(key: string, defaultValue: Value) =>
    (entries.get(key) ?? defaultValue) as Value;

  const version = getEntry<number | null>(KEYS.version, null);
  if (version === null) {
    await writeEntries(storage, { [KEYS.version]: STORAGE_VERSION });
  } else if (version !== STORAGE_VERSION) {
    throw new Error(
      `storage version ${version} is not the supported version ${STORAGE_VERSION}`,
    );
  }

  const decisions = new Map<string, Decision>();
  const values = new Map<string, unknown>();
  for (const [key, value] of entries) {
    if (key.startsWith(PREFIXES.decision)) {
      decisions.set(key.slice(PREFIXES.decision.length), value as Decision);
    } else if (
      key.startsWith(PREFIXES.userValue) ||
      key.startsWith(PREFIXES.deviceValue)
    ) {
      values.set(key, value);
    }
  }
  return {
    serverRecords: { user: getEntry(KEYS.user, null), decisions },
    outbox: getEntry(KEYS.outbox, []),
    rejections: getEntry(KEYS.rejections, []),
    position: getEntry(KEYS.position, INITIAL_POSITION),
    values,
  };
}
