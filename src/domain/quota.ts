import type { User } from '../types/records';

export const FREE_DECISION_COUNT = 3;

/** `user` is null until the first sync, when nothing has been started yet. */
export function getRemainingQuota(user: User | null): number {
  return Math.max(0, FREE_DECISION_COUNT - (user?.decisionsStarted ?? 0));
}

export function hasPro(user: User | null, now: number): boolean {
  return Boolean(
    user?.isPro && user.proExpiresAt && Date.parse(user.proExpiresAt) > now,
  );
}

export function canStartDecision(user: User | null, now: number): boolean {
  return hasPro(user, now) || getRemainingQuota(user) > 0;
}

/** Returns "Pro" or "2 of 3 free left". */
export function formatPlan(user: User | null, now: number): string {
  return hasPro(user, now)
    ? 'Pro'
    : `${getRemainingQuota(user)} of ${FREE_DECISION_COUNT} free left`;
}
