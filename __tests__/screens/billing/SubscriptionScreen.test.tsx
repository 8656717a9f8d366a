import { screen } from '@testing-library/react-native';
import { getTimestampIn } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { renderDuringFirstPull } from '../../../test/renderDuringFirstPull';

async function renderSubscription(user = {}) {
  const app = await renderApp({ user });
  await press('Settings');
  await press(/Subscription/);
  return app;
}

test('shows the remaining quota on the free plan', async () => {
  await renderSubscription({ decisionsStarted: 1 });

  expect(screen.getByText(/2 of 3 free decisions left/)).toBeOnTheScreen();
});

test('shows no plan until the first pull has ended', async () => {
  await renderDuringFirstPull([]);
  await press('Settings');

  await press(/Subscription/);

  expect(screen.getByLabelText('Loading your plan')).toBeOnTheScreen();
  expect(screen.queryByText('Free plan')).toBeNull();
});

test('says when Pro ended', async () => {
  await renderSubscription({ proExpiresAt: getTimestampIn(-1) });

  expect(screen.getByText(/Pro ended on/)).toBeOnTheScreen();
});

test('returns from the paywall after a purchase', async () => {
  await renderSubscription();
  await press('Get Pro');

  await press('Subscribe');

  expect(screen.getByText('Firmday Pro')).toBeOnTheScreen();
});

test("opens the store's management page", async () => {
  const { services } = await renderSubscription();

  await press(/Manage subscription/, 'link');

  expect(services.device.state.getState().openedUrl).toBe(
    services.billing.managementUrl,
  );
});

test('restores a subscription', async () => {
  const { services } = await renderSubscription();
  services.billing.state.setState({
    subscription: { id: 'existing', expiresAt: Date.parse(getTimestampIn(9)) },
  });

  await press(/Restore/);

  expect(screen.getByText('Firmday Pro')).toBeOnTheScreen();
});
