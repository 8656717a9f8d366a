import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function PaywallScreen() {
  return <ScrollScreen header={<StackHeader title="Pro" />} />;
}
