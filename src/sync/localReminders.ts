import { Mutex } from 'async-mutex';
import { type Reminder, planNotifications } from '../domain/reminders';
import type { LocalNotifications } from '../services/LocalNotifications';

const mutex = new Mutex();

/** Makes `reminders` the device's only scheduled notifications. Calls run in order. */
export function replaceLocalReminders(
  notifications: LocalNotifications,
  reminders: readonly Reminder[],
): Promise<void> {
  return mutex
    .runExclusive(async () => {
      const scheduled = await notifications.listScheduled();
      const plan = planNotifications(reminders, scheduled, Date.now());
      await Promise.allSettled(plan.cancelIds.map(notifications.cancel));
      await Promise.allSettled(plan.additions.map(notifications.schedule));
    })
    .catch(() => {
      // The next call compares with the device's list again, and repeats what failed.
    });
}
