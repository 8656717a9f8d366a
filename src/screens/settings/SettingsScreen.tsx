import { CardGroup } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlanLabel } from '../../hooks/usePlanLabel';
import type { ScreenProps } from '../../navigation/types';
import { AccountCard } from './AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { RemindersRow } from './RemindersRow';
import { SyncStatusLine } from './SyncStatusLine';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const openUrl = useOpenUrl();
  const planLabel = usePlanLabel();
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <AccountCard />
      <CardGroup>
        <ListRow
          icon="star-four-points-outline"
          title="Subscription"
          value={planLabel}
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
