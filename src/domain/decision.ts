import type { Category, Decision, Outcome } from '../types/records';
import { getDeadlineInstant, getUrgency } from './deadline';

export const MAX_OPEN_TASK_COUNT = 6;
export const MAX_TASK_COUNT = 50;

const IDLE_LIMIT_MS = 30 * 24 * 60 * 60 * 1000;

export const CATEGORY_LABELS: Record<Category, string> = {
  pricing: 'Pricing',
  hiring: 'Hiring',
  product: 'Product',
  conversation: 'Conversation',
  other: 'Other',
};

type Commitment = {
  lockId: string;
  lockedAt: string;
  chosenOption: string;
  deadline: string;
};

export type LockedDecision = Decision & Commitment & { status: 'locked' };
export type ClosedDecision = Decision &
  Commitment & { status: 'closed'; closedAt: string; outcome: Outcome };

/** The part of a locked decision that only a new lock changes. */
export type Lock = Pick<LockedDecision, 'id' | 'lockId' | 'deadline'>;

export function isLocked(decision: Decision): decision is LockedDecision {
  return decision.status === 'locked';
}

export function isClosed(decision: Decision): decision is ClosedDecision {
  return decision.status === 'closed';
}

/** True for the statuses in which the user can message the coach and lock. */
export function isUndecided(decision: Decision): boolean {
  return !isLocked(decision) && !isClosed(decision);
}

export function wasEverLocked(decision: Decision): boolean {
  return decision.lockId !== null;
}

export function countDoneTasks(decision: Decision): number {
  return decision.tasks.filter(task => task.done).length;
}

/** Orders by deadline, then id. Both are ASCII, and `localeCompare` is slow in Hermes. */
export function compareDeadlines(a: Lock, b: Lock): number {
  const isEarlier =
    a.deadline === b.deadline ? a.id < b.id : a.deadline < b.deadline;
  return isEarlier ? -1 : 1;
}

export function isOverdue({ deadline }: Lock, now: number): boolean {
  return getUrgency(getDeadlineInstant(deadline), now) === 'overdue';
}

export function canLogOutcome(decision: LockedDecision, now: number): boolean {
  const { tasks } = decision;
  return (
    isOverdue(decision, now) ||
    (tasks.length > 0 && tasks.every(task => task.done))
  );
}

/** Returns the time of the latest message or reopen, in epoch milliseconds. */
export function getLastActivityTime(decision: Decision): number {
  const reopenTimes = decision.reopens.map(reopen =>
    Date.parse(reopen.createdAt),
  );
  return Math.max(Date.parse(decision.lastMessageAt), ...reopenTimes);
}

/** True for an undecided decision that was abandoned, or has had no activity for 30 days. */
export function isIdle(decision: Decision, now: number): boolean {
  return (
    decision.status === 'abandoned' ||
    now - getLastActivityTime(decision) >= IDLE_LIMIT_MS
  );
}
