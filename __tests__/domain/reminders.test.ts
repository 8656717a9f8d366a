import { tz } from '@date-fns/tz';
import contract from '../../contract/reminder-times.json';
import { listReminders, planNotifications } from '../../src/domain/reminders';
import { buildLockedDecision } from '../../test/builders';

const NEW_YORK = { in: tz('America/New_York') };
const TOKYO = { in: tz('Asia/Tokyo') };
const NOW = Date.parse('2027-02-01T00:00Z');

const decision = buildLockedDecision({ deadline: '2027-02-10' });

const listTimes = reminders => reminders.map(({ timestamp }) => timestamp);

test.each(contract.cases)('schedules the contract case: $name', testCase => {
  const now = Date.parse(testCase.now);
  const reminders = listReminders(
    [buildLockedDecision({ deadline: testCase.deadline })],
    [],
    now,
    { in: tz(testCase.timeZone) },
  );

  const actual = listTimes(planNotifications(reminders, [], now).additions);

  const { dayBefore, deadline } = testCase.expected;
  expect(actual).toEqual([dayBefore, deadline].filter(Boolean).map(Date.parse));
});

test('moves the reminders when the user flies from New York to Tokyo', () => {
  const previous = listReminders([decision], [], NOW, NEW_YORK);

  const reminders = listReminders([decision], previous, NOW, TOKYO);

  expect(
    listTimes(planNotifications(reminders, previous, NOW).additions),
  ).toEqual([Date.parse('2027-02-09T14:59Z'), Date.parse('2027-02-10T14:59Z')]);
});

test('does not repeat a shown reminder when the user flies west', () => {
  const previous = listReminders([decision], [], NOW, TOKYO);
  const now = Date.parse('2027-02-09T16:00Z');

  const reminders = listReminders([decision], previous, now, NEW_YORK);

  expect(listTimes(planNotifications(reminders, [], now).additions)).toEqual([
    Date.parse('2027-02-11T04:59Z'),
  ]);
});

test('gives a re-locked decision both reminders again', () => {
  const previous = listReminders([decision], [], NOW, TOKYO);
  const now = Date.parse('2027-02-12T00:00Z');
  const relocked = { ...decision, lockId: 'second', deadline: '2027-02-20' };

  const reminders = listReminders([relocked], previous, now, TOKYO);

  expect(planNotifications(reminders, [], now).additions).toHaveLength(2);
});

test('changes nothing when the reminders are already scheduled', () => {
  const reminders = listReminders([decision], [], NOW);

  expect(planNotifications(reminders, reminders, NOW)).toEqual({
    cancelIds: [],
    additions: [],
  });
});

test('keeps an inexact alarm that is pending after its time', () => {
  const reminders = listReminders([decision], [], NOW);

  const plan = planNotifications(reminders, reminders, reminders[0].timestamp);

  expect(plan.cancelIds).toEqual([]);
});

test('schedules only the earliest 50 reminders', () => {
  const earlier = Array.from({ length: 25 }, () =>
    buildLockedDecision({ deadline: '2027-02-05' }),
  );
  const reminders = listReminders([decision, ...earlier], [], NOW);

  const { additions } = planNotifications(reminders, [], NOW);

  expect(additions).toHaveLength(50);
  expect(additions.map(item => item.decisionId)).not.toContain(decision.id);
});
