import { useMutation } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { getDefaultStart, isAfterDeadline } from '../../domain/schedule';
import { useCalendarSync } from '../../hooks/useCalendarSync';
import { useClock } from '../../hooks/useClock';
import { useLocalValue } from '../../hooks/useLocalValue';
import type { WritableCalendar } from '../../services/Calendar';
import { PREFERRED_CALENDAR_KEY } from '../../storage/calendarValues';
import type { Task } from '../../types/records';
import { formatDate } from '../../utils/formatting';
import { EventFields } from './EventFields';
import { QuickChoices } from './QuickChoices';

type ScheduleFormProps = {
  task: Task;
  deadline: string | null;
  calendars: WritableCalendar[];
  defaultCalendar: WritableCalendar;
  /** The calendar of the task's current event, if this device has one. */
  eventCalendarId?: string;
  submitLabel: string;
  onSaved(): void;
};

function getInitialStart({ scheduledAt }: Task, deadline: string | null): Date {
  const now = Date.now();
  return scheduledAt && Date.parse(scheduledAt) > now
    ? new Date(scheduledAt)
    : getDefaultStart(deadline, now);
}

export function ScheduleForm({
  task,
  deadline,
  calendars,
  defaultCalendar,
  eventCalendarId,
  submitLabel,
  onSaved,
}: ScheduleFormProps) {
  const { haptics } = useServices();
  const calendarSync = useCalendarSync();
  const [preferredId, setPreferredId] = useLocalValue(PREFERRED_CALENDAR_KEY);
  const [calendarId, setCalendarId] = useState(eventCalendarId ?? preferredId);
  const [start, setStart] = useState(() => getInitialStart(task, deadline));
  const isPast = useClock(now => start.getTime() <= now);
  const calendar =
    calendars.find(({ id }) => id === calendarId) ?? defaultCalendar;

  const saving = useMutation({
    mutationFn: () => calendarSync.scheduleTask(task, start, calendar.id),
    onSuccess() {
      setPreferredId(calendar.id);
      haptics.trigger('success');
      onSaved();
    },
  });

  return (
    <>
      <QuickChoices start={start} onChange={setStart} />
      <EventFields
        start={start}
        calendar={calendar}
        calendars={calendars}
        onChangeStart={setStart}
        onChangeCalendar={setCalendarId}
      />
      {isPast && (
        <Banner
          tone="error"
          message="That time has passed. Choose a later one."
        />
      )}
      {!isPast && deadline && isAfterDeadline(start, deadline) && (
        <Banner
          icon="clock-alert-outline"
          message={`That is after your deadline, ${formatDate(
            parseISO(deadline),
            'long',
          )}.`}
        />
      )}
      {saving.isError && (
        <Banner
          tone="error"
          message="Couldn't save the event. Try again, or choose another calendar."
        />
      )}
      <Button
        label={submitLabel}
        isDisabled={isPast}
        isBusy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );
}
