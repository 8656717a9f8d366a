import { addDays } from 'date-fns/addDays';
import { v4 as createUuid } from 'uuid';
import { toCalendarDate } from '../src/domain/deadline';
import type {
  Decision,
  Message,
  Outcome,
  Task,
  User,
} from '../src/types/records';

export function getTimestampIn(dayCount: number): string {
  return addDays(Date.now(), dayCount).toISOString();
}

export function getDateIn(dayCount: number): string {
  return toCalendarDate(addDays(Date.now(), dayCount));
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createUuid(),
    isAnonymous: true,
    email: null,
    createdAt: getTimestampIn(0),
    isPro: false,
    proExpiresAt: null,
    decisionsStarted: 0,
    notificationsOn: true,
    pushToken: null,
    timeZone: 'UTC',
    decisionType: null,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: createUuid(),
    decisionId: createUuid(),
    title: 'E-mail current customers',
    position: 0,
    done: false,
    doneAt: fields.done ? getTimestampIn(0) : null,
    scheduledAt: null,
    calendarEventId: null,
    calendarInstallId: null,
    ...fields,
  };
}

/** `tasks` receive the decision's id and their positions. */
export function buildDraft(fields: Partial<Decision> = {}): Decision {
  const { id = createUuid(), tasks = [] } = fields;
  return {
    userId: createUuid(),
    status: 'draft',
    category: 'pricing',
    title: 'Raise the team plan to $49',
    chosenOption: null,
    reasoning: '',
    expectedResult: null,
    confidence: null,
    deadline: null,
    lockId: null,
    reopenCount: 0,
    isReady: false,
    userMessageCount: 1,
    numericMessageCount: 0,
    createdAt: getTimestampIn(0),
    lockedAt: null,
    closedAt: null,
    lastMessageAt: getTimestampIn(0),
    summary: null,
    reopens: [],
    outcome: null,
    ...fields,
    id,
    tasks: tasks.map((task, position) => ({
      ...task,
      decisionId: id,
      position,
    })),
  };
}

export function buildLockedDecision(fields: Partial<Decision> = {}): Decision {
  return buildDraft({
    status: 'locked',
    chosenOption: '$49 for new customers only',
    reasoning: 'Nobody has questioned the price.',
    deadline: getDateIn(3),
    lockId: createUuid(),
    lockedAt: getTimestampIn(0),
    ...fields,
  });
}

export function buildClosedDecision(
  fields: Partial<Decision> = {},
  outcomeFields: Partial<Outcome> = {},
): Decision {
  const { id = createUuid(), closedAt = getTimestampIn(0) } = fields;
  return buildLockedDecision({
    id,
    status: 'closed',
    closedAt,
    outcome: {
      decisionId: id,
      result: 'as_decided',
      note: '',
      value: 4,
      loggedAt: closedAt,
      ...outcomeFields,
    },
    ...fields,
  });
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    decisionId: createUuid(),
    position: 0,
    reopenCount: 0,
    role: 'user',
    text: 'I keep putting off raising our price.',
    viaVoice: false,
    readyFlag: false,
    createdAt: getTimestampIn(0),
    ...fields,
  };
}
