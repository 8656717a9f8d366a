import type { Unsubscribe } from './common';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  decisionId: string;
  /** Epoch milliseconds, in the future. */
  timestamp: number;
};

export interface LocalNotifications {
  listScheduled(): Promise<Pick<LocalNotification, 'id' | 'timestamp'>[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Emits presses on local and pushed reminders, including the one that started the app. */
  onPress(listener: (decisionId: string) => void): Unsubscribe;
}
