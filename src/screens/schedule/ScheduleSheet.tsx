import { useMutation } from '@tanstack/react-query';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useCalendarSync } from '../../hooks/useCalendarSync';
import type { Task } from '../../types/records';
import { ScheduleForm } from './ScheduleForm';
import type { ScheduleSheetState } from './useScheduleSheet';

const PERMISSION_TITLE = 'Calendar access is off';

const PROBLEMS = {
  denied: {
    title: PERMISSION_TITLE,
    description:
      'Firmday needs your calendar to book time for a task. It only changes the events it adds.',
    actionLabel: 'Allow calendar access',
  },
  blocked: {
    title: PERMISSION_TITLE,
    description:
      'Firmday needs your calendar to book time for a task. Allow full access in Settings, then come back.',
    actionLabel: 'Open Settings',
  },
  noCalendar: {
    title: 'No calendar to add to',
    description:
      'This phone has no calendar that takes new events. Add one in your calendar app, then come back.',
    actionLabel: 'Check again',
  },
  unreadable: {
    title: "Couldn't read your calendars",
    description: 'Nothing was changed.',
    actionLabel: 'Try again',
  },
};

function findProblem(access: ScheduleSheetState['access']) {
  if (!access) {
    return PROBLEMS.unreadable;
  }
  if (access.permission !== 'granted') {
    return PROBLEMS[access.permission];
  }
  return access.calendars.length === 0 ? PROBLEMS.noCalendar : null;
}

type ScheduleSheetProps = {
  task: Task;
  deadline: string | null;
  sheet: ScheduleSheetState;
};

export function ScheduleSheet({ task, deadline, sheet }: ScheduleSheetProps) {
  const { device } = useServices();
  const calendarSync = useCalendarSync();
  const unscheduling = useMutation({
    mutationFn: () => calendarSync.unscheduleTask(task),
    // The database publishes a failed write, and the app shows it as a notice.
    onSettled: sheet.close,
  });
  const problem = findProblem(sheet.access);
  const calendars = sheet.access?.calendars ?? [];
  const defaultCalendar =
    calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={problem?.title ?? 'When will you do it?'}
      description={problem?.description ?? task.title}
    >
      {sheet.wasEventDeleted && (
        <Banner
          icon="calendar-remove-outline"
          message="This event was deleted from your calendar, so the task is no longer scheduled."
        />
      )}
      {sheet.isOnOtherDevice && (
        <Banner
          tone="neutral"
          icon="cellphone"
          message="This event was added on another device. If you change it here, the old event goes when Firmday next opens there."
        />
      )}
      {problem && (
        <Button
          label={problem.actionLabel}
          onPress={
            problem === PROBLEMS.blocked ? device.openSettings : sheet.open
          }
        />
      )}
      {defaultCalendar && (
        <ScheduleForm
          task={task}
          deadline={deadline}
          calendars={calendars}
          defaultCalendar={defaultCalendar}
          eventCalendarId={sheet.access?.event?.calendarId}
          submitLabel={sheet.isScheduled ? 'Reschedule' : 'Add to calendar'}
          onSaved={sheet.close}
        />
      )}
      {sheet.isScheduled && (
        <Button
          label="Unschedule"
          variant="secondary"
          isBusy={unscheduling.isPending}
          onPress={() => unscheduling.mutate()}
        />
      )}
      {problem && (
        <Button label="Not now" variant="plain" onPress={sheet.close} />
      )}
    </Sheet>
  );
}
