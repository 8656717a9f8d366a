import { v4 as createUuid } from 'uuid';
import type { Decision, OutcomeResult, Reopen } from '../src/types/records';
import {
  buildClosedDecision,
  buildLockedDecision,
  getDateIn,
  getTimestampIn,
} from './builders';

const DAY_MS = 24 * 60 * 60 * 1000;
const BASE_TIME = Date.parse('2026-06-01T12:00:00Z');

/** Returns the instant `dayCount` fractional days after a fixed base time. */
export function getTimestampAt(dayCount: number): string {
  return new Date(BASE_TIME + dayCount * DAY_MS).toISOString();
}

export function buildReopen(fields: Partial<Reopen> = {}): Reopen {
  return {
    id: createUuid(),
    decisionId: createUuid(),
    reason: 'Two customers pushed back.',
    createdAt: getTimestampIn(0),
    previousOption: '$59 for everyone',
    previousReasoning: 'The price is too low.',
    previousDeadline: getDateIn(3),
    previousLockedAt: getTimestampIn(-1),
    ...fields,
  };
}

export function buildReopenedDecision(
  fields: Partial<Decision> = {},
): Decision {
  return buildLockedDecision({
    status: 'reopened',
    deadline: null,
    reopenCount: 1,
    reopens: [buildReopen()],
    ...fields,
  });
}

/** A closed decision, created at the base time and locked `dayCount` days later, that counts for no trigger. */
export function buildLockedAfter(
  dayCount: number,
  fields: Partial<Decision> = {},
  result: OutcomeResult = 'as_decided',
): Decision {
  return buildClosedDecision(
    {
      createdAt: getTimestampAt(0),
      lockedAt: getTimestampAt(dayCount),
      deadline: '2026-12-01',
      ...fields,
    },
    { result },
  );
}

/** `totalCount` closed decisions, of which the first `actedOnCount` were done as decided. */
export function buildHistory(
  totalCount: number,
  { actedOnCount = totalCount, daysToLock = 1, fields = {} } = {},
): Decision[] {
  return Array.from({ length: totalCount }, (_, index) =>
    buildLockedAfter(
      daysToLock,
      { title: `Decision ${index + 1}`, ...fields },
      index < actedOnCount ? 'as_decided' : 'not_done',
    ),
  );
}
