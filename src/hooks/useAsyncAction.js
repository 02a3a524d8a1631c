import { useRef, useState } from 'react';

/**
 * Tracks an action of several steps the way RTK Query tracks one mutation.
 * The returned function never rejects, and ignores a call while one is running.
 *
 * @param {(...args: any[]) => Promise<void>} action
 * @param {{ onError?: (error: unknown) => void }} [options]
 */
export function useAsyncAction(action, { onError } = {}) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
      onError?.(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, { isRunning, error, clearError: () => setError(null) }];
}
