import { tz } from '@date-fns/tz';
import {
  formatCountdown,
  getDeadlineInstant,
  isDeadlineAllowed,
} from '../../src/domain/deadline';

const MINUTE_MS = 60_000;

test('ends a deadline at 23:59 in the local zone', () => {
  const actual = getDeadlineInstant('2027-03-10', {
    in: tz('America/Los_Angeles'),
  });

  expect(actual.getTime()).toBe(Date.parse('2027-03-11T07:59Z'));
});

test('counts elapsed time across a daylight saving change', () => {
  const instant = getDeadlineInstant('2027-03-14', {
    in: tz('America/New_York'),
  });

  expect(formatCountdown(instant, Date.parse('2027-03-13T12:00-05:00'))).toBe(
    '1d 10h left',
  );
});

test.each([
  [102 * 60 + 59, '4d 6h left'],
  [24 * 60, '1d 0h left'],
  [6 * 60 + 12.9, '6h 12m left'],
  [12, '12m left'],
  [0.1, '1m left'],
  [0, 'Overdue'],
  [-59, 'Overdue'],
  [-5 * 60 - 59, 'Overdue 5h'],
  [-71 * 60, 'Overdue 2d'],
])('formats %d remaining minutes as "%s"', (minutes, expected) => {
  expect(formatCountdown(new Date(minutes * MINUTE_MS), 0)).toBe(expected);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2028-01-10', true],
  ['2028-01-11', false],
])('on 2027-01-10, allows the deadline %s: %s', (deadline, expected) => {
  expect(isDeadlineAllowed(deadline, '2027-01-10')).toBe(expected);
});
