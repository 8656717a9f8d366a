import { millisecondsInDay } from 'date-fns/constants';
import type { ClosedDecision } from './decision';

const MIN_FORECAST_COUNT = 3;
const FORECAST_TOLERANCE_PERCENT = 5;

/** The user's predicted follow-through against the actual one, over the same decisions. */
export type Forecast = {
  decisionCount: number;
  expectedPercent: number;
  actualPercent: number;
  accuracy: 'underestimated' | 'accurate' | 'overestimated';
};

export type Statistics = {
  /** Whether each closed decision was acted on, in order of closing. */
  actedOnFlags: boolean[];
  actedOnCount: number;
  followThroughPercent: number | null;
  /** One value per closed decision with a done task, in order of closing. */
  daysToAct: number[];
  medianDaysToAct: number | null;
  forecast: Forecast | null;
};

export function computeStatistics(
  decisions: readonly ClosedDecision[],
): Statistics {
  const ordered = decisions
    .map(decision => ({ decision, time: Date.parse(decision.closedAt) }))
    .sort((a, b) => a.time - b.time)
    .map(({ decision }) => decision);
  const daysToAct = ordered.map(getDaysToAct).filter(days => days !== null);
  return {
    actedOnFlags: ordered.map(wasActedOn),
    actedOnCount: countActedOn(decisions),
    followThroughPercent:
      decisions.length > 0 ? getFollowThroughPercent(decisions) : null,
    daysToAct,
    medianDaysToAct: daysToAct.length > 0 ? getMedian(daysToAct) : null,
    forecast: computeForecast(decisions),
  };
}

/** `values` must not be empty. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return getMean(
    sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
  );
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function countActedOn(decisions: readonly ClosedDecision[]): number {
  return decisions.filter(wasActedOn).length;
}

/** Returns the fractional days from the creation of `decision` to its first lock. */
export function getDaysToLock(decision: ClosedDecision): number {
  return getElapsedDays(
    Date.parse(decision.createdAt),
    getFirstLockTime(decision),
  );
}

function getDaysToAct(decision: ClosedDecision): number | null {
  const doneTimes = decision.tasks.flatMap(({ doneAt }) =>
    doneAt ? [Date.parse(doneAt)] : [],
  );
  return doneTimes.length > 0
    ? getElapsedDays(getFirstLockTime(decision), Math.min(...doneTimes))
    : null;
}

function getFirstLockTime({ lockedAt, reopens }: ClosedDecision): number {
  return Math.min(
    Date.parse(lockedAt),
    ...reopens.map(reopen => Date.parse(reopen.previousLockedAt)),
  );
}

/** The two times can come from different clocks, so a negative difference counts as 0. */
function getElapsedDays(startTime: number, endTime: number): number {
  return Math.max(0, endTime - startTime) / millisecondsInDay;
}

function wasActedOn(decision: ClosedDecision): boolean {
  return decision.outcome.result !== 'not_done';
}

function getFollowThroughPercent(decisions: readonly ClosedDecision[]): number {
  return Math.round((100 * countActedOn(decisions)) / decisions.length);
}

function computeForecast(
  decisions: readonly ClosedDecision[],
): Forecast | null {
  const predicted = decisions.filter(({ confidence }) => confidence !== null);
  if (predicted.length < MIN_FORECAST_COUNT) {
    return null;
  }
  const expectedPercent = Math.round(
    getMean(predicted.flatMap(({ confidence }) => confidence ?? [])),
  );
  const actualPercent = getFollowThroughPercent(predicted);
  return {
    decisionCount: predicted.length,
    expectedPercent,
    actualPercent,
    accuracy: classifyAccuracy(actualPercent - expectedPercent),
  };
}

function classifyAccuracy(percentDifference: number): Forecast['accuracy'] {
  if (Math.abs(percentDifference) <= FORECAST_TOLERANCE_PERCENT) {
    return 'accurate';
  }
  return percentDifference > 0 ? 'underestimated' : 'overestimated';
}
