import { buildDeviceKey, buildUserKey } from '../../src/storage/valueKeys';
import {
  buildDraft,
  buildLockedDecision,
  buildMessage,
  buildUser,
} from '../../test/builders';
import {
  STORAGE_ERROR,
  buildCreateTask,
  buildPage,
  openDatabase,
} from './support';

const DRAFT_KEY = buildUserKey('draft');

describe('outbox', () => {
  test('shows an enqueued mutation on top of the records after a restart', async () => {
    const decision = buildLockedDecision();
    const { database, readAfterRestart } = await openDatabase({
      decisions: [decision],
    });

    await database.enqueue([buildCreateTask(decision)]);

    const { records, serverRecords } = await readAfterRestart();
    expect(records.decisions.get(decision.id).tasks).toHaveLength(1);
    expect(serverRecords.decisions.get(decision.id).tasks).toEqual([]);
  });

  test('stores concurrent mutations in call order', async () => {
    const { database, readAfterRestart } = await openDatabase();
    const expected = ['a', 'b', 'c'].map(title =>
      buildCreateTask(buildDraft(), title),
    );

    await Promise.all(expected.map(mutation => database.enqueue([mutation])));

    expect((await readAfterRestart()).outbox).toEqual(expected);
  });

  test('keeps the identity of a decision that a new mutation leaves alone', async () => {
    const decisions = [buildLockedDecision(), buildLockedDecision()];
    const { database } = await openDatabase({ decisions });
    const getFirst = () =>
      database.get().records.decisions.get(decisions[0].id);
    await database.enqueue([buildCreateTask(decisions[0])]);
    const expected = getFirst();

    await database.enqueue([buildCreateTask(decisions[1])]);

    expect(getFirst()).toBe(expected);
  });

  test('holds a repeated mutation id once', async () => {
    const { database } = await openDatabase();
    const mutation = buildCreateTask(buildDraft());

    await database.enqueue([mutation]);
    await database.enqueue([mutation]);

    expect(database.get().outbox).toEqual([mutation]);
  });

  test('reports a mutation that could not be stored instead of showing it', async () => {
    const { storage, database } = await openDatabase();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(STORAGE_ERROR);

    await expect(
      database.enqueue([buildCreateTask(buildDraft())]),
    ).rejects.toBe(STORAGE_ERROR);

    expect(database.get()).toMatchObject({ outbox: [], writeFailureCount: 1 });
  });

  test('keeps a rejected mutation across a restart', async () => {
    const { database, readAfterRestart } = await openDatabase();
    const mutation = buildCreateTask(buildDraft());
    const code = 'invalid_status';
    await database.enqueue([mutation]);

    await database.storePage(buildPage(1), [{ id: mutation.id, code }], 0);

    expect(await readAfterRestart()).toMatchObject({
      outbox: [],
      rejections: [{ mutation, code }],
    });
  });
});

describe('values', () => {
  test('stores the latest of several quick changes', async () => {
    const { database, readAfterRestart } = await openDatabase();

    await Promise.all(
      ['R', undefined, 'Raise'].map(text => database.setValue(DRAFT_KEY, text)),
    );

    expect((await readAfterRestart()).values.get(DRAFT_KEY)).toBe('Raise');
  });

  test('keeps a value in memory when its write fails', async () => {
    const { storage, database } = await openDatabase();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(STORAGE_ERROR);

    await expect(database.setValue(DRAFT_KEY, 'Raise')).rejects.toThrow();

    expect(database.get().values.get(DRAFT_KEY)).toBe('Raise');
  });
});

describe('removal', () => {
  async function openPopulatedDatabase(decisionCount = 1) {
    const decisions = Array.from({ length: decisionCount }, () => buildDraft());
    const context = await openDatabase({
      user: buildUser(),
      decisions,
      messages: decisions.map(({ id }) => buildMessage({ decisionId: id })),
    });
    await context.database.enqueue([buildCreateTask(decisions[0])]);
    await context.database.setValue(DRAFT_KEY, 'Raise');
    await context.database.setValue(buildDeviceKey('appearance'), 'dark');
    return context;
  }

  function failSecondRemoval(storage) {
    const { removeMany } = storage;
    jest
      .spyOn(storage, 'removeMany')
      .mockImplementationOnce(removeMany)
      .mockRejectedValueOnce(STORAGE_ERROR);
  }

  test('dropRecords keeps the outbox and the values', async () => {
    const { storage, database } = await openPopulatedDatabase();

    await database.dropRecords();

    expect((await storage.getAllKeys()).sort()).toEqual([
      'device/appearance',
      'outbox',
      'rejections',
      'value/draft',
      'version',
    ]);
  });

  test('an interrupted dropRecords keeps the old epoch', async () => {
    const { storage, database, readAfterRestart } = await openPopulatedDatabase(
      300,
    );
    failSecondRemoval(storage);

    await expect(database.dropRecords()).rejects.toThrow();

    expect((await readAfterRestart()).position.epoch).toBe('epoch');
  });

  test('clear keeps only the device values', async () => {
    const { storage, database } = await openPopulatedDatabase();

    await database.clear();

    expect(await storage.getAllKeys()).toEqual([
      'version',
      'device/appearance',
    ]);
    expect([...database.get().values.keys()]).toEqual(['device/appearance']);
  });

  test("an interrupted clear has removed the user's values", async () => {
    const { storage, database, readAfterRestart } =
      await openPopulatedDatabase();
    failSecondRemoval(storage);

    await expect(database.clear()).rejects.toThrow();

    expect((await readAfterRestart()).values.has(DRAFT_KEY)).toBe(false);
  });

  test("stays within Android's 999 SQL variables with 1,000 decisions", async () => {
    const { storage, database, readAfterRestart } = await openPopulatedDatabase(
      1000,
    );
    const spies = ['getMany', 'removeMany'].map(method =>
      jest.spyOn(storage, method),
    );

    const { records } = await readAfterRestart();
    await database.clear();

    const keyCounts = spies.flatMap(spy =>
      spy.mock.calls.map(([keys]) => keys.length),
    );
    expect(records.decisions.size).toBe(1000);
    expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
  });
});
