import { act, screen } from '@testing-library/react-native';
import { getTimestampIn } from '../../../test/builders';
import {
  advanceTime,
  press,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';

const VERIFY = 'POST /billing/verify';
const SUBSCRIPTION = {
  id: 'existing',
  expiresAt: Date.parse(getTimestampIn(20)),
};

async function renderWithoutQuota(billingState = {}, user = {}) {
  const app = await renderApp({
    user: { decisionsStarted: 3, ...user },
    prepare: ({ services }) => services.billing.state.setState(billingState),
  });
  return { ...app, billing: app.services.billing };
}

async function renderPaywall(billingState = {}) {
  const app = await renderWithoutQuota(billingState);
  await press('New decision');
  return app;
}

async function renderUnverifiedPurchase() {
  const app = await renderPaywall();
  const restoreServer = app.server.refuse(VERIFY, 503, 'store_unavailable');
  await press('Subscribe');
  restoreServer();
  return app;
}

/** Makes the server answer as it does when another user owns the subscription. */
function refuseBackgroundVerification({ server }) {
  server.intercept(VERIFY, respond =>
    server.listRequests(VERIFY).at(-1).body.isRestore
      ? respond()
      : { isPro: false, proExpiresAt: null },
  );
}

const queryPaywall = () => screen.queryByText(/Keep deciding/);
const getSubscribeButton = () =>
  screen.getByRole('button', { name: 'Subscribe' });
const listRestoreFlags = ({ server }) =>
  server.listRequests(VERIFY).map(request => request.body.isRestore);

function expectCoachingScreen() {
  expect(queryPaywall()).toBeNull();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
}

describe('New decision without quota', () => {
  test('shows the price, the period and the renewal', async () => {
    await renderPaywall();

    expect(screen.getByText('$9.99 / month')).toBeOnTheScreen();
    expect(screen.getByText(/Renews monthly/)).toBeOnTheScreen();
  });

  test('says that Pro has ended to a former subscriber', async () => {
    await renderWithoutQuota(
      {},
      { isPro: true, proExpiresAt: getTimestampIn(-1) },
    );

    await press('New decision');

    expect(screen.getByText(/subscription has ended/)).toBeOnTheScreen();
  });

  test('shows no paywall for a renewal that the server has not seen', async () => {
    const app = await renderWithoutQuota({ subscription: SUBSCRIPTION });
    const getPrice = jest.spyOn(app.billing, 'getPrice');

    await press('New decision');

    expectCoachingScreen();
    expect(getPrice).not.toHaveBeenCalled();
    expect(listRestoreFlags(app)).toEqual([false]);
  });

  test('opens the paywall when the store does not answer', async () => {
    const { billing } = await renderWithoutQuota();
    jest.spyOn(billing, 'entitlement').mockReturnValue(new Promise(() => {}));

    await press('New decision');
    await advanceTime(2500);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('continues when a slow renewal check grants Pro', async () => {
    const { server } = await renderWithoutQuota({ subscription: SUBSCRIPTION });
    const release = server.delay('GET /sync');
    await press('New decision');
    await advanceTime(2500);

    release();
    await flushUpdates();

    expectCoachingScreen();
  });
});

describe('price', () => {
  test('disables Subscribe while it loads', async () => {
    const { billing } = await renderWithoutQuota();
    jest.spyOn(billing, 'getPrice').mockReturnValue(new Promise(() => {}));

    await press('New decision');

    expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('is unavailable when the store is unreachable', async () => {
    await renderPaywall({ isReachable: false });

    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('loads on Retry', async () => {
    const { billing } = await renderPaywall({ isReachable: false });
    billing.state.setState({ isReachable: true });

    await press('Retry');

    expect(getSubscribeButton()).toBeEnabled();
  });

  test('is unavailable offline', async () => {
    const app = await renderWithoutQuota();
    await app.setOnline(false);

    await press('New decision');

    expect(screen.getByText(/Offline: the store needs/)).toBeOnTheScreen();
    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });
});

describe('Subscribe', () => {
  test('continues to the new decision once the server grants Pro', async () => {
    const app = await renderPaywall();

    await press('Subscribe');

    expectCoachingScreen();
    expect(listRestoreFlags(app)).toEqual([true]);
  });

  test('finishes the transaction after the verification', async () => {
    const { billing } = await renderPaywall();

    await press('Subscribe');

    expect(billing.state.getState().unfinishedPurchase).toBeNull();
  });

  test.each([
    ['cancel', /Purchase cancelled/],
    ['failure', /couldn't complete the purchase/],
    ['pending', /waiting for approval/],
  ])('explains the result %s', async (purchaseResult, expectedText) => {
    await renderPaywall({ purchaseResult });

    await press('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('continues when a pending purchase is approved', async () => {
    const { billing } = await renderPaywall({ purchaseResult: 'pending' });
    await press('Subscribe');

    act(billing.emitPurchase);
    await flushUpdates();

    expectCoachingScreen();
  });

  test('grants nothing for a purchase that the server rejects', async () => {
    const { server } = await renderPaywall();
    server.refuse(VERIFY, 400, 'invalid_purchase');

    await press('Subscribe');

    expect(screen.getByText(/didn't confirm this purchase/)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('a paid purchase that is not verified yet', () => {
  test('is explained and stays unfinished', async () => {
    const { billing } = await renderUnverifiedPurchase();

    expect(screen.getByText(/You have paid/)).toBeOnTheScreen();
    expect(billing.state.getState().unfinishedPurchase).not.toBeNull();
  });

  test('is confirmed without a second charge', async () => {
    const { billing } = await renderUnverifiedPurchase();
    const purchase = jest.spyOn(billing, 'purchase');

    await press('Confirm my purchase');

    expectCoachingScreen();
    expect(purchase).not.toHaveBeenCalled();
  });

  test('completes on reconnect', async () => {
    const app = await renderUnverifiedPurchase();

    await app.setOnline(false);
    await app.setOnline(true);

    expectCoachingScreen();
  });

  test('completes on a timer', async () => {
    await renderUnverifiedPurchase();

    await advanceTime(3 * 60_000);
    await flushUpdates();

    expectCoachingScreen();
  });

  test('completes at the next start, even if another user owned the subscription', async () => {
    const app = await renderUnverifiedPurchase();
    refuseBackgroundVerification(app);

    await app.restart();

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says that there is nothing to restore', async () => {
    await renderPaywall();

    await press('Restore');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  test('reports an unreachable store', async () => {
    await renderPaywall({ isReachable: false });

    await press('Restore');

    expect(screen.getByText(/Couldn't check your purchases/)).toBeOnTheScreen();
  });

  test('is suggested when another user owns the subscription', async () => {
    const app = await renderWithoutQuota({ subscription: SUBSCRIPTION });
    refuseBackgroundVerification(app);

    await press('New decision');

    expect(screen.getByText(/already has Pro. Tap Restore/)).toBeOnTheScreen();
    expect(listRestoreFlags(app)).toEqual([false]);
  });

  test('moves the subscription and continues', async () => {
    const app = await renderWithoutQuota({ subscription: SUBSCRIPTION });
    refuseBackgroundVerification(app);
    await press('New decision');

    await press('Restore');

    expectCoachingScreen();
    expect(screen.getByText('Pro is restored.')).toBeOnTheScreen();
  });
});

test('verifies a renewal in the background without claiming it', async () => {
  const app = await renderWithoutQuota();

  act(app.billing.emitPurchase);
  await flushUpdates();

  expect(screen.getByText('Pro')).toBeOnTheScreen();
  expect(listRestoreFlags(app)).toEqual([false]);
});
