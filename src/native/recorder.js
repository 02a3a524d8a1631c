import { createSound } from 'react-native-nitro-sound';

import { runWithErrorCode } from '../services/ServiceError';
import { createTemporaryPath, describeFile, files } from './fileSystem';
import { allowScreenSleep, keepScreenAwake } from './keepAwake';

const RECORDING_FILE = { name: 'recording.m4a', type: 'audio/mp4' };

// Mono AAC: 120 seconds take about 1 MB.
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

const IS_METERING_ENABLED = true;

const KEEP_AWAKE_TAG = 'recorder';

async function stopSound(sound) {
  sound.removeRecordBackListener();
  try {
    await sound.stopRecorder();
  } catch (error) {
    // Android rejects when no audio was captured yet, and leaves its metering
    // timer running. A second call stops the timer.
    await sound.stopRecorder();
    throw error;
  }
}

/**
 * @param {Function} enqueue The serial queue of audio session operations.
 * @returns {import('../services/serviceTypes').RecorderService}
 */
export function createRecorder(enqueue) {
  let recording = null;

  async function finishRecording() {
    if (recording === null) {
      throw new Error('stop was called without an active recording');
    }
    const { sound, path } = recording;
    recording = null;
    allowScreenSleep(KEEP_AWAKE_TAG);
    await stopSound(sound);
    return describeFile(path, RECORDING_FILE);
  }

  async function discardRecording() {
    // A recording that cannot be finished has no file worth deleting.
    const [result] = await Promise.allSettled([finishRecording()]);
    if (result.status === 'fulfilled') {
      await files.deleteFile(result.value.uri);
    }
  }

  async function startRecording(onProgress) {
    await discardRecording();
    const path = await createTemporaryPath(RECORDING_FILE.name);
    const sound = createSound();
    await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({ elapsedMs: currentPosition, levelDb: currentMetering }),
    );
    recording = { sound, path };
    keepScreenAwake(KEEP_AWAKE_TAG);
  }

  return {
    start: ({ onProgress }) =>
      runWithErrorCode('recording_failed', () =>
        enqueue(() => startRecording(onProgress)),
      ),
    stop: () =>
      runWithErrorCode('recording_failed', () => enqueue(finishRecording)),
    cancel: () => enqueue(discardRecording),
  };
}
