import type { Message, Reopen } from '../types/records';

export const MAX_SESSION_MESSAGE_COUNT = 60;

export type ConversationMessage = Pick<
  Message,
  'id' | 'role' | 'text' | 'viaVoice' | 'reopenCount'
>;

export type ConversationItem =
  | { type: 'message'; id: string; message: ConversationMessage }
  | { type: 'reopen'; id: string; reopen: Reopen };

/** Returns the messages, oldest first, with each reopen before the session that it began. */
export function listConversationItems(
  messages: readonly ConversationMessage[],
  reopens: readonly Reopen[],
): ConversationItem[] {
  const items: ConversationItem[] = [];
  let reopenIndex = 0;
  function appendReopensUntil(reopenCount: number): void {
    for (const reopen of reopens.slice(reopenIndex, reopenCount)) {
      items.push({ type: 'reopen', id: reopen.id, reopen });
      reopenIndex++;
    }
  }
  for (const message of messages) {
    appendReopensUntil(message.reopenCount);
    items.push({ type: 'message', id: message.id, message });
  }
  appendReopensUntil(reopens.length);
  return items;
}

/** Counts the messages, replies included, that the session after `reopenCount` reopens has left. */
export function countRemainingMessages(
  messages: readonly ConversationMessage[],
  reopenCount: number,
): number {
  const session = messages.filter(item => item.reopenCount === reopenCount);
  return Math.max(0, MAX_SESSION_MESSAGE_COUNT - session.length);
}

/** Splits a reply before its last paragraph, if that paragraph asks a question. */
export function splitReply(text: string): {
  reflection: string;
  question: string;
} {
  const paragraphs = text.split('\n\n');
  const question = paragraphs.pop() ?? '';
  return /[?？؟]/.test(question)
    ? { reflection: paragraphs.join('\n\n'), question }
    : { reflection: text, question: '' };
}
