import { createStore } from 'zustand/vanilla';
import type { Device } from '../../src/services/Device';

export function createFakeDevice() {
  const state = createStore(() => ({
    /** Overrides the runtime's zone in what the app reports to the server. */
    timeZone: null as string | null,
    openedUrl: null as string | null,
    settingsOpenCount: 0,
  }));
  const device: Device = {
    getInfo: () => ({
      appVersion: '1.0.0',
      buildNumber: '1',
      systemName: 'Preview',
      systemVersion: '1',
      model: 'Preview',
    }),
    getTimeZone: () =>
      state.getState().timeZone ??
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    setAppearance() {},
    openSettings: async () =>
      state.setState(({ settingsOpenCount }) => ({
        settingsOpenCount: settingsOpenCount + 1,
      })),
    openUrl: async openedUrl => state.setState({ openedUrl }),
  };
  return { ...device, state };
}
