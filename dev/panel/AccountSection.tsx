import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../src/components/Banner';
import { CardGroup } from '../../src/components/Card';
import { Chip } from '../../src/components/Chip';
import { ListRow } from '../../src/components/ListRow';
import { SectionLabel } from '../../src/components/SectionLabel';
import type { FakeBilling } from '../fakes/createFakeBilling';
import { useEnvironment } from './EnvironmentContext';
import { FakeSwitch } from './FakeSwitch';

const VISIBLE_MAIL_COUNT = 3;

type Mail = { to: string; subject: string };

export function AccountSection() {
  const { billing } = useEnvironment().fakes;
  return (
    <>
      {billing && <BillingControls billing={billing} />}
      <SentMail />
    </>
  );
}

function BillingControls({ billing }: { billing: FakeBilling }) {
  const { developmentApi } = useEnvironment();
  const expiry = useMutation({
    mutationFn: () => developmentApi.post('/billing/expire'),
    onMutate: billing.expireSubscription,
  });
  return (
    <>
      <FakeSwitch
        label="Store"
        state={billing.state}
        field="isReachable"
        options={{ Reachable: true, Unreachable: false }}
      />
      <FakeSwitch
        label="Next purchase"
        state={billing.state}
        field="purchaseResult"
        options={{
          Succeeds: 'success',
          Fails: 'failure',
          Cancelled: 'cancel',
          Pending: 'pending',
        }}
      />
      <SectionLabel label="Pro" />
      <View style={styles.row}>
        <Chip label="Approve or renew" onPress={billing.emitPurchase} />
        <Chip label="Expire Pro" onPress={() => expiry.mutate()} />
      </View>
      {expiry.isError && (
        <Banner message={`Couldn't expire Pro (${expiry.error.message}).`} />
      )}
    </>
  );
}

function SentMail() {
  const { developmentApi } = useEnvironment();
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => developmentApi.get<Mail[]>('/mail'),
  });
  const latestMails = mails.slice(-VISIBLE_MAIL_COUNT).reverse();
  return (
    <>
      <SectionLabel label="Sent mail" value={String(mails.length)} />
      {mails.length > 0 && (
        <CardGroup>
          {latestMails.map((mail, index) => (
            <ListRow key={index} title={mail.subject} subtitle={mail.to} />
          ))}
        </CardGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
