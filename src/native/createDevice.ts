import { Appearance, Linking } from 'react-native';
import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { openSettings } from 'react-native-permissions';
import type { Device } from '../services/Device';
import { observeTimeZone } from './observeTimeZone';

export function createDevice(): Device {
  return {
    getInfo: () => ({
      appVersion: getVersion(),
      buildNumber: getBuildNumber(),
      systemName: getSystemName(),
      systemVersion: getSystemVersion(),
      model: getModel(),
    }),
    getTimeZone: observeTimeZone(),
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    openSettings: () => openSettings('application'),
    openUrl: url => Linking.openURL(url),
  };
}
