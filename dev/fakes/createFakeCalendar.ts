import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type {
  Calendar,
  CalendarEvent,
  WritableCalendar,
} from '../../src/services/Calendar';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

const CALENDARS: WritableCalendar[] = [
  { id: 'team', title: 'Team', accountName: 'Work', isPrimary: false },
  { id: 'personal', title: 'Personal', accountName: 'iCloud', isPrimary: true },
];

export function createFakeCalendar() {
  const state = createStore(() => ({
    ...INITIAL_PERMISSION,
    hasCalendars: true,
    events: [] as (CalendarEvent & { id: string })[],
  }));
  const permission = createFakePermission(state);

  /** Rejects without the permission, as a device does. */
  async function readState() {
    const status = await permission.getPermission();
    if (status !== 'granted') {
      throw new Error(`calendar permission is ${status}`);
    }
    return state.getState();
  }

  async function listWritableCalendars() {
    return (await readState()).hasCalendars ? CALENDARS : [];
  }

  async function getEvent(eventId?: string) {
    return (await readState()).events.find(({ id }) => id === eventId) ?? null;
  }

  /** Deletes an event as the user would in a calendar app. */
  function deleteEvent(eventId?: string): void {
    state.setState(({ events }) => ({
      events: events.filter(({ id }) => id !== eventId),
    }));
  }

  const calendar: Calendar = {
    ...permission,
    listWritableCalendars,
    getEvent,
    async saveEvent(event, eventId) {
      const calendars = await listWritableCalendars();
      if (!calendars.some(({ id }) => id === event.calendarId)) {
        throw new Error(`calendarId ${event.calendarId} is not writable`);
      }
      const existing = await getEvent(eventId);
      const id =
        existing?.calendarId === event.calendarId ? existing.id : createUuid();
      deleteEvent(eventId);
      state.setState(({ events }) => ({
        events: [...events, { ...event, id }],
      }));
      return id;
    },
    async removeEvent(eventId) {
      await readState();
      deleteEvent(eventId);
    },
  };
  return { ...calendar, state, deleteEvent };
}
