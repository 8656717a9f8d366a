import notifee, {
  AlarmType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotifications,
} from '../services/LocalNotifications';

const CHANNEL_ID = 'deadlines';

async function scheduleNotification({
  id,
  title,
  body,
  decisionId,
  timestamp,
}: LocalNotification): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Deadline reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { decisionId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm would need the SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function listScheduled(): ReturnType<
  LocalNotifications['listScheduled']
> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification: { id }, trigger }) =>
    id && trigger.type === TriggerType.TIMESTAMP
      ? [{ id, timestamp: trigger.timestamp }]
      : [],
  );
}

/** Listens from now on, and holds the latest press until there is a subscriber. */
function observePresses(): LocalNotifications['onPress'] {
  const listeners = new Set<(decisionId: string) => void>();
  let pendingNotification: Notification | undefined;
  // iOS reports the press that started the app as an ordinary event.
  let shouldReadInitialNotification = Platform.OS === 'android';

  function emitPress(notification: Notification | undefined): void {
    const decisionId = notification?.data?.decisionId;
    if (typeof decisionId === 'string') {
      pendingNotification = listeners.size === 0 ? notification : undefined;
      listeners.forEach(listener => listener(decisionId));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      // Android may report one press both here and as the initial notification.
      shouldReadInitialNotification = false;
      emitPress(detail.notification);
    }
  }

  async function emitInitialPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (shouldReadInitialNotification) {
      shouldReadInitialNotification = false;
      emitPress(initial?.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    emitPress(pendingNotification);
    if (shouldReadInitialNotification) {
      emitInitialPress();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createLocalNotifications(): LocalNotifications {
  return {
    listScheduled,
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    onPress: observePresses(),
  };
}
