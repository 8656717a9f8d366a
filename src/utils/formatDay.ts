import { isThisYear } from 'date-fns/isThisYear';
import { formatDate } from './formatting';

/** Formats `date` in `format`, or with its year when that is not the current year. */
export function formatDay(
  date: Date,
  format: 'long' | 'withWeekday' = 'long',
): string {
  return formatDate(date, isThisYear(date) ? format : 'withYear');
}
