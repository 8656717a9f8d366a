import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildLockedDecision, buildTask } from '../../test/builders';
import {
  advanceTime,
  press,
  renderApp,
  flushUpdates,
} from '../../test/renderApp';

afterEach(() => act(() => focusManager.setFocused(undefined)));

async function setFocused(isFocused) {
  act(() => focusManager.setFocused(isFocused));
  await flushUpdates();
}

async function renderAppWithTask() {
  const decision = buildLockedDecision({
    tasks: [buildTask({ title: 'Call Sam' })],
  });
  const app = await renderApp({ decisions: [decision] });
  const isDoneOnServer = () =>
    app.server.data.getDecision(decision.id).tasks[0].done;
  return { ...app, isDoneOnServer };
}

test('shows a change from another device without a user action', async () => {
  const { server } = await renderApp();

  server.data.putDecision(buildLockedDecision({ title: 'Hire Sam' }));
  await flushUpdates();

  expect(screen.getByText('Hire Sam')).toBeOnTheScreen();
});

test('pulls once for its own mutation', async () => {
  const { server } = await renderAppWithTask();
  const previousCount = server.listRequests('GET /sync').length;

  await press('Call Sam', 'checkbox');

  expect(server.listRequests('GET /sync')).toHaveLength(previousCount + 1);
});

test('makes no request while nothing changes', async () => {
  const { server } = await renderApp();
  const previousCount = server.listRequests('GET /sync').length;

  await advanceTime(120_000);

  expect(server.listRequests('GET /sync')).toHaveLength(previousCount);
});

test('closes the socket in the background', async () => {
  const { server } = await renderApp();
  expect(server.data.listeners.size).toBe(1);

  await setFocused(false);

  expect(server.data.listeners.size).toBe(0);
});

test('opens no socket while offline', async () => {
  const { services, setOnline } = await renderApp();
  const openSocket = jest.spyOn(services.transport, 'openSocket');

  await setOnline(false);
  await advanceTime(120_000);

  expect(openSocket).not.toHaveBeenCalled();
});

test('shows changes from the background period on return to the foreground', async () => {
  const { server } = await renderApp();
  await setFocused(false);
  server.data.putDecision(buildLockedDecision({ title: 'Hire Sam' }));

  await setFocused(true);

  expect(screen.getByText('Hire Sam')).toBeOnTheScreen();
});

test('pushes an offline change after a restart and a reconnect', async () => {
  const { setOnline, restart, isDoneOnServer } = await renderAppWithTask();
  await setOnline(false);
  await press('Call Sam', 'checkbox');
  await restart();
  expect(isDoneOnServer()).toBe(false);

  await setOnline(true);

  expect(isDoneOnServer()).toBe(true);
});

test('retries a push until the server accepts it', async () => {
  const { server, isDoneOnServer } = await renderAppWithTask();
  const restore = server.refuse('POST /sync', 503, 'unavailable');
  await press('Call Sam', 'checkbox');
  await advanceTime(120_000);

  restore();
  await advanceTime(30_000);

  expect(isDoneOnServer()).toBe(true);
});

test('skips the retry delay on return to the foreground', async () => {
  const { server, isDoneOnServer } = await renderAppWithTask();
  const restore = server.refuse('POST /sync', 503, 'unavailable');
  await press('Call Sam', 'checkbox');
  await advanceTime(32_000);
  restore();

  await setFocused(false);
  await setFocused(true);

  expect(isDoneOnServer()).toBe(true);
});
