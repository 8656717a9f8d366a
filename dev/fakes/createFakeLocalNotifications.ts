import { createStore } from 'zustand/vanilla';
import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/services/LocalNotifications';

export function createFakeLocalNotifications() {
  const state = createStore(() => ({
    scheduled: [] as LocalNotification[],
    /** A press that no listener has received yet, such as the one that starts the app. */
    pressedDecisionId: null as string | null,
  }));
  const listeners = new Set<(decisionId: string) => void>();
  const listExcept = (id: string) =>
    state.getState().scheduled.filter(item => item.id !== id);

  /** Simulates a press on a local or pushed reminder. */
  function pressReminder(decisionId: string): void {
    state.setState({ pressedDecisionId: listeners.size ? null : decisionId });
    listeners.forEach(listener => listener(decisionId));
  }

  const notifications: LocalNotifications = {
    listScheduled: async () =>
      state.getState().scheduled.filter(item => item.timestamp > Date.now()),
    async schedule(item) {
      if (item.timestamp <= Date.now()) {
        throw new Error(`timestamp ${item.timestamp} is not in the future`);
      }
      state.setState({ scheduled: [...listExcept(item.id), item] });
    },
    cancel: async id => state.setState({ scheduled: listExcept(id) }),
    onPress(listener) {
      listeners.add(listener);
      const { pressedDecisionId } = state.getState();
      if (pressedDecisionId) {
        pressReminder(pressedDecisionId);
      }
      return () => listeners.delete(listener);
    },
  };
  return { ...notifications, state, pressReminder };
}
