import { Platform } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  FileFormat,
  FilePreset,
} from 'react-native-audio-api';
import BlobUtil from 'react-native-blob-util';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { AudioClip, Recorder } from '../services/Recorder';
import { toPermissionStatus } from './toPermissionStatus';

/** Ten buffers a second. */
const LEVEL_BUFFER = { sampleRate: 16000, bufferLength: 1600, channelCount: 1 };

type AudioResult = { status: 'success' } | { status: 'error'; message: string };

function assertSuccess<T extends AudioResult>(
  operation: string,
  result: T,
): asserts result is Extract<T, { status: 'success' }> {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder.${operation} failed: ${result.message}`);
  }
}

function computeRms(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.min(1, Math.sqrt(sumOfSquares / Math.max(1, samples.length)));
}

function createClip(uri: string): AudioClip {
  return {
    appendTo: (form, fieldName) =>
      form.append(fieldName, { uri, name: 'clip.m4a', type: 'audio/mp4' }),
    discard: () => BlobUtil.fs.unlink(uri.replace('file://', '')),
  };
}

async function startRecording(
  recorder: AudioRecorder,
  onLevel: (level: number) => void,
): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'record',
    iosMode: 'default',
    iosOptions: ['allowBluetoothHFP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
  assertSuccess(
    'enableFileOutput',
    recorder.enableFileOutput({
      format: FileFormat.M4A,
      preset: FilePreset.Low,
      channelCount: 1,
    }),
  );
  assertSuccess(
    'onAudioReady',
    recorder.onAudioReady(LEVEL_BUFFER, ({ buffer }) =>
      onLevel(computeRms(buffer.getChannelData(0))),
    ),
  );
  assertSuccess('start', await recorder.start());
}

/** Stops the level events and lets other apps resume their audio. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.clearOnAudioReady();
  // iOS refuses deactivation during an interruption. That must not lose the clip.
  await AudioManager.setAudioSessionActivity(false).catch(() => {});
}

export function createRecorder(): Recorder {
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  // Created on first use, and reused as the library advises.
  let sharedRecorder: AudioRecorder | undefined;
  const getRecorder = () => (sharedRecorder ??= new AudioRecorder());

  return {
    requestPermission: async () =>
      toPermissionStatus(await request(permission)),
    async start(onLevel) {
      const recorder = getRecorder();
      try {
        await startRecording(recorder, onLevel);
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },
    async stop() {
      const recorder = getRecorder();
      const result = await recorder
        .stop()
        .finally(() => releaseRecorder(recorder));
      assertSuccess('stop', result);
      const [uri] = result.paths;
      if (!uri) {
        throw new Error('AudioRecorder.stop returned no file path');
      }
      return createClip(uri);
    },
  };
}
