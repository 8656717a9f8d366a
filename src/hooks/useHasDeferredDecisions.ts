import { useLocalState } from './useLocalState';

/** True from the first frame until the decisions that were not preloaded are read from storage. */
export function useHasDeferredDecisions(): boolean {
  return useLocalState(state => state.deferredDecisionIds.size > 0);
}
