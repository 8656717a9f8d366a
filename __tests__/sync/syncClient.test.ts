import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { buildDraft, buildLockedDecision } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { createFakeServer } from '../../test/server/createFakeServer';

/** Opens a client that is synced with a server holding one locked decision. */
async function openSyncedClient() {
  const server = createFakeServer();
  const decision = buildLockedDecision();
  server.data.putDecision(decision);
  const { session, database, syncClient } = await openClient(
    createTestServices(server.transport),
  );
  await session.start();
  await syncClient.sync();
  const enqueueTask = title =>
    database.enqueue([
      createMutation({
        type: 'createTask',
        decisionId: decision.id,
        taskId: title,
        title,
      }),
    ]);
  const countPulls = () => server.listRequests('GET /sync').length - 1;

  /** Runs `action` after the server has handled the next `route` and before it responds. */
  function runDuringRequest(route, action) {
    const restore = server.intercept(route, async respond => {
      restore();
      const body = respond();
      await action(body);
      return body;
    });
  }

  return {
    server,
    decision,
    database,
    syncClient,
    enqueueTask,
    countPulls,
    runDuringRequest,
  };
}

test('pushes at most 100 mutations in a request', async () => {
  const { server, database, syncClient } = await openSyncedClient();
  await database.enqueue(
    Array.from({ length: 250 }, () =>
      createMutation({ type: 'updateUser', notificationsOn: false }),
    ),
  );

  await syncClient.sync();

  const requests = server.listRequests('POST /sync');
  expect(requests.map(({ body }) => body.mutations.length)).toEqual([
    100, 100, 50,
  ]);
});

test('keeps a pushed mutation visible when the pull fails', async () => {
  const { server, decision, database, syncClient, enqueueTask } =
    await openSyncedClient();
  await enqueueTask('Call Sam');
  server.timeOut('GET /sync');

  await expect(syncClient.sync()).rejects.toThrow();

  expect(database.get().records.decisions.get(decision.id).tasks).toHaveLength(
    1,
  );
});

test('keeps a pushed mutation in the outbox until the last page', async () => {
  const { server, database, syncClient, enqueueTask, runDuringRequest } =
    await openSyncedClient();
  await enqueueTask('Call Sam');
  runDuringRequest('GET /sync', page => {
    page.hasMore = true;
    server.timeOut('GET /sync');
  });

  await expect(syncClient.sync()).rejects.toThrow();

  expect(database.get().outbox).toHaveLength(1);
});

test('keeps a mutation that was enqueued during the pull', async () => {
  const { database, syncClient, enqueueTask, runDuringRequest } =
    await openSyncedClient();
  await enqueueTask('First');
  runDuringRequest('GET /sync', () => enqueueTask('Second'));

  await syncClient.sync();

  expect(database.get().outbox).toMatchObject([{ title: 'Second' }]);
});

test('runs one more sync for all the triggers during a sync', async () => {
  const { syncClient, countPulls, runDuringRequest } = await openSyncedClient();
  let laterSyncs;
  runDuringRequest('GET /sync', () => {
    laterSyncs = [syncClient.sync(), syncClient.sync(), syncClient.sync()];
  });

  await syncClient.sync();
  await Promise.all(laterSyncs);

  expect(countPulls()).toBe(2);
});

test('reports a failure only until the next success', async () => {
  const { server, syncClient } = await openSyncedClient();
  const restore = server.timeOut('GET /sync');
  await expect(syncClient.sync()).rejects.toThrow();
  expect(syncClient.hasFailed.get()).toBe(true);

  restore();
  await syncClient.sync();

  expect(syncClient.hasFailed.get()).toBe(false);
});

test('replaces its records when the epoch changes', async () => {
  const { server, database, syncClient } = await openSyncedClient();
  const draft = buildDraft();
  server.data.reset();
  server.data.putDecision(draft);
  server.data.epoch = 'second-epoch';

  await syncClient.sync();

  expect([...database.get().records.decisions.keys()]).toEqual([draft.id]);
});

test('pushes again when the records were dropped during the push', async () => {
  const { server, database, syncClient, enqueueTask, runDuringRequest } =
    await openSyncedClient();
  await enqueueTask('Call Sam');
  runDuringRequest('POST /sync', database.dropRecords);

  await syncClient.sync();

  expect(server.listRequests('POST /sync')).toHaveLength(2);
});

test.each([
  ['above', 1, 1],
  ['equal to', 0, 0],
  ['below', -1, 1],
])(
  'for a version %s the cursor (%i), pulls %i times',
  async (_, offset, expectedCount) => {
    const { database, syncClient, countPulls } = await openSyncedClient();

    await syncClient.syncToVersion(database.get().position.cursor + offset);

    expect(countPulls()).toBe(expectedCount);
  },
);
