import { TabHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function DecisionTypeScreen() {
  return <ScrollScreen header={<TabHeader title="Decision type" />} />;
}
