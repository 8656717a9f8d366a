import { useMemo } from 'react';
import { useClient } from '../context/ClientContext';
import { useServices } from '../context/ServicesContext';
import { type CalendarSync, createCalendarSync } from '../sync/calendarSync';

export function useCalendarSync(): CalendarSync {
  const { calendar } = useServices();
  const { database } = useClient();
  return useMemo(
    () => createCalendarSync(calendar, database),
    [calendar, database],
  );
}
