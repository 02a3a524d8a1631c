import { runWithErrorCode } from '../../../src/services/ServiceError';
import { createSerialQueue } from '../../../src/utils/createSerialQueue';
import { registerFile } from './files';

const METERING_INTERVAL_MS = 60;
const MIN_LEVEL_DB = -160;

function measureLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare =
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(meanSquare));
}

/** Starts recording, and returns a function that stops it and resolves with the `File`. */
async function startCapture(onProgress) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, noiseSuppression: false },
  });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const mediaRecorder = new MediaRecorder(stream);
  const blobPromise = new Promise(resolve => {
    mediaRecorder.ondataavailable = event => resolve(event.data);
  });
  mediaRecorder.start();

  const startTime = performance.now();
  const meteringTimer = setInterval(() => {
    onProgress({
      elapsedMs: performance.now() - startTime,
      levelDb: measureLevelDb(analyser),
    });
  }, METERING_INTERVAL_MS);

  return async () => {
    clearInterval(meteringTimer);
    mediaRecorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    const blob = await blobPromise;
    return new File([blob], 'recording', { type: blob.type });
  };
}

export function createRecorder() {
  const enqueue = createSerialQueue();
  let stopCapture = null;

  async function finishCapture() {
    const file = await stopCapture?.();
    stopCapture = null;
    return file;
  }

  const enqueueWithErrorCode = operation =>
    enqueue(() => runWithErrorCode('recording_failed', operation));

  return {
    start: ({ onProgress }) =>
      enqueueWithErrorCode(async () => {
        await finishCapture();
        stopCapture = await startCapture(onProgress);
      }),
    stop: () =>
      enqueueWithErrorCode(async () => registerFile(await finishCapture())),
    async cancel() {
      await enqueue(finishCapture);
    },
  };
}
