import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../services/Services';
import { createTransport } from '../services/Transport';
import { createBilling } from './createBilling';
import { createCalendar } from './createCalendar';
import { createDevice } from './createDevice';
import { createHaptics } from './createHaptics';
import { createLocalNotifications } from './createLocalNotifications';
import { createNetwork } from './createNetwork';
import { createPush } from './createPush';
import { createRecorder } from './createRecorder';
import { createSecureStorage } from './createSecureStorage';
import { createSharing } from './createSharing';
import NativeBuildConfiguration from './specs/NativeBuildConfiguration';
import { SystemDateTimePicker } from './SystemDateTimePicker';

/**
 * Call once, while the entry module loads, so that the notification press that
 * started the app is received. It shows no prompt and makes no request.
 */
export function createDeviceServices(): Services {
  return {
    apiBaseUrl: NativeBuildConfiguration.getApiBaseUrl(),
    billing: createBilling(),
    calendar: createCalendar(),
    DateTimePicker: SystemDateTimePicker,
    device: createDevice(),
    haptics: createHaptics(),
    keyValueStorage: createAsyncStorage('firmday'),
    localNotifications: createLocalNotifications(),
    network: createNetwork(),
    push: createPush(),
    recorder: createRecorder(),
    secureStorage: createSecureStorage(),
    sharing: createSharing(),
    transport: createTransport(),
  };
}
