import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isUndecided } from '../domain/decision';
import type { Decision } from '../types/records';

/** Returns a function that opens the screen on which a decision continues. */
export function useOpenDecision(): (decision: Decision) => void {
  const navigation = useNavigation();
  return useCallback(
    decision =>
      navigation.navigate(
        isUndecided(decision) ? 'Coaching' : 'DecisionDetail',
        {
          decisionId: decision.id,
        },
      ),
    [navigation],
  );
}
