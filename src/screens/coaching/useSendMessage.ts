import { useNavigation } from '@react-navigation/native';
import {
  type MutationState,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../api/ApiError';
import { useClient } from '../../context/ClientContext';
import { hasPro } from '../../domain/quota';
import type { SendAttempt } from '../../domain/sendAttempt';
import { useEntitlementCheck } from '../../hooks/useEntitlementCheck';
import { useRequestSync } from '../../hooks/useRequestSync';
import type { Message } from '../../types/records';
import { completeAttempt, updateDraft } from './draftStorage';

type OutgoingMessage = SendAttempt & { viaVoice: boolean };
export type SendState = MutationState<Message, Error, OutgoingMessage>;

function getMutationKey(decisionId: string): string[] {
  return ['sendMessage', decisionId];
}

/** Returns a decision's recent sends, oldest first. They outlive the screen, but not the process. */
export function useSendStates(decisionId: string): SendState[] {
  return useMutationState<SendState>({
    filters: { mutationKey: getMutationKey(decisionId) },
  });
}

/** Returns a function that sends a message, unless another is being sent. */
export function useSendMessage(
  decisionId: string,
): (message: OutgoingMessage) => void {
  const { api, database, syncClient } = useClient();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  const checkEntitlement = useEntitlementCheck();
  const mutationKey = getMutationKey(decisionId);

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn(message: OutgoingMessage) {
      const { id, text, viaVoice } = message;
      // The id is stored before the request, so that a retry after a restart repeats it.
      await updateDraft(database, decisionId, {
        text,
        viaVoice,
        attempt: { id, text },
      });
      if (database.get().outbox.length > 0) {
        await syncClient.sync();
      }
      return (await api.sendMessage(decisionId, message)).reply;
    },
    onSuccess(_reply, { id }) {
      syncClient
        .sync()
        .then(() => completeAttempt(database, decisionId, id), requestSync);
    },
    // The pull shows whether the message was stored after all, or the decision changed.
    onError: requestSync,
  });

  async function handleError(error: Error): Promise<void> {
    if (!hasErrorCode(error, 'quota_exceeded')) {
      return;
    }
    // The store may know of a renewal that the server has not seen.
    await checkEntitlement();
    const isPro = hasPro(database.get().records.user, Date.now());
    if (!isPro && navigation.isFocused()) {
      navigation.navigate('Paywall', { next: 'previousScreen' });
    }
  }

  return message => {
    if (!queryClient.isMutating({ mutationKey })) {
      mutate(message, { onError: handleError });
    }
  };
}
