import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function LockScreen() {
  return <ScrollScreen header={<StackHeader title="Lock" />} />;
}
