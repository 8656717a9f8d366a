import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/native/createNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('disables the reachability request', () => {
  createNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('removes the listener on unsubscription', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetwork().onChange(jest.fn());
  unsubscribe();
  expect(removeListener).toHaveBeenCalled();
});
