import { useEffect, useRef } from 'react';
import { isClosed } from '../domain/decision';
import { computeDecisionType } from '../domain/decisionType';
import { useDispatch } from '../hooks/useDispatch';
import { useLocalState } from '../hooks/useLocalState';
import { useDecisions } from '../hooks/useRecords';

/** Saves the decision type whenever the device has more closed decisions than the saved type. */
export function DecisionTypeLifecycle() {
  const dispatch = useDispatch();
  const closedDecisions = useDecisions(isClosed);
  const { generation, isOutdated } = useLocalState(state => ({
    generation: state.generation,
    // Between the pages of a pull the device has only part of the history.
    isOutdated:
      state.position.isComplete &&
      closedDecisions.length >
        (state.records.user?.decisionType?.basedOnCount ?? 0),
  }));
  // Each count is attempted once per launch, so a refusal or a failed write cannot cause a loop.
  const lastAttemptRef = useRef<string>(null);

  useEffect(() => {
    const attempt = `${generation}/${closedDecisions.length}`;
    if (!isOutdated || lastAttemptRef.current === attempt) {
      return;
    }
    lastAttemptRef.current = attempt;
    const type = computeDecisionType(closedDecisions);
    if (type) {
      const { axes, basedOnCount } = type;
      dispatch({ type: 'saveDecisionType', ...axes, basedOnCount });
    }
  }, [closedDecisions, dispatch, generation, isOutdated]);

  return null;
}
