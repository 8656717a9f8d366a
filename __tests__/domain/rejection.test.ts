import { needsExplanation } from '../../src/domain/rejection';

test.each([
  [{ type: 'lockDecision' }, 'stale_lock'],
  [{ type: 'createTask' }, 'invalid_status'],
  [{ type: 'updateTask', done: false }, 'task_not_found'],
  [{ type: 'deleteTask' }, 'invalid_status'],
  [{ type: 'updateUser', notificationsOn: false }, 'invalid_mutation'],
])('explains %j rejected with %s', (mutation, code) => {
  expect(needsExplanation({ mutation, code })).toBe(true);
});

test.each([
  [{ type: 'createTask' }, 'task_exists'],
  [{ type: 'deleteTask' }, 'task_not_found'],
  [{ type: 'updateTask', calendarEventId: 'event' }, 'task_not_found'],
  [{ type: 'updateTask', scheduledAt: null }, 'task_not_found'],
  [{ type: 'updateUser', timeZone: 'Mars/Base' }, 'invalid_mutation'],
  [{ type: 'saveDecisionType' }, 'invalid_mutation'],
])('does not explain %j rejected with %s', (mutation, code) => {
  expect(needsExplanation({ mutation, code })).toBe(false);
});
