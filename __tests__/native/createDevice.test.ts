import { Appearance, Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { createDevice } from '../../src/native/createDevice';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '26.1',
  getModel: () => 'iPhone 16',
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const device = createDevice();

test('describes the app and the model without an identifier', () => {
  expect(device.getInfo()).toEqual({
    appVersion: '1.0.0',
    buildNumber: '7',
    systemName: 'iOS',
    systemVersion: '26.1',
    model: 'iPhone 16',
  });
});

test('reads the time zone again on each call', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'America/New_York' })
    .mockReturnValueOnce({ timeZone: 'Asia/Tokyo' });
  expect([device.getTimeZone(), device.getTimeZone()]).toEqual([
    'America/New_York',
    'Asia/Tokyo',
  ]);
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies appearance %s as color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  device.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('opens the settings page of the app', async () => {
  await device.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});

test('opens a URL', async () => {
  await device.openUrl('https://example.com/privacy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});
