import { act, screen } from '@testing-library/react-native';
import { openClient } from '../../src/auth/openClient';
import { createMutation } from '../../src/sync/createMutation';
import { releasePushToken } from '../../src/sync/deviceReports';
import { returnToForeground } from '../../test/appState';
import {
  buildClosedDecision,
  buildDraft,
  buildLockedDecision,
  getDateIn,
} from '../../test/builders';
import { renderApp, flushUpdates } from '../../test/renderApp';

async function renderLocked({ hasApns = true, prepare, ...options } = {}) {
  const decision = buildLockedDecision();
  const app = await renderApp({
    decisions: [decision],
    prepare(context) {
      context.services.push.state.setState({ hasApns });
      return prepare?.({ ...context, decision });
    },
    ...options,
  });
  const { server, services } = app;
  return {
    ...app,
    decision,
    getToken: () => services.push.state.getState().tokenLog.at(-1),
    listScheduled: () => services.localNotifications.state.getState().scheduled,
    countUpdates: (field: string) =>
      server
        .listRequests('POST /sync')
        .flatMap(({ body }) => body.mutations)
        .filter(mutation => field in mutation).length,
    /** Changes the server's data as another device would. */
    async changeRemotely(change: () => void) {
      change();
      await returnToForeground();
    },
  };
}

describe('permission', () => {
  test('is not asked without a locked decision', async () => {
    const { services } = await renderApp({ decisions: [buildDraft()] });

    expect(services.push.state.getState().wasAsked).toBe(false);
  });

  test('is not asked while notifications are off', async () => {
    const app = await renderLocked({ user: { notificationsOn: false } });

    expect(app.services.push.state.getState().wasAsked).toBe(false);
  });

  test('sets notificationsOn to false when refused', async () => {
    const { server } = await renderLocked({
      prepare: ({ services }) =>
        services.push.state.setState({ answer: 'blocked' }),
    });

    expect(server.data.getUser().notificationsOn).toBe(false);
  });

  test('once refused, leaves on what another device turns on', async () => {
    const { server, restart } = await renderLocked({
      prepare: ({ services }) =>
        services.push.state.setState({ answer: 'blocked' }),
    });

    server.data.updateUser({ notificationsOn: true });
    await restart();

    expect(server.data.getUser().notificationsOn).toBe(true);
  });
});

describe('push token', () => {
  test('is stored on the server once permission is granted', async () => {
    const { server, getToken } = await renderLocked();

    expect(server.data.getUser().pushToken).toBe(getToken());
  });

  test('is replaced when APNs renews it', async () => {
    const { server, services, getToken } = await renderLocked();

    act(() => services.push.renewToken());
    await flushUpdates();

    expect(server.data.getUser().pushToken).toBe(getToken());
  });

  test("does not overwrite a second iPhone's token", async () => {
    const { server, restart } = await renderLocked();

    server.data.updateUser({ pushToken: 'second-iphone' });
    await restart();

    expect(server.data.getUser().pushToken).toBe('second-iphone');
  });

  test('is sent again at the next launch when the server has none', async () => {
    const { server, restart, getToken } = await renderLocked();

    server.data.updateUser({ pushToken: null });
    await restart();
    await flushUpdates();

    expect(server.data.getUser().pushToken).toBe(getToken());
  });

  test('is sent once per launch to a server that stores none', async () => {
    const { countUpdates } = await renderLocked({
      prepare: ({ server }) =>
        server.intercept('POST /sync', respond => {
          const response = respond();
          server.data.updateUser({ pushToken: null });
          return response;
        }),
    });

    await returnToForeground();

    expect(countUpdates('pushToken')).toBe(1);
  });

  test('stays cleared after its release for a sign-out', async () => {
    const { server, services } = await renderLocked();

    await releasePushToken(await openClient(services));
    await returnToForeground();

    expect(server.data.getUser().pushToken).toBeNull();
  });
});

describe('time zone', () => {
  test('is sent when it changes on the device', async () => {
    const { server, services } = await renderApp();

    services.device.state.setState({ timeZone: 'Asia/Tokyo' });
    await returnToForeground();

    expect(server.data.getUser().timeZone).toBe('Asia/Tokyo');
  });

  test("does not overwrite another device's", async () => {
    const { server, restart } = await renderApp();

    server.data.updateUser({ timeZone: 'Pacific/Chatham' });
    await restart();

    expect(server.data.getUser().timeZone).toBe('Pacific/Chatham');
  });
});

describe('local reminders', () => {
  test('are scheduled on a device without a token', async () => {
    const { listScheduled } = await renderLocked({ hasApns: false });

    expect(listScheduled().map(({ title }) => title)).toEqual([
      'Your deadline is tomorrow',
      'Time to log the outcome',
    ]);
  });

  test('are not scheduled while the server pushes to the device', async () => {
    const { listScheduled } = await renderLocked();

    expect(listScheduled()).toEqual([]);
  });

  test('are not scheduled when APNs is silent at a later launch', async () => {
    const { services, restart, listScheduled } = await renderLocked();

    services.push.state.setState({ hasApns: false });
    await restart();

    expect(listScheduled()).toEqual([]);
  });

  test('are scheduled once a second iPhone takes the pushes', async () => {
    const { server, changeRemotely, listScheduled } = await renderLocked();

    await changeRemotely(() => server.data.updateUser({ pushToken: 'second' }));

    expect(listScheduled()).toHaveLength(2);
  });

  test('cover a lock only while it is in the outbox', async () => {
    const draft = buildDraft();
    const app = await renderLocked();
    await app.changeRemotely(() => app.server.data.putDecision(draft));
    await app.setOnline(false);
    const { database } = await openClient(app.services);
    await database.enqueue([
      createMutation({
        type: 'lockDecision',
        decisionId: draft.id,
        lockId: null,
        title: draft.title,
        chosenOption: 'Yes',
        reasoning: '',
        category: 'other',
        deadline: getDateIn(3),
      }),
    ]);

    await app.restart();
    const offlineIds = app.listScheduled().map(item => item.decisionId);
    await app.setOnline(true);

    expect(offlineIds).toEqual([draft.id, draft.id]);
    expect(app.listScheduled()).toEqual([]);
  });

  test.each([
    ['closed', buildClosedDecision],
    ['reopened', fields => buildDraft({ ...fields, status: 'reopened' })],
  ])('are cancelled when the decision is %s', async (_status, build) => {
    const app = await renderLocked({ hasApns: false });

    await app.changeRemotely(() =>
      app.server.data.putDecision(build({ id: app.decision.id })),
    );

    expect(app.listScheduled()).toEqual([]);
  });

  test('are cancelled when notifications are turned off', async () => {
    const app = await renderLocked({ hasApns: false });

    await app.changeRemotely(() =>
      app.server.data.updateUser({ notificationsOn: false }),
    );

    expect(app.listScheduled()).toEqual([]);
  });

  test('are cancelled when the account is gone', async () => {
    const app = await renderLocked({ hasApns: false });

    await app.changeRemotely(() =>
      app.server.refuse('GET /sync', 401, 'account_deleted'),
    );

    expect(app.listScheduled()).toEqual([]);
  });

  test('stay scheduled while the records are pulled from 0', async () => {
    const app = await renderLocked({ hasApns: false });
    await app.setOnline(false);

    await (await openClient(app.services)).database.dropRecords();
    await app.restart();

    expect(app.listScheduled()).toHaveLength(2);
  });
});

describe('a press', () => {
  const findDetail = () => screen.findByRole('button', { name: 'Reopen' });

  test('opens the decision', async () => {
    const { services, decision } = await renderLocked();

    act(() => services.localNotifications.pressReminder(decision.id));

    expect(await findDetail()).toBeOnTheScreen();
  });

  test('opens the decision from a cold start', async () => {
    await renderLocked({
      prepare: ({ services, decision }) =>
        services.localNotifications.pressReminder(decision.id),
    });

    expect(await findDetail()).toBeOnTheScreen();
  });

  test('opens a decision that is pulled only after the press', async () => {
    const remote = buildLockedDecision();

    await renderApp({
      prepare({ server, services }) {
        server.data.putDecision(remote);
        services.localNotifications.pressReminder(remote.id);
      },
    });

    expect(await findDetail()).toBeOnTheScreen();
  });

  test('stays on Onboarding while signed out', async () => {
    await renderApp({
      hasStarted: false,
      prepare: ({ services }) =>
        services.localNotifications.pressReminder('previous-user'),
    });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});
