import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCalendarSync } from '../../hooks/useCalendarSync';
import type { Task } from '../../types/records';

export type ScheduleSheetState = ReturnType<typeof useScheduleSheet>;

/** Opens the sheet once the permission is answered and the calendars are read. */
export function useScheduleSheet(task: Task) {
  const { calendar } = useServices();
  const calendarSync = useCalendarSync();
  const [isOpen, setIsOpen] = useState(false);

  // It is read again on return from the system settings.
  const access = useQuery({
    queryKey: ['calendarAccess', task.id],
    queryFn: async () => {
      const permission = await calendar.getPermission();
      if (permission !== 'granted') {
        return { permission, calendars: [], event: null };
      }
      const eventId = calendarSync.getOwnEventId(task);
      return {
        permission,
        calendars: await calendar.listWritableCalendars(),
        event: eventId ? await calendar.getEvent(eventId) : null,
      };
    },
    enabled: isOpen,
    networkMode: 'always',
    retry: false,
  });

  const opening = useMutation({
    mutationFn: async ({ decisionId }: Task) => {
      await calendar.requestPermission();
      return calendarSync.reconcile([decisionId]);
    },
    onSettled: async () => {
      await access.refetch();
      setIsOpen(true);
    },
  });

  // The sheet describes the task as it was opened, so its layout holds still while it closes.
  const { variables: openedTask = task, data: deletedTasks = [] } = opening;
  const wasEventDeleted = deletedTasks.some(({ id }) => id === task.id);
  const isScheduled = openedTask.scheduledAt !== null && !wasEventDeleted;

  return {
    isOpen,
    isOpening: opening.isPending,
    /** Undefined when the calendars could not be read. */
    access: access.isError ? undefined : access.data,
    wasEventDeleted,
    isScheduled,
    isOnOtherDevice: isScheduled && !calendarSync.getOwnEventId(openedTask),
    open: () => opening.mutate(task),
    close: () => setIsOpen(false),
  };
}
