import { REQUEST_TIMEOUT_MS } from '../config/api';

/**
 * Returns a `signal` that aborts with any of `parentSignals`, or after
 * REQUEST_TIMEOUT_MS without a call to `recordActivity`.
 */
export function createRequestMonitor(parentSignals) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId;
  let hasTimedOut = false;

  const recordActivity = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      hasTimedOut = true;
      abortRequest();
    }, REQUEST_TIMEOUT_MS);
  };

  const stopMonitoring = () => {
    clearTimeout(timeoutId);
    parentSignals.forEach(signal =>
      signal.removeEventListener('abort', abortRequest),
    );
  };

  parentSignals.forEach(signal =>
    signal.addEventListener('abort', abortRequest),
  );
  if (parentSignals.some(signal => signal.aborted)) {
    abortRequest();
  }
  recordActivity();

  return {
    signal: controller.signal,
    hasTimedOut: () => hasTimedOut,
    recordActivity,
    stopMonitoring,
  };
}
