import { useEffect } from 'react';
import { useClient } from '../../../context/ClientContext';
import {
  prependAttemptText,
  removeAttemptText,
} from '../../../domain/sendAttempt';
import { useLocalState } from '../../../hooks/useLocalState';
import { completeAttempt, getDraft, updateDraft } from '../draftStorage';
import { useSendStates } from '../useSendMessage';

/**
 * Returns the part of the draft that the composer shows. A message that the thread shows is still
 * at the start of the stored draft, so after a failure or a restart it is back in the composer.
 */
export function useComposerDraft(
  decisionId: string,
  storedIds: ReadonlySet<string>,
) {
  const { database } = useClient();
  const { text, viaVoice, attempt } = useLocalState(() =>
    getDraft(database, decisionId),
  );
  const sends = useSendStates(decisionId);
  const lastSend = sends[sends.length - 1];
  const send = lastSend?.variables?.id === attempt?.id ? lastSend : undefined;
  const storedId = attempt && storedIds.has(attempt.id) ? attempt.id : null;
  const isInThread =
    attempt && (storedId !== null || (send && send.status !== 'error'));

  useEffect(() => {
    if (storedId) {
      completeAttempt(database, decisionId, storedId);
    }
  }, [database, decisionId, storedId]);

  return {
    text: isInThread ? removeAttemptText(text, attempt) : text,
    isTranscript: viaVoice && !isInThread,
    isSending: lastSend?.status === 'pending',
    failedAttempt: isInThread ? undefined : attempt,
    /** Null when the failure was in an earlier process. */
    error: send?.error ?? null,
    setText(nextText: string) {
      updateDraft(database, decisionId, {
        text: isInThread ? prependAttemptText(nextText, attempt) : nextText,
      });
    },
  };
}

export type ComposerDraft = ReturnType<typeof useComposerDraft>;
