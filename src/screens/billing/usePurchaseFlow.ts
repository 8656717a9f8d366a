import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../../components/toastStore';
import { useServices } from '../../context/ServicesContext';
import {
  UNVERIFIED_PURCHASE_KEY,
  useBillingQueries,
} from '../../hooks/useBillingQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useSessionStatus } from '../../hooks/useSessionStatus';
import type { StorePurchase } from '../../services/Billing';

export type PurchaseNotice =
  | 'offline'
  | 'signInRequired'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'unverified'
  | 'rejected'
  | 'nothingToRestore'
  | 'restoreFailed';

type Action = 'subscribe' | 'restore';

/** Runs Subscribe and Restore, one at a time, and reports how the latest one ended. */
export function usePurchaseFlow() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { buildVerificationQuery } = useBillingQueries();
  const blocker = usePurchaseBlocker();
  const [unverifiedPurchase, setUnverifiedPurchase] = useLocalValue(
    UNVERIFIED_PURCHASE_KEY,
  );

  const claimPurchase = (purchase: StorePurchase) =>
    queryClient.fetchQuery(buildVerificationQuery(purchase, true));

  async function confirmPurchase(
    purchase: StorePurchase,
  ): Promise<PurchaseNotice | null> {
    setUnverifiedPurchase(purchase);
    try {
      if (!(await claimPurchase(purchase))) {
        return 'rejected';
      }
      showToast({ message: 'Pro is active. Thank you.' });
    } catch {
      // The stored purchase shows the `unverified` notice, and BillingLifecycle retries it.
    }
    return null;
  }

  /** While a payment is unverified, it verifies that one and never charges again. */
  async function buySubscription(): Promise<PurchaseNotice | null> {
    if (unverifiedPurchase) {
      return confirmPurchase(unverifiedPurchase);
    }
    const result = await billing.purchase();
    return result.status === 'purchased'
      ? confirmPurchase(result.purchase)
      : result.status;
  }

  async function restoreSubscription(): Promise<PurchaseNotice | null> {
    const purchase = await billing.restore();
    if (!purchase || !(await claimPurchase(purchase))) {
      return 'nothingToRestore';
    }
    showToast({ message: 'Pro is restored.' });
    return null;
  }

  const flow = useMutation({
    mutationFn: (action: Action): Promise<PurchaseNotice | null> =>
      action === 'subscribe'
        ? buySubscription().catch(() => 'purchaseFailed')
        : restoreSubscription().catch(() => 'restoreFailed'),
  });
  const notice = unverifiedPurchase ? 'unverified' : blocker ?? flow.data;

  return {
    notice: flow.isPending ? null : notice ?? null,
    runningAction: flow.isPending ? flow.variables : null,
    isBlocked: blocker !== null,
    hasUnverifiedPurchase: unverifiedPurchase !== undefined,
    runAction: (action: Action) => flow.mutate(action),
  };
}

/** Returns why the server could not verify a purchase now, or null. */
function usePurchaseBlocker(): PurchaseNotice | null {
  const isOnline = useIsOnline();
  const isActive = useSessionStatus() === 'active';
  if (!isOnline) {
    return 'offline';
  }
  return isActive ? null : 'signInRequired';
}
