import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import type {
  Calendar,
  CalendarEvent,
  WritableCalendar,
} from '../services/Calendar';
import type { PermissionStatus } from '../services/common';

async function getPermission(): Promise<PermissionStatus> {
  switch (await CalendarEvents.checkPermissions()) {
    case 'authorized':
      return 'granted';
    case 'undetermined':
      return 'denied';
    case 'restricted':
      return 'blocked';
    case 'denied':
      // iOS prompts only once. Android reports a permanent denial as `restricted`.
      return Platform.OS === 'ios' ? 'blocked' : 'denied';
  }
}

async function requestPermission(): Promise<PermissionStatus> {
  const status = await CalendarEvents.requestPermissions();
  // Only a check distinguishes a permanent denial.
  return status === 'authorized' ? 'granted' : getPermission();
}

async function listWritableCalendars(): Promise<WritableCalendar[]> {
  const calendars = await CalendarEvents.findCalendars();
  return calendars
    .filter(calendar => calendar.allowsModifications)
    .map(({ id, title, source, isPrimary }) => ({
      id,
      title,
      accountName: source,
      // Android omits `isPrimary` when the provider has no value for it.
      isPrimary: Boolean(isPrimary),
    }));
}

async function getEvent(eventId: string): Promise<CalendarEvent | null> {
  const event = await CalendarEvents.findEventById(eventId);
  if (!event?.calendar) {
    return null;
  }
  return {
    calendarId: event.calendar.id,
    title: event.title,
    startsAt: event.startDate,
    // On Android, an event that the user made recurring has an empty `endDate`.
    endsAt: event.endDate || event.startDate,
  };
}

async function removeEvent(eventId: string): Promise<void> {
  if (!(await getEvent(eventId))) {
    return;
  }
  if (!(await CalendarEvents.removeEvent(eventId))) {
    throw new Error(`calendar event ${eventId} was not removed`);
  }
}

async function saveEvent(
  { calendarId, title, startsAt, endsAt }: CalendarEvent,
  eventId?: string,
): Promise<string> {
  // The library writes to a different calendar when `calendarId` is unknown.
  const calendars = await listWritableCalendars();
  if (!calendars.some(calendar => calendar.id === calendarId)) {
    throw new Error(`calendarId ${calendarId} is not a writable calendar`);
  }

  const details = { calendarId, startDate: startsAt, endDate: endsAt };
  if (eventId === undefined) {
    return CalendarEvents.saveEvent(title, details);
  }
  const existingEvent = await getEvent(eventId);
  if (existingEvent?.calendarId === calendarId) {
    return CalendarEvents.saveEvent(title, { ...details, id: eventId });
  }
  // An update neither changes an event's calendar nor recreates a deleted event.
  const newEventId = await CalendarEvents.saveEvent(title, details);
  await removeEvent(eventId);
  return newEventId;
}

export function createCalendar(): Calendar {
  return {
    getPermission,
    requestPermission,
    listWritableCalendars,
    getEvent,
    saveEvent,
    removeEvent,
  };
}
