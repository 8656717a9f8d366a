import {
  type ValueKey,
  buildDeviceKey,
  buildUserKey,
  listValues,
} from './valueKeys';

/**
 * An event that this device created. It outlives its task, so that the event can be removed.
 * `title` and `startsAt` are the values on which task and event last agreed.
 */
export type EventLink = {
  decisionId: string;
  taskId: string;
  eventId: string;
  title: string;
  startsAt: string;
};

export const INSTALL_ID_KEY = buildDeviceKey<string>('calendarInstallId');

export const PREFERRED_CALENDAR_KEY = buildUserKey<string>('calendarId');

export function getEventLinkKey(taskId: string): ValueKey<EventLink> {
  return buildUserKey(`eventLink/${taskId}`);
}

export function listEventLinks(
  values: ReadonlyMap<string, unknown>,
): EventLink[] {
  return listValues(values, getEventLinkKey(''));
}
