import { CardGroup } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { formatPlan } from '../../domain/quota';
import { useClock } from '../../hooks/useClock';
import { useIsFirstPullPending } from '../../hooks/useIsFirstPullPending';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useUser } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { AccountCard } from './AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { RemindersRow } from './RemindersRow';
import { SyncStatusLine } from './SyncStatusLine';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const openUrl = useOpenUrl();
  const user = useUser();
  const isLoading = useIsFirstPullPending();
  const plan = useClock(now => formatPlan(user, now));
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <AccountCard />
      <CardGroup>
        <ListRow
          icon="star-four-points-outline"
          title="Subscription"
          value={isLoading ? undefined : plan}
          onPress={() => navigation.navigate('Subscription')}
        />
        <RemindersRow />
        <AppearanceRow />
      </CardGroup>
      <CardGroup>
        <ExportRow />
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          role="link"
          onPress={() => openUrl('/privacy')}
        />
      </CardGroup>
      <CardGroup>
        <ListRow
          icon="trash-can-outline"
          title="Delete account and data"
          isDestructive
          accessory={null}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>
      <SyncStatusLine />
    </ScrollScreen>
  );
}
