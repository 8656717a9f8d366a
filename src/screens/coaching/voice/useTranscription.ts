import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showToast } from '../../../components/toastStore';
import { useClient } from '../../../context/ClientContext';
import { normalizeText } from '../../../domain/text';
import type { AudioClip } from '../../../services/Recorder';
import { appendTranscript } from '../draftStorage';
import { discardClip } from './recordClip';

/**
 * Transcribes a clip into the decision's draft, even if the user leaves the screen meanwhile.
 * A clip whose transcription failed is kept until it is discarded or the screen is left.
 */
export function useTranscription(decisionId: string) {
  const { api, database } = useClient();
  const failedClipRef = useRef<AudioClip | null>(null);
  const isMountedRef = useRef(true);

  const { mutate, reset, status, data } = useMutation({
    async mutationFn(clip: AudioClip) {
      const transcript = normalizeText((await api.transcribeClip(clip)).text);
      if (transcript) {
        await appendTranscript(database, decisionId, transcript);
      }
      discardClip(clip);
      return transcript;
    },
    onError(_error, clip) {
      if (isMountedRef.current) {
        failedClipRef.current = clip;
      } else {
        discardClip(clip);
        showToast({ message: "Couldn't transcribe your recording." });
      }
    },
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (failedClipRef.current) {
        discardClip(failedClipRef.current);
      }
    };
  }, []);

  function releaseFailedClip(handleClip: (clip: AudioClip) => void): void {
    const clip = failedClipRef.current;
    failedClipRef.current = null;
    if (clip) {
      handleClip(clip);
    }
  }

  return {
    status,
    isEmpty: data === '',
    transcribe: mutate,
    retry: () => releaseFailedClip(mutate),
    reset() {
      releaseFailedClip(discardClip);
      reset();
    },
  };
}
