import { formatRelativeDay, getDefaultStart } from '../../src/domain/schedule';
import { formatDate } from '../../src/utils/formatting';

const parseLocal = (dayAndTime: string) => new Date(`2027-02-${dayAndTime}`);

test.each([
  ['the next half hour in working hours', '10T10:05', '20', '10T10:30'],
  ['a later slot when the next is minutes away', '10T10:25', '20', '10T11:00'],
  ['9:00 in the early morning', '10T06:00', '20', '10T09:00'],
  ['9:00 tomorrow in the evening', '10T19:00', '20', '11T09:00'],
  ['9:00 tomorrow just before midnight', '10T23:55', '20', '11T09:00'],
  ['tonight when the deadline is today', '10T19:00', '10', '10T19:30'],
  ['9:00 tomorrow when the deadline has passed', '10T19:00', '08', '11T09:00'],
])('defaults to %s', (_name, now, deadlineDay, expected) => {
  const actual = getDefaultStart(
    `2027-02-${deadlineDay}`,
    parseLocal(now).getTime(),
  );

  expect(actual).toEqual(parseLocal(expected));
});

test.each([
  ['today', '10T23:00', 'Today'],
  ['tomorrow', '11T00:00', 'Tomorrow'],
  ['in 6 days', '16T09:00', formatDate(parseLocal('16T09:00'), 'weekday')],
  ['in 7 days', '17T09:00', formatDate(parseLocal('17T09:00'), 'short')],
  ['in the past', '08T09:00', formatDate(parseLocal('08T09:00'), 'short')],
])('names a day that is %s', (_name, day, expected) => {
  const now = parseLocal('10T12:00').getTime();

  expect(formatRelativeDay(parseLocal(day), now)).toBe(expected);
});
