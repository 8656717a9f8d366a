import { useEffect } from 'react';
import { useLocalState } from '../hooks/useLocalState';
import { useLocalValue } from '../hooks/useLocalValue';
import { useDecision } from '../hooks/useRecords';
import { useTaskSuggestion } from '../hooks/useTaskSuggestion';
import {
  getTaskSuggestionKey,
  listTaskSuggestionRequests,
} from '../storage/taskSuggestionRequests';

/** Runs the stored task suggestion requests at start and on reconnect, whichever screen is open. */
export function TaskSuggestionLifecycle() {
  const requests = useLocalState(state =>
    listTaskSuggestionRequests(state.values),
  );
  return requests.map(({ decisionId }) => (
    <RequestRunner key={decisionId} decisionId={decisionId} />
  ));
}

function RequestRunner({ decisionId }: { decisionId: string }) {
  const [, setRequest] = useLocalValue(getTaskSuggestionKey(decisionId));
  const isClosed = useDecision(decisionId)?.status === 'closed';
  useTaskSuggestion(decisionId);

  useEffect(() => {
    if (isClosed) {
      setRequest(undefined);
    }
  }, [isClosed, setRequest]);

  return null;
}
