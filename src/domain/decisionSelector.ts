import type { Decision } from '../types/records';

export type IsMatch = (decision: Decision) => boolean;
export type IsEqual = (a: Decision, b: Decision) => boolean;

type Decisions = ReadonlyMap<string, Decision>;
type Change = { before?: Decision; after?: Decision };

// Every mounted selector asks for the same difference, so it is computed once.
const differences = new WeakMap<Decisions, WeakMap<Decisions, Change[]>>();

/**
 * Returns a function that filters decisions by `isMatch`. It returns its previous array, without
 * filtering again, while the same decisions match and each is equal to its previous version.
 */
export function createDecisionSelector(isMatch: IsMatch, isEqual: IsEqual) {
  let source: Decisions | undefined;
  let matches: Decision[] = [];

  function affectsMatches({ before, after }: Change): boolean {
    const previous = before && isMatch(before) ? before : undefined;
    const next = after && isMatch(after) ? after : undefined;
    return previous && next ? !isEqual(previous, next) : previous !== next;
  }

  return (decisions: Decisions): Decision[] => {
    if (decisions !== source) {
      if (!source || getChanges(source, decisions).some(affectsMatches)) {
        matches = [...decisions.values()].filter(isMatch);
      }
      source = decisions;
    }
    return matches;
  };
}

function getChanges(previous: Decisions, next: Decisions): Change[] {
  const changes =
    differences.get(next)?.get(previous) ?? listChanges(previous, next);
  differences.set(next, new WeakMap([[previous, changes]]));
  return changes;
}

function listChanges(previous: Decisions, next: Decisions): Change[] {
  const changes: Change[] = [];
  next.forEach((after, id) => {
    const before = previous.get(id);
    if (before !== after) {
      changes.push({ before, after });
    }
  });
  previous.forEach((before, id) => {
    if (!next.has(id)) {
      changes.push({ before });
    }
  });
  return changes;
}
