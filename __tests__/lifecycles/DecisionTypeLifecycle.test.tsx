import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { buildLockedDecision } from '../../test/builders';
import { buildHistory, buildLockedAfter } from '../../test/historyBuilders';
import { advanceTime, renderApp, flushUpdates } from '../../test/renderApp';
import { renderDuringFirstPull } from '../../test/renderDuringFirstPull';

function listSavedCounts(server) {
  const saves = server
    .listRequests('POST /sync')
    .flatMap(request => request.body.mutations)
    .filter(({ type }) => type === 'saveDecisionType');
  const countsById = new Map(saves.map(save => [save.id, save.basedOnCount]));
  return [...countsById.values()];
}

test('saves nothing with four closed decisions', async () => {
  const { server } = await renderApp({ decisions: buildHistory(4) });

  expect(listSavedCounts(server)).toEqual([]);
});

test('saves the axes with five closed decisions', async () => {
  const { server } = await renderApp({
    decisions: buildHistory(5, { daysToLock: 9, actedOnCount: 3 }),
  });

  expect(server.data.getUser().decisionType).toMatchObject({
    speed: 'slow',
    followThrough: 'mid',
    trigger: 'dialogue',
    basedOnCount: 5,
  });
});

test('does not save a current type again after a restart', async () => {
  const { server, restart } = await renderApp({ decisions: buildHistory(5) });

  await restart();

  expect(listSavedCounts(server)).toEqual([5]);
});

test("saves again when another device's close arrives", async () => {
  const { server } = await renderApp({ decisions: buildHistory(5) });

  server.data.putDecision(buildLockedAfter(1));
  await advanceTime(1000);
  await flushUpdates();

  expect(listSavedCounts(server)).toEqual([5, 6]);
});

test('queues the type of an offline close', async () => {
  const decision = buildLockedDecision();
  const { services } = await renderApp({
    decisions: [...buildHistory(4), decision],
    async prepare(context) {
      context.services.network.state.setState({ isOnline: false });
      const { database } = await openClient(context.services);
      await database.enqueue([
        createMutation({
          type: 'closeDecision',
          decisionId: decision.id,
          lockId: decision.lockId,
          result: 'as_decided',
          note: '',
          value: 4,
        }),
      ]);
    },
  });

  const { database } = await openClient(services);

  expect(database.get().outbox).toContainEqual(
    expect.objectContaining({ type: 'saveDecisionType', basedOnCount: 5 }),
  );
});

test('does not repeat a save that the server does not store', async () => {
  const { server } = await renderApp({
    decisions: buildHistory(5),
    prepare(context) {
      context.server.data.push = ({ id }) => ({
        id,
        status: 'applied',
        code: null,
      });
    },
  });

  await advanceTime(10_000);

  expect(listSavedCounts(server)).toEqual([5]);
});

test('saves only after the last page of a pull', async () => {
  const { server, finishPull } = await renderDuringFirstPull(buildHistory(5));
  server.data.putDecision(buildLockedAfter(1));

  await finishPull();

  expect(listSavedCounts(server)).toEqual([6]);
});
