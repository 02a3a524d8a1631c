import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { ServiceError } from '../services/ServiceError';
import { createSpeechDetector } from '../services/voice/speechDetector';

// A shorter recording is an accidental tap, and Android cannot finalize it.
const MIN_DURATION_SECONDS = 0.4;

// Keeps the duration that the server measures below `maxDurationSeconds`.
const STOP_LATENCY_SECONDS = 1;

/**
 * Records while `isRecording` is true, and discards the recording if it becomes
 * false first. Returns `finishRecording`, which passes the recording to
 * `onFinish` and runs by itself at `maxDurationSeconds`. Finished recordings
 * are deleted on unmount.
 *
 * @param {object} options
 * @param {boolean} options.isRecording
 * @param {number} options.maxDurationSeconds
 * @param {(progress: { elapsedSeconds: number, loudness: number, hasSpeech: boolean, hasSpeechEnded: boolean }) => void} options.onProgress
 * @param {(file: import('../services/serviceTypes').LocalFile) => void} options.onFinish
 * @param {(error: ServiceError) => void} options.onError
 */
export function useRecorder({
  isRecording,
  maxDurationSeconds,
  onProgress,
  onFinish,
  onError,
}) {
  const { audioPlayer, files, recorder } = useServices();
  const sessionRef = useRef(null);
  const finishedUrisRef = useRef([]);

  const finishRecording = async () => {
    const session = sessionRef.current;
    if (session?.status !== 'recording') {
      return;
    }
    session.status = 'stopping';
    if (session.elapsedSeconds < MIN_DURATION_SECONDS) {
      onError(new ServiceError('recording_too_short'));
      return;
    }
    try {
      const file = await recorder.stop();
      finishedUrisRef.current.push(file.uri);
      if (session.status === 'stopping') {
        onFinish(file);
      }
    } catch (error) {
      onError(error);
    }
  };

  const handleError = useEffectEvent(onError);
  const handleProgress = useEffectEvent(progress => {
    onProgress(progress);
    if (progress.elapsedSeconds >= maxDurationSeconds - STOP_LATENCY_SECONDS) {
      finishRecording();
    }
  });

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const session = { status: 'recording', elapsedSeconds: 0 };
    const analyzeSample = createSpeechDetector();
    const handleSample = sample => {
      if (session.status === 'recording') {
        const elapsedSeconds = sample.elapsedMs / 1000;
        session.elapsedSeconds = elapsedSeconds;
        handleProgress({ elapsedSeconds, ...analyzeSample(sample) });
      }
    };

    sessionRef.current = session;
    audioPlayer.stop();
    recorder
      .start({ onProgress: handleSample })
      .catch(error => handleError(error));

    return () => {
      session.status = 'closed';
      recorder.cancel();
    };
  }, [isRecording, audioPlayer, recorder]);

  useEffect(() => {
    const finishedUris = finishedUrisRef.current;
    return () => finishedUris.forEach(uri => files.deleteFile(uri));
  }, [files]);

  return finishRecording;
}
