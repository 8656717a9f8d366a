import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushUpdates } from './renderApp';

/** Emits the AppState changes of leaving the app and returning, to the current listeners. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const appState of ['background', 'active'] as const) {
    const listeners = calls
      .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
      .map(([, listener]) => listener);
    act(() => listeners.forEach(listener => listener(appState)));
  }
  await flushUpdates();
}
