import { focusManager, useQuery } from '@tanstack/react-query';
import { type ComponentProps, useEffect } from 'react';
import { useStore } from 'zustand';
import { CardGroup } from '../../src/components/Card';
import { Chip } from '../../src/components/Chip';
import { ListRow } from '../../src/components/ListRow';
import { SectionLabel } from '../../src/components/SectionLabel';
import { formatDate } from '../../src/utils/formatting';
import type { Fakes } from '../fakes/createFakes';
import { useEnvironment } from './EnvironmentContext';
import { FakeSwitch } from './FakeSwitch';

const PERMISSION_OPTIONS = { Allowed: 'granted', Blocked: 'blocked' } as const;

type ServerPush = { title: string; decisionId: string; sentAt: string };

function formatTimestamp(timestamp: string | number): string {
  const date = new Date(timestamp);
  return `${formatDate(date, 'short')}, ${formatDate(date, 'time')}`;
}

/** On a phone, permissions and events change in other apps, from which the user then returns. */
function simulateReturnToApp(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function RemindersSection() {
  const { calendar, localNotifications, push } = useEnvironment().fakes;
  useEffect(() => calendar?.state.subscribe(simulateReturnToApp), [calendar]);
  useEffect(() => push?.state.subscribe(simulateReturnToApp), [push]);
  return (
    <>
      {calendar && <CalendarControls calendar={calendar} />}
      {push && localNotifications && (
        <>
          <FakeSwitch
            label="Notification permission"
            state={push.state}
            field="answer"
            options={PERMISSION_OPTIONS}
          />
          <LocalReminders notifications={localNotifications} />
        </>
      )}
      {push && <PushControls push={push} />}
      <ServerPushes onPress={localNotifications?.pressReminder} />
    </>
  );
}

type RowListProps = { label: string; rows: ComponentProps<typeof ListRow>[] };

function RowList({ label, rows }: RowListProps) {
  return (
    <>
      <SectionLabel label={label} value={String(rows.length)} />
      {rows.length > 0 && (
        <CardGroup>
          {rows.map((row, index) => (
            <ListRow key={index} accessory={null} {...row} />
          ))}
        </CardGroup>
      )}
    </>
  );
}

function CalendarControls({ calendar }: { calendar: Fakes['calendar'] }) {
  const { events } = useStore(calendar.state);
  return (
    <>
      <FakeSwitch
        label="Calendar permission"
        state={calendar.state}
        field="answer"
        options={PERMISSION_OPTIONS}
      />
      <FakeSwitch
        label="Writable calendars"
        state={calendar.state}
        field="hasCalendars"
        options={{ Two: true, None: false }}
      />
      <RowList
        label="Calendar events"
        rows={events.map(({ id, title, startsAt, calendarId }) => ({
          title,
          subtitle: `${formatTimestamp(startsAt)} · ${calendarId}`,
          value: 'Delete',
          onPress: () => calendar.deleteEvent(id),
        }))}
      />
    </>
  );
}

function LocalReminders({
  notifications,
}: {
  notifications: Fakes['localNotifications'];
}) {
  const { scheduled } = useStore(notifications.state);
  return (
    <RowList
      label="Local reminders"
      rows={scheduled.map(({ title, timestamp, decisionId }) => ({
        title,
        subtitle: formatTimestamp(timestamp),
        value: 'Press',
        onPress: () => notifications.pressReminder(decisionId),
      }))}
    />
  );
}

function PushControls({ push }: { push: Fakes['push'] }) {
  const { hasApns, tokenLog } = useStore(push.state);
  return (
    <>
      <FakeSwitch
        label="Push service (before the first lock)"
        state={push.state}
        field="hasApns"
        options={{ 'APNs (iPhone)': true, 'None (Android)': false }}
      />
      <RowList label="Push tokens" rows={tokenLog.map(title => ({ title }))} />
      {hasApns && <Chip label="Renew token" onPress={push.renewToken} />}
    </>
  );
}

function ServerPushes({ onPress }: { onPress?(decisionId: string): void }) {
  const { developmentApi } = useEnvironment();
  const { data: pushes = [] } = useQuery({
    queryKey: ['pushes'],
    queryFn: () => developmentApi.get<ServerPush[]>('/pushes'),
  });
  return (
    <RowList
      label="Server pushes"
      rows={pushes.map(({ title, sentAt, decisionId }) => ({
        title,
        subtitle: formatTimestamp(sentAt),
        ...(onPress && { value: 'Press', onPress: () => onPress(decisionId) }),
      }))}
    />
  );
}
