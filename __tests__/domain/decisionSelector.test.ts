import { isLocked } from '../../src/domain/decision';
import { createDecisionSelector } from '../../src/domain/decisionSelector';
import { buildDraft, buildLockedDecision } from '../../test/builders';

const locked = buildLockedDecision();
const draft = buildDraft();

const toMap = decisions => new Map(decisions.map(item => [item.id, item]));

function selectTwice(nextDecisions, isEqual = Object.is) {
  const select = createDecisionSelector(isLocked, isEqual);
  return [select(toMap([locked, draft])), select(toMap(nextDecisions))];
}

test('keeps its array when a decision that does not match changes', () => {
  const [first, second] = selectTwice([locked, { ...draft, title: 'New' }]);

  expect(second).toBe(first);
});

test('keeps its array when a match changes to an equal version', () => {
  const isSameLock = (a, b) => a.lockId === b.lockId;

  const [first, second] = selectTwice([{ ...locked }, draft], isSameLock);

  expect(second).toBe(first);
});

test.each([
  ['a match changes', [{ ...locked, title: 'New' }, draft]],
  ['a match is added', [locked, draft, buildLockedDecision()]],
  ['a match is removed', [draft]],
  ['a decision starts to match', [locked, { ...draft, status: 'locked' }]],
  ['a decision stops matching', [{ ...locked, status: 'closed' }, draft]],
])('filters again when %s', (_, decisions) => {
  const [, matches] = selectTwice(decisions);

  expect(matches).toEqual(decisions.filter(isLocked));
});

test('examines only the changed decision', () => {
  const isMatch = jest.fn(isLocked);
  const select = createDecisionSelector(isMatch, Object.is);
  select(toMap([locked, draft]));
  isMatch.mockClear();

  select(toMap([locked, { ...draft, title: 'New' }]));

  expect(isMatch).not.toHaveBeenCalledWith(locked);
});
