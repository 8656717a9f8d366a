import { useMemo } from 'react';
import type { ConversationMessage } from '../../domain/conversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConversation } from '../../hooks/useConversation';
import { type SendState, useSendStates } from './useSendMessage';

/** Returns the stored messages, then those that are being sent or have not been pulled yet. */
export function useSessionMessages(decisionId: string, reopenCount: number) {
  const conversation = useConversation(decisionId);
  const sends = useSendStates(decisionId);
  const storedMessages = conversation.data;
  const lastSend = sends[sends.length - 1];
  useAnnouncement(lastSend?.data?.text);

  const storedIds = useMemo(
    () => new Set(storedMessages?.map(message => message.id)),
    [storedMessages],
  );
  const messages = useMemo(
    () => [
      ...(storedMessages ?? []),
      ...sends
        .flatMap(send => listSentMessages(send, reopenCount))
        .filter(message => !storedIds.has(message.id)),
    ],
    [storedMessages, storedIds, sends, reopenCount],
  );

  return {
    conversation,
    messages,
    storedIds,
    // A live update can deliver the reply before the response does.
    isAwaitingReply:
      lastSend?.status === 'pending' &&
      messages[messages.length - 1]?.role === 'user',
  };
}

function listSentMessages(
  { status, variables, data: reply }: SendState,
  reopenCount: number,
): ConversationMessage[] {
  if (!variables || status === 'error') {
    return [];
  }
  const message = { ...variables, role: 'user', reopenCount } as const;
  return reply
    ? [{ ...message, reopenCount: reply.reopenCount }, reply]
    : [message];
}
