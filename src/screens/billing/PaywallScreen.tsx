import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useBillingQueries } from '../../hooks/useBillingQueries';
import { useHasPro } from '../../hooks/useHasPro';
import { useIsShort } from '../../hooks/useIsShort';
import type { ScreenProps } from '../../navigation/types';
import { LegalLinks } from './LegalLinks';
import { PriceCard } from './PriceCard';
import { ProBenefits } from './ProBenefits';
import { PurchaseBanner } from './PurchaseBanner';
import { usePurchaseFlow } from './usePurchaseFlow';

// Each caller has checked just before it opens the paywall.
const ENTITLEMENT_STALE_TIME_MS = 5000;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { next } = route.params;
  const isPro = useHasPro();
  // On a short screen, a pinned offer would hide the benefits.
  const isOfferPinned = !useIsShort();
  const offer = <Offer flow={usePurchaseFlow()} />;

  useEffect(() => {
    if (isPro && next === 'newDecision') {
      navigation.replace('Coaching', { decisionId: createUuid() });
    } else if (isPro) {
      navigation.pop();
    }
  }, [isPro, navigation, next]);

  return (
    <ScrollScreen
      header={<StackHeader isModal />}
      footer={isOfferPinned && offer}
    >
      <ProBenefits>{!isOfferPinned && offer}</ProBenefits>
    </ScrollScreen>
  );
}

/** `flow` comes from the screen, so that a purchase continues when a rotation moves the offer. */
function Offer({ flow }: { flow: ReturnType<typeof usePurchaseFlow> }) {
  const { billing } = useServices();
  const { entitlementQuery } = useBillingQueries();
  const { notice, runningAction, isBlocked, hasUnverifiedPurchase, runAction } =
    flow;
  const price = useQuery({
    queryKey: ['price'],
    queryFn: () => billing.getPrice(),
    retry: false,
    gcTime: 0,
  });
  const { data: hasStoreSubscription } = useQuery({
    ...entitlementQuery,
    staleTime: ENTITLEMENT_STALE_TIME_MS,
    refetchOnReconnect: true,
    enabled: !runningAction,
  });
  const subscribeLabels = hasUnverifiedPurchase
    ? { idle: 'Confirm my purchase', busy: 'Confirming…' }
    : { idle: 'Subscribe', busy: 'Waiting for the store…' };
  const canSubscribe =
    hasUnverifiedPurchase || (price.isSuccess && notice !== 'pending');

  function renderBanner() {
    if (notice) {
      return <PurchaseBanner notice={notice} />;
    }
    if (price.isError) {
      return (
        <Banner
          message="Couldn't reach the store."
          action={{ label: 'Retry', onPress: () => price.refetch() }}
        />
      );
    }
    return (
      hasStoreSubscription &&
      !runningAction && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message="Your store account already has Pro. Tap Restore to use it here."
        />
      )
    );
  }

  return (
    <View style={styles.offer}>
      {renderBanner()}
      <PriceCard
        price={price.isSuccess ? price.data : undefined}
        isLoading={price.isLoading}
      />
      <Button
        label={subscribeLabels[runningAction === 'subscribe' ? 'busy' : 'idle']}
        isBusy={runningAction !== null}
        isDisabled={isBlocked || !canSubscribe}
        onPress={() => runAction('subscribe')}
      />
      <Button
        label={runningAction === 'restore' ? 'Restoring…' : 'Restore'}
        variant="plain"
        isBusy={runningAction !== null}
        isDisabled={isBlocked}
        onPress={() => runAction('restore')}
      />
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
});
