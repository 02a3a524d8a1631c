// Recorders report silence while the microphone starts, which is not the
// room's noise floor.
const WARM_UP_MS = 240;

const ANALYSIS_WINDOW_MS = 15_000;
const NOISE_FLOOR_QUANTILE = 0.05;

// Noise suppression can output digital silence, above which any sound would
// count as speech.
const MIN_NOISE_FLOOR_DB = -60;

const SPEECH_THRESHOLD_DB = 10;
const FULL_LOUDNESS_DB = 35;

// 240 ms at the metering interval: a short word, but not a click.
const MIN_SPEECH_SAMPLE_COUNT = 4;

// Longer than the 1.5 s that a speaker may pause within a sentence.
const END_OF_SPEECH_SILENCE_MS = 2000;

function estimateNoiseFloorDb(samples) {
  const levelsDb = samples.map(({ levelDb }) => levelDb).sort((a, b) => a - b);
  const index = Math.floor(levelsDb.length * NOISE_FLOOR_QUANTILE);
  return Math.max(levelsDb[index], MIN_NOISE_FLOOR_DB);
}

/**
 * Returns a function that analyzes the successive level samples of one
 * recording. Android meters peaks and iOS meters averages, so speech is
 * defined relative to the recording's own noise floor. Each call reclassifies
 * the whole window, which also detects speech that preceded the first silence.
 *
 * @returns {(sample: { elapsedMs: number, levelDb: number }) =>
 *   { loudness: number, hasSpeech: boolean, hasSpeechEnded: boolean }}
 *   `loudness` ranges from 0 to 1.
 */
export function createSpeechDetector() {
  let samples = [];
  let hasSpeech = false;

  return ({ elapsedMs, levelDb }) => {
    if (elapsedMs < WARM_UP_MS) {
      return { loudness: 0, hasSpeech: false, hasSpeechEnded: false };
    }
    samples = [...samples, { elapsedMs, levelDb }].filter(
      sample => elapsedMs - sample.elapsedMs < ANALYSIS_WINDOW_MS,
    );

    const noiseFloorDb = estimateNoiseFloorDb(samples);
    const speechSamples = samples.filter(
      sample => sample.levelDb >= noiseFloorDb + SPEECH_THRESHOLD_DB,
    );
    const hasRecentSpeech = speechSamples.some(
      sample => elapsedMs - sample.elapsedMs < END_OF_SPEECH_SILENCE_MS,
    );
    hasSpeech ||= speechSamples.length >= MIN_SPEECH_SAMPLE_COUNT;
    const loudness = (levelDb - noiseFloorDb) / FULL_LOUDNESS_DB;

    return {
      loudness: Math.min(1, Math.max(0, loudness)),
      hasSpeech,
      hasSpeechEnded: hasSpeech && !hasRecentSpeech,
    };
  };
}
