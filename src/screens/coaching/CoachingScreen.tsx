import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, useBottomInset } from '../../components/Screen';
import {
  type ConversationItem,
  countRemainingMessages,
  listConversationItems,
} from '../../domain/conversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalState } from '../../hooks/useLocalState';
import { useDecision } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { CONTENT_COLUMN, LAYOUT } from '../../theme/layout';
import type { Decision } from '../../types/records';
import { formatCount } from '../../utils/formatting';
import { CoachingHeader } from './CoachingHeader';
import { StarterPrompt } from './StarterPrompt';
import { SummaryCard } from './SummaryCard';
import type { SessionEndReason } from './composer/SessionEnd';
import { SessionFooter } from './composer/SessionFooter';
import { ConversationPlaceholder } from './thread/ConversationPlaceholder';
import { Thread } from './thread/Thread';
import { useSessionMessages } from './useSessionMessages';

const MAX_SHOWN_REMAINING_COUNT = 10;

export function CoachingScreen({ route }: ScreenProps<'Coaching'>) {
  const { decisionId } = route.params;
  return <CoachingSession key={decisionId} decisionId={decisionId} />;
}

function CoachingSession({ decisionId }: { decisionId: string }) {
  const decision = useDecision(decisionId);
  const isDeleted = useIsDeleted(decision);
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const fieldRef = useRef<TextInput>(null);
  const reopenCount = decision?.reopenCount ?? 0;
  const { conversation, messages, storedIds, isAwaitingReply } =
    useSessionMessages(decisionId, reopenCount);
  const remainingCount = countRemainingMessages(messages, reopenCount);
  const items = listConversationItems(messages, decision?.reopens ?? []);
  const endReason = isDeleted
    ? 'deleted'
    : getEndReason(decision, remainingCount);

  function renderConversation() {
    if (isDeleted) {
      return <View style={styles.body} />;
    }
    if (items.length > 0 && !conversation.isError) {
      return <Thread items={items} isAwaitingReply={isAwaitingReply} />;
    }
    return decision ? (
      <ConversationPlaceholder conversation={conversation} />
    ) : (
      <StarterPrompt
        decisionId={decisionId}
        onChoose={() => fieldRef.current?.focus()}
      />
    );
  }

  return (
    <Screen
      header={
        <CoachingHeader
          decisionId={decisionId}
          decision={decision}
          canLock={decision !== undefined && !endReason}
        />
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={LAYOUT.gap - bottomInset}
        style={styles.body}
      >
        <View style={styles.notices}>
          {!isOnline && !endReason && <OfflineBanner action="coaching" />}
          {decision?.summary && (
            <SummaryCard
              summary={decision.summary}
              isReady={decision.isReady}
            />
          )}
        </View>
        {renderConversation()}
        <SessionFooter
          decisionId={decisionId}
          storedIds={storedIds}
          hint={getHint(items, remainingCount)}
          endReason={endReason}
          fieldRef={fieldRef}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** True when the decision had a record while the screen was open, and a complete pull has none. */
function useIsDeleted(decision: Decision | undefined): boolean {
  const isPullComplete = useLocalState(state => state.position.isComplete);
  const [hadRecord, setHadRecord] = useState(false);
  if (decision && !hadRecord) {
    setHadRecord(true);
  }
  return hadRecord && !decision && isPullComplete;
}

function getEndReason(
  decision: Decision | undefined,
  remainingCount: number,
): SessionEndReason | null {
  if (decision?.status === 'locked' || decision?.status === 'closed') {
    return decision.status;
  }
  return remainingCount === 0 ? 'full' : null;
}

function getHint(
  items: ConversationItem[],
  remainingCount: number,
): string | null {
  if (items[items.length - 1]?.type === 'reopen') {
    return 'Talk through what changed, or lock it again.';
  }
  return remainingCount <= MAX_SHOWN_REMAINING_COUNT
    ? `${formatCount(remainingCount, 'message')} left in this session`
    : null;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // Shrinks long before the footer does, which keeps the field and its button in view.
  notices: { ...CONTENT_COLUMN, flexShrink: 1000, gap: 8, overflow: 'hidden' },
});
