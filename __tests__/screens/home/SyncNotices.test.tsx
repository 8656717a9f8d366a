import { screen } from '@testing-library/react-native';
import { TOAST_DURATION_MS } from '../../../src/components/toastStore';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

const WRITE_FAILURE_TOAST = /Couldn't save on this phone/;
const WRITE_FAILURE_BANNER = /couldn't be stored on this phone/;

const decision = buildLockedDecision({
  tasks: [buildTask({ title: 'Call Sam' })],
});

afterEach(() => advanceTime(TOAST_DURATION_MS));

/** Leaves an offline tick in the outbox whose task another device has deleted. */
async function renderConflictingTick() {
  const app = await renderApp({ decisions: [decision] });
  await app.setOnline(false);
  await press('Call Sam', 'checkbox');
  app.server.data.putDecision({ ...decision, tasks: [] });
  return app;
}

async function renderFailedTick() {
  const { services } = await renderApp({ decisions: [decision] });
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  await press('Call Sam', 'checkbox');
}

test('shows the offline note only while offline', async () => {
  const { setOnline } = await renderApp();

  await setOnline(false);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  await setOnline(true);

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('counts the rejected changes on Home after a restart', async () => {
  const { setOnline, restart } = await renderConflictingTick();

  await setOnline(true);
  await restart();

  expect(screen.getByText("1 change couldn't be saved.")).toBeOnTheScreen();
});

test('leads from another screen to a new rejection', async () => {
  const { setOnline } = await renderConflictingTick();
  await press('Settings');

  await setOnline(true);
  await press('See why');

  expect(screen.getByText(/The task had been deleted/)).toBeOnTheScreen();
});

test('reports each failed write with a toast', async () => {
  await renderFailedTick();
  await advanceTime(TOAST_DURATION_MS);
  expect(screen.queryByText(WRITE_FAILURE_TOAST)).toBeNull();

  await press('Call Sam', 'checkbox');

  expect(screen.getByText(WRITE_FAILURE_TOAST)).toBeOnTheScreen();
});

test('shows a failed write on Home until it is dismissed', async () => {
  await renderFailedTick();
  await advanceTime(TOAST_DURATION_MS);
  expect(screen.getByText(WRITE_FAILURE_BANNER)).toBeOnTheScreen();

  await press('Dismiss');

  expect(screen.queryByText(WRITE_FAILURE_BANNER)).toBeNull();
});
