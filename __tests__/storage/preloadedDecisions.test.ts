import { openLocalDatabase } from '../../src/storage/localDatabase';
import { selectPreloadedIds } from '../../src/storage/preloadedDecisions';
import { KEYS } from '../../src/storage/storageFormat';
import {
  buildDraft,
  buildLockedDecision,
  getDateIn,
  getTimestampIn,
} from '../../test/builders';
import { buildHistory } from '../../test/historyBuilders';
import {
  STORAGE_ERROR,
  buildCreateTask,
  buildPage,
  openDatabase,
} from './support';

const listIds = decisions => decisions.map(({ id }) => id);

/** 25 locked decisions, the nearest deadline first. */
function buildLocks() {
  return Array.from({ length: 25 }, (_, index) =>
    buildLockedDecision({ deadline: getDateIn(index) }),
  );
}

async function restartWith(decisions) {
  const { storage } = await openDatabase({ decisions });
  return { storage, database: await openLocalDatabase(storage) };
}

describe('selectPreloadedIds', () => {
  test('selects the 20 locked decisions with the nearest deadlines', () => {
    const locks = buildLocks();

    const actual = selectPreloadedIds([...locks].reverse());

    expect(actual).toEqual(listIds(locks.slice(0, 20)));
  });

  test('selects the 20 drafts with the latest activity', () => {
    const drafts = Array.from({ length: 25 }, (_, index) =>
      buildDraft({ lastMessageAt: getTimestampIn(-index) }),
    );

    const actual = selectPreloadedIds([...drafts].reverse());

    expect(actual).toEqual(listIds(drafts.slice(0, 20)));
  });

  test('selects 20 closed decisions', () => {
    expect(selectPreloadedIds(buildHistory(25))).toHaveLength(20);
  });
});

describe('after a restart', () => {
  test('defers the decisions that are not preloaded', async () => {
    const locks = buildLocks();

    const { database } = await restartWith(locks);

    expect(database.get().deferredDecisionIds).toEqual(
      new Set(listIds(locks.slice(20))),
    );
  });

  test('defers nothing in storage without preloaded ids', async () => {
    const { storage } = await openDatabase({ decisions: buildLocks() });
    await storage.removeMany([KEYS.preloadedIds]);

    const database = await openLocalDatabase(storage);

    expect(database.get().records.decisions.size).toBe(25);
  });

  test('loadDeferredDecisions completes the records', async () => {
    const locks = buildLocks();
    const { database } = await restartWith(locks);

    await database.loadDeferredDecisions();

    expect([...database.get().records.decisions.values()]).toEqual(locks);
  });

  test('preloads a decision that the outbox changes', async () => {
    const decisions = buildLocks();
    const { storage, database } = await openDatabase({ decisions });
    await database.enqueue([buildCreateTask(decisions[24])]);

    const restarted = await openLocalDatabase(storage);

    expect(
      restarted.get().records.decisions.get(decisions[24].id).tasks,
    ).toMatchObject([{ title: 'Call Sam' }]);
  });

  test('a page preloads a deferred decision that moves to the top', async () => {
    const locks = buildLocks();
    const { storage, database } = await restartWith(locks);
    const closed = { ...locks[0], status: 'closed' };

    await database.storePage(buildPage(2, { decisions: [closed] }), [], 0);

    const { records } = (await openLocalDatabase(storage)).get();
    expect(records.decisions.has(locks[20].id)).toBe(true);
  });

  test('a sign-out leaves no deferred decision to load', async () => {
    const { storage, database } = await restartWith(buildLocks());

    await database.clear();
    await database.loadDeferredDecisions();

    expect(database.get().records.decisions.size).toBe(0);
    expect(await storage.getAllKeys()).toEqual([KEYS.version]);
  });

  test('a failed load is repeated by the next call', async () => {
    const { storage, database } = await restartWith(buildLocks());
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(STORAGE_ERROR);
    await expect(database.loadDeferredDecisions()).rejects.toBe(STORAGE_ERROR);

    await database.loadDeferredDecisions();

    expect(database.get().records.decisions.size).toBe(25);
  });
});
