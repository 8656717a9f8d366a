import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function SubscriptionScreen() {
  return <ScrollScreen header={<StackHeader title="Subscription" />} />;
}
