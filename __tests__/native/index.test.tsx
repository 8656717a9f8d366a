// jest.config.js runs this file twice: with iOS and with Android module resolution.
import './mockNativeModules';
import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppRegistry, Platform } from 'react-native';

const NATIVE_ENTRY_PATHS = {
  ios: 'ios/Firmday/AppDelegate.swift',
  android: 'android/app/src/main/java/app/firmday/MainActivity.kt',
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getRoot] = registerComponent.mock.lastCall;

describe(`on ${Platform.OS}`, () => {
  test('registers the name that the native project starts', () => {
    expect(readFileSync(NATIVE_ENTRY_PATHS[Platform.OS], 'utf8')).toContain(
      `"${appName}"`,
    );
  });

  test('renders Onboarding after a fresh install', async () => {
    const Root = getRoot();
    render(<Root />);
    expect(
      await screen.findByRole('button', { name: 'I already have an account' }),
    ).toBeOnTheScreen();
  });
});
