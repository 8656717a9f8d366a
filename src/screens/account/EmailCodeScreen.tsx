import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function EmailCodeScreen() {
  return <ScrollScreen header={<StackHeader title="Code" />} />;
}
