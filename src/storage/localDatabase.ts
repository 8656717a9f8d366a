import { Mutex } from 'async-mutex';
import { type Records, applyMutations } from '../domain/applyMutation';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type {
  Message,
  Mutation,
  MutationResult,
  SyncPage,
} from '../types/records';
import { createObservable } from '../utils/observable';
import { writePage } from './pageWriter';
import {
  INITIAL_POSITION,
  KEYS,
  PREFIXES,
  type StoredData,
  isDeviceKey,
  isRecordKey,
  loadStoredData,
  readDecisions,
  readEntries,
  removeEntries,
  writeEntries,
} from './storageFormat';
import type { ValueKey } from './valueKeys';

export type LocalState = StoredData & {
  /** What screens show: `serverRecords` with the outbox applied on top. */
  records: Records;
  /** The stored decisions that `loadDeferredDecisions` has yet to add to the records. */
  deferredDecisionIds: ReadonlySet<string>;
  /** Increments when the records are dropped, which makes responses in flight obsolete. */
  generation: number;
  /** Increments when any stored conversation changes. */
  conversationRevision: number;
  /** The number of failed writes since the user last dismissed the notice. */
  writeFailureCount: number;
};

export type LocalDatabase = Awaited<ReturnType<typeof openLocalDatabase>>;

/** Loads the device's data into memory and keeps both in step, one write at a time. */
export async function openLocalDatabase(storage: KeyValueStorage) {
  const mutex = new Mutex();
  const data = await loadStoredData(storage);
  const state = createObservable<LocalState>({
    ...data,
    records: applyMutations(data.serverRecords, data.outbox),
    generation: 0,
    conversationRevision: 0,
    writeFailureCount: 0,
  });

  function publishChanges(changes: Partial<LocalState>): void {
    const next = { ...state.get(), ...changes };
    if (changes.serverRecords) {
      next.records = applyMutations(next.serverRecords, next.outbox);
    }
    state.set(next);
  }

  /** The caller holds `mutex`. */
  async function readDeferredDecisions(): Promise<void> {
    const { serverRecords, deferredDecisionIds } = state.get();
    if (deferredDecisionIds.size > 0) {
      const deferred = await readDecisions(storage, deferredDecisionIds);
      const decisions = new Map([...serverRecords.decisions, ...deferred]);
      publishChanges({
        serverRecords: { ...serverRecords, decisions },
        deferredDecisionIds: new Set(),
      });
    }
  }

  /**
   * Runs `write` after all earlier writes, with every decision in memory. A failure is published,
   * then rethrown.
   */
  function runWrite(
    write: (current: LocalState) => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await readDeferredDecisions();
        await write(state.get());
      } catch (error) {
        publishChanges({
          writeFailureCount: state.get().writeFailureCount + 1,
        });
        throw error;
      }
    });
  }

  /**
   * Returns the state without records. The position is removed last: after an interruption, its
   * old epoch makes the next sync drop the remaining records.
   */
  async function removeRecords(): Promise<Partial<LocalState>> {
    const recordKeys = (await storage.getAllKeys()).filter(isRecordKey);
    await removeEntries(storage, [...recordKeys, KEYS.position]);
    return {
      serverRecords: { user: null, decisions: new Map() },
      position: INITIAL_POSITION,
      generation: state.get().generation + 1,
    };
  }

  return {
    get: state.get,
    subscribe: state.subscribe,

    /** Resolves once every stored decision is in the records. */
    loadDeferredDecisions: () => mutex.runExclusive(readDeferredDecisions),

    /** Appends to the outbox, except ids already there. Screens see a mutation once it is stored. */
    enqueue: (mutations: readonly Mutation[]) =>
      runWrite(async current => {
        const queuedIds = new Set(current.outbox.map(({ id }) => id));
        const added = mutations.filter(({ id }) => !queuedIds.has(id));
        const outbox = [...current.outbox, ...added];
        await writeEntries(storage, { [KEYS.outbox]: outbox });
        // Without a replay, the decisions of earlier mutations keep their identity.
        publishChanges({
          outbox,
          records: applyMutations(current.records, added),
        });
      }),

    /** Ignores a page that was requested in an earlier `generation`. */
    storePage: (
      page: SyncPage,
      results: readonly MutationResult[],
      generation: number,
    ) =>
      runWrite(async current => {
        if (
          generation === current.generation &&
          !isRedundant(page, results, current)
        ) {
          const changes = await writePage(storage, current, page, results);
          const { messages, deletedDecisionIds } = page.changes;
          const revisionStep =
            messages.length + deletedDecisionIds.length > 0 ? 1 : 0;
          publishChanges({
            ...changes,
            conversationRevision: current.conversationRevision + revisionStep,
          });
        }
      }),

    dismissRejection: (mutationId: string) =>
      runWrite(async current => {
        const rejections = current.rejections.filter(
          ({ mutation }) => mutation.id !== mutationId,
        );
        await writeEntries(storage, { [KEYS.rejections]: rejections });
        publishChanges({ rejections });
      }),

    dismissWriteFailure: () => publishChanges({ writeFailureCount: 0 }),

    /** Sets or, with undefined, removes a value. Memory changes at once, so typing never lags. */
    setValue<Value>(
      key: ValueKey<Value>,
      value: Value | undefined,
    ): Promise<void> {
      const values = new Map(state.get().values);
      if (value === undefined) {
        values.delete(key);
      } else {
        values.set(key, value);
      }
      publishChanges({ values });
      return runWrite(async current => {
        const latest = current.values.get(key);
        await (latest === undefined
          ? storage.removeMany([key])
          : writeEntries(storage, { [key]: latest }));
      });
    },

    /** Returns the messages of the given decisions, oldest first, by decision id. */
    async loadConversations(
      decisionIds: string[],
    ): Promise<Map<string, Message[]>> {
      const keys = decisionIds.map(id => PREFIXES.conversation + id);
      const entries = await mutex.runExclusive(() =>
        readEntries<Message[]>(storage, keys),
      );
      return new Map(
        decisionIds.map(id => [
          id,
          entries.get(PREFIXES.conversation + id) ?? [],
        ]),
      );
    },

    /** Drops the records so that the next pull starts from 0. The outbox and drafts stay. */
    dropRecords: () =>
      runWrite(async () => publishChanges(await removeRecords())),

    /** Removes everything of the current user. */
    clear: () =>
      runWrite(async () => {
        // The values go first: without them, an interrupted sign-out restarts as signed out.
        const localKeys = (await storage.getAllKeys()).filter(
          key =>
            !isDeviceKey(key) && !isRecordKey(key) && key !== KEYS.position,
        );
        await removeEntries(storage, localKeys);
        const changes = await removeRecords();
        const values = new Map(
          [...state.get().values].filter(([key]) => isDeviceKey(key)),
        );
        publishChanges({ ...changes, outbox: [], rejections: [], values });
      }),
  };
}

function isRedundant(
  page: SyncPage,
  results: readonly MutationResult[],
  { position }: LocalState,
) {
  return (
    position.isComplete &&
    page.cursor === position.cursor &&
    results.length === 0
  );
}
