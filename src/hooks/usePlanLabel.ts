import { formatPlan } from '../domain/quota';
import { useClock } from './useClock';
import { useIsFirstPullPending } from './useIsFirstPullPending';
import { useUser } from './useRecords';

/** Returns undefined while the user's record may not have arrived yet. */
export function usePlanLabel(): string | undefined {
  const user = useUser();
  const label = useClock(now => formatPlan(user, now));
  return useIsFirstPullPending() ? undefined : label;
}
