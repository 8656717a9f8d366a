import { createStore } from 'zustand/vanilla';
import type { Push } from '../../src/services/Push';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

export function createFakePush() {
  const state = createStore(() => INITIAL_PERMISSION);
  const push: Push = {
    ...createFakePermission(state),
    getToken: async () => null,
    onToken: () => () => {},
  };
  return { ...push, state };
}
