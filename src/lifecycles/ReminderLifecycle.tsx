import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useClock } from '../hooks/useClock';
import { useDispatch } from '../hooks/useDispatch';
import { useLocalState } from '../hooks/useLocalState';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useLocks } from '../hooks/useRecords';
import { useSessionStatus } from '../hooks/useSessionStatus';
import { replaceLocalReminders } from '../sync/localReminders';
import { useDeviceReport } from './reminders/useDeviceReport';
import { useLocalReminders } from './reminders/useLocalReminders';
import { usePushToken } from './reminders/usePushToken';
import { useReminderPress } from './reminders/useReminderPress';

/** Makes each deadline reminder reach this device once, from the server or locally. */
export function ReminderLifecycle() {
  const { localNotifications } = useServices();
  const isSignedOut = useSessionStatus() === 'signedOut';
  useReminderPress();

  useEffect(() => {
    if (isSignedOut) {
      replaceLocalReminders(localNotifications, []);
    }
  }, [isSignedOut, localNotifications]);

  return isSignedOut ? null : <UserReminders />;
}

function UserReminders() {
  const { device } = useServices();
  const dispatch = useDispatch();
  const locks = useLocks();
  const timeZone = useClock(() => device.getTimeZone());
  const { status, wasAsked, request } = useNotificationPermission();
  // Undefined while a pull from 0 has delivered only part of the records.
  const isOn = useLocalState(({ position, records }) =>
    position.isComplete ? records.user?.notificationsOn : undefined,
  );
  const shouldAsk = isOn && !wasAsked && locks.length > 0;

  useEffect(() => {
    if (shouldAsk) {
      request(undefined, {
        onSuccess(answer) {
          if (answer !== 'granted') {
            dispatch({ type: 'updateUser', notificationsOn: false });
          }
        },
      });
    }
  }, [dispatch, request, shouldAsk]);

  useDeviceReport('timeZone', timeZone);
  useDeviceReport('pushToken', usePushToken(status === 'granted'));
  useLocalReminders(locks, isOn && status && status === 'granted', timeZone);
  return null;
}
