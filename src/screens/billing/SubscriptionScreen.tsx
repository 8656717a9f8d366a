import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardGroup } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { FREE_DECISION_COUNT, getRemainingQuota } from '../../domain/quota';
import { useHasPro } from '../../hooks/useHasPro';
import { useIsFirstPullPending } from '../../hooks/useIsFirstPullPending';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useUser } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { LAYOUT } from '../../theme/layout';
import type { User } from '../../types/records';
import { formatDate } from '../../utils/formatting';
import { PromptCard } from '../account/PromptCard';
import { LegalLinks } from './LegalLinks';
import { PurchaseBanner } from './PurchaseBanner';
import { usePurchaseFlow } from './usePurchaseFlow';

function describePlan(user: User | null, isPro: boolean): string {
  const quota = `${getRemainingQuota(
    user,
  )} of ${FREE_DECISION_COUNT} free decisions left.`;
  if (!user?.proExpiresAt) {
    return `${quota} Pro makes decisions and coaching unlimited.`;
  }
  const date = formatDate(new Date(user.proExpiresAt), 'withYear');
  return isPro
    ? `Unlimited decisions and coaching. Your current period runs until ${date}.`
    : `Pro ended on ${date}. Your decisions stay fully usable. ${quota}`;
}

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>) {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const user = useUser();
  const isPro = useHasPro();
  const isLoading = useIsFirstPullPending();
  const { notice, runningAction, isBlocked, runAction } = usePurchaseFlow();
  return (
    <ScrollScreen header={<StackHeader title="Subscription" />}>
      {isLoading ? (
        <PlanSkeleton />
      ) : (
        <PromptCard
          title={isPro ? 'Firmday Pro' : 'Free plan'}
          description={describePlan(user, isPro)}
        >
          {!isPro && (
            <Button
              label="Get Pro"
              isCompact
              onPress={() =>
                navigation.navigate('Paywall', { next: 'previousScreen' })
              }
            />
          )}
        </PromptCard>
      )}
      <CardGroup>
        <ListRow
          icon="open-in-new"
          title="Manage subscription"
          subtitle="Change or cancel in the store"
          role="link"
          onPress={() => openUrl(billing.managementUrl)}
        />
        <ListRow
          icon="restore"
          title={runningAction ? 'Restoring…' : 'Restore'}
          subtitle="If you already pay for Pro"
          accessory={null}
          disabled={isBlocked || runningAction !== null}
          onPress={() => runAction('restore')}
        />
      </CardGroup>
      {notice && <PurchaseBanner notice={notice} />}
      <LegalLinks />
    </ScrollScreen>
  );
}

function PlanSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading your plan">
      <Card style={styles.skeleton}>
        <Skeleton width="40%" height={20} />
        <Skeleton width="85%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: LAYOUT.gap },
});
