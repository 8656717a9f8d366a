import type { Unsubscribe } from './common';

export type StorePurchase = {
  store: 'app_store' | 'google_play';
  /** The App Store transaction id, or the Google Play purchase token. */
  purchaseToken: string;
};

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The device store's view of Pro. Only the server's verification grants it. */
export type Entitlement = {
  isPro: boolean;
  /** Null without a subscription, and on Google Play, which does not tell the device. */
  proExpiresAt: string | null;
  purchase: StorePurchase | null;
};

/** The monthly Pro subscription. A method rejects when the store fails or is unreachable. */
export interface Billing {
  /** The store's page for managing and cancelling the subscription. */
  readonly managementUrl: string;
  /** Resolves the localized price of one month, such as "$9.99". */
  getPrice(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  /** May prompt for store credentials. Resolves null when there is nothing to restore. */
  restore(): Promise<StorePurchase | null>;
  entitlement(): Promise<Entitlement>;
  /** Call after the server has verified `purchase`; until then `onPurchase` repeats it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Emits each unfinished purchase on subscription, then renewals and approved purchases. */
  onPurchase(listener: (purchase: StorePurchase) => void): Unsubscribe;
}
