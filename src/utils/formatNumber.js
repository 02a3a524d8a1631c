// Both languages use the digits 0-9, whatever numbering system the device prefers.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}
