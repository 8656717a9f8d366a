import {
  Chat,
  type MessageType,
  defaultTheme,
} from '@flyerhq/react-native-chat-ui';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../../components/EdgeFade';
import type { ConversationItem } from '../../../domain/conversation';
import { CONTENT_COLUMN } from '../../../theme/layout';
import { ConversationRow } from './ConversationRow';
import { TypingIndicator } from './TypingIndicator';
import { useMessageActions } from './useMessageActions';

const USER = { id: 'user' };
const COACH = { id: 'coach' };

const CHAT_THEME = {
  ...defaultTheme,
  colors: { ...defaultTheme.colors, background: 'transparent' },
};

// Chat scrolls to the end when the newest message is by its `user`, as it should after a send.
const TYPING_MESSAGE: MessageType.Custom = {
  type: 'custom',
  id: 'typing',
  author: USER,
};

type ThreadProps = { items: ConversationItem[]; isAwaitingReply: boolean };

export function Thread({ items, isAwaitingReply }: ThreadProps) {
  const { selectMessage, actionsSheet } = useMessageActions();
  const itemsById = new Map(items.map(item => [item.id, item]));
  const messages = items.map(
    ({ id }): MessageType.Custom => ({ type: 'custom', id, author: COACH }),
  );
  if (isAwaitingReply) {
    messages.push(TYPING_MESSAGE);
  }

  function renderRow({ id }: MessageType.Custom) {
    const item = itemsById.get(id);
    return item ? (
      <ConversationRow item={item} onSelect={selectMessage} />
    ) : (
      <TypingIndicator />
    );
  }

  return (
    <View style={styles.thread}>
      <Chat
        user={USER}
        theme={CHAT_THEME}
        messages={messages.reverse()}
        renderCustomMessage={renderRow}
        // The composer is outside Chat, which would render every message on each keystroke.
        customBottomComponent={() => null}
        onSendPress={() => {}}
        flatListProps={{ contentContainerStyle: styles.content }}
      />
      <EdgeFade edge="top" height={32} solidHeight={6} />
      {actionsSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, overflow: 'hidden' },
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
});
