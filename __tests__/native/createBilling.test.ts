import { AppState } from 'react-native';
import { createBilling } from '../../src/native/createBilling';
import store from '../../src/native/specs/NativeStoreBilling';
import { createEventEmitter, flushPromises, setPlatform } from './support';

jest.mock('../../src/native/specs/NativeStoreBilling', () => ({}));

const PURCHASE = { store: 'app_store', purchaseToken: '42' };
let appStateEvent;

beforeEach(() => {
  jest.restoreAllMocks();
  Object.assign(store, {
    getPrice: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
    getActiveSubscription: jest.fn().mockResolvedValue(null),
    listUnfinishedPurchaseTokens: jest.fn().mockResolvedValue([]),
    finishPurchase: jest.fn(),
    observePurchases: jest.fn(),
    onPurchase: createEventEmitter(),
  });
  appStateEvent = createEventEmitter();
  AppState.addEventListener.mockImplementation((_type, listener) =>
    appStateEvent(listener),
  );
});

test('requests the price of the monthly product', async () => {
  store.getPrice.mockImplementation(async id =>
    id === 'app.firmday.pro.monthly' ? '9,99 €' : null,
  );
  expect(await createBilling().getPrice()).toBe('9,99 €');
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=app.firmday.pro.monthly&package=app.firmday',
  ],
])('links to the subscription page of %s', (os, expected) => {
  setPlatform(os);
  expect(createBilling().managementUrl).toBe(expected);
});

describe('purchase', () => {
  test.each([
    ['ios', 'app_store'],
    ['android', 'google_play'],
  ])('names the store of %s', async (os, expected) => {
    setPlatform(os);
    store.purchase.mockResolvedValue({
      status: 'purchased',
      purchaseToken: '42',
    });
    expect(await createBilling().purchase()).toEqual({
      status: 'purchased',
      purchase: { store: expected, purchaseToken: '42' },
    });
  });

  test.each(['pending', 'cancelled'])('resolves status %s', async status => {
    store.purchase.mockResolvedValue({ status });
    expect(await createBilling().purchase()).toEqual({ status });
  });

  test('rejects a purchase without a token', async () => {
    store.purchase.mockResolvedValue({ status: 'purchased' });
    await expect(createBilling().purchase()).rejects.toThrow('has no token');
  });

  test('is finished by its token', async () => {
    await createBilling().finishPurchase(PURCHASE);
    expect(store.finishPurchase).toHaveBeenCalledWith('42');
  });
});

describe('entitlement', () => {
  test('is not Pro without a subscription', async () => {
    expect(await createBilling().entitlement()).toEqual({
      isPro: false,
      proExpiresAt: null,
      purchase: null,
    });
  });

  test.each([
    [Date.UTC(2027, 1, 10), '2027-02-10T00:00:00.000Z'],
    [undefined, null],
  ])('converts expiresAt %s to %s', async (expiresAt, expected) => {
    store.getActiveSubscription.mockResolvedValue({
      purchaseToken: '42',
      expiresAt,
    });
    expect(await createBilling().entitlement()).toEqual({
      isPro: true,
      proExpiresAt: expected,
      purchase: PURCHASE,
    });
  });

  test('does not prompt for store credentials', async () => {
    await createBilling().entitlement();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('resolves the subscription that the sync found', async () => {
    store.syncPurchases.mockImplementation(async () => {
      store.getActiveSubscription.mockResolvedValue({ purchaseToken: '42' });
    });
    expect(await createBilling().restore()).toEqual(PURCHASE);
  });

  test('resolves null without a subscription', async () => {
    expect(await createBilling().restore()).toBeNull();
  });
});

describe('onPurchase', () => {
  test('starts observing the store only on subscription', () => {
    const billing = createBilling();
    expect(store.observePurchases).not.toHaveBeenCalled();
    billing.onPurchase(jest.fn());
    expect(store.observePurchases).toHaveBeenCalled();
  });

  test('emits the unfinished purchases', async () => {
    store.listUnfinishedPurchaseTokens.mockResolvedValue(['42']);
    const listener = jest.fn();
    createBilling().onPurchase(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  test('emits a purchase that the store reports later', () => {
    const listener = jest.fn();
    createBilling().onPurchase(listener);
    store.onPurchase.emit('42');
    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  test('retries an unreachable store on return to the foreground', async () => {
    store.listUnfinishedPurchaseTokens
      .mockRejectedValueOnce(new Error('unreachable'))
      .mockResolvedValueOnce(['42']);
    const listener = jest.fn();
    createBilling().onPurchase(listener);
    appStateEvent.emit('active');
    await flushPromises();
    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  test('emits nothing after unsubscription', async () => {
    store.listUnfinishedPurchaseTokens.mockResolvedValue(['42']);
    const listener = jest.fn();
    const unsubscribe = createBilling().onPurchase(listener);
    unsubscribe();
    store.onPurchase.emit('43');
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
