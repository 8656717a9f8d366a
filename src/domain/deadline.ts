import type { ContextOptions } from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

export const MAX_DEADLINE_DAYS = 365;

export type Urgency = 'normal' | 'dueSoon' | 'overdue';

/** Returns the local date of `instant` as YYYY-MM-DD, the format of a deadline. */
export function toCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns 23:59:00 on `deadline` in the device's time zone, or in the zone `options.in`. */
export function getDeadlineInstant(
  deadline: string,
  options?: ContextOptions<Date>,
): Date {
  return set(parseISO(deadline, options), { hours: 23, minutes: 59 });
}

/** Both arguments are YYYY-MM-DD. */
export function isDeadlineAllowed(deadline: string, today: string): boolean {
  const daysAhead = differenceInCalendarDays(
    parseISO(deadline),
    parseISO(today),
  );
  return daysAhead >= 0 && daysAhead <= MAX_DEADLINE_DAYS;
}

export function getUrgency(deadlineInstant: Date, now: number): Urgency {
  const remainingMs = deadlineInstant.getTime() - now;
  if (remainingMs <= 0) {
    return 'overdue';
  }
  return remainingMs < millisecondsInDay ? 'dueSoon' : 'normal';
}

/** Returns "4d 6h left" or "Overdue 2d". Every unit is floored. */
export function formatCountdown(deadlineInstant: Date, now: number): string {
  const totalMinutes = Math.floor(
    Math.abs(deadlineInstant.getTime() - now) / millisecondsInMinute,
  );
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (getUrgency(deadlineInstant, now) === 'overdue') {
    if (days > 0) {
      return `Overdue ${days}d`;
    }
    return hours > 0 ? `Overdue ${hours}h` : 'Overdue';
  }
  if (days > 0) {
    return `${days}d ${hours}h left`;
  }
  return hours > 0
    ? `${hours}h ${minutes}m left`
    : `${Math.max(minutes, 1)}m left`;
}
