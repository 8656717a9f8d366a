import { TabHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function HistoryScreen() {
  return <ScrollScreen header={<TabHeader title="Record" />} />;
}
