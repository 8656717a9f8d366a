import type { ContextOptions } from 'date-fns';
import type { LocalNotification } from '../services/LocalNotifications';
import { getDeadlineInstant } from './deadline';
import type { Lock } from './decision';

/** The server has the same kinds, texts and times; `contract/` holds the cases that both run. */
const REMINDER_KINDS = [
  {
    kind: 'day_before',
    leadTimeMs: 24 * 60 * 60 * 1000,
    title: 'Your deadline is tomorrow',
    body: 'One day left on a decision you locked. Finish its tasks, then log the outcome.',
  },
  {
    kind: 'deadline',
    leadTimeMs: 0,
    title: 'Time to log the outcome',
    body: 'A decision you locked has reached its deadline. How did it go?',
  },
];

/** Android's limit. iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

export type Reminder = LocalNotification & { lockId: string };

/**
 * Returns both reminders of each lock, in the device's time zone or in `options.in`. One whose
 * time in `previousReminders` has passed keeps that time, so flying west never repeats it.
 */
export function listReminders(
  locks: readonly Lock[],
  previousReminders: readonly Reminder[],
  now: number,
  options?: ContextOptions<Date>,
): Reminder[] {
  const pastReminders = new Map(
    previousReminders
      .filter(({ timestamp }) => timestamp <= now)
      .map(reminder => [reminder.id, reminder]),
  );
  return locks.flatMap(({ id: decisionId, lockId, deadline }) => {
    const deadlineTime = getDeadlineInstant(deadline, options).getTime();
    return REMINDER_KINDS.map(({ kind, leadTimeMs, title, body }) => {
      // The server's apns-collapse-id, so that iOS shows one copy if both sources deliver.
      const id = `${decisionId}:${kind}`;
      const pastReminder = pastReminders.get(id);
      const timestamp =
        pastReminder?.lockId === lockId
          ? pastReminder.timestamp
          : deadlineTime - leadTimeMs;
      return { id, lockId, decisionId, title, body, timestamp };
    });
  });
}

/** Returns the changes that turn the `scheduled` notifications into the earliest 50 `reminders`. */
export function planNotifications(
  reminders: readonly Reminder[],
  scheduled: readonly Pick<LocalNotification, 'id' | 'timestamp'>[],
  now: number,
): { cancelIds: string[]; additions: Reminder[] } {
  const scheduledTimes = new Map(
    scheduled.map(({ id, timestamp }) => [id, timestamp]),
  );
  const isScheduled = ({ id, timestamp }: Reminder) =>
    scheduledTimes.get(id) === timestamp;
  const selected = reminders
    // An inexact Android alarm can still be pending after its time.
    .filter(reminder => reminder.timestamp > now || isScheduled(reminder))
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MAX_SCHEDULED_COUNT);
  const selectedIds = new Set(selected.map(({ id }) => id));
  return {
    cancelIds: [...scheduledTimes.keys()].filter(id => !selectedIds.has(id)),
    additions: selected.filter(reminder => !isScheduled(reminder)),
  };
}
