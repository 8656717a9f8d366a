import type { Unsubscribe } from './common';

export interface Network {
  /** Emits the current state soon after subscription, then each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
