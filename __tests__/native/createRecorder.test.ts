import { AudioManager, FileFormat } from 'react-native-audio-api';
import BlobUtil from 'react-native-blob-util';
import { PERMISSIONS, request } from 'react-native-permissions';
import { createRecorder } from '../../src/native/createRecorder';
import { setPlatform } from './support';

let mockRecorder;

jest.mock('react-native-audio-api', () => ({
  ...require('react-native-audio-api/mock'),
  AudioRecorder: function () {
    return mockRecorder;
  },
  AudioManager: {},
}));
jest.mock('react-native-blob-util', () => ({ fs: { unlink: jest.fn() } }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SUCCESS = { status: 'success' };
const FAILURE = { status: 'error', message: 'input is busy' };
const URI = 'file:///cache/recording.m4a';

async function recordClip() {
  const recorder = createRecorder();
  await recorder.start(jest.fn());
  return recorder.stop();
}

beforeEach(() => {
  jest.restoreAllMocks();
  AudioManager.setAudioSessionOptions = jest.fn();
  AudioManager.setAudioSessionActivity = jest.fn().mockResolvedValue();
  mockRecorder = {
    enableFileOutput: jest.fn(() => SUCCESS),
    onAudioReady: jest.fn(() => SUCCESS),
    clearOnAudioReady: jest.fn(),
    start: jest.fn(async () => SUCCESS),
    stop: jest.fn(async () => ({ ...SUCCESS, paths: [URI] })),
  };
});

test.each([
  ['ios', PERMISSIONS.IOS.MICROPHONE],
  ['android', PERMISSIONS.ANDROID.RECORD_AUDIO],
])('requests the microphone permission of %s', async (os, expected) => {
  setPlatform(os);
  request.mockImplementationOnce(async permission =>
    permission === expected ? 'denied' : 'unavailable',
  );
  expect(await createRecorder().requestPermission()).toBe('denied');
});

test('resolves the answer to the permission prompt', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await createRecorder().requestPermission()).toBe('blocked');
});

test('records mono M4A', async () => {
  await recordClip();
  expect(mockRecorder.enableFileOutput).toHaveBeenCalledWith(
    expect.objectContaining({ format: FileFormat.M4A, channelCount: 1 }),
  );
});

test.each([
  [[0.5, -0.5], 0.5],
  [[0, 0], 0],
  [[2, -2], 1],
  [[], 0],
])('reports samples %j as level %d', async (samples, expected) => {
  const onLevel = jest.fn();
  await createRecorder().start(onLevel);
  const [, emitBuffer] = mockRecorder.onAudioReady.mock.lastCall;
  emitBuffer({ buffer: { getChannelData: () => Float32Array.from(samples) } });
  expect(onLevel).toHaveBeenCalledWith(expected);
});

test('appends the clip to a form as a file reference', async () => {
  const form = { append: jest.fn() };
  (await recordClip()).appendTo(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: URI,
    name: 'clip.m4a',
    type: 'audio/mp4',
  });
});

test('deletes a discarded clip by its path', async () => {
  await (await recordClip()).discard();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/recording.m4a');
});

test('deactivates the audio session after a recording', async () => {
  await recordClip();
  expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

test('keeps the clip when deactivation fails', async () => {
  AudioManager.setAudioSessionActivity
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('session is busy'));
  await expect(recordClip()).resolves.toHaveProperty('appendTo');
});

test.each([
  ['enableFileOutput', FAILURE],
  ['onAudioReady', FAILURE],
  ['start', Promise.resolve(FAILURE)],
  ['stop', Promise.resolve(FAILURE)],
])('rejects and deactivates the session when %s fails', async (name, value) => {
  mockRecorder[name].mockReturnValue(value);
  await expect(recordClip()).rejects.toThrow(`${name} failed: input is busy`);
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('rejects a recording without a file', async () => {
  mockRecorder.stop.mockResolvedValue({ ...SUCCESS, paths: [] });
  await expect(recordClip()).rejects.toThrow('no file path');
});
