import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { applyMutations } from '../../src/domain/applyMutation';
import type { Decision } from '../../src/types/records';
import { predictRejectionCode } from '../../test/predictRejectionCode';
import { API_URL } from './support/api';
import { expectConvergence, openDevicePair } from './support/device';
import { createDraft, createLockedDecision } from './support/mutations';
import {
  FAULTS,
  type ServerLog,
  type Simulation,
  createSimulation,
} from './support/simulation';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 25);
const TIME_LIMIT_MS = RUN_COUNT * 20_000;

function defineStep(type: string, weight: number, fields = {}) {
  const common = { type: fc.constant(type), deviceIndex: fc.nat(1) };
  return { weight, arbitrary: fc.record({ ...common, ...fields }) };
}

const faultArbitrary = fc.option(fc.constantFrom(...FAULTS), { freq: 2 });
const stepsArbitrary = fc.array(
  fc.oneof(
    defineStep('mutate', 10, { decisionIndex: fc.nat(2), choice: fc.nat(99) }),
    defineStep('sync', 7, { faults: fc.tuple(faultArbitrary, faultArbitrary) }),
    defineStep('sendMessage', 1, { decisionIndex: fc.nat(2) }),
    defineStep('deliverLateRequests', 1),
    defineStep('restart', 1),
  ),
  { maxLength: 80, size: 'max' },
);

/** Keeps the first result of each mutation, and asserts that every repeat had the same. */
function listFirstResults(serverLog: ServerLog): ServerLog {
  const entries = new Map();
  for (const entry of serverLog) {
    expect(entry).toEqual(entries.get(entry.mutation.id) ?? entry);
    entries.set(entry.mutation.id, entry);
  }
  return [...entries.values()];
}

/** Leaves out the timestamps and the fields that coaching changes. */
function selectMutatedFields(decisions: ReadonlyMap<string, Decision>) {
  return Object.fromEntries(
    [...decisions].map(([id, decision]) => [
      id,
      {
        status: decision.status,
        lockId: decision.lockId,
        chosenOption: decision.chosenOption,
        reasons: decision.reopens.map(reopen => reopen.reason),
        note: decision.outcome?.note,
        tasks: decision.tasks.map(task => [task.id, task.title, task.done]),
      },
    ]),
  );
}

/** Applies each mutation once, and asserts that the app's rules predict the server's result. */
function replayResults(initialRecords, results: ServerLog) {
  return results.reduce((records, { mutation, code }) => {
    const decision = records.decisions.get(mutation.decisionId);
    expect(code).toBe(predictRejectionCode(decision, mutation));
    return applyMutations(records, [mutation]);
  }, initialRecords);
}

/** Asserts that the server handled all of a device's mutations in order, and none failed silently. */
function expectResultsReported(
  { device, mutations }: Simulation,
  results: ServerLog,
) {
  const ownResults = results.filter(({ mutation }) =>
    mutations.some(({ id }) => id === mutation.id),
  );
  const expectedRejections = ownResults.filter(
    ({ mutation, code }) =>
      code && !(mutation.type === 'deleteTask' && code === 'task_not_found'),
  );
  expect(ownResults.map(({ mutation }) => mutation)).toEqual(mutations);
  expect(device.getState().rejections).toMatchObject(expectedRejections);
}

/** Asserts that no task that a device saved, and nobody deleted, has vanished from that device. */
function expectOwnTasksVisible(simulations: Simulation[], log: ServerLog) {
  const deletedIds = simulations
    .flatMap(({ mutations }) => mutations)
    .filter(({ type }) => type === 'deleteTask')
    .map(({ taskId }) => taskId);
  for (const { device, mutations } of simulations) {
    for (const { id, type, decisionId, taskId } of mutations) {
      const isSaved = log.some(
        entry => entry.mutation.id === id && !entry.code,
      );
      if (type === 'createTask' && isSaved && !deletedIds.includes(taskId)) {
        const { tasks } = device.getDecision(decisionId);
        expect(tasks.map(task => task.id)).toContain(taskId);
      }
    }
  }
}

async function runSteps(steps) {
  const devices = await openDevicePair(API_URL);
  const decisionIds = [
    (await createLockedDecision(...devices)).decisionId,
    await createDraft(...devices),
    await createDraft(...devices),
  ];
  const initialRecords = devices[0].getState().records;
  const serverLog: ServerLog = [];
  const simulations = devices.map(item => createSimulation(item, serverLog));

  for (const { type, deviceIndex, decisionIndex, ...fields } of steps) {
    const decisionId = decisionIds[decisionIndex];
    await simulations[deviceIndex][type]({ ...fields, decisionId });
    expectOwnTasksVisible(simulations, serverLog);
  }
  for (const simulation of simulations) {
    await simulation.sync({ faults: [] });
    await simulation.deliverLateRequests();
  }

  const serverState = await expectConvergence(...devices);
  const results = listFirstResults(serverLog);
  expect(selectMutatedFields(serverState.decisions)).toEqual(
    selectMutatedFields(replayResults(initialRecords, results).decisions),
  );
  simulations.forEach(simulation => expectResultsReported(simulation, results));
}

test('two devices end equal to the server, with each mutation applied once or reported', async () => {
  test.setTimeout(TIME_LIMIT_MS + 60_000);

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
    // Ends a long shrink in time to report its smallest counterexample so far.
    interruptAfterTimeLimit: TIME_LIMIT_MS,
    markInterruptAsFailure: true,
    includeErrorInReport: true,
  });
});
