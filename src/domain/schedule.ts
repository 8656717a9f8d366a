import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import type { Decision, Task } from '../types/records';
import { formatDate } from '../utils/formatting';
import { getDeadlineInstant } from './deadline';
import { isClosed } from './decision';

const EVENT_MINUTES = 30;
const MIN_LEAD_MINUTES = 10;
const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 18;

export function getEventEnd(start: Date): Date {
  return addMinutes(start, EVENT_MINUTES);
}

export function getHourOnDay(day: Date | number, hour: number): Date {
  return setHours(startOfDay(day), hour);
}

/** Returns the local date of `day` at the local hour and minute of `time`. */
export function combineDayAndTime(day: Date | number, time: Date): Date {
  return setMinutes(getHourOnDay(day, time.getHours()), time.getMinutes());
}

/** Returns the first full or half hour that is at least 10 minutes ahead. */
export function getNextSlot(now: number): Date {
  return roundToNearestMinutes(addMinutes(now, MIN_LEAD_MINUTES), {
    nearestTo: EVENT_MINUTES,
    roundingMethod: 'ceil',
  });
}

export function isAfterDeadline(start: Date, deadline: string | null): boolean {
  return deadline !== null && start > getDeadlineInstant(deadline);
}

/** Returns the next slot in working hours, or an earlier one if only that meets `deadline`. */
export function getDefaultStart(deadline: string | null, now: number): Date {
  const slot = getNextSlot(now);
  const hour = slot.getHours();
  if (hour >= WORKDAY_START_HOUR && hour < WORKDAY_END_HOUR) {
    return slot;
  }
  const day = hour < WORKDAY_START_HOUR ? slot : addDays(slot, 1);
  const morning = getHourOnDay(day, WORKDAY_START_HOUR);
  return isAfterDeadline(morning, deadline) && !isAfterDeadline(slot, deadline)
    ? slot
    : morning;
}

/** True when the decision was closed before the task's event starts. */
export function isCancelledByClose(task: Task, decision: Decision): boolean {
  return (
    isClosed(decision) &&
    task.scheduledAt !== null &&
    Date.parse(task.scheduledAt) > Date.parse(decision.closedAt)
  );
}

/** False for an unscheduled task, and for an event that started before its decision closed. */
export function hasTrackedEvent(task: Task, decision: Decision): boolean {
  return isClosed(decision)
    ? isCancelledByClose(task, decision)
    : task.scheduledAt !== null;
}

/** Returns "Today", "Tomorrow", a weekday within the next week, or else the date. */
export function formatRelativeDay(day: Date, now: number): string {
  const daysAhead = differenceInCalendarDays(day, now);
  if (daysAhead === 0) {
    return 'Today';
  }
  if (daysAhead === 1) {
    return 'Tomorrow';
  }
  return formatDate(day, daysAhead > 0 && daysAhead < 7 ? 'weekday' : 'short');
}

export function formatEventTimes(start: Date): string {
  const end = getEventEnd(start);
  return `${formatDate(start, 'time')}–${formatDate(end, 'time')}`;
}

/** Returns "Thursday, 9:00–9:30", or null for an unscheduled task. */
export function formatTaskSchedule(task: Task, now: number): string | null {
  if (task.scheduledAt === null) {
    return null;
  }
  const start = new Date(task.scheduledAt);
  return `${formatRelativeDay(start, now)}, ${formatEventTimes(start)}`;
}
