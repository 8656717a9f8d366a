import { useMemo } from 'react';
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
  const select = useMemo(() => createDecisionSelector(isMatch), [isMatch]);
  return useLocalState(state => select(state.records.decisions)).matches;
}

/** Filters only when the decisions changed, not on each keystroke in a draft. */
function createDecisionSelector(isMatch: (decision: Decision) => boolean) {
  let source: ReadonlyMap<string, Decision> | undefined;
  let matches: Decision[] = [];
  return (decisions: ReadonlyMap<string, Decision>) => {
    if (decisions !== source) {
      const next = [...decisions.values()].filter(isMatch);
      const isUnchanged =
        next.length === matches.length &&
        next.every((item, index) => item === matches[index]);
      source = decisions;
      matches = isUnchanged ? matches : next;
    }
    return { matches };
  };
}
