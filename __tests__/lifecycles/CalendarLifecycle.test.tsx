import { screen } from '@testing-library/react-native';
import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { returnToForeground } from '../../test/appState';
import { flushUpdates } from '../../test/renderApp';
import { renderScheduledTask, toTimestamp } from '../screens/schedule/support';

const RENAME = { type: 'updateTask', title: 'Call Alex' };
const CLOSE = { type: 'closeDecision', result: 'not_done', note: '', value: 3 };
const UNSCHEDULE = {
  type: 'updateTask',
  scheduledAt: null,
  calendarEventId: null,
  calendarInstallId: null,
};

function editEvent({ services, listEvents }, fields: object) {
  services.calendar.state.setState({
    events: [{ ...listEvents()[0], ...fields }],
  });
}

test('renames the event with its task', async () => {
  const { mutateRemotely, listEvents } = await renderScheduledTask();

  await mutateRemotely(RENAME);

  expect(listEvents()).toMatchObject([{ title: 'Call Alex' }]);
});

test.each([
  ['deletes the task', { type: 'deleteTask' }],
  ['unschedules the task', UNSCHEDULE],
  ['closes the decision before it starts', CLOSE],
  [
    'schedules the task in its own calendar',
    { type: 'updateTask', calendarEventId: '7', calendarInstallId: 'other' },
  ],
])('removes the event when another device %s', async (_name, mutation) => {
  const { mutateRemotely, listEvents } = await renderScheduledTask();

  await mutateRemotely(mutation);

  expect(listEvents()).toEqual([]);
});

test('unschedules the task of an event that a close removed', async () => {
  const { mutateRemotely, getTask } = await renderScheduledTask();

  await mutateRemotely(CLOSE);

  expect(getTask().scheduledAt).toBeNull();
});

test('keeps an event that started before the close', async () => {
  const { mutateRemotely, listEvents } = await renderScheduledTask();

  jest.setSystemTime(new Date('2027-02-10T10:45'));
  await mutateRemotely(CLOSE);

  expect(listEvents()).toHaveLength(1);
});

test('stops reading the events of a closed decision', async () => {
  const { services, mutateRemotely } = await renderScheduledTask();
  jest.setSystemTime(new Date('2027-02-10T10:45'));
  await mutateRemotely(CLOSE);
  const getEvent = jest.spyOn(services.calendar, 'getEvent');

  await returnToForeground();

  expect(getEvent).not.toHaveBeenCalled();
});

test('removes the event after a restart once the permission is back', async () => {
  const app = await renderScheduledTask();
  app.services.calendar.state.setState({ answer: 'blocked' });
  await app.mutateRemotely({ type: 'deleteTask' });

  app.services.calendar.state.setState({ answer: 'granted' });
  await app.restart();

  expect(app.listEvents()).toEqual([]);
});

test('retries a removal that failed', async () => {
  const { services, mutateRemotely, listEvents } = await renderScheduledTask();
  const removeEvent = jest
    .spyOn(services.calendar, 'removeEvent')
    .mockRejectedValue(new Error('provider failed'));
  await mutateRemotely({ type: 'deleteTask' });

  removeEvent.mockRestore();
  await returnToForeground();

  expect(listEvents()).toEqual([]);
});

test('unschedules a task whose event the user deleted, and says so', async () => {
  const { services, getTask } = await renderScheduledTask();

  services.calendar.state.setState({ events: [] });
  await returnToForeground();

  expect(getTask().scheduledAt).toBeNull();
  expect(screen.getByText(/An event was deleted/)).toBeOnTheScreen();
});

test('moves the task with an event that the user moved', async () => {
  const app = await renderScheduledTask();
  const startsAt = toTimestamp('2027-02-11T08:00');

  editEvent(app, { startsAt });
  await returnToForeground();

  expect(app.getTask().scheduledAt).toBe(startsAt);
});

test('keeps a title that the user gave the event', async () => {
  const app = await renderScheduledTask();

  editEvent(app, { title: 'Busy' });
  await returnToForeground();

  expect(app.listEvents()).toMatchObject([{ title: 'Busy' }]);
});

test('unschedules a task that returns after its deletion is rejected', async () => {
  const app = await renderScheduledTask();
  const { id: taskId, decisionId } = app.getTask();
  await app.setOnline(false);
  const { database } = await openClient(app.services);
  await database.enqueue([
    createMutation({ type: 'deleteTask', decisionId, taskId }),
  ]);
  await app.restart();

  await app.mutateRemotely(CLOSE);
  await app.setOnline(true);
  await flushUpdates();

  expect(app.getTask()).toMatchObject({ id: taskId, scheduledAt: null });
});

test('keeps the event while the records are pulled from 0', async () => {
  const { server, listEvents } = await renderScheduledTask();

  server.data.epoch = 'restored';
  await returnToForeground();

  expect(listEvents()).toHaveLength(1);
});

test('follows the task again after a sign-out and a sign-in', async () => {
  const app = await renderScheduledTask();
  const { session } = await openClient(app.services);
  await session.signOut();
  await app.restart();
  await session.start();
  await app.restart();

  await app.mutateRemotely(RENAME);

  expect(app.listEvents()).toMatchObject([{ title: 'Call Alex' }]);
});
