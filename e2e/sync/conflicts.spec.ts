import { expect, test } from '@playwright/test';
import { getDateIn, getTimestampIn } from '../../test/builders';
import { API_URL } from './support/api';
import {
  type Device,
  expectConvergence,
  openDevicePair,
  sendDirectRequest,
} from './support/device';
import {
  buildClose,
  buildCreateTask,
  buildLock,
  createDraft,
  createLockedDecision,
} from './support/mutations';

let deviceA: Device;
let deviceB: Device;

test.beforeEach(async () => {
  [deviceA, deviceB] = await openDevicePair(API_URL);
});

/** Syncs A, then B, and returns the decision that both then share with the server. */
async function syncDecision(decisionId: string) {
  return (await expectConvergence(deviceA, deviceB)).decisions.get(decisionId);
}

test("rejects an offline lock and close after another device's lock", async () => {
  const decisionId = await createDraft(deviceA, deviceB);
  await deviceA.dispatch(buildLock(deviceA.getDecision(decisionId), 'X'));

  await deviceB.dispatch(buildLock(deviceB.getDecision(decisionId), 'Y'));
  await deviceB.dispatch(buildClose(deviceB.getDecision(decisionId), 'Done'));

  expect(await syncDecision(decisionId)).toMatchObject({
    status: 'locked',
    chosenOption: 'X',
  });
  expect(deviceB.getState().rejections).toMatchObject([
    { code: 'stale_lock', mutation: { chosenOption: 'Y' } },
    { code: 'stale_lock', mutation: { note: 'Done' } },
  ]);
});

test('keeps both a rename and an offline tick of one task', async () => {
  const { decisionId, taskIds } = await createLockedDecision(deviceA, deviceB);
  const update = { type: 'updateTask', decisionId, taskId: taskIds[0] };

  await deviceA.dispatch({ ...update, title: 'Renamed' });
  await deviceB.dispatch({ ...update, done: true });

  const { tasks } = await syncDecision(decisionId);
  expect(tasks[0]).toMatchObject({ title: 'Renamed', done: true });
});

test('keeps both a reorder and a stale tick', async () => {
  const { decisionId, taskIds } = await createLockedDecision(deviceA, deviceB);
  const [firstId, secondId] = taskIds;

  await deviceA.dispatch({
    type: 'reorderTasks',
    decisionId,
    taskIds: [secondId, firstId],
  });
  await deviceB.dispatch({
    type: 'updateTask',
    decisionId,
    taskId: firstId,
    done: true,
  });

  expect((await syncDecision(decisionId)).tasks).toMatchObject([
    { title: 'Second', done: false },
    { title: 'First', done: true },
  ]);
});

test('sends an edit that was made while the previous one was being pushed', async () => {
  const { decisionId, taskIds } = await createLockedDecision(deviceA, deviceB);
  const update = { type: 'updateTask', decisionId, taskId: taskIds[0] };
  await deviceA.dispatch({ ...update, title: 'First edit' });

  deviceA.runDuringRequest('post', () =>
    deviceA.dispatch({ ...update, title: 'Second edit' }),
  );

  expect((await syncDecision(decisionId)).tasks[0].title).toBe('Second edit');
});

test('keeps a task deleted between its push and the pull', async () => {
  const { decisionId, taskIds } = await createLockedDecision(deviceA, deviceB);
  const { taskId } = await deviceA.dispatch(buildCreateTask(decisionId, 'New'));
  const expected = taskIds.map(id => ({ id }));

  deviceA.runDuringRequest('get', () =>
    deviceA.dispatch({ type: 'deleteTask', decisionId, taskId }),
  );
  await deviceA.sync();

  expect(deviceA.getDecision(decisionId).tasks).toMatchObject(expected);
  expect((await syncDecision(decisionId)).tasks).toMatchObject(expected);
});

test.describe("when one device's clock is a year ahead", () => {
  const futureClock = { occurredAt: getTimestampIn(365) };

  test("the other device's later edit wins", async () => {
    const { decisionId, taskIds } = await createLockedDecision(
      deviceA,
      deviceB,
    );
    const update = { type: 'updateTask', decisionId, taskId: taskIds[0] };

    await deviceA.dispatch({ ...update, title: 'Earlier', ...futureClock });
    await deviceB.dispatch({ ...update, title: 'Later' });

    expect((await syncDecision(decisionId)).tasks[0].title).toBe('Later');
  });

  test('no stored timestamp is in the future', async () => {
    const decisionId = await createDraft(deviceA);
    const dispatch = input => deviceA.dispatch({ ...input, ...futureClock });

    const lock = buildLock(deviceA.getDecision(decisionId), 'X');
    await dispatch({ ...lock, deadline: getDateIn(368) });
    const { taskId } = await dispatch(buildCreateTask(decisionId, 'First'));
    await dispatch({ type: 'updateTask', decisionId, taskId, done: true });
    await dispatch(buildClose(deviceA.getDecision(decisionId), 'Done'));

    const { lockedAt, closedAt, outcome, tasks } = await syncDecision(
      decisionId,
    );
    const timestamps = [lockedAt, closedAt, outcome.loggedAt, tasks[0].doneAt];
    expect(Math.max(...timestamps.map(Date.parse))).toBeLessThanOrEqual(
      Date.now(),
    );
  });
});

test('saves the rest of a batch in which one title is too long', async () => {
  const { decisionId } = await createLockedDecision(deviceA, deviceB);
  const longTitle = '🚀'.repeat(141);

  for (const title of ['Raise\u0000 price', longTitle, 'Last']) {
    await deviceA.dispatch(buildCreateTask(decisionId, title));
  }

  const { tasks } = await syncDecision(decisionId);
  expect(tasks.slice(2).map(task => task.title)).toEqual([
    'Raise price',
    'Last',
  ]);
  expect(deviceA.getState().rejections).toMatchObject([
    { code: 'invalid_mutation', mutation: { title: longTitle } },
  ]);
});

test.describe('with more than 500 records', () => {
  let decisionId: string;

  test.beforeEach(async () => {
    decisionId = await createDraft(deviceB);
    await sendDirectRequest(deviceB, {
      method: 'POST',
      url: '/dev/seed',
      data: { scenario: 'history', closedCount: 120 },
    });
  });

  test('resumes after a restart between two pages', async () => {
    deviceA.runDuringRequest('get', () => {
      deviceA.intercept = () => Promise.reject(new Error('offline'));
    });
    await expect(deviceA.sync()).rejects.toThrow('offline');
    expect(deviceA.getState().position.isComplete).toBe(false);

    deviceA.intercept = send => send();
    await deviceA.restart();

    expect((await expectConvergence(deviceA)).decisions.size).toBe(121);
  });

  test('applies a deletion that was made between two pages', async () => {
    deviceA.runDuringRequest('get', async () => {
      await deviceB.dispatch({ type: 'deleteDecision', decisionId });
      await deviceB.sync();
    });

    await deviceA.sync();

    expect(deviceA.getDecision(decisionId)).toBeUndefined();
    await expectConvergence(deviceA, deviceB);
  });
});
