import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Push } from '../../src/services/Push';
import { INITIAL_PERMISSION, createFakePermission } from './permission';

function createToken(): string {
  return createUuid().replaceAll('-', '');
}

/** Logs each token that it hands out, and sends nothing. */
export function createFakePush() {
  const state = createStore(() => ({
    ...INITIAL_PERMISSION,
    /** False simulates Android, where the app gets no token. */
    hasApns: true,
    /** Oldest first. The last one is current. */
    tokenLog: [] as string[],
  }));
  const listeners = new Set<(token: string) => void>();

  /** Replaces the token, as APNs does after a restore. */
  function renewToken(): string {
    const token = createToken();
    state.setState(({ tokenLog }) => ({ tokenLog: [...tokenLog, token] }));
    listeners.forEach(listener => listener(token));
    return token;
  }

  const push: Push = {
    ...createFakePermission(state),
    async getToken() {
      const { hasApns, tokenLog } = state.getState();
      return hasApns ? tokenLog[tokenLog.length - 1] ?? renewToken() : null;
    },
    onToken(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...push, state, renewToken };
}
