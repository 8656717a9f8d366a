import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function DeleteAccountScreen() {
  return <ScrollScreen header={<StackHeader title="Delete" />} />;
}
