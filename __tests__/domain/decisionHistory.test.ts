import {
  listDecisionEvents,
  listAlternatives,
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
  ['hire', { options: ['Wait'], isChoiceExcluded: true }],
  ['Sam starts in May', { options: ['Hire', 'Wait'], isChoiceExcluded: false }],
])('lists the alternatives to the choice %s', (chosenOption, expected) => {
  const summary = buildSummary({ options: ['Hire', 'Wait'] });

  const actual = listAlternatives(
    buildLockedDecision({ chosenOption, summary }),
  );

  expect(actual).toEqual(expected);
});
