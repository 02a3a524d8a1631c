import { FAN_NOISE, SILENCE, SPEECH } from '../../../dev/testing/soundLevels';
import { createSpeechDetector } from './speechDetector';

const METERING_INTERVAL_MS = 60;

/** Analyzes consecutive `[levelsDb, durationMs]` segments and returns every result. */
function analyzeSegments(...segments) {
  const analyzeSample = createSpeechDetector();
  return segments
    .flatMap(([levelsDb, durationMs]) =>
      Array.from(
        { length: Math.round(durationMs / METERING_INTERVAL_MS) },
        (_, index) => levelsDb[index % levelsDb.length],
      ),
    )
    .map((levelDb, index) => {
      const elapsedMs = index * METERING_INTERVAL_MS;
      return { elapsedMs, ...analyzeSample({ elapsedMs, levelDb }) };
    });
}

const findEndSeconds = results =>
  results.find(result => result.hasSpeechEnded)?.elapsedMs / 1000;

test('a 1.5 s pause does not end the speech', () => {
  const results = analyzeSegments(
    [SPEECH, 2000],
    [SILENCE, 1500],
    [SPEECH, 2000],
    [SILENCE, 4000],
  );

  expect(findEndSeconds(results)).toBeCloseTo(7.5, 0);
});

test.each([
  ['a quiet room', SILENCE, [-42, -38, -44]],
  ['fan noise', FAN_NOISE, [-16, -12, -18]],
])('speech over %s ends 2 s after the last word', (_, noise, speech) => {
  const results = analyzeSegments([noise, 1000], [speech, 3000], [noise, 4000]);

  expect(findEndSeconds(results)).toBeCloseTo(6, 0);
});

test('detects speech that starts before the noise floor is known', () => {
  const results = analyzeSegments([[-15], 1000], [SILENCE, 3000]);

  expect(findEndSeconds(results)).toBeCloseTo(3, 0);
});

test('a minute of continuous speech does not end', () => {
  const results = analyzeSegments([SPEECH, 60_000]);

  expect(results.some(result => result.hasSpeechEnded)).toBe(false);
});

test.each([
  ['silence', [[SILENCE, 5000]]],
  ['steady fan noise', [[FAN_NOISE, 5000]]],
  [
    'fan noise after a silent start',
    [
      [[-160], 180],
      [FAN_NOISE, 5000],
    ],
  ],
  [
    'room noise after digital silence',
    [
      [[-160], 2000],
      [SILENCE, 3000],
    ],
  ],
  [
    'a click',
    [
      [SILENCE, 1000],
      [[-10], 120],
      [SILENCE, 4000],
    ],
  ],
])('%s is not speech', (_, segments) => {
  expect(analyzeSegments(...segments).pop().hasSpeech).toBe(false);
});

test('loudness spans 0 to 1', () => {
  const results = analyzeSegments([[-160], 1000], [[0], 1000]);

  expect(new Set(results.map(result => result.loudness))).toEqual(
    new Set([0, 1]),
  );
});
