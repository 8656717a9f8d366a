import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../storage/localDatabase';
import type { MutationResult } from '../types/records';
import { type ReadonlyObservable, createObservable } from '../utils/observable';

const MAX_BATCH_SIZE = 100;

export type SyncClient = {
  /** Resolves once a sync that started after this call has pushed the outbox and pulled. */
  sync(): Promise<void>;
  /** Syncs, unless the cursor equals the server's `version` once the pending syncs have ended. */
  syncToVersion(version: number): Promise<void>;
  /** Whether the latest sync failed. */
  hasFailed: ReadonlyObservable<boolean>;
};

type Dependencies = {
  api: Pick<ApiClient, 'pullChanges' | 'pushMutations'>;
  database: LocalDatabase;
};

export function createSyncClient({ api, database }: Dependencies): SyncClient {
  const hasFailed = createObservable(false);
  let previousRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  /** Pushes until every mutation has a result. They stay in the outbox until the pull ends. */
  async function pushOutbox(): Promise<MutationResult[]> {
    const results: MutationResult[] = [];
    for (;;) {
      const acknowledgedIds = new Set(results.map(result => result.id));
      const batch = database
        .get()
        .outbox.filter(mutation => !acknowledgedIds.has(mutation.id))
        .slice(0, MAX_BATCH_SIZE);
      if (batch.length === 0) {
        return results;
      }
      results.push(...(await api.pushMutations(batch)).results);
    }
  }

  async function runSync(): Promise<void> {
    const { generation } = database.get();
    const results = await pushOutbox();
    for (let hasMore = true; hasMore; ) {
      const { cursor, epoch } = database.get().position;
      const page = await api.pullChanges(cursor);
      hasMore = page.hasMore;
      if (epoch !== null && epoch !== page.epoch) {
        await database.dropRecords();
      } else {
        await database.storePage(page, hasMore ? [] : results, generation);
      }
      if (database.get().generation !== generation) {
        // The results may come from another user or a replaced database: push again.
        return runSync();
      }
    }
  }

  function sync(): Promise<void> {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return runSync();
      });
      // The callers of this run handle its failure; the next run starts regardless.
      previousRun = queuedRun.then(
        () => hasFailed.set(false),
        () => hasFailed.set(true),
      );
    }
    return queuedRun;
  }

  async function syncToVersion(version: number): Promise<void> {
    // The server reports this device's own push too, which the pending sync pulls anyway.
    await previousRun;
    // After a restore, the server's version can be below the cursor.
    if (version !== database.get().position.cursor) {
      await sync();
    }
  }

  return { sync, syncToVersion, hasFailed };
}
