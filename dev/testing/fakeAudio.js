import { act } from '@testing-library/react-native';

const METERING_INTERVAL_MS = 60;

export function createFakeRecorder(createFile) {
  let recording = null;

  return {
    recorder: {
      start: jest.fn(async ({ onProgress }) => {
        recording = { onProgress, elapsedMs: 0 };
      }),
      stop: jest.fn(async () => {
        recording = null;
        return createFile({ name: 'recording.m4a', type: 'audio/mp4' });
      }),
      cancel: jest.fn(async () => {
        recording = null;
      }),
    },

    isRecording: () => recording !== null,

    /**
     * Simulates `durationMs` of sound whose level cycles through `levelsDb`.
     * Sound is lost while no recording is active.
     */
    async emitMicrophoneLevels(levelsDb, durationMs) {
      const sampleCount = Math.round(durationMs / METERING_INTERVAL_MS);
      await act(async () => {
        for (let index = 0; index < sampleCount && recording; index += 1) {
          recording.elapsedMs += METERING_INTERVAL_MS;
          recording.onProgress({
            elapsedMs: recording.elapsedMs,
            levelDb: levelsDb[index % levelsDb.length],
          });
        }
      });
    },
  };
}

export function createFakeAudioPlayer() {
  let playback = null;

  function settlePlayback(outcome) {
    playback?.resolve(outcome);
    playback = null;
  }

  return {
    audioPlayer: {
      play: jest.fn(clip => {
        settlePlayback('stopped');
        return new Promise(resolve => {
          playback = { ...clip, resolve };
        });
      }),
      pause: jest.fn(async () => {}),
      resume: jest.fn(async () => {}),
      seekTo: jest.fn(async () => {}),
      stop: jest.fn(async () => settlePlayback('stopped')),
    },

    getPlayingUri: () => playback?.uri ?? null,
    emitPlaybackProgress: positionSeconds =>
      act(async () => playback.onProgress(positionSeconds)),
    finishPlayback: () => act(async () => settlePlayback('ended')),
  };
}
