import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function RejectionsScreen() {
  return <ScrollScreen header={<StackHeader title="Changes" />} />;
}
