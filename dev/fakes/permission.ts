import type { StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '../../src/services/common';

type PermissionState = {
  /** How the simulated user answers the system prompt. */
  answer: 'granted' | 'blocked';
  wasAsked: boolean;
};

export const INITIAL_PERMISSION: PermissionState = {
  answer: 'granted',
  wasAsked: false,
};

export function createFakePermission<State extends PermissionState>(
  state: StoreApi<State>,
) {
  async function getPermission(): Promise<PermissionStatus> {
    const { answer, wasAsked } = state.getState();
    return wasAsked ? answer : 'denied';
  }
  return {
    getPermission,
    requestPermission(): Promise<PermissionStatus> {
      state.setState(current => ({ ...current, wasAsked: true }));
      return getPermission();
    },
  };
}
