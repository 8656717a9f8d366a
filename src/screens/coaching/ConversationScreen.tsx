import { FlatList } from 'react-native';
import { StackHeader } from '../../components/Header';
import { MissingDecisionScreen } from '../../components/MissingDecisionScreen';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { UnsentTextCard } from '../../components/UnsentTextCard';
import { useClient } from '../../context/ClientContext';
import { listConversationItems } from '../../domain/conversation';
import { useConversation } from '../../hooks/useConversation';
import { useLocalState } from '../../hooks/useLocalState';
import { useDecision } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { getDraft } from './draftStorage';
import { ConversationPlaceholder } from './thread/ConversationPlaceholder';
import { ConversationRow } from './thread/ConversationRow';
import { useMessageActions } from './thread/useMessageActions';

/** All sessions of a decision, read-only and from the first message. */
export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { decisionId } = route.params;
  const decision = useDecision(decisionId);
  const conversation = useConversation(decisionId);
  const { database } = useClient();
  const unsentText = useLocalState(() => getDraft(database, decisionId).text);
  const contentStyle = useScrollContentStyle();
  const { selectMessage, actionsSheet } = useMessageActions();
  if (!decision) {
    return <MissingDecisionScreen />;
  }
  return (
    <Screen header={<StackHeader title="Conversation" />}>
      {conversation.data?.length ? (
        <FlatList
          data={listConversationItems(conversation.data, decision.reopens)}
          renderItem={({ item }) => (
            <ConversationRow item={item} onSelect={selectMessage} />
          )}
          ListFooterComponent={
            <UnsentTextCard name="unsent message" text={unsentText} />
          }
          contentContainerStyle={contentStyle}
        />
      ) : (
        <ConversationPlaceholder conversation={conversation} />
      )}
      {actionsSheet}
    </Screen>
  );
}
