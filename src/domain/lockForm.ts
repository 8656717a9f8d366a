import type { Category, Confidence, Decision } from '../types/records';
import { isDeadlineAllowed } from './deadline';
import { getTextError } from './text';

export type LockForm = {
  title: string;
  chosenOption: string;
  reasoning: string;
  category: Category;
  deadline: string | null;
  confidence: Confidence | null;
  expectedResult: string;
};

/** The fields that can be invalid, in the order in which the screen shows them. */
export const LOCK_FIELD_NAMES = [
  'title',
  'chosenOption',
  'reasoning',
  'deadline',
  'expectedResult',
] as const;

export type LockFieldName = (typeof LOCK_FIELD_NAMES)[number];

/**
 * Pre-fills the form from the coach's summary, and falls back to the previous lock. A summary
 * from before the latest reopen is ignored, as is a proposed deadline that has passed.
 */
export function buildInitialLockForm(
  decision: Decision,
  today: string,
): LockForm {
  const isSummaryCurrent = decision.reopens.every(
    reopen => Date.parse(reopen.createdAt) < Date.parse(decision.lastMessageAt),
  );
  const summary = isSummaryCurrent ? decision.summary : null;
  const proposedDeadline = summary?.proposedDeadline;
  return {
    title: decision.title,
    chosenOption: summary?.preferredOption ?? decision.chosenOption ?? '',
    reasoning: summary?.reasoning ?? decision.reasoning,
    category: decision.category,
    deadline:
      proposedDeadline && isDeadlineAllowed(proposedDeadline, today)
        ? proposedDeadline
        : null,
    confidence: decision.confidence,
    expectedResult: summary?.expectedResult ?? decision.expectedResult ?? '',
  };
}

export function getLockFormErrors(
  form: LockForm,
  today: string,
): Record<LockFieldName, string | null> {
  return {
    title: getTextError('title', form.title),
    chosenOption: getTextError('chosenOption', form.chosenOption),
    reasoning: getTextError('reasoning', form.reasoning),
    deadline: getDeadlineError(form.deadline, today),
    expectedResult: getTextError('expectedResult', form.expectedResult),
  };
}

function getDeadlineError(deadline: string | null, today: string) {
  if (deadline === null) {
    return 'Choose a date first.';
  }
  if (deadline < today) {
    return 'That date has passed. Choose a new one.';
  }
  return isDeadlineAllowed(deadline, today)
    ? null
    : 'Choose a date within a year from today.';
}
