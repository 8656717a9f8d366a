import {
  listDecisionEvents,
  listRejectedOptions,
} from '../../src/domain/decisionHistory';
import { buildClosedDecision, buildLockedDecision } from '../../test/builders';
import { buildSummary } from '../../test/decisionBuilders';
import { buildReopen } from '../../test/historyBuilders';

test('lists every lock and reopen between the start and the close', () => {
  const decision = buildClosedDecision({ reopens: [buildReopen()] });

  const actual = listDecisionEvents(decision).map(event => event.type);

  expect(actual).toEqual(['started', 'locked', 'reopened', 'locked', 'closed']);
});

test('ends with the reopen while the decision is reopened', () => {
  const decision = buildLockedDecision({
    status: 'reopened',
    deadline: null,
    reopens: [buildReopen()],
  });

  const actual = listDecisionEvents(decision).map(event => event.type);

  expect(actual).toEqual(['started', 'locked', 'reopened']);
});

test.each([
  ['hire', ['Wait']],
  ['Wait', ['Hire']],
  ['Hire Sam in May', ['Wait']],
])('lists the options passed over for the choice %s', (choice, expected) => {
  const decision = buildLockedDecision({
    chosenOption: choice,
    summary: buildSummary({
      options: ['Hire', 'Wait'],
      preferredOption: 'Hire',
    }),
  });

  expect(listRejectedOptions(decision)).toEqual(expected);
});
