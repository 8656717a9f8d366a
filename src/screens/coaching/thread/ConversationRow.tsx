import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Card';
import { MessageBubble } from '../../../components/MessageBubble';
import {
  type ConversationItem,
  type ConversationMessage,
  splitReply,
} from '../../../domain/conversation';
import { LAYOUT } from '../../../theme/layout';
import type { Reopen } from '../../../types/records';
import { formatDate } from '../../../utils/formatting';

const MESSAGE_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

type SelectMessage = (message: ConversationMessage) => void;

export function ConversationRow({
  item,
  onSelect,
}: {
  item: ConversationItem;
  onSelect: SelectMessage;
}) {
  return item.type === 'reopen' ? (
    <ReopenDivider reopen={item.reopen} />
  ) : (
    <MessageRow message={item.message} onSelect={onSelect} />
  );
}

const MessageRow = memo(function MessageRowContent({
  message,
  onSelect,
}: {
  message: ConversationMessage;
  onSelect: SelectMessage;
}) {
  const { role, text } = message;
  return (
    <Pressable
      role="article"
      aria-label={`${role === 'coach' ? 'Coach' : 'You'}: ${text}`}
      accessibilityActions={MESSAGE_ACTIONS}
      onAccessibilityAction={() => onSelect(message)}
      onLongPress={() => onSelect(message)}
      style={styles.row}
    >
      {role === 'coach' ? <Reply text={text} /> : <MessageBubble text={text} />}
    </Pressable>
  );
});

function Reply({ text }: { text: string }) {
  const { reflection, question } = splitReply(text);
  return (
    <View style={styles.reply}>
      {reflection ? (
        <AppText color={question ? 'secondaryText' : 'text'}>
          {reflection}
        </AppText>
      ) : null}
      {question ? <AppText variant="heading">{question}</AppText> : null}
    </View>
  );
}

function ReopenDivider({ reopen }: { reopen: Reopen }) {
  return (
    <View style={styles.divider}>
      <View style={styles.dividerTitle}>
        <View style={styles.line}>
          <Divider />
        </View>
        <Badge
          tone="warning"
          icon="lock-open-variant-outline"
          label={`Reopened ${formatDate(new Date(reopen.createdAt), 'short')}`}
        />
        <View style={styles.line}>
          <Divider />
        </View>
      </View>
      <AppText variant="small" color="secondaryText" align="center">
        {reopen.reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  reply: { gap: 4, paddingHorizontal: LAYOUT.textInset },
  divider: { gap: 10, paddingVertical: 18 },
  dividerTitle: { flexDirection: 'row', alignItems: 'center', gap: LAYOUT.gap },
  line: { flex: 1 },
});
