import { countRemainingMessages } from '../../src/domain/conversation';
import { isUndecided } from '../../src/domain/decision';
import { canStartDecision } from '../../src/domain/quota';
import type { Decision, Summary } from '../../src/types/records';
import { buildDraft, buildMessage, getTimestampIn } from '../builders';
import type { ServerData } from './createServerData';
import { HttpError, type RouteFactory } from './routing';

export const SUGGESTED_TITLES = [
  'Create the $49 plan',
  'Update the pricing page',
  'E-mail current customers',
];

export const COACH_QUESTION = 'What does another month of waiting cost?';
export const TRANSCRIPT = 'I spend three hours a day in the inbox.';

/** The coach is ready, and leans towards an option, from this user message on. */
const READY_MESSAGE_COUNT = 3;

export const READY_SUMMARY: Summary = {
  title: 'Raise the team plan to $49',
  category: 'pricing',
  options: ['Raise to $49', 'Stay at $29'],
  criteria: ['Runway'],
  preferredOption: '$49 for new customers only',
  reasoning: 'Nobody has questioned the price.',
  expectedResult: null,
  contingencyPlan: null,
  proposedDeadline: null,
};

export const createCoachingRoutes: RouteFactory = data => ({
  'POST /decisions/:id/messages': ({ pathId, body }) => {
    const messages = data.listMessages(pathId);
    const index = messages.findIndex(message => message.id === body.id);
    const reply =
      index >= 0
        ? messages[index + 1]
        : answerMessage(data, openDecision(data, pathId), body);
    return { reply };
  },
  'POST /decisions/:id/tasks/suggest': () => ({ titles: SUGGESTED_TITLES }),
  'POST /messages/:id/report': () => null,
  'POST /transcribe': () => ({ text: TRANSCRIPT }),
});

/** Returns the decision, or starts it. Throws unless it takes another message. */
function openDecision(data: ServerData, id: string): Decision {
  const decision = data.getDecision(id);
  if (!decision) {
    return startDecision(data, id);
  }
  if (!isUndecided(decision)) {
    throw new HttpError(409, 'invalid_status');
  }
  if (
    countRemainingMessages(data.listMessages(id), decision.reopenCount) === 0
  ) {
    throw new HttpError(409, 'session_full');
  }
  return decision;
}

function startDecision(data: ServerData, id: string): Decision {
  const user = data.getUser();
  if (data.isDeleted(id)) {
    throw new HttpError(404, 'decision_not_found');
  }
  if (!canStartDecision(user, Date.now())) {
    throw new HttpError(402, 'quota_exceeded');
  }
  data.updateUser({ decisionsStarted: user.decisionsStarted + 1 });
  return buildDraft({ id, userId: user.id, userMessageCount: 0 });
}

function answerMessage(data: ServerData, decision: Decision, newMessage) {
  const { id: decisionId, reopenCount, status } = decision;
  const userMessageCount = decision.userMessageCount + 1;
  const isReady = userMessageCount >= READY_MESSAGE_COUNT;
  const position = data.listMessages(decisionId).length;
  const reply = buildMessage({
    decisionId,
    reopenCount,
    position: position + 1,
    role: 'coach',
    text: `That has been open for a while.\n\n${COACH_QUESTION}`,
    readyFlag: isReady,
  });
  data.putDecision({
    ...decision,
    status: status === 'abandoned' ? 'draft' : status,
    userMessageCount,
    isReady,
    lastMessageAt: getTimestampIn(0),
    summary: isReady
      ? READY_SUMMARY
      : { ...READY_SUMMARY, preferredOption: null, reasoning: null },
  });
  data.putMessage(
    buildMessage({ ...newMessage, decisionId, reopenCount, position }),
  );
  data.putMessage(reply);
  return reply;
}
