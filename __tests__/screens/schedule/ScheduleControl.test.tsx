import { screen } from '@testing-library/react-native';
import { returnToForeground } from '../../../test/appState';
import { advanceTime, press, typeText } from '../../../test/renderApp';
import { renderScheduledTask, renderTask, toTimestamp } from './support';

const OTHER_DEVICE_TASK = {
  scheduledAt: toTimestamp('2027-02-11T15:00'),
  calendarEventId: '7',
  calendarInstallId: 'other-device',
};

test('creates a 30-minute event in the primary calendar', async () => {
  const { listEvents } = await renderScheduledTask();

  expect(listEvents()).toEqual([
    {
      id: expect.any(String),
      calendarId: 'personal',
      title: 'Call Sam',
      startsAt: toTimestamp('2027-02-10T10:30'),
      endsAt: toTimestamp('2027-02-10T11:00'),
    },
  ]);
});

test('stores the time and the event id on the task', async () => {
  const { getTask, listEvents } = await renderScheduledTask();

  expect(getTask()).toMatchObject({
    scheduledAt: toTimestamp('2027-02-10T10:30'),
    calendarEventId: listEvents()[0].id,
    calendarInstallId: expect.any(String),
  });
});

test('has no control for a done task', async () => {
  await renderTask({ task: { done: true } });

  expect(screen.queryByLabelText('Schedule Call Sam')).toBeNull();
});

test('schedules the day and time from the pickers', async () => {
  const { getTask } = await renderTask();
  await press('Schedule Call Sam');

  await press(/^Day:/);
  await typeText('Day', '2027-02-11');
  await press(/^Time:/);
  await typeText('Time', '07:45');
  await press('Add to calendar');

  expect(getTask().scheduledAt).toBe(toTimestamp('2027-02-11T07:45'));
});

test('notes a time after the deadline', async () => {
  await renderTask();
  await press('Schedule Call Sam');

  await press(/^Day:/);
  await typeText('Day', '2027-02-12');

  expect(screen.getByText(/after your deadline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled();
});

test('refuses a time that has passed', async () => {
  const { listEvents } = await renderTask();
  await press('Schedule Call Sam');

  await press(/^Time:/);
  await typeText('Time', '10:00');
  await press('Add to calendar');

  expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  expect(listEvents()).toEqual([]);
});

test('refuses a time that passes while the sheet is open', async () => {
  await renderTask();
  await press('Schedule Call Sam');
  await press(/^Time:/);
  await typeText('Time', '10:06');

  await advanceTime(60_000);

  expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
});

test('uses the chosen calendar for the next task too', async () => {
  const { listEvents } = await renderTask();
  await press('Schedule Call Sam');
  await press(/^Calendar:/);
  await press(/Team/, 'radio');
  await press('Add to calendar');

  await press('Schedule Sign');
  await press('Add to calendar');

  expect(listEvents().map(event => event.calendarId)).toEqual(['team', 'team']);
});

test('moves the same event on a reschedule', async () => {
  const { listEvents } = await renderScheduledTask();
  const [{ id }] = listEvents();

  await press('Reschedule Call Sam');
  await press('Tomorrow', 'radio');
  await press('Reschedule');

  expect(listEvents()).toMatchObject([
    { id, startsAt: toTimestamp('2027-02-11T10:30') },
  ]);
});

test('keeps one event when it moves to another calendar', async () => {
  const { getTask, listEvents } = await renderScheduledTask();

  await press('Reschedule Call Sam');
  await press(/^Calendar:/);
  await press(/Team/, 'radio');
  await press('Reschedule');

  expect(listEvents()).toMatchObject([
    { id: getTask().calendarEventId, calendarId: 'team' },
  ]);
});

test('removes the event on Unschedule', async () => {
  const { getTask, listEvents } = await renderScheduledTask();

  await press('Reschedule Call Sam');
  await press('Unschedule');

  expect(listEvents()).toEqual([]);
  expect(getTask().scheduledAt).toBeNull();
});

test('links to the system settings when the permission is blocked', async () => {
  const { services } = await renderTask({ calendar: { answer: 'blocked' } });
  await press('Schedule Call Sam');

  await press('Open Settings');

  expect(services.device.state.getState().settingsOpenCount).toBe(1);
});

test('shows the form on return with the permission granted', async () => {
  const { services } = await renderTask({ calendar: { answer: 'blocked' } });
  await press('Schedule Call Sam');

  services.calendar.state.setState({ answer: 'granted' });
  await returnToForeground();

  expect(screen.getByText('Add to calendar')).toBeOnTheScreen();
});

test('explains that there is no writable calendar', async () => {
  await renderTask({ calendar: { hasCalendars: false } });

  await press('Schedule Call Sam');

  expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
});

test('explains that the calendars cannot be read', async () => {
  const { services } = await renderTask();
  jest
    .spyOn(services.calendar, 'listWritableCalendars')
    .mockRejectedValue(new Error('provider failed'));

  await press('Schedule Call Sam');

  expect(screen.getByText("Couldn't read your calendars")).toBeOnTheScreen();
});

test('leaves the task unscheduled when the event is not saved', async () => {
  const { services, getTask } = await renderTask();
  await press('Schedule Call Sam');
  services.calendar.state.setState({ hasCalendars: false });

  await press('Add to calendar');

  expect(screen.getByText(/Couldn't save the event/)).toBeOnTheScreen();
  expect(getTask().scheduledAt).toBeNull();
});

test('explains an event that the user deleted', async () => {
  const { services, getTask } = await renderScheduledTask();
  services.calendar.state.setState({ events: [] });

  await press('Reschedule Call Sam');

  expect(screen.getByText(/This event was deleted/)).toBeOnTheScreen();
  expect(getTask().scheduledAt).toBeNull();
});

test('explains an event that another device added', async () => {
  await renderTask({ task: OTHER_DEVICE_TASK });

  await press('Reschedule Call Sam');

  expect(screen.getByText(/added on another device/)).toBeOnTheScreen();
});

test.each(['Reschedule', 'Unschedule'])(
  "%s leaves alone a local event with the other device's id",
  async action => {
    const unrelated = {
      id: OTHER_DEVICE_TASK.calendarEventId,
      calendarId: 'personal',
      title: 'Dentist',
      startsAt: toTimestamp('2027-03-01T08:00'),
      endsAt: toTimestamp('2027-03-01T09:00'),
    };
    const { listEvents } = await renderTask({
      task: OTHER_DEVICE_TASK,
      calendar: { events: [unrelated] },
    });

    await press('Reschedule Call Sam');
    await press(action);

    expect(listEvents()).toContainEqual(unrelated);
  },
);
