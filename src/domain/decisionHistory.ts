import type { Decision } from '../types/records';

export type DecisionEvent = { occurredAt: string } & (
  | { type: 'started' | 'closed' }
  | { type: 'locked'; option: string; reasoning: string; deadline: string }
  | { type: 'reopened'; reason: string }
);

/** Returns the start, every lock and reopen, and the close of `decision`, oldest first. */
export function listDecisionEvents(decision: Decision): DecisionEvent[] {
  const { createdAt, lockedAt, closedAt, chosenOption, reasoning, deadline } =
    decision;
  const events: DecisionEvent[] = [{ type: 'started', occurredAt: createdAt }];
  for (const reopen of decision.reopens) {
    events.push(
      {
        type: 'locked',
        occurredAt: reopen.previousLockedAt,
        option: reopen.previousOption,
        reasoning: reopen.previousReasoning,
        deadline: reopen.previousDeadline,
      },
      { type: 'reopened', occurredAt: reopen.createdAt, reason: reopen.reason },
    );
  }
  if (lockedAt && chosenOption && deadline) {
    events.push({
      type: 'locked',
      occurredAt: lockedAt,
      option: chosenOption,
      reasoning,
      deadline,
    });
  }
  if (closedAt) {
    events.push({ type: 'closed', occurredAt: closedAt });
  }
  return events;
}

/**
 * Returns the summary's options other than the chosen one. When the choice is worded like none of
 * them, `isChoiceExcluded` is false: any of the options may be the one that the user meant.
 */
export function listAlternatives({ summary, chosenOption }: Decision): {
  options: string[];
  isChoiceExcluded: boolean;
} {
  const allOptions = summary?.options ?? [];
  const options = allOptions.filter(
    option => option.toLowerCase() !== chosenOption?.toLowerCase(),
  );
  return { options, isChoiceExcluded: options.length < allOptions.length };
}
