import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Billing, StorePurchase } from '../../src/services/Billing';

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

type Subscription = { id: string; expiresAt: number };

export type FakeBilling = ReturnType<typeof createFakeBilling>;

/** Returns the purchase in the form that the development server's fake store accepts. */
function toPurchase({ id, expiresAt }: Subscription): StorePurchase {
  return { store: 'app_store', purchaseToken: `fake:${id}:${expiresAt}` };
}

export function createFakeBilling() {
  const state = createStore(() => ({
    isReachable: true,
    purchaseResult: 'success' as 'success' | 'failure' | 'cancel' | 'pending',
    subscription: null as Subscription | null,
    unfinishedPurchase: null as StorePurchase | null,
  }));
  const listeners = new Set<(purchase: StorePurchase) => void>();

  function assertReachable(): void {
    if (!state.getState().isReachable) {
      throw new Error('the fake store is unreachable');
    }
  }

  function getActiveSubscription(): Subscription | null {
    assertReachable();
    const { subscription } = state.getState();
    return subscription && subscription.expiresAt > Date.now()
      ? subscription
      : null;
  }

  function chargeNextPeriod(): StorePurchase {
    const previous = state.getState().subscription;
    const subscription = {
      id: previous?.id ?? createUuid(),
      expiresAt: Math.max(previous?.expiresAt ?? 0, Date.now()) + PERIOD_MS,
    };
    const purchase = toPurchase(subscription);
    state.setState({ subscription, unfinishedPurchase: purchase });
    return purchase;
  }

  const billing: Billing = {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    async getPrice() {
      assertReachable();
      return '$9.99';
    },
    async purchase() {
      assertReachable();
      switch (state.getState().purchaseResult) {
        case 'success':
          return { status: 'purchased', purchase: chargeNextPeriod() };
        case 'pending':
          return { status: 'pending' };
        case 'cancel':
          return { status: 'cancelled' };
        case 'failure':
          throw new Error('the fake store declined the payment');
      }
    },
    async restore() {
      const subscription = getActiveSubscription();
      return subscription && toPurchase(subscription);
    },
    async entitlement() {
      const subscription = getActiveSubscription();
      return {
        isPro: subscription !== null,
        proExpiresAt:
          subscription && new Date(subscription.expiresAt).toISOString(),
        purchase: subscription && toPurchase(subscription),
      };
    },
    async finishPurchase({ purchaseToken }) {
      if (
        purchaseToken === state.getState().unfinishedPurchase?.purchaseToken
      ) {
        state.setState({ unfinishedPurchase: null });
      }
    },
    onPurchase(listener) {
      const { unfinishedPurchase } = state.getState();
      if (unfinishedPurchase) {
        listener(unfinishedPurchase);
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...billing,
    state,

    /** Charges outside the app, as a renewal or the approval of a pending purchase does. */
    emitPurchase(): void {
      const purchase = chargeNextPeriod();
      listeners.forEach(listener => listener(purchase));
    },

    /** Ends the subscription on the device. `POST /dev/billing/expire` ends it on the server. */
    expireSubscription: () =>
      state.setState({ subscription: null, unfinishedPurchase: null }),
  };
}
