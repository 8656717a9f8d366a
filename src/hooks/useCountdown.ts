import {
  type Urgency,
  formatCountdown,
  getDeadlineInstant,
  getUrgency,
} from '../domain/deadline';
import type { Tone } from '../theme/colors';
import { useClock } from './useClock';

const URGENCY_TONES: Record<Urgency, Tone> = {
  normal: 'neutral',
  dueSoon: 'warning',
  overdue: 'error',
};

/** Call it in the smallest component that shows the countdown: that one renders each minute. */
export function useCountdown(deadline: string): {
  text: string;
  urgency: Urgency;
  tone: Tone;
} {
  return useClock(now => {
    const instant = getDeadlineInstant(deadline);
    const urgency = getUrgency(instant, now);
    return {
      text: formatCountdown(instant, now),
      urgency,
      tone: URGENCY_TONES[urgency],
    };
  });
}
