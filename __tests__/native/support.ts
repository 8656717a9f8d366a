import { Platform } from 'react-native';

/** Sets `Platform.OS` until `jest.restoreAllMocks()`. */
export function setPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
}

/** Mocks a TurboModule event. Its `emit` calls the current listeners. */
export function createEventEmitter() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
}

/** Resolves once the promise callbacks that are already queued have run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
