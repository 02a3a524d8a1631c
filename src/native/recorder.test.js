import { createSound } from 'react-native-nitro-sound';

import { mockScreen } from '../../dev/testing/keepAwakeMock';
import { createSoundMock } from '../../dev/testing/nitroSoundMock';
import { mockDisk } from '../../dev/testing/reactNativeFsMock';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createRecorder } from './recorder';

jest.mock('@sayem314/react-native-keep-awake', () =>
  require('../../dev/testing/keepAwakeMock'),
);
jest.mock('react-native-fs', () =>
  require('../../dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

let sound;
let recorder;
const onProgress = jest.fn();

beforeEach(() => {
  mockScreen.isKeptAwake = false;
  sound = createSoundMock();
  sound.startRecorder.mockImplementation(async path => mockDisk.addFile(path));
  createSound.mockReturnValue(sound);
  recorder = createRecorder(createSerialQueue());
});
afterEach(mockDisk.clear);

test('records metered mono audio to a path in the cache directory', async () => {
  await recorder.start({ onProgress });

  expect(sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/caches\/.+\.m4a$/),
    expect.objectContaining({ AudioChannels: 1 }),
    true,
  );
});

test('reports the elapsed time and the level', async () => {
  await recorder.start({ onProgress });

  sound.listeners.recordBack({ currentPosition: 120, currentMetering: -23.5 });

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 120, levelDb: -23.5 });
});

test('stop waits for a pending start and returns the file', async () => {
  recorder.start({ onProgress });

  await expect(recorder.stop()).resolves.toEqual({
    uri: expect.stringMatching(/^file:\/\/\/caches\/.+\.m4a$/),
    name: 'recording.m4a',
    type: 'audio/mp4',
    size: 10,
  });
});

test('cancel releases the microphone and deletes the recording', async () => {
  recorder.start({ onProgress });

  await recorder.cancel();

  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
  expect(mockDisk.listFilePaths()).toEqual([]);
});

test('cancel does nothing without a recording', async () => {
  await recorder.cancel();

  expect(sound.stopRecorder).not.toHaveBeenCalled();
});

test('rejects when the microphone cannot start', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('Session is in use'));

  await expect(recorder.start({ onProgress })).rejects.toMatchObject({
    code: 'recording_failed',
  });
});

test('stops the metering timer after Android refuses an early stop', async () => {
  await recorder.start({ onProgress });
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recorder.stop()).rejects.toMatchObject({
    code: 'recording_failed',
  });
  expect(sound.stopRecorder).toHaveBeenCalledTimes(2);
});

test('keeps the screen awake only while recording', async () => {
  await recorder.start({ onProgress });
  expect(mockScreen.isKeptAwake).toBe(true);

  await recorder.stop();

  expect(mockScreen.isKeptAwake).toBe(false);
});
