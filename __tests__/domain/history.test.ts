import { groupByMonth } from '../../src/domain/history';
import { buildClosedDecision } from '../../test/builders';
import { buildReopen, buildReopenedDecision } from '../../test/historyBuilders';

function buildClosedAt(title, localTime) {
  return buildClosedDecision({
    title,
    closedAt: new Date(localTime).toISOString(),
  });
}

function listGroupedTitles(decisions) {
  return groupByMonth(decisions).map(month =>
    month.decisions.map(({ title }) => title),
  );
}

test('splits months at local midnight, newest first', () => {
  const actual = listGroupedTitles([
    buildClosedAt('A', '2026-12-31T23:59:59'),
    buildClosedAt('B', '2027-01-01T00:00:00'),
    buildClosedAt('C', '2027-01-09T10:00:00'),
  ]);

  expect(actual).toEqual([['C', 'B'], ['A']]);
});

test('separates the same month of different years', () => {
  const actual = listGroupedTitles([
    buildClosedAt('A', '2026-01-05T10:00:00'),
    buildClosedAt('B', '2027-01-05T10:00:00'),
  ]);

  expect(actual).toEqual([['B'], ['A']]);
});

test('dates a reopened decision by its latest reopen', () => {
  const reopens = ['2026-11-15T10:00:00Z', '2027-01-15T10:00:00Z'].map(
    createdAt => buildReopen({ createdAt }),
  );

  const actual = listGroupedTitles([
    buildClosedAt('A', '2027-01-05T10:00:00'),
    buildReopenedDecision({ title: 'B', reopens }),
  ]);

  expect(actual).toEqual([['B', 'A']]);
});
