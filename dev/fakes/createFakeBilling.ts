import { createStore } from 'zustand/vanilla';
import type { Billing } from '../../src/services/Billing';

export function createFakeBilling() {
  const state = createStore(() => ({}));
  const rejectAsUnreachable = () =>
    Promise.reject(new Error('the fake store is unreachable'));
  const billing: Billing = {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getPrice: rejectAsUnreachable,
    purchase: rejectAsUnreachable,
    restore: rejectAsUnreachable,
    entitlement: rejectAsUnreachable,
    finishPurchase: rejectAsUnreachable,
    onPurchase: () => () => {},
  };
  return { ...billing, state };
}
