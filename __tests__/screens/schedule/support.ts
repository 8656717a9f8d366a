import { act } from '@testing-library/react-native';
import { returnToForeground } from '../../../test/appState';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { press, renderApp, flushUpdates } from '../../../test/renderApp';

/** Renders the detail of a decision with the task "Call Sam", at 10:05 on 10 February. */
export async function renderTask({ task = {}, calendar = {} } = {}) {
  jest.setSystemTime(new Date('2027-02-10T10:05'));
  const decision = buildLockedDecision({
    deadline: '2027-02-11',
    tasks: [
      buildTask({ title: 'Call Sam', ...task }),
      buildTask({ title: 'Sign' }),
    ],
  });
  const app = await renderApp({
    decisions: [decision],
    prepare: ({ services }) => services.calendar.state.setState(calendar),
  });
  const { server, services } = app;
  act(() => services.localNotifications.pressReminder(decision.id));
  await flushUpdates();

  const getDecision = () => server.data.getDecision(decision.id);
  return {
    ...app,
    getDecision,
    getTask: () => getDecision().tasks[0],
    listEvents: () => services.calendar.state.getState().events,
    /** Applies a mutation of the task or its decision as another device would. */
    async mutateRemotely(fields: object) {
      server.data.push({
        id: `remote-${server.data.getVersion()}`,
        occurredAt: new Date().toISOString(),
        decisionId: decision.id,
        taskId: decision.tasks[0].id,
        lockId: decision.lockId,
        ...fields,
      });
      await returnToForeground();
    },
  };
}

/** Like `renderTask`, with the task scheduled for 10:30 on this device. */
export async function renderScheduledTask() {
  const app = await renderTask();
  await press('Schedule Call Sam');
  await press('Add to calendar');
  return app;
}

export function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString();
}
