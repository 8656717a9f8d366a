import { hasPro } from '../domain/quota';
import { useClock } from './useClock';
import { useUser } from './useRecords';

export function useHasPro(): boolean {
  const user = useUser();
  return useClock(now => hasPro(user, now));
}
