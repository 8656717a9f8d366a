import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useClient } from '../context/ClientContext';
import { canStartDecision } from '../domain/quota';
import { useEntitlementCheck } from './useEntitlementCheck';

/** Returns the handler of every "New decision" control. */
export function useStartDecision(): () => void {
  const navigation = useNavigation();
  const { database } = useClient();
  const checkEntitlement = useEntitlementCheck();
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
    await checkEntitlement();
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
