import { openLocalDatabase } from '../../src/storage/localDatabase';
import {
  buildDraft,
  buildLockedDecision,
  buildMessage,
} from '../../test/builders';
import {
  STORAGE_ERROR,
  buildCreateTask,
  buildPage,
  openDatabase,
} from './support';

describe.each(['getMany', 'removeMany', 'setMany'])(
  'when %s fails while a page is stored',
  method => {
    async function storePageWithFailure() {
      const [decision, draft] = [buildLockedDecision(), buildDraft()];
      const context = await openDatabase({ decisions: [decision, draft] });
      const mutation = buildCreateTask(decision);
      await context.database.enqueue([mutation]);
      const page = buildPage(2, {
        decisions: [{ ...decision, title: 'Renamed' }],
        messages: [buildMessage({ decisionId: decision.id })],
        deletedDecisionIds: [draft.id],
      });
      const results = [{ id: mutation.id, code: null }];
      jest.spyOn(context.storage, method).mockRejectedValueOnce(STORAGE_ERROR);
      await expect(context.database.storePage(page, results, 0)).rejects.toBe(
        STORAGE_ERROR,
      );
      return { ...context, mutation, page, results };
    }

    test('keeps the cursor and the outbox', async () => {
      const { database, readAfterRestart, mutation } =
        await storePageWithFailure();

      const expected = { outbox: [mutation], position: { cursor: 1 } };
      expect(database.get()).toMatchObject(expected);
      expect(await readAfterRestart()).toMatchObject(expected);
    });

    test('stores the same page after a restart', async () => {
      const { storage, readAfterRestart, page, results } =
        await storePageWithFailure();

      await (await openLocalDatabase(storage)).storePage(page, results, 0);

      const { records, outbox } = await readAfterRestart();
      expect([...records.decisions.values()]).toEqual(page.changes.decisions);
      expect(outbox).toEqual([]);
    });
  },
);

describe('pages', () => {
  test('ignores a page that was requested before the data was cleared', async () => {
    const { database, readAfterRestart } = await openDatabase();
    const { generation } = database.get();
    await database.clear();

    const page = buildPage(2, { decisions: [buildDraft()] });
    await database.storePage(page, [], generation);

    expect((await readAfterRestart()).records.decisions.size).toBe(0);
  });

  test('writes nothing for a page without changes', async () => {
    const { storage, database } = await openDatabase();
    const setMany = jest.spyOn(storage, 'setMany');

    await database.storePage(buildPage(1), [], 0);

    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('conversations', () => {
  const draft = buildDraft();
  const [first, second] = [0, 1].map(position =>
    buildMessage({ decisionId: draft.id, position }),
  );

  test('reads no conversation at start-up', async () => {
    const { storage, readAfterRestart } = await openDatabase({
      decisions: [draft],
      messages: [first],
    });
    const getMany = jest.spyOn(storage, 'getMany');

    await readAfterRestart();

    const keys = getMany.mock.calls.flat(2);
    expect(keys.filter(key => key.includes(draft.id))).toEqual([
      `decision/${draft.id}`,
    ]);
  });

  test('stores each message once and in order before its decision arrives', async () => {
    const { database } = await openDatabase({ messages: [second] });

    await database.storePage(
      buildPage(2, { messages: [second, first] }),
      [],
      0,
    );

    const conversations = await database.loadConversations([draft.id]);
    expect(conversations.get(draft.id)).toEqual([first, second]);
  });

  test.each([
    ['an earlier page', []],
    ['the same page', [second]],
  ])('keeps no message from %s of a deleted decision', async (_, messages) => {
    const { storage, database } = await openDatabase({ messages: [first] });

    const page = buildPage(2, { messages, deletedDecisionIds: [draft.id] });
    await database.storePage(page, [], 0);

    expect((await storage.getAllKeys()).join()).not.toContain(draft.id);
  });
});
