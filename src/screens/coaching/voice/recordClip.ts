import type { AudioClip, Recorder } from '../../../services/Recorder';

const MIN_DURATION_MS = 500;
const MAX_DURATION_MS = 120_000;
/** About -42 dBFS: above a quiet room, below soft speech. */
const MIN_SPEECH_LEVEL = 0.008;

export type StopReason = 'finished' | 'cancelled';
export type RecordingFailure =
  | 'permissionDenied'
  | 'cancelled'
  | 'tooShort'
  | 'silent';

type Listeners = {
  onStart(): void;
  onLevel(level: number, elapsedMs: number): void;
};

/** Starts one recording. `result` settles after `stop` is called or the maximum duration passes. */
export function recordClip(
  recorder: Recorder,
  { onStart, onLevel }: Listeners,
) {
  let stopReason: StopReason | null = null;
  let resolveStopped = () => {};
  const stopped = new Promise<void>(resolve => (resolveStopped = resolve));

  function stop(reason: StopReason): void {
    stopReason ??= reason;
    resolveStopped();
  }

  async function captureAudio() {
    const startTime = Date.now();
    const timer = setTimeout(() => stop('finished'), MAX_DURATION_MS);
    let peakLevel = 0;
    try {
      await recorder.start(level => {
        peakLevel = Math.max(peakLevel, level);
        onLevel(level, Date.now() - startTime);
      });
      onStart();
      await stopped;
      const durationMs = Date.now() - startTime;
      return { clip: await recorder.stop(), durationMs, peakLevel };
    } finally {
      clearTimeout(timer);
    }
  }

  function findFailure(
    durationMs: number,
    peakLevel: number,
  ): RecordingFailure | null {
    if (stopReason === 'cancelled') {
      return 'cancelled';
    }
    if (durationMs < MIN_DURATION_MS) {
      return 'tooShort';
    }
    // Speech recognition invents text for silence, so a silent clip is not uploaded.
    return peakLevel < MIN_SPEECH_LEVEL ? 'silent' : null;
  }

  async function getResult(): Promise<AudioClip | RecordingFailure> {
    if ((await recorder.requestPermission()) !== 'granted') {
      return 'permissionDenied';
    }
    // The system's permission prompt ends the touch.
    if (stopReason) {
      return 'tooShort';
    }
    const { clip, durationMs, peakLevel } = await captureAudio();
    const failure = findFailure(durationMs, peakLevel);
    if (failure) {
      discardClip(clip);
    }
    return failure ?? clip;
  }

  return { stop, result: getResult() };
}

/** Ignores a failed deletion: the file is in a cache directory, which the system clears. */
export function discardClip(clip: AudioClip): void {
  clip.discard().catch(() => {});
}
