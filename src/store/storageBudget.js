import { weakMapMemoize } from '@reduxjs/toolkit';

/** Android can fail to read a large AsyncStorage value, so each stays under 1 MB. */
export const MAX_STORED_VALUE_BYTES = 900_000;

/** The UTF-8 size of `value` in storage, where redux-persist encodes it as JSON twice. */
const measureStoredBytes = weakMapMemoize(
  value =>
    new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length,
);

/** Returns the `items` that fit in `maxBytes` of storage, preferring earlier ones. */
export function takeWithinBudget(items, maxBytes) {
  let remainingBytes = maxBytes;
  return items.filter(item => {
    const itemBytes = measureStoredBytes(item);
    if (itemBytes > remainingBytes) {
      return false;
    }
    remainingBytes -= itemBytes;
    return true;
  });
}

/** Like `takeWithinBudget`, but stops at the first item that does not fit. */
export function takePrefixWithinBudget(items, maxBytes) {
  return takeWithinBudget(items, maxBytes).filter(
    (item, index) => item === items[index],
  );
}
