import { useClient } from '../context/ClientContext';
import { useLocalState } from './useLocalState';

/** True while the records of an existing account are still arriving on this device. */
export function useIsFirstPullPending(): boolean {
  const { session } = useClient();
  return useLocalState(
    state => !state.position.isComplete && !session.isAnonymous(),
  );
}
