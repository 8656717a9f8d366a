import { useEffect } from 'react';
import { useClient } from '../../context/ClientContext';
import { useServices } from '../../context/ServicesContext';
import type { Lock } from '../../domain/decision';
import { type Reminder, listReminders } from '../../domain/reminders';
import { useForegroundCount } from '../../hooks/useForegroundCount';
import { useLocalState } from '../../hooks/useLocalState';
import { buildUserKey, getValue } from '../../storage/valueKeys';
import { canReceivePushes } from '../../sync/deviceReports';
import { replaceLocalReminders } from '../../sync/localReminders';

const REMINDERS_KEY = buildUserKey<Reminder[]>('reminders');

/**
 * Schedules on the device the reminders of `locks` that the server will not push to it.
 * While `isEnabled` is undefined, nothing is known and nothing changes.
 */
export function useLocalReminders(
  locks: Lock[],
  isEnabled: boolean | undefined,
  timeZone: string,
): void {
  const { localNotifications } = useServices();
  const { database } = useClient();
  // Each return to the foreground refills the 50 notifications.
  const foregroundCount = useForegroundCount();
  const localLocks = useLocalState(state =>
    canReceivePushes(state)
      ? locks.filter(
          ({ id, lockId }) =>
            lockId !== state.serverRecords.decisions.get(id)?.lockId,
        )
      : locks,
  );

  useEffect(() => {
    if (isEnabled === undefined) {
      return;
    }
    const previous = getValue(database.get().values, REMINDERS_KEY) ?? [];
    const reminders = listReminders(locks, previous, Date.now());
    if (JSON.stringify(reminders) !== JSON.stringify(previous)) {
      // The database publishes a failed write, and the app shows it as a notice.
      database.setValue(REMINDERS_KEY, reminders).catch(() => {});
    }
    const localLockIds = new Set(localLocks.map(({ lockId }) => lockId));
    replaceLocalReminders(
      localNotifications,
      reminders.filter(({ lockId }) => isEnabled && localLockIds.has(lockId)),
    );
  }, [
    database,
    foregroundCount,
    isEnabled,
    localLocks,
    localNotifications,
    locks,
    timeZone,
  ]);
}
