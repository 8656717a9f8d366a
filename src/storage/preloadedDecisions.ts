import {
  compareDeadlines,
  getLastActivityTime,
  isClosed,
  isLocked,
  isUndecided,
} from '../domain/decision';
import type { Decision } from '../types/records';

/** More than a screen holds. If no list exceeds this count, no decision is deferred. */
const PRELOAD_COUNT_PER_LIST = 20;

/**
 * Returns the ids of the decisions to read before the first frame: the top of each list on Home,
 * and some closed ones, by which Home knows that the user has a record.
 */
export function selectPreloadedIds(decisions: readonly Decision[]): string[] {
  const locked = decisions.filter(isLocked).sort(compareDeadlines);
  const undecided = decisions
    .filter(isUndecided)
    .map(decision => ({ id: decision.id, time: getLastActivityTime(decision) }))
    .sort((a, b) => b.time - a.time);
  return [locked, undecided, decisions.filter(isClosed)].flatMap(list =>
    list.slice(0, PRELOAD_COUNT_PER_LIST).map(({ id }) => id),
  );
}
