const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns `{ amount, unit }` for `byteCount`, in the unit that suits `totalByteCount`. */
export function measureFileSize(byteCount, totalByteCount = byteCount) {
  return totalByteCount < BYTES_PER_MEGABYTE
    ? { amount: String(Math.ceil(byteCount / BYTES_PER_KILOBYTE)), unit: 'KB' }
    : { amount: (byteCount / BYTES_PER_MEGABYTE).toFixed(1), unit: 'MB' };
}

export function formatFileSize(byteCount) {
  const { amount, unit } = measureFileSize(byteCount);
  return `${amount} ${unit}`;
}
