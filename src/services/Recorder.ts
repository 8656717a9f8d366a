import type { PermissionStatus } from './common';

export type AudioClip = {
  /** Adds the audio to a multipart body as the field `fieldName`. */
  appendTo(form: FormData, fieldName: string): void;
  /** Deletes the audio from the device. */
  discard(): Promise<void>;
};

export interface Recorder {
  requestPermission(): Promise<PermissionStatus>;
  /** `onLevel` receives the RMS amplitude, from 0 to 1, about ten times a second. */
  start(onLevel: (level: number) => void): Promise<void>;
  /** Call only after `start` has resolved. */
  stop(): Promise<AudioClip>;
}
