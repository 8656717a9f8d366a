import { screen } from '@testing-library/react-native';
import { openClient } from '../../../src/auth/openClient';
import { returnToForeground } from '../../../test/appState';
import { press, renderApp } from '../../../test/renderApp';

const NAME = 'Deadline reminders';

const getSwitch = () => screen.getByRole('switch', { name: NAME });

async function renderSettings(notificationsOn: boolean, permission = {}) {
  const app = await renderApp({
    user: { notificationsOn },
    prepare: ({ services }) => services.push.state.setState(permission),
  });
  await press('Settings');
  return app;
}

test('turns reminders off on the server', async () => {
  const { server } = await renderSettings(true);

  await press(NAME, 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(server.data.getUser().notificationsOn).toBe(false);
});

test('turns reminders on when the permission is granted', async () => {
  const { server } = await renderSettings(false);

  await press(NAME, 'switch');

  expect(getSwitch()).toBeChecked();
  expect(server.data.getUser().notificationsOn).toBe(true);
});

test('stays off when the permission is refused', async () => {
  const { server } = await renderSettings(false, { answer: 'blocked' });

  await press(NAME, 'switch');

  expect(getSwitch()).not.toBeChecked();
  expect(server.data.getUser().notificationsOn).toBe(false);
});

test('is off on a device that blocks notifications', async () => {
  await renderSettings(true, { answer: 'blocked', wasAsked: true });

  expect(getSwitch()).not.toBeChecked();
});

test('links to the system settings when blocked', async () => {
  const { services } = await renderSettings(false, {
    answer: 'blocked',
    wasAsked: true,
  });

  await press('Open Settings');

  expect(services.device.state.getState().settingsOpenCount).toBe(1);
});

test('turns on once the user has allowed notifications there', async () => {
  const { services } = await renderSettings(false, {
    answer: 'blocked',
    wasAsked: true,
  });
  await press('Open Settings');

  services.push.state.setState({ answer: 'granted' });
  await returnToForeground();

  expect(getSwitch()).toBeChecked();
});

test('turns off before the first connection', async () => {
  await renderApp({
    hasStarted: false,
    async prepare({ services }) {
      services.network.state.setState({ isOnline: false });
      await (await openClient(services)).session.start();
    },
  });
  await press('Settings');

  await press(NAME, 'switch');

  expect(getSwitch()).not.toBeChecked();
});
