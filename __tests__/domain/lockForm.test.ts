import {
  buildInitialLockForm,
  getLockFormErrors,
} from '../../src/domain/lockForm';
import { buildDraft, buildLockedDecision } from '../../test/builders';
import { buildSummary } from '../../test/decisionBuilders';
import { buildReopen } from '../../test/historyBuilders';

const TODAY = '2027-03-10';

function buildReopenedDecision(lastMessageAt: string) {
  return buildLockedDecision({
    status: 'reopened',
    deadline: null,
    chosenOption: 'Locked option',
    lastMessageAt,
    summary: buildSummary({
      preferredOption: 'Summary option',
      proposedDeadline: '2027-03-20',
    }),
    reopens: [buildReopen({ createdAt: '2027-03-09T10:00:00.000-08:00' })],
  });
}

test('starts without a choice or a deadline when there is no summary', () => {
  const actual = buildInitialLockForm(buildDraft(), TODAY);

  expect(actual).toMatchObject({ chosenOption: '', deadline: null });
});

test('drops a proposed deadline that has passed', () => {
  const summary = buildSummary({ proposedDeadline: '2027-03-09' });

  const actual = buildInitialLockForm(buildDraft({ summary }), TODAY);

  expect(actual.deadline).toBeNull();
});

test('uses the previous lock and no deadline directly after a reopen', () => {
  const decision = buildReopenedDecision('2027-03-09T17:59:00Z');

  const actual = buildInitialLockForm(decision, TODAY);

  expect(actual).toMatchObject({
    chosenOption: 'Locked option',
    deadline: null,
  });
});

test('uses the summary once the coach has replied after a reopen', () => {
  const decision = buildReopenedDecision('2027-03-09T18:01:00Z');

  const actual = buildInitialLockForm(decision, TODAY);

  expect(actual).toMatchObject({
    chosenOption: 'Summary option',
    deadline: '2027-03-20',
  });
});

test.each([
  ['2027-03-09', 'That date has passed. Choose a new one.'],
  ['2027-03-10', null],
  ['2028-03-09', null],
  ['2028-03-10', 'Choose a date within a year from today.'],
])('validates the deadline %s', (deadline, expected) => {
  const form = { ...buildInitialLockForm(buildDraft(), TODAY), deadline };

  expect(getLockFormErrors(form, TODAY).deadline).toBe(expected);
});
