import { openLocalDatabase } from '../../src/storage/localDatabase';
import { createMutation } from '../../src/sync/createMutation';
import { createMemoryStorage } from '../../test/createMemoryStorage';

export const STORAGE_ERROR = new Error('disk full');

export function buildPage(cursor, changes = {}) {
  return {
    cursor,
    hasMore: false,
    epoch: 'epoch',
    changes: {
      user: null,
      decisions: [],
      messages: [],
      deletedDecisionIds: [],
      ...changes,
    },
  };
}

/** Opens a database that has pulled `changes` up to cursor 1. */
export async function openDatabase(changes = {}) {
  const storage = createMemoryStorage();
  const database = await openLocalDatabase(storage);
  await database.storePage(buildPage(1, changes), [], 0);
  async function readAfterRestart() {
    const restarted = await openLocalDatabase(storage);
    await restarted.loadDeferredDecisions();
    return restarted.get();
  }
  return { storage, database, readAfterRestart };
}

export function buildCreateTask(decision, title = 'Call Sam') {
  return createMutation({
    type: 'createTask',
    decisionId: decision.id,
    taskId: title,
    title,
  });
}
