import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import { createPush } from '../../src/native/createPush';
import { createEventEmitter } from './support';

let mockApns;

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../../src/native/specs/NativeApns', () => ({
  __esModule: true,
  get default() {
    return mockApns;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockApns = { requestToken: jest.fn(), onToken: createEventEmitter() };
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the system status %s as %s', async (status, expected) => {
  checkNotifications.mockResolvedValueOnce({ status });
  expect(await createPush().getPermission()).toBe(expected);
});

test('resolves the answer to the permission prompt', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
  expect(await createPush().requestPermission()).toBe('blocked');
});

test('resolves the token that APNs returns', async () => {
  mockApns.requestToken.mockImplementation(() => mockApns.onToken.emit('ab12'));
  expect(await createPush().getToken()).toBe('ab12');
});

test('resolves null when APNs does not answer within the timeout', async () => {
  const token = createPush().getToken();
  jest.advanceTimersByTime(5000);
  expect(await token).toBeNull();
});

test('emits tokens until unsubscription', () => {
  const listener = jest.fn();
  const unsubscribe = createPush().onToken(listener);
  mockApns.onToken.emit('ab12');
  unsubscribe();
  mockApns.onToken.emit('cd34');
  expect(listener.mock.calls).toEqual([['ab12']]);
});

describe('without the APNs module', () => {
  beforeEach(() => {
    mockApns = null;
  });

  test('resolves a null token', async () => {
    expect(await createPush().getToken()).toBeNull();
  });

  test('accepts a subscription and its removal', () => {
    expect(createPush().onToken(jest.fn())).not.toThrow();
  });
});
