import { createStore } from 'zustand/vanilla';
import type { HapticEffect, Haptics } from '../../src/services/Haptics';

export function createFakeHaptics() {
  const state = createStore(() => ({
    lastEffect: null as HapticEffect | null,
  }));
  const haptics: Haptics = {
    trigger: lastEffect => state.setState({ lastEffect }),
  };
  return { ...haptics, state };
}
