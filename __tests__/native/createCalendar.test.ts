import CalendarEvents from 'react-native-calendar-events';
import { createCalendar } from '../../src/native/createCalendar';
import { setPlatform } from './support';

jest.mock('react-native-calendar-events', () => ({}));

const CALENDARS = [
  {
    id: 'work',
    title: 'Work',
    source: 'iCloud',
    isPrimary: true,
    allowsModifications: true,
  },
  { id: 'home', title: 'Home', source: 'Local', allowsModifications: true },
  { id: 'holidays', title: 'Holidays', allowsModifications: false },
];
const EVENT = {
  calendarId: 'work',
  title: 'Call three customers',
  startsAt: '2027-03-10T09:00:00.000Z',
  endsAt: '2027-03-10T09:30:00.000Z',
};
const calendar = createCalendar();
let events;

/** As in the library, an update keeps the event's calendar, and removal needs an existing event. */
beforeEach(() => {
  jest.restoreAllMocks();
  events = new Map();
  let nextId = 1;
  Object.assign(CalendarEvents, {
    checkPermissions: jest.fn(),
    requestPermissions: jest.fn(),
    findCalendars: async () => CALENDARS,
    findEventById: async id => events.get(id) ?? null,
    removeEvent: async id => events.delete(id),
    async saveEvent(title, { id, calendarId, ...dates }) {
      const eventId = id ?? String(nextId++);
      const owner = id ? events.get(id).calendar : { id: calendarId };
      events.set(eventId, { title, calendar: owner, ...dates });
      return eventId;
    },
  });
});

test.each([
  ['ios', 'authorized', 'granted'],
  ['ios', 'undetermined', 'denied'],
  ['ios', 'denied', 'blocked'],
  ['ios', 'restricted', 'blocked'],
  ['android', 'denied', 'denied'],
  ['android', 'restricted', 'blocked'],
])('on %s reports status %s as %s', async (os, status, expected) => {
  setPlatform(os);
  CalendarEvents.checkPermissions.mockResolvedValue(status);
  expect(await calendar.getPermission()).toBe(expected);
});

test('reports an accepted prompt as granted', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('authorized');
  expect(await calendar.requestPermission()).toBe('granted');
});

test('reports a permanent denial at an Android prompt as blocked', async () => {
  setPlatform('android');
  CalendarEvents.requestPermissions.mockResolvedValue('denied');
  CalendarEvents.checkPermissions.mockResolvedValue('restricted');
  expect(await calendar.requestPermission()).toBe('blocked');
});

test('lists only the calendars that allow modifications', async () => {
  expect(await calendar.listWritableCalendars()).toEqual([
    { id: 'work', title: 'Work', accountName: 'iCloud', isPrimary: true },
    { id: 'home', title: 'Home', accountName: 'Local', isPrimary: false },
  ]);
});

test('reads back a created event', async () => {
  const eventId = await calendar.saveEvent(EVENT);
  expect(await calendar.getEvent(eventId)).toEqual(EVENT);
});

test('keeps the id of an updated event', async () => {
  const eventId = await calendar.saveEvent(EVENT);
  const expected = { ...EVENT, title: 'Call five customers' };
  expect(await calendar.saveEvent(expected, eventId)).toBe(eventId);
  expect(await calendar.getEvent(eventId)).toEqual(expected);
});

test('moves an event to another calendar without leaving a copy', async () => {
  const expected = { ...EVENT, calendarId: 'home' };
  const eventId = await calendar.saveEvent(
    expected,
    await calendar.saveEvent(EVENT),
  );
  expect(await calendar.getEvent(eventId)).toEqual(expected);
  expect(events.size).toBe(1);
});

test('recreates an event that the user deleted', async () => {
  const eventId = await calendar.saveEvent(EVENT, 'deleted');
  expect(await calendar.getEvent(eventId)).toEqual(EVENT);
});

test.each(['holidays', 'unknown'])(
  'refuses to save to calendarId %s',
  async calendarId => {
    await expect(calendar.saveEvent({ ...EVENT, calendarId })).rejects.toThrow(
      'is not a writable calendar',
    );
    expect(events.size).toBe(0);
  },
);

test('removes an event', async () => {
  const eventId = await calendar.saveEvent(EVENT);
  await calendar.removeEvent(eventId);
  expect(await calendar.getEvent(eventId)).toBeNull();
});

test('resolves the removal of a deleted event', async () => {
  await expect(calendar.removeEvent('deleted')).resolves.toBeUndefined();
});

test('rejects a removal that the provider refuses', async () => {
  const eventId = await calendar.saveEvent(EVENT);
  CalendarEvents.removeEvent = async () => false;
  await expect(calendar.removeEvent(eventId)).rejects.toThrow('not removed');
});
