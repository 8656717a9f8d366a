import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function DecisionDetailScreen() {
  return <ScrollScreen header={<StackHeader title="Decision" />} />;
}
