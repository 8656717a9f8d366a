import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function CoachingScreen() {
  return <ScrollScreen header={<StackHeader title="Sharpen" />} />;
}
