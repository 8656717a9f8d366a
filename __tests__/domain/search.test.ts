import { findExcerpt, searchDecisions } from '../../src/domain/search';
import { buildClosedDecision } from '../../test/builders';
import { buildReopen } from '../../test/historyBuilders';

function isFound(query, fields, outcomeFields) {
  const decision = buildClosedDecision(fields, outcomeFields);
  return searchDecisions([decision], query).length === 1;
}

test.each([
  ['cafe', 'Close the CAFÉ'],
  ['CAFÉ', 'Close the cafe'],
  ['cafe\u0301', 'Close the café'],
  ['strasse', 'Büro in der Hauptstraße'],
  ['lodz', 'Open in Łódź'],
  ['soren', 'Hire Søren'],
  ['istanbul', 'Move to İstanbul'],
  ["don't", 'Don’t renew'],
  ['don’t', "Don't renew"],
  ['  plan   drop ', 'Drop the free plan'],
  ['c++ (v2', 'Rewrite in C++ (v2)'],
  ['値上げ', '来月値上げする'],
])('query %j matches title %j', (query, title) => {
  expect(isFound(query, { title })).toBe(true);
});

test('requires every word of the query', () => {
  expect(isFound('drop zebra', { title: 'Drop the free plan' })).toBe(false);
});

test('does not read the query as a pattern', () => {
  expect(isFound('.*', {})).toBe(false);
});

test.each([
  ['chosen option', { chosenOption: 'zebra' }, {}],
  ['other options', { summary: { options: ['zebra'] } }, {}],
  ['reasoning', { reasoning: 'zebra' }, {}],
  ['expected result', { expectedResult: 'zebra' }, {}],
  ['reopen reason', { reopens: [buildReopen({ reason: 'zebra' })] }, {}],
  [
    'earlier option',
    { reopens: [buildReopen({ previousOption: 'zebra' })] },
    {},
  ],
  ['outcome note', {}, { note: 'zebra' }],
])('searches the %s', (_name, fields, outcomeFields) => {
  expect(isFound('zebra', fields, outcomeFields)).toBe(true);
});

describe('findExcerpt', () => {
  const decision = buildClosedDecision(
    { title: 'Drop the free plan' },
    { note: 'It went well, and only Zoë complained.' },
  );

  test('starts two words before a match outside the title', () => {
    expect(findExcerpt(decision, 'plan zoe')).toBe('…and only Zoë complained.');
  });

  test('is null when the title has every word', () => {
    expect(findExcerpt(decision, 'plan')).toBeNull();
  });
});
