import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useClient } from '../context/ClientContext';
import { useLocalState } from './useLocalState';

/** Loads a decision's stored messages, oldest first. */
export function useConversation(decisionId: string) {
  const { database } = useClient();
  const revision = useLocalState(state => [
    state.generation,
    state.conversationRevision,
  ]);
  return useQuery({
    queryKey: ['conversation', decisionId, revision],
    queryFn: async () =>
      (await database.loadConversations([decisionId])).get(decisionId) ?? [],
    networkMode: 'always',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
