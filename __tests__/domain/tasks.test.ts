import type { LockedDecision } from '../../src/domain/decision';
import {
  buildSuggestedTaskMutations,
  getTaskLimitError,
} from '../../src/domain/tasks';
import type { Decision } from '../../src/types/records';
import { buildLockedDecision, buildTask } from '../../test/builders';
import { buildTasks } from '../../test/decisionBuilders';

const TITLES = ['Draft', 'Review', 'Send'];

function buildSuggestions(decision: Decision) {
  return buildSuggestedTaskMutations(decision as LockedDecision, TITLES);
}

function listIds(decision: Decision) {
  return buildSuggestions(decision).flatMap(({ id, taskId }) => [id, taskId]);
}

test('derives the same ids for the same lock', () => {
  const decision = buildLockedDecision();

  expect(listIds(decision)).toEqual(listIds(decision));
});

test('derives distinct ids for each index and each lock', () => {
  const ids = [buildLockedDecision(), buildLockedDecision()].flatMap(listIds);

  expect(new Set(ids).size).toBe(12);
});

test('adds nothing when the lock already has a suggested task', () => {
  const decision = buildLockedDecision();
  const tasks = [buildTask({ id: buildSuggestions(decision)[1].taskId })];

  expect(buildSuggestions({ ...decision, tasks })).toEqual([]);
});

test('adds suggestions only up to 6 open tasks', () => {
  const tasks = [...buildTasks(4), buildTask({ done: true })];

  const actual = buildSuggestions(buildLockedDecision({ tasks }));

  expect(actual.map(({ title }) => title)).toEqual(['Draft', 'Review']);
});

test('skips a suggestion that repeats an existing title', () => {
  const tasks = [buildTask({ title: 'review' })];

  const actual = buildSuggestions(buildLockedDecision({ tasks }));

  expect(actual.map(({ title }) => title)).toEqual(['Draft', 'Send']);
});

test('refuses a task beyond 50, even when all are done', () => {
  const tasks = buildTasks(50).map(task => ({ ...task, done: true }));

  expect(getTaskLimitError(buildLockedDecision({ tasks }))).toBe(
    'A decision holds 50 tasks. Delete one first.',
  );
});
