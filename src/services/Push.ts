import type { PermissionStatus, Unsubscribe } from './common';

export interface Push {
  /** Reads the notification permission without a prompt. It covers local notifications too. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves the APNs token, or null where the server cannot push (Android). */
  getToken(): Promise<string | null>;
  onToken(listener: (token: string) => void): Unsubscribe;
}
