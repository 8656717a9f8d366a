import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createLocalNotifications } from '../../src/native/createLocalNotifications';
import { flushPromises, setPlatform } from './support';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: 'reminder-1',
  title: 'Deadline tomorrow',
  body: 'One day left.',
  decisionId: 'decision-1',
  timestamp: Date.UTC(2030, 0, 1),
};
const DETAIL = { notification: { data: { decisionId: 'decision-1' } } };
const PRESS = { type: EventType.PRESS, detail: DETAIL };

function emitEvent(event, source = 'onForegroundEvent') {
  return notifee[source].mock.lastCall[0](event);
}

function subscribe(notifications = createLocalNotifications()) {
  const listener = jest.fn();
  notifications.onPress(listener);
  return listener;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('schedule', () => {
  let notification, trigger;

  beforeEach(async () => {
    await createLocalNotifications().schedule(REMINDER);
    [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  });

  test('passes the id, the text and the decision id', () => {
    expect(notification).toMatchObject({
      id: REMINDER.id,
      title: REMINDER.title,
      body: REMINDER.body,
      data: { decisionId: REMINDER.decisionId },
    });
  });

  test('uses an alarm that needs no exact-alarm permission', () => {
    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('uses the Android channel that it created', () => {
    const [channel] = notifee.createChannel.mock.lastCall;
    expect(notification.android.channelId).toBe(channel.id);
  });

  test('makes a press open the app on Android', () => {
    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });
});

test('lists the id and timestamp of each scheduled notification', async () => {
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    {
      notification: { id: 'reminder-1' },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: 1000 },
    },
  ]);
  expect(await createLocalNotifications().listScheduled()).toEqual([
    { id: 'reminder-1', timestamp: 1000 },
  ]);
});

test('cancels a trigger by its id', async () => {
  await createLocalNotifications().cancel('reminder-1');
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
});

describe('onPress', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'emits a press from %s',
    async source => {
      const listener = subscribe();
      await emitEvent(PRESS, source);
      expect(listener.mock.calls).toEqual([['decision-1']]);
    },
  );

  test.each([
    ['a delivery', { type: EventType.DELIVERED, detail: DETAIL }],
    ['a press without a decision id', { ...PRESS, detail: {} }],
  ])('ignores %s', async (_name, event) => {
    const listener = subscribe();
    await emitEvent(event);
    expect(listener).not.toHaveBeenCalled();
  });

  test('emits an earlier press to the first subscriber only', async () => {
    const notifications = createLocalNotifications();
    await emitEvent(PRESS);
    const listeners = [subscribe(notifications), subscribe(notifications)];
    expect(listeners.map(listener => listener.mock.calls)).toEqual([
      [['decision-1']],
      [],
    ]);
  });

  test('emits nothing after unsubscription', async () => {
    const listener = jest.fn();
    const unsubscribe = createLocalNotifications().onPress(listener);
    unsubscribe();
    await emitEvent(PRESS);
    expect(listener).not.toHaveBeenCalled();
  });

  describe('at an Android cold start', () => {
    beforeEach(() => {
      setPlatform('android');
      notifee.getInitialNotification.mockResolvedValue(DETAIL);
    });

    test('emits the initial notification', async () => {
      const listener = subscribe();
      await flushPromises();
      expect(listener.mock.calls).toEqual([['decision-1']]);
    });

    test('emits once when the press also arrived as an event', async () => {
      const notifications = createLocalNotifications();
      await emitEvent(PRESS, 'onBackgroundEvent');
      const listener = subscribe(notifications);
      await flushPromises();
      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('does not repeat the press for a later subscriber', async () => {
      const notifications = createLocalNotifications();
      subscribe(notifications);
      await flushPromises();
      const listener = subscribe(notifications);
      await flushPromises();
      expect(listener).not.toHaveBeenCalled();
    });
  });
});
