/** Describes the app and the kind of device. It identifies neither the device nor the user. */
export type DeviceInfo = {
  appVersion: string;
  buildNumber: string;
  systemName: string;
  systemVersion: string;
  model: string;
};

export interface Device {
  getInfo(): DeviceInfo;
  /** Returns the IANA name of the current time zone. */
  getTimeZone(): string;
  /** Applies the choice to what the system draws: keyboards, pickers and share sheets. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
