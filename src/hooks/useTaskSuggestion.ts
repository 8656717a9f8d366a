import { useQuery } from '@tanstack/react-query';
import type { Client } from '../auth/openClient';
import { useClient } from '../context/ClientContext';
import { type LockedDecision, isLocked } from '../domain/decision';
import { buildSuggestedTaskMutations } from '../domain/tasks';
import {
  type TaskSuggestionRequest,
  getTaskSuggestionKey,
} from '../storage/taskSuggestionRequests';
import { createMutation } from '../sync/createMutation';
import { useLocalState } from './useLocalState';
import { useLocalValue } from './useLocalValue';

type TaskSuggestionStatus = 'idle' | 'pending' | 'offline' | 'failed';

/** Runs the decision's stored suggestion request, if any. All callers share one server call. */
export function useTaskSuggestion(decisionId: string): {
  status: TaskSuggestionStatus;
  retry(): void;
} {
  const client = useClient();
  const [request] = useLocalValue(getTaskSuggestionKey(decisionId));
  const isRequested = useLocalState(
    () => request !== undefined && findDecision(client, request) !== null,
  );
  const { isPaused, isFetching, isError, refetch } = useQuery({
    queryKey: ['taskSuggestion', request?.lockId],
    queryFn: async () => {
      await (request && addSuggestedTasks(client, request));
      return null;
    },
    enabled: isRequested,
    retry: false,
  });

  function getStatus(): TaskSuggestionStatus {
    if (!isRequested) {
      return 'idle';
    }
    if (isPaused) {
      return 'offline';
    }
    return isError && !isFetching ? 'failed' : 'pending';
  }

  return { status: getStatus(), retry: () => refetch() };
}

/** Returns null unless the requested lock is the decision's current one. */
function findDecision(
  { database }: Client,
  { decisionId, lockId }: TaskSuggestionRequest,
): LockedDecision | null {
  const decision = database.get().records.decisions.get(decisionId);
  return decision && isLocked(decision) && decision.lockId === lockId
    ? decision
    : null;
}

async function addSuggestedTasks(
  client: Client,
  request: TaskSuggestionRequest,
): Promise<void> {
  const { api, database, syncClient } = client;
  await syncClient.sync();
  // The server may have rejected the lock, and the user may reopen during either call.
  if (!findDecision(client, request)) {
    return;
  }
  const { titles } = await api.suggestTasks(request.decisionId);
  const decision = findDecision(client, request);
  if (decision) {
    await database.enqueue(
      buildSuggestedTaskMutations(decision, titles).map(createMutation),
    );
    await database.setValue(getTaskSuggestionKey(decision.id), undefined);
  }
}
