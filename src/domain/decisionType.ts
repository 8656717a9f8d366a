import { millisecondsInHour } from 'date-fns/constants';
import type { Category, Schemas } from '../types/records';
import { formatCount } from '../utils/formatting';
import { getDeadlineInstant } from './deadline';
import type { ClosedDecision } from './decision';
import { countActedOn, getDaysToLock, getMedian } from './statistics';

export const MIN_CLOSED_COUNT = 5;

const MIN_CONFIRMED_COUNT = 10;
const MAX_FAST_DAYS = 2;
const MAX_STEADY_DAYS = 7;
const MIN_HIGH_RATE = 0.8;
const MIN_MID_RATE = 0.5;
const MIN_EVIDENCE_MESSAGE_COUNT = 3;
const MIN_DIALOGUE_MESSAGE_COUNT = 10;
const DEADLINE_WINDOW_MS = 48 * millisecondsInHour;

export type Speed = Schemas['Speed'];
export type FollowThrough = Schemas['FollowThrough'];
export type Trigger = Schemas['CommitTrigger'];

export type Axes = {
  speed: Speed;
  followThrough: FollowThrough;
  trigger: Trigger;
};

export type CategorySpeed = {
  category: Category;
  medianDaysToLock: number;
  decisionCount: number;
};

export type DecisionType = {
  axes: Axes;
  basedOnCount: number;
  isProvisional: boolean;
  medianDaysToLock: number;
  actedOnCount: number;
  /** The number of decisions that count for `axes.trigger`. */
  triggerCount: number;
  /** Null unless two categories differ. */
  categories: { fastest: CategorySpeed; slowest: CategorySpeed } | null;
};

/** Returns null for fewer than `MIN_CLOSED_COUNT` decisions. */
export function computeDecisionType(
  decisions: readonly ClosedDecision[],
): DecisionType | null {
  if (decisions.length < MIN_CLOSED_COUNT) {
    return null;
  }
  const medianDaysToLock = getMedian(decisions.map(getDaysToLock));
  const actedOnCount = countActedOn(decisions);
  const { trigger, triggerCount } = findTrigger(decisions);
  return {
    axes: {
      speed: classifySpeed(medianDaysToLock),
      followThrough: classifyFollowThrough(actedOnCount / decisions.length),
      trigger,
    },
    basedOnCount: decisions.length,
    isProvisional: decisions.length < MIN_CONFIRMED_COUNT,
    medianDaysToLock,
    actedOnCount,
    triggerCount,
    categories: compareCategories(decisions),
  };
}

/** Returns "12 minutes", "5 hours" or "1.5 days". */
export function formatDays(dayCount: number): string {
  const minuteCount = Math.max(1, Math.round(dayCount * 24 * 60));
  const hourCount = Math.round(dayCount * 24);
  if (minuteCount < 60) {
    return formatCount(minuteCount, 'minute');
  }
  return hourCount < 24
    ? formatCount(hourCount, 'hour')
    : formatCount(Math.round(dayCount * 10) / 10, 'day');
}

function classifySpeed(medianDaysToLock: number): Speed {
  if (medianDaysToLock <= MAX_FAST_DAYS) {
    return 'fast';
  }
  return medianDaysToLock <= MAX_STEADY_DAYS ? 'steady' : 'slow';
}

function classifyFollowThrough(rate: number): FollowThrough {
  if (rate >= MIN_HIGH_RATE) {
    return 'high';
  }
  return rate >= MIN_MID_RATE ? 'mid' : 'low';
}

/** A tie goes to evidence, then deadline. With every count at 0 the trigger is dialogue. */
function findTrigger(decisions: readonly ClosedDecision[]): {
  trigger: Trigger;
  triggerCount: number;
} {
  const evidenceCount = decisions.filter(hasNumericConversation).length;
  const deadlineCount = decisions.filter(wasLockedNearDeadline).length;
  const dialogueCount = decisions.filter(hasLongConversation).length;
  const triggerCount = Math.max(evidenceCount, deadlineCount, dialogueCount);
  if (triggerCount > 0 && triggerCount === evidenceCount) {
    return { trigger: 'evidence', triggerCount };
  }
  if (triggerCount > 0 && triggerCount === deadlineCount) {
    return { trigger: 'deadline', triggerCount };
  }
  return { trigger: 'dialogue', triggerCount };
}

function hasNumericConversation(decision: ClosedDecision): boolean {
  const { numericMessageCount, userMessageCount } = decision;
  return (
    numericMessageCount >= MIN_EVIDENCE_MESSAGE_COUNT &&
    numericMessageCount * 3 >= userMessageCount
  );
}

function wasLockedNearDeadline(decision: ClosedDecision): boolean {
  const deadlineTime = getDeadlineInstant(decision.deadline).getTime();
  return deadlineTime - Date.parse(decision.lockedAt) <= DEADLINE_WINDOW_MS;
}

function hasLongConversation(decision: ClosedDecision): boolean {
  return decision.userMessageCount >= MIN_DIALOGUE_MESSAGE_COUNT;
}

/** Medians that read the same on screen do not differ. A tie goes to the larger category. */
function compareCategories(
  decisions: readonly ClosedDecision[],
): DecisionType['categories'] {
  const speeds = [...new Set(decisions.map(({ category }) => category))]
    .sort()
    .map(category => measureCategory(decisions, category))
    .sort((a, b) => b.decisionCount - a.decisionCount);
  const fastest = speeds.reduce((a, b) =>
    b.medianDaysToLock < a.medianDaysToLock ? b : a,
  );
  const slowest = speeds.reduce((a, b) =>
    b.medianDaysToLock > a.medianDaysToLock ? b : a,
  );
  return formatDays(fastest.medianDaysToLock) ===
    formatDays(slowest.medianDaysToLock)
    ? null
    : { fastest, slowest };
}

function measureCategory(
  decisions: readonly ClosedDecision[],
  category: Category,
): CategorySpeed {
  const daysToLock = decisions
    .filter(decision => decision.category === category)
    .map(getDaysToLock);
  return {
    category,
    medianDaysToLock: getMedian(daysToLock),
    decisionCount: daysToLock.length,
  };
}
