import { AppState, Platform } from 'react-native';
import type {
  Billing,
  Entitlement,
  PurchaseResult,
  StorePurchase,
} from '../services/Billing';
import type { Unsubscribe } from '../services/common';
import NativeStoreBilling from './specs/NativeStoreBilling';

const PRODUCT_ID = 'app.firmday.pro.monthly';

function createStorePurchase(purchaseToken: string): StorePurchase {
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';
  return { store, purchaseToken };
}

async function purchaseSubscription(): Promise<PurchaseResult> {
  const { status, purchaseToken } = await NativeStoreBilling.purchase(
    PRODUCT_ID,
  );
  if (status !== 'purchased') {
    return { status };
  }
  if (!purchaseToken) {
    throw new Error('purchase result with status purchased has no token');
  }
  return { status, purchase: createStorePurchase(purchaseToken) };
}

async function getEntitlement(): Promise<Entitlement> {
  const subscription = await NativeStoreBilling.getActiveSubscription();
  if (!subscription) {
    return { isPro: false, proExpiresAt: null, purchase: null };
  }
  const { expiresAt, purchaseToken } = subscription;
  return {
    isPro: true,
    proExpiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    purchase: createStorePurchase(purchaseToken),
  };
}

function subscribeToPurchases(
  listener: (purchase: StorePurchase) => void,
): Unsubscribe {
  let isSubscribed = true;

  function emitPurchase(purchaseToken: string): void {
    if (isSubscribed) {
      listener(createStorePurchase(purchaseToken));
    }
  }

  async function emitUnfinishedPurchases(): Promise<void> {
    // When the store is unreachable, the next return to the foreground retries.
    const purchaseTokens =
      await NativeStoreBilling.listUnfinishedPurchaseTokens().catch(() => []);
    purchaseTokens.forEach(emitPurchase);
  }

  const storeSubscription = NativeStoreBilling.onPurchase(emitPurchase);
  // Google Play does not report a purchase that was approved in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      emitUnfinishedPurchases();
    }
  });
  NativeStoreBilling.observePurchases();
  emitUnfinishedPurchases();

  return () => {
    isSubscribed = false;
    storeSubscription.remove();
    appStateSubscription.remove();
  };
}

export function createBilling(): Billing {
  return {
    managementUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.firmday`,
    getPrice: () => NativeStoreBilling.getPrice(PRODUCT_ID),
    purchase: purchaseSubscription,
    async restore() {
      await NativeStoreBilling.syncPurchases();
      const { purchase } = await getEntitlement();
      return purchase;
    },
    entitlement: getEntitlement,
    finishPurchase: ({ purchaseToken }) =>
      NativeStoreBilling.finishPurchase(purchaseToken),
    onPurchase: subscribeToPurchases,
  };
}
