import { useQueryClient } from '@tanstack/react-query';
import { useBillingQueries } from './useBillingQueries';

// After this the paywall opens. It closes by itself if the check then grants Pro.
const ENTITLEMENT_TIMEOUT_MS = 2500;

/** Resolves when `promise` does, or after `timeoutMs`. */
function waitAtMost(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Returns a function to await before the paywall opens. It reports a renewal to the server. */
export function useEntitlementCheck(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { entitlementQuery } = useBillingQueries();
  return () =>
    waitAtMost(
      queryClient.prefetchQuery(entitlementQuery),
      ENTITLEMENT_TIMEOUT_MS,
    );
}
