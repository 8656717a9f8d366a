import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';

export function ConversationScreen() {
  return <ScrollScreen header={<StackHeader title="Conversation" />} />;
}
