import { resamplePeaks, takeLatestPeaks } from './waveform';

test.each([
  ['keeps the highest peak of each share', [10, 50, 100, 20], 2, [0.5, 1]],
  ['repeats peaks to fill more bars', [50, 100], 4, [0.5, 0.5, 1, 1]],
  ['draws silence flat', [0, 0], 2, [0, 0]],
  ['draws missing peaks flat', [], 2, [0, 0]],
])('resamplePeaks %s', (_, peaks, count, expected) => {
  expect(resamplePeaks(peaks, count)).toEqual(expected);
});

test.each([
  ['pads a short recording', [0.4], [0, 0.4]],
  ['drops the oldest peaks', [0.1, 0.2, 0.3], [0.2, 0.3]],
])('takeLatestPeaks %s', (_, peaks, expected) => {
  expect(takeLatestPeaks(peaks, 2)).toEqual(expected);
});
