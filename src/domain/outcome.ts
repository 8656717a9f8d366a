import type { Decision, OutcomeResult } from '../types/records';

export const OUTCOME_LABELS: Record<
  OutcomeResult,
  { title: string; shortTitle: string; description: string }
> = {
  as_decided: {
    title: 'Done as decided',
    shortTitle: 'As decided',
    description: 'You did what you locked',
  },
  differently: {
    title: 'Done differently',
    shortTitle: 'Differently',
    description: 'You acted, another way',
  },
  not_done: {
    title: 'Not done',
    shortTitle: 'Not done',
    description: 'It happens. It still teaches you something',
  },
};

export const OUTCOME_TONES = {
  as_decided: 'success',
  differently: 'neutral',
  not_done: 'error',
} as const satisfies Record<OutcomeResult, string>;

export const MAX_OUTCOME_VALUE = 5;

/** Returns what the user predicted at the lock, or null when they predicted nothing. */
export function formatPrediction({
  expectedResult,
  confidence,
}: Decision): string | null {
  const lines = [
    expectedResult && `You expected: ${expectedResult}`,
    confidence && `You were ${confidence}% sure of following through.`,
  ];
  return lines.filter(Boolean).join('\n') || null;
}
