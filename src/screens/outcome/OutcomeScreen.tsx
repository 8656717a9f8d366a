import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function OutcomeScreen() {
  return <ScrollScreen header={<StackHeader title="Outcome" />} />;
}
