import {
  BYTES_PER_MEGABYTE,
  formatFileSize,
  measureFileSize,
} from './fileSize';

test.each([
  [1, '1 KB'],
  [240 * 1024, '240 KB'],
  [8 * BYTES_PER_MEGABYTE, '8.0 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test('measures a part of a file in the unit of the whole', () => {
  const size = measureFileSize(BYTES_PER_MEGABYTE / 2, 8 * BYTES_PER_MEGABYTE);

  expect(size).toEqual({ amount: '0.5', unit: 'MB' });
});
