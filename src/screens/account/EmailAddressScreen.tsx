import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function EmailAddressScreen() {
  return <ScrollScreen header={<StackHeader title="E-mail" />} />;
}
