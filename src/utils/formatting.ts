import { isThisYear } from 'date-fns/isThisYear';

const DATE_FORMATS = {
  /** 9 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 10 January */
  long: { day: 'numeric', month: 'long' },
  /** 10 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Sunday, 17 January */
  withWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` in the device's locale and time zone. */
export function formatDate(date: Date, format: DateFormat): string {
  // A formatter is slow to construct and keeps the zone it was constructed in.
  const cacheKey = `${format}/${date.getTimezoneOffset()}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, DATE_FORMATS[format]);
    formatters.set(cacheKey, formatter);
  }
  return formatter.format(date);
}

/** Returns "1 day" or "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `date` in `format`, or with its year when that is not the current year. */
export function formatDay(
  date: Date,
  format: 'long' | 'withWeekday' = 'long',
): string {
  return formatDate(date, isThisYear(date) ? format : 'withYear');
}
