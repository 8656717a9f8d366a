import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  purchaseToken?: string;
};

export type NativeSubscription = {
  purchaseToken: string;
  /** Epoch milliseconds. Google Play does not report it. */
  expiresAt?: number;
};

export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  purchase(productId: string): Promise<NativePurchaseResult>;
  /** Refreshes the device's copy of the store account's purchases. May prompt for credentials. */
  syncPurchases(): Promise<void>;
  getActiveSubscription(): Promise<NativeSubscription | null>;
  listUnfinishedPurchaseTokens(): Promise<string[]>;
  finishPurchase(purchaseToken: string): Promise<void>;
  /** Starts `onPurchase`. A repeated call has no effect. */
  observePurchases(): void;
  /** Emits the token of each purchase that completes outside a `purchase` call. */
  readonly onPurchase: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
