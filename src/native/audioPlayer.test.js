import { createSound } from 'react-native-nitro-sound';

import { mockScreen } from '../../dev/testing/keepAwakeMock';
import { createSoundMock } from '../../dev/testing/nitroSoundMock';
import { createSerialQueue } from '../utils/createSerialQueue';
import { createAudioPlayer } from './audioPlayer';

jest.mock('@sayem314/react-native-keep-awake', () =>
  require('../../dev/testing/keepAwakeMock'),
);
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const uri = 'file:///caches/media/a.m4a';

let sound;
let audioPlayer;

beforeEach(() => {
  jest.useFakeTimers();
  mockScreen.isKeptAwake = false;
  sound = createSoundMock();
  createSound.mockReset().mockImplementation(createSoundMock);
  createSound.mockReturnValueOnce(sound);
  audioPlayer = createAudioPlayer(createSerialQueue());
});
afterEach(() => jest.useRealTimers());

test('resolves with "ended" and releases the player after the clip', async () => {
  const playback = audioPlayer.play({ uri });

  sound.listeners.playbackEnd();
  await jest.runAllTimersAsync();

  await expect(playback).resolves.toBe('ended');
  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
  expect(sound.listeners).toEqual({});
});

test('plays the 100 ms that follow the early end event of iOS', async () => {
  audioPlayer.play({ uri });

  sound.listeners.playbackEnd();
  await jest.advanceTimersByTimeAsync(99);

  expect(sound.stopPlayer).not.toHaveBeenCalled();
});

test('reports progress in seconds', () => {
  const onProgress = jest.fn();
  audioPlayer.play({ uri, onProgress });

  sound.listeners.playBack({ currentPosition: 1500, duration: 7000 });

  expect(onProgress).toHaveBeenCalledWith(1.5);
});

test('seeks in milliseconds', async () => {
  audioPlayer.play({ uri });

  await audioPlayer.seekTo(2.5);

  expect(sound.seekToPlayer).toHaveBeenCalledWith(2500);
});

test('a new clip stops the previous one', async () => {
  const firstPlayback = audioPlayer.play({ uri });

  audioPlayer.play({ uri });

  await expect(firstPlayback).resolves.toBe('stopped');
  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('stop waits for a pending start', async () => {
  sound.startPlayer.mockReturnValueOnce(new Promise(() => {}));
  audioPlayer.play({ uri });

  audioPlayer.stop();
  await jest.runAllTimersAsync();

  expect(sound.stopPlayer).not.toHaveBeenCalled();
});

test('rejects when the file cannot be played', async () => {
  sound.startPlayer.mockRejectedValueOnce(new Error('MediaPlayer error'));

  await expect(audioPlayer.play({ uri })).rejects.toMatchObject({
    code: 'playback_failed',
  });
});

test('pause does nothing after the clip was stopped', async () => {
  audioPlayer.play({ uri });
  await audioPlayer.stop();

  await audioPlayer.pause();

  expect(sound.pausePlayer).not.toHaveBeenCalled();
});

test.each(['pause', 'stop'])(
  'keeps the screen awake until %s',
  async methodName => {
    audioPlayer.play({ uri });
    await jest.runAllTimersAsync();
    expect(mockScreen.isKeptAwake).toBe(true);

    await audioPlayer[methodName]();

    expect(mockScreen.isKeptAwake).toBe(false);
  },
);

test('keeps the screen awake again after resume', async () => {
  audioPlayer.play({ uri });
  await audioPlayer.pause();

  await audioPlayer.resume();

  expect(mockScreen.isKeptAwake).toBe(true);
});
