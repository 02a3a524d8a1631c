/** Returns `count` amplitudes from 0 to 1, each the highest of its share of `peaks`. */
export function resamplePeaks(peaks, count) {
  const highestPeak = Math.max(...peaks, Number.EPSILON);
  return Array.from({ length: count }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / count);
    const endIndex = Math.floor(((index + 1) * peaks.length) / count);
    const share = peaks.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return Math.max(...share, 0) / highestPeak;
  });
}

/** Returns the last `count` of `peaks`, padded at the start with zeros. */
export function takeLatestPeaks(peaks, count) {
  return Array.from(
    { length: count },
    (_, index) => peaks[peaks.length - count + index] ?? 0,
  );
}
