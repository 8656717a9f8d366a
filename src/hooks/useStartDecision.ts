import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useClient } from '../context/ClientContext';
import { canStartDecision } from '../domain/quota';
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

/** Returns the handler of every "New decision" control. */
export function useStartDecision(): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { database } = useClient();
  const { entitlementQuery } = useBillingQueries();
  const isCheckingRef = useRef(false);
  const canStart = () =>
    canStartDecision(database.get().records.user, Date.now());

  function openNextScreen() {
    if (canStart()) {
      navigation.navigate('Coaching', { decisionId: createUuid() });
    } else {
      navigation.navigate('Paywall', { next: 'newDecision' });
    }
  }

  async function checkEntitlementAndContinue() {
    isCheckingRef.current = true;
    await waitAtMost(
      queryClient.prefetchQuery(entitlementQuery),
      ENTITLEMENT_TIMEOUT_MS,
    );
    isCheckingRef.current = false;
    if (navigation.isFocused()) {
      openNextScreen();
    }
  }

  return () => {
    if (isCheckingRef.current) {
      return;
    }
    if (canStart()) {
      openNextScreen();
    } else {
      checkEntitlementAndContinue();
    }
  };
}
