/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs, signal) {
  return new Promise(resolve => {
    const finishWaiting = () => {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timeoutId = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', finishWaiting);
  });
}
