import type { Records } from '../domain/applyMutation';
import type { Rejection } from '../domain/rejection';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { Decision, Mutation } from '../types/records';

/** Increment it with a migration in `loadStoredData` for any change but an optional addition. */
const STORAGE_VERSION = 1;

/** Android 11 and earlier allow 999 SQL variables in a statement, and each key is one. */
const MAX_KEYS_PER_CALL = 500;

export const KEYS = {
  version: 'version',
  user: 'user',
  outbox: 'outbox',
  rejections: 'rejections',
  position: 'position',
  /** The decisions to read before the first frame. Without this key, all are read. */
  preloadedIds: 'preloadedIds',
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
  /** False before the first pull, and between the pages of any pull. */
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

function splitKeys(keys: string[]): string[][] {
  const chunks: string[][] = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
    chunks.push(keys.slice(index, index + MAX_KEYS_PER_CALL));
  }
  return chunks;
}

export async function readEntries<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, Value>> {
  const chunks = await Promise.all(
    splitKeys(keys).map(chunk => storage.getMany(chunk)),
  );
  const entries = new Map<string, Value>();
  for (const [key, json] of chunks.flatMap(chunk => Object.entries(chunk))) {
    if (json !== null) {
      entries.set(key, JSON.parse(json));
    }
  }
  return entries;
}

/** Writes all of `entries` or none. */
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

/** Removes `keys` in order. An interruption can leave the later ones. */
export async function removeEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  for (const chunk of splitKeys(keys)) {
    await storage.removeMany(chunk);
  }
}

function isPerDecisionKey(key: string): boolean {
  return (
    key.startsWith(PREFIXES.decision) || key.startsWith(PREFIXES.conversation)
  );
}

function isValueKey(key: string): boolean {
  return (
    key.startsWith(PREFIXES.userValue) || key.startsWith(PREFIXES.deviceValue)
  );
}

export function isRecordKey(key: string): boolean {
  return (
    key === KEYS.user || key === KEYS.preloadedIds || isPerDecisionKey(key)
  );
}

/** True for the keys that outlive a sign-out. */
export function isDeviceKey(key: string): boolean {
  return key === KEYS.version || key.startsWith(PREFIXES.deviceValue);
}

export async function readDecisions(
  storage: KeyValueStorage,
  decisionIds: ReadonlySet<string>,
): Promise<Map<string, Decision>> {
  const entries = await readEntries<Decision>(
    storage,
    [...decisionIds].map(id => PREFIXES.decision + id),
  );
  return new Map([...entries.values()].map(record => [record.id, record]));
}

/** Reads what the first frame needs: no conversation, and only the preloaded decisions. */
export async function loadStoredData(
  storage: KeyValueStorage,
): Promise<StoredData & { deferredDecisionIds: ReadonlySet<string> }> {
  const keys = await storage.getAllKeys();
  const entries = await readEntries<unknown>(
    storage,
    keys.filter(key => !isPerDecisionKey(key)),
  );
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

  const decisionIds = keys
    .filter(key => key.startsWith(PREFIXES.decision))
    .map(key => key.slice(PREFIXES.decision.length));
  const outbox = getEntry<Mutation[]>(KEYS.outbox, []);
  // An unsent mutation can move its decision to the top of Home.
  const preloadedIds = new Set([
    ...getEntry(KEYS.preloadedIds, decisionIds),
    ...outbox.flatMap(item => ('decisionId' in item ? [item.decisionId] : [])),
  ]);
  const decisions = await readDecisions(storage, preloadedIds);
  return {
    serverRecords: { user: getEntry(KEYS.user, null), decisions },
    deferredDecisionIds: new Set(decisionIds.filter(id => !decisions.has(id))),
    outbox,
    rejections: getEntry(KEYS.rejections, []),
    position: getEntry(KEYS.position, INITIAL_POSITION),
    values: new Map([...entries].filter(([key]) => isValueKey(key))),
  };
}
