import type { Billing } from './Billing';
import type { Calendar } from './Calendar';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocalNotifications } from './LocalNotifications';
import type { Network } from './Network';
import type { Push } from './Push';
import type { Recorder } from './Recorder';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { Transport } from './Transport';

/** Everything outside the app's own code. An entry point chooses the implementations. */
export type Services = {
  apiBaseUrl: string;
  billing: Billing;
  calendar: Calendar;
  DateTimePicker: DateTimePicker;
  device: Device;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  localNotifications: LocalNotifications;
  network: Network;
  push: Push;
  recorder: Recorder;
  secureStorage: SecureStorage;
  sharing: Sharing;
  transport: Transport;
};
