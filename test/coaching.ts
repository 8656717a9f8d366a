import { screen } from '@testing-library/react-native';
import type { Decision, Message } from '../src/types/records';
import { buildDraft, buildMessage } from './builders';
import { press, renderApp, typeText } from './renderApp';

export const MESSAGES_ROUTE = 'POST /decisions/:id/messages';

/** Alternates "Answer 1", "Question 1?", "Answer 2" and so on. */
export function buildConversation(
  decisionId: string,
  messageCount: number,
  fields: Partial<Message> = {},
): Message[] {
  return Array.from({ length: messageCount }, (_, position) => {
    const turn = Math.floor(position / 2) + 1;
    const isReply = position % 2 === 1;
    return buildMessage({
      decisionId,
      position,
      role: isReply ? 'coach' : 'user',
      text: isReply ? `Question ${turn}?` : `Answer ${turn}`,
      ...fields,
    });
  });
}

export async function renderNewSession(
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  await press('New decision');
  return app;
}

export async function renderSession(
  decision: Decision = buildDraft(),
  messageCount = 2,
) {
  const messages = buildConversation(decision.id, messageCount);
  const app = await renderApp({ decisions: [decision], messages });
  const openSession = () => press(/Raise the team plan/);
  await openSession();
  return { ...app, decision, messages, openSession };
}

export async function sendMessage(text: string) {
  await typeText('Message', text);
  await press('Send');
}

export function getMessageField() {
  return screen.getByLabelText('Message');
}
