import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';

import { ServiceError } from '../services/ServiceError';
import { allowScreenSleep, keepScreenAwake } from './keepAwake';

// iOS reports the end of a clip up to 100 ms before its last sample.
const END_EVENT_LEAD_MS = { android: 0, ios: 100 };

const KEEP_AWAKE_TAG = 'audioPlayer';

function startSound(sound, uri) {
  keepScreenAwake(KEEP_AWAKE_TAG);
  return sound.startPlayer(uri);
}

function pauseSound(sound) {
  allowScreenSleep(KEEP_AWAKE_TAG);
  return sound.pausePlayer();
}

function resumeSound(sound) {
  keepScreenAwake(KEEP_AWAKE_TAG);
  return sound.resumePlayer();
}

function stopSound(sound) {
  allowScreenSleep(KEEP_AWAKE_TAG);
  return sound.stopPlayer();
}

/**
 * @param {Function} enqueue The serial queue of audio session operations.
 * @returns {import('../services/serviceTypes').AudioPlayerService}
 */
export function createAudioPlayer(enqueue) {
  let activePlayback = null;

  /** Releases the native player of `playback`, then calls `settle`. */
  async function finishPlayback(playback, settle) {
    if (playback !== activePlayback) {
      return;
    }
    activePlayback = null;
    const { sound } = playback;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    // The library releases the player even when `stopPlayer` rejects.
    await enqueue(() => stopSound(sound)).then(settle, settle);
  }

  /** Runs `command` on the active player. A failure rejects the promise of `play`. */
  async function runCommand(command) {
    const playback = activePlayback;
    if (playback === null) {
      return;
    }
    try {
      await enqueue(() => command(playback.sound));
    } catch (cause) {
      await finishPlayback(playback, () =>
        playback.reject(new ServiceError('playback_failed', { cause })),
      );
    }
  }

  async function stop() {
    const playback = activePlayback;
    if (playback !== null) {
      await finishPlayback(playback, () => playback.resolve('stopped'));
    }
  }

  function play({ uri, onProgress }) {
    stop();
    return new Promise((resolve, reject) => {
      // An instance per clip keeps a late event from reaching the next clip.
      const sound = createSound();
      const playback = { sound, resolve, reject };
      activePlayback = playback;

      // iOS detects an interruption only while this listener is registered.
      sound.addPlayBackListener(({ currentPosition }) =>
        onProgress?.(currentPosition / 1000),
      );
      sound.addPlaybackEndListener(() => {
        setTimeout(
          () => finishPlayback(playback, () => resolve('ended')),
          END_EVENT_LEAD_MS[Platform.OS],
        );
      });
      runCommand(() => startSound(sound, uri));
    });
  }

  return {
    play,
    pause: () => runCommand(pauseSound),
    resume: () => runCommand(resumeSound),
    seekTo: positionSeconds =>
      runCommand(sound => sound.seekToPlayer(positionSeconds * 1000)),
    stop,
  };
}
