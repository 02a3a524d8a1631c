/**
 * Returns `enqueue(operation)`, which starts `operation` once every earlier
 * operation has settled and returns its result.
 */
export function createSerialQueue() {
  let lastResult = Promise.resolve();
  return operation => {
    lastResult = Promise.allSettled([lastResult]).then(() => operation());
    return lastResult;
  };
}
