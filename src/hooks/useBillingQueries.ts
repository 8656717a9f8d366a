import { queryOptions } from '@tanstack/react-query';
import { hasErrorCode } from '../api/ApiError';
import { useClient } from '../context/ClientContext';
import { useServices } from '../context/ServicesContext';
import type { StorePurchase } from '../services/Billing';
import { buildUserKey } from '../storage/valueKeys';

/** A purchase that the user made in the app, from the payment until the server's answer. */
export const UNVERIFIED_PURCHASE_KEY =
  buildUserKey<StorePurchase>('unverifiedPurchase');

/** Returns the options of the queries through which store purchases reach the server. */
export function useBillingQueries() {
  const { api, database, syncClient } = useClient();
  const { billing } = useServices();

  /** Resolves whether the user has Pro, once the synced user shows it. */
  async function verifyPurchase(
    purchase: StorePurchase,
    isRestore: boolean,
  ): Promise<boolean> {
    try {
      const { isPro } = await api.verifyPurchase({ ...purchase, isRestore });
      // The store repeats a purchase that stays unfinished, so a failure needs no retry here.
      billing.finishPurchase(purchase).catch(() => {});
      await syncClient.sync();
      return isPro;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_purchase')) {
        return false;
      }
      throw error;
    }
  }

  return {
    /** `isRestore` lets the server move the subscription from another user. */
    buildVerificationQuery: (purchase: StorePurchase, isRestore: boolean) =>
      queryOptions({
        queryKey: ['purchaseVerification', purchase, isRestore],
        queryFn: async () => {
          const isPro = await verifyPurchase(purchase, isRestore);
          if (isRestore) {
            await database.setValue(UNVERIFIED_PURCHASE_KEY, undefined);
          }
          return isPro;
        },
        networkMode: 'always',
        retry: false,
        gcTime: 0,
      }),

    /** Reports a renewal that the server has not seen. Resolves whether the store has Pro. */
    entitlementQuery: queryOptions({
      queryKey: ['storeEntitlement'],
      queryFn: async () => {
        const { purchase } = await billing.entitlement();
        if (purchase) {
          await verifyPurchase(purchase, false);
        }
        return purchase !== null;
      },
      networkMode: 'always',
      retry: false,
    }),
  };
}
