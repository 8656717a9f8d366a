import { createStore } from 'zustand/vanilla';
import type {
  LocalNotification,
  LocalNotifications,
} from '../../src/services/LocalNotifications';

export function createFakeLocalNotifications() {
  const state = createStore(() => ({ scheduled: [] as LocalNotification[] }));
  const listExcept = (id: string) =>
    state.getState().scheduled.filter(item => item.id !== id);
  const notifications: LocalNotifications = {
    listScheduled: async () => state.getState().scheduled,
    schedule: async item =>
      state.setState({ scheduled: [...listExcept(item.id), item] }),
    cancel: async id => state.setState({ scheduled: listExcept(id) }),
    onPress: () => () => {},
  };
  return { ...notifications, state };
}
