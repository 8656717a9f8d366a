import { useMemo } from 'react';
import { type Lock, type LockedDecision, isLocked } from '../domain/decision';
import type { Decision, User } from '../types/records';
import { useLocalState } from './useLocalState';

/** Returns null until the first sync. */
export function useUser(): User | null {
  return useLocalState(state => state.records.user);
}

export function useDecision(decisionId: string): Decision | undefined {
  return useLocalState(state => state.records.decisions.get(decisionId));
}

/** Returns the same array until a matching decision changes. Pass a module-level function. */
export function useDecisions<Match extends Decision>(
  isMatch: (decision: Decision) => decision is Match,
): Match[];
export function useDecisions(
  isMatch: (decision: Decision) => boolean,
): Decision[];
export function useDecisions(
  isMatch: (decision: Decision) => boolean,
): Decision[] {
  return useMatchingDecisions(isMatch, Object.is);
}

/** Returns the same array until a decision is locked, reopened or closed. Tasks do not change it. */
export function useLocks(): Lock[] {
  return useMatchingDecisions(isLocked, isSameLock) as LockedDecision[];
}

function isSameLock(a: Decision, b: Decision): boolean {
  return a.lockId === b.lockId && a.deadline === b.deadline;
}

type IsMatch = (decision: Decision) => boolean;
type IsEqual = (a: Decision, b: Decision) => boolean;

function useMatchingDecisions(isMatch: IsMatch, isEqual: IsEqual): Decision[] {
  const select = useMemo(
    () => createDecisionSelector(isMatch, isEqual),
    [isMatch, isEqual],
  );
  return useLocalState(state => select(state.records.decisions)).matches;
}

/** Filters only when the decisions changed, not on each keystroke in a draft. */
function createDecisionSelector(isMatch: IsMatch, isEqual: IsEqual) {
  let source: ReadonlyMap<string, Decision> | undefined;
  let matches: Decision[] = [];
  return (decisions: ReadonlyMap<string, Decision>) => {
    if (decisions !== source) {
      const next = [...decisions.values()].filter(isMatch);
      const isUnchanged =
        next.length === matches.length &&
        next.every((item, index) => isEqual(item, matches[index] ?? item));
      source = decisions;
      matches = isUnchanged ? matches : next;
    }
    return { matches };
  };
}
