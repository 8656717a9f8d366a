import { screen } from '@testing-library/react-native';
import { buildLockedDecision } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

async function renderDeletion(confirmation = 'DELETE') {
  const app = await renderApp({ decisions: [buildLockedDecision()] });
  await press('Settings');
  await press(/Delete account and data/);
  await typeText('Type DELETE to confirm', confirmation);
  return app;
}

const getDeleteButton = () =>
  screen.getByRole('button', { name: 'Delete everything' });

test.each(['', 'DELET', 'delete'])('is not confirmed by %j', async text => {
  await renderDeletion(text);

  expect(getDeleteButton()).toBeDisabled();
});

test('accepts a trailing space', async () => {
  await renderDeletion('DELETE ');

  expect(getDeleteButton()).toBeEnabled();
});

test('says that the subscription continues, and links to the store', async () => {
  const { services } = await renderDeletion();

  await press(/Manage subscription/, 'link');

  expect(screen.getByText(/doesn't cancel a Pro/)).toBeOnTheScreen();
  expect(services.device.state.getState().openedUrl).toBe(
    services.billing.managementUrl,
  );
});

test('needs a connection', async () => {
  const app = await renderDeletion();

  await app.setOnline(false);

  expect(screen.getByText(/account needs a connection/)).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

test('wipes the device and returns to Onboarding', async () => {
  const { services } = await renderDeletion();

  await press('Delete everything');

  const keys = await services.keyValueStorage.getAllKeys();
  expect(screen.getByText('I already have an account')).toBeOnTheScreen();
  expect(keys.filter(key => !key.startsWith('device/'))).toEqual(['version']);
  expect(await services.secureStorage.getItem('credentials')).toBeNull();
});

test('keeps the data when the server fails', async () => {
  const app = await renderDeletion();
  app.server.refuse('DELETE /account', 500, 'internal_error');

  await press('Delete everything');

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  await app.restart();
  expect(screen.getByText(buildLockedDecision().title)).toBeOnTheScreen();
});
