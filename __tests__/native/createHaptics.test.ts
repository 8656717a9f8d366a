import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from '../../src/native/createHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
])('plays effect %s as %s', (effect, expected) => {
  createHaptics().trigger(effect);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
