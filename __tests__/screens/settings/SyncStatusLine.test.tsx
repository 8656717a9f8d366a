import { screen } from '@testing-library/react-native';
import { openClient } from '../../../src/auth/openClient';
import { createMutation } from '../../../src/sync/createMutation';
import { buildLockedDecision, buildTask } from '../../../test/builders';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

function renderAppWithTask() {
  const tasks = [buildTask({ title: 'Call Sam' })];
  return renderApp({ decisions: [buildLockedDecision({ tasks })] });
}

test('says that nothing is waiting, with the app version', async () => {
  await renderApp();

  await press('Settings');

  expect(
    screen.getByText('No changes waiting to sync · Firmday 1.0.0'),
  ).toBeOnTheScreen();
});

test('counts the changes that wait while offline', async () => {
  const { setOnline } = await renderAppWithTask();
  await setOnline(false);

  await press('Call Sam', 'checkbox');
  await press('Settings');

  expect(screen.getByText(/^1 change waiting to sync/)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. Sync resumes/)).toBeOnTheScreen();
});

test('says that sync is failing until a retry succeeds', async () => {
  const { server } = await renderAppWithTask();
  const restore = server.refuse('POST /sync', 503, 'unavailable');
  await press('Call Sam', 'checkbox');
  await press('Settings');
  expect(screen.getByText(/^Couldn't sync/)).toBeOnTheScreen();

  restore();
  await advanceTime(30_000);

  expect(screen.queryByText(/^Couldn't sync/)).toBeNull();
});

test('does not count a mutation that the app made by itself', async () => {
  await renderApp({
    async prepare({ server, services }) {
      const { database } = await openClient(services);
      await database.enqueue([
        createMutation({ type: 'updateUser', timeZone: 'Asia/Tokyo' }),
      ]);
      server.timeOut('POST /sync');
    },
  });

  await press('Settings');

  expect(screen.getByText(/^No changes waiting to sync/)).toBeOnTheScreen();
});
