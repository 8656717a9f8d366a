import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  UNVERIFIED_PURCHASE_KEY,
  useBillingQueries,
} from '../hooks/useBillingQueries';
import { useLocalValue } from '../hooks/useLocalValue';
import type { StorePurchase } from '../services/Billing';

// The server allows 60 verifications an hour.
const RETRY_INTERVAL_MS = 3 * 60_000;

/** Verifies interrupted purchases, and the renewals and approvals that the store reports. */
export function BillingLifecycle() {
  const { billing } = useServices();
  const [unverifiedPurchase] = useLocalValue(UNVERIFIED_PURCHASE_KEY);
  const [reportedPurchases, setReportedPurchases] = useState<
    Record<string, StorePurchase>
  >({});

  useEffect(
    () =>
      billing.onPurchase(purchase =>
        setReportedPurchases(purchases => ({
          ...purchases,
          [purchase.purchaseToken]: purchase,
        })),
      ),
    [billing],
  );

  return (
    <>
      {unverifiedPurchase && (
        <PurchaseVerification purchase={unverifiedPurchase} isRestore />
      )}
      {Object.entries(reportedPurchases).map(([token, purchase]) => (
        <PurchaseVerification
          key={token}
          purchase={purchase}
          isRestore={false}
        />
      ))}
    </>
  );
}

type PurchaseVerificationProps = {
  purchase: StorePurchase;
  isRestore: boolean;
};

/** Until it succeeds, it retries on reconnect, on return to the foreground and on a timer. */
function PurchaseVerification({
  purchase,
  isRestore,
}: PurchaseVerificationProps) {
  const { buildVerificationQuery } = useBillingQueries();
  useQuery({
    ...buildVerificationQuery(purchase, isRestore),
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) =>
      state.data === undefined && RETRY_INTERVAL_MS,
  });
  return null;
}
