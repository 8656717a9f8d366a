import { createStore } from 'zustand/vanilla';
import type { Calendar } from '../../src/services/Calendar';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

export function createFakeCalendar() {
  const state = createStore(() => INITIAL_PERMISSION);
  const calendar: Calendar = {
    ...createFakePermission(state),
    listWritableCalendars: async () => [],
    getEvent: async () => null,
    saveEvent: () => Promise.reject(new Error('there is no writable calendar')),
    removeEvent: async () => {},
  };
  return { ...calendar, state };
}
