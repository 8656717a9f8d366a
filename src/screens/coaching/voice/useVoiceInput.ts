import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../context/ServicesContext';
import { createObservable } from '../../../utils/observable';
import {
  type RecordingFailure,
  type StopReason,
  recordClip,
} from './recordClip';
import { useTranscription } from './useTranscription';

const METER_LEVEL_COUNT = 48;

export type MeterReadings = { levels: number[]; elapsedMs: number };

const INITIAL_READINGS: MeterReadings = {
  levels: Array(METER_LEVEL_COUNT).fill(0),
  elapsedMs: 0,
};

type RecordingStatus =
  | RecordingFailure
  | 'idle'
  | 'recording'
  | 'recorderFailed';
type VoiceStatus = RecordingStatus | 'transcribing' | 'transcriptionFailed';
export type VoiceInput = ReturnType<typeof useVoiceInput>;

/** Records a clip and transcribes it into the decision's draft. */
export function useVoiceInput(decisionId: string) {
  const { haptics, recorder } = useServices();
  const transcription = useTranscription(decisionId);
  const [recordingStatus, setRecordingStatus] =
    useState<RecordingStatus>('idle');
  const [isCancelArmed, setIsCancelArmed] = useState(false);
  // Outside React state, so that ten readings a second render only the meter.
  const [readings] = useState(() => createObservable(INITIAL_READINGS));
  const stopRef = useRef<((reason: StopReason) => void) | null>(null);

  // Leaving the app or the screen ends the recording and keeps what was said.
  useFocusEffect(useCallback(() => () => stopRef.current?.('finished'), []));
  useEffect(() => {
    if (recordingStatus === 'recording') {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState !== 'active') {
          stopRef.current?.('finished');
        }
      });
      return () => subscription.remove();
    }
  }, [recordingStatus]);

  async function startRecording(): Promise<void> {
    if (stopRef.current) {
      return;
    }
    transcription.reset();
    readings.set(INITIAL_READINGS);
    setIsCancelArmed(false);
    haptics.trigger('impact');
    const recording = recordClip(recorder, {
      onStart: () => setRecordingStatus('recording'),
      onLevel: (level, elapsedMs) =>
        readings.set({
          levels: [...readings.get().levels.slice(1), level],
          elapsedMs,
        }),
    });
    stopRef.current = recording.stop;
    const result = await recording.result.catch(
      () => 'recorderFailed' as const,
    );
    stopRef.current = null;
    if (typeof result === 'string') {
      setRecordingStatus(result);
    } else {
      transcription.transcribe(result);
      setRecordingStatus('idle');
    }
  }

  function getStatus(): VoiceStatus {
    if (transcription.status === 'pending') {
      return 'transcribing';
    }
    if (transcription.status === 'error') {
      return 'transcriptionFailed';
    }
    return transcription.isEmpty ? 'silent' : recordingStatus;
  }

  return {
    status: getStatus(),
    readings,
    /** True while releasing the button would cancel the recording. */
    isCancelArmed,
    setIsCancelArmed,
    startRecording,
    stopRecording: (reason: StopReason) => stopRef.current?.(reason),
    retry: transcription.retry,
    /** Dismisses a notice, or discards a clip whose transcription failed. */
    reset() {
      transcription.reset();
      setRecordingStatus('idle');
    },
  };
}
