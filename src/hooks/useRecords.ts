import { useMemo } from 'react';
import { type Lock, type LockedDecision, isLocked } from '../domain/decision';
import {
  type IsEqual,
  type IsMatch,
  createDecisionSelector,
} from '../domain/decisionSelector';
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

function useMatchingDecisions(isMatch: IsMatch, isEqual: IsEqual): Decision[] {
  const select = useMemo(
    () => createDecisionSelector(isMatch, isEqual),
    [isMatch, isEqual],
  );
  // In an object, the array is compared by identity, not element by element.
  return useLocalState(state => ({ matches: select(state.records.decisions) }))
    .matches;
}
