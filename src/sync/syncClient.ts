import type { ApiClient } from '../api/apiClient';
import type { LocalDatabase } from '../storage/localDatabase';
import type { MutationResult } from '../types/records';

const MAX_BATCH_SIZE = 100;

export type SyncClient = {
  /** Resolves once a sync that started after this call has pushed the outbox and pulled. */
  sync(): Promise<void>;
};

type Dependencies = {
  api: Pick<ApiClient, 'pullChanges' | 'pushMutations'>;
  database: LocalDatabase;
};

export function createSyncClient({ api, database }: Dependencies): SyncClient {
  let previousRun: Promise<unknown> = Promise.resolve();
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

  return {
    sync() {
      if (!queuedRun) {
        queuedRun = previousRun.then(() => {
          queuedRun = null;
          return runSync();
        });
        // The callers of this run handle its failure; the next run starts regardless.
        previousRun = queuedRun.catch(() => {});
      }
      return queuedRun;
    },
  };
}
