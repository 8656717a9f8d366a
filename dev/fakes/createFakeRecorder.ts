import { createStore } from 'zustand/vanilla';
import type { Recorder } from '../../src/services/Recorder';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

export function createFakeRecorder() {
  const state = createStore(() => INITIAL_PERMISSION);
  const recorder: Recorder = {
    ...createFakePermission(state),
    start: () => Promise.reject(new Error('there is no microphone')),
    stop: () => Promise.reject(new Error('no recording is in progress')),
  };
  return { ...recorder, state };
}
