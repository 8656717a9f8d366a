import { useHasDeferredDecisions } from './useHasDeferredDecisions';
import { useIsFirstPullPending } from './useIsFirstPullPending';

/** True while only part of the user's decisions is in memory, so that a total would be wrong. */
export function useIsLoadingDecisions(): boolean {
  const isFirstPullPending = useIsFirstPullPending();
  const hasDeferredDecisions = useHasDeferredDecisions();
  return isFirstPullPending || hasDeferredDecisions;
}
