import type { PermissionStatus } from './common';

export type WritableCalendar = {
  id: string;
  title: string;
  accountName: string;
  isPrimary: boolean;
};

export type CalendarEvent = {
  calendarId: string;
  title: string;
  /** UTC timestamps in `toISOString()` format. */
  startsAt: string;
  endsAt: string;
};

export interface Calendar {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Resolves null when the event no longer exists. */
  getEvent(eventId: string): Promise<CalendarEvent | null>;
  /** Creates an event, or updates the existing event `eventId`. Resolves its id. */
  saveEvent(event: CalendarEvent, eventId?: string): Promise<string>;
  /** Does nothing when the event no longer exists. */
  removeEvent(eventId: string): Promise<void>;
}
