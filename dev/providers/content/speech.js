const { WaveFile } = require('wavefile');

const SAMPLE_RATE = 16_000;
const CHARACTERS_PER_SECOND = 12;
const NOTE_SECONDS = 0.25;
const NOTE_INTERVAL_SECONDS = 0.4;
const NOTE_FREQUENCIES = [262, 330, 392, 294, 440, 330, 392];
const NOTE_AMPLITUDES = [9000, 5000, 12_000, 7000, 3500];

function getSpeechDuration(text) {
  return Math.max([...text].length / CHARACTERS_PER_SECOND, NOTE_SECONDS);
}

function computeSample(timeSeconds) {
  const noteIndex = Math.floor(timeSeconds / NOTE_INTERVAL_SECONDS);
  const noteProgress = (timeSeconds % NOTE_INTERVAL_SECONDS) / NOTE_SECONDS;
  if (noteProgress > 1) {
    return 0;
  }
  const frequency = NOTE_FREQUENCIES[noteIndex % NOTE_FREQUENCIES.length];
  const amplitude = NOTE_AMPLITUDES[noteIndex % NOTE_AMPLITUDES.length];
  const envelope = Math.sin(Math.PI * noteProgress);
  return amplitude * envelope * Math.sin(2 * Math.PI * frequency * timeSeconds);
}

/**
 * Returns a WAV melody that stands in for speech. Its notes are separated by
 * pauses because the server treats audio of constant loudness as no speech.
 */
function renderSpeech(durationSeconds, { trailingSilenceSeconds = 0 } = {}) {
  const speechSampleCount = Math.round(durationSeconds * SAMPLE_RATE);
  const samples = new Int16Array(
    speechSampleCount + trailingSilenceSeconds * SAMPLE_RATE,
  );
  for (let sampleIndex = 0; sampleIndex < speechSampleCount; sampleIndex++) {
    samples[sampleIndex] = computeSample(sampleIndex / SAMPLE_RATE);
  }
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  return Buffer.from(waveFile.toBuffer());
}

module.exports = { getSpeechDuration, renderSpeech };
