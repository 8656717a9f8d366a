import { randomUUID } from 'node:crypto';
import type { Decision } from '../../../src/types/records';
import { getDateIn } from '../../../test/builders';
import type { Device } from './device';

export function buildLock({ id, lockId }: Decision, chosenOption: string) {
  return {
    type: 'lockDecision',
    decisionId: id,
    lockId,
    title: 'Raise the price',
    chosenOption,
    reasoning: 'Nobody has questioned it.',
    category: 'pricing',
    deadline: getDateIn(3),
  };
}

export function buildClose({ id, lockId }: Decision, note: string) {
  const outcome = { result: 'as_decided', note, value: 4 };
  return { type: 'closeDecision', decisionId: id, lockId, ...outcome };
}

export function buildCreateTask(decisionId: string, title: string) {
  return { type: 'createTask', decisionId, taskId: randomUUID(), title };
}

/** Creates a draft that all of `devices` have pulled, and returns its id. */
export async function createDraft(...devices: Device[]) {
  const decisionId = await devices[0].sendMessage();
  for (const device of devices) {
    await device.sync();
  }
  return decisionId;
}

/** Creates a decision with the tasks "First" and "Second", which both devices have pulled. */
export async function createLockedDecision(deviceA: Device, deviceB: Device) {
  const decisionId = await createDraft(deviceA);
  await deviceA.dispatch(buildLock(deviceA.getDecision(decisionId), 'X'));
  const taskIds = [];
  for (const title of ['First', 'Second']) {
    const mutation = await deviceA.dispatch(buildCreateTask(decisionId, title));
    taskIds.push(mutation.taskId);
  }
  await deviceA.sync();
  await deviceB.sync();
  return { decisionId, taskIds };
}

/** Returns each mutation that the app's screens could make on `decision`. `text` marks it. */
export function listPossibleMutations(decision: Decision, text: string) {
  const { id: decisionId, lockId, status, tasks } = decision;
  const taskIds = tasks.map(task => task.id).reverse();
  const taskMutations = [
    buildCreateTask(decisionId, text),
    { type: 'reorderTasks', decisionId, taskIds },
    ...tasks.slice(-2).flatMap(({ id: taskId, done }) => [
      { type: 'updateTask', decisionId, taskId, title: text },
      { type: 'updateTask', decisionId, taskId, done: !done },
      { type: 'deleteTask', decisionId, taskId },
    ]),
  ];
  const lock = buildLock(decision, text);
  const reason = `Reopened by ${text}`;
  const reopen = { type: 'reopenDecision', decisionId, lockId, reason };
  // Repeats are weights: a deletion or a close ends a decision's part in the run.
  switch (status) {
    case 'locked':
      return [
        ...taskMutations,
        reopen,
        reopen,
        reopen,
        buildClose(decision, text),
      ];
    case 'reopened':
      return [...taskMutations, ...taskMutations.map(() => lock)];
    case 'closed':
      return [];
    default:
      return [lock, lock, { type: 'deleteDecision', decisionId }];
  }
}
