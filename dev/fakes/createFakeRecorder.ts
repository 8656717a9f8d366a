import { createStore } from 'zustand/vanilla';
import type { Recorder } from '../../src/services/Recorder';
import { createWavFile } from './createWavFile';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

const LEVEL_INTERVAL_MS = 100;

/** A microphone that hears a tone with the rhythm of speech, hears nothing, or fails to start. */
export function createFakeRecorder() {
  const state = createStore(() => ({
    ...INITIAL_PERMISSION,
    input: 'speech' as 'speech' | 'silence' | 'failure',
    /** The clips that were recorded and not discarded. */
    clipCount: 0,
  }));
  const changeClipCount = (step: number) =>
    state.setState(({ clipCount }) => ({ clipCount: clipCount + step }));
  let timer: ReturnType<typeof setInterval>;
  let levels: number[] = [];

  const recorder: Recorder = {
    ...createFakePermission(state),
    async start(onLevel) {
      const { input } = state.getState();
      if (input === 'failure') {
        throw new Error('the fake microphone is set to fail');
      }
      levels = [];
      timer = setInterval(() => {
        const level = input === 'speech' ? getSpeechLevel(levels.length) : 0;
        levels.push(level);
        onLevel(level);
      }, LEVEL_INTERVAL_MS);
    },
    async stop() {
      clearInterval(timer);
      changeClipCount(1);
      const file = createWavFile(levels, LEVEL_INTERVAL_MS);
      return {
        appendTo: (form, fieldName) => form.append(fieldName, file),
        discard: async () => changeClipCount(-1),
      };
    },
  };
  return { ...recorder, state };
}

function getSpeechLevel(index: number): number {
  return 0.01 + 0.22 * (Math.sin(index * 0.9) * Math.cos(index * 0.23)) ** 2;
}
