import { useCallback, useRef, useState } from 'react';
import { logger } from '../utils/logger.js';

/**
 * Tracks the progress and the error of `action`. `run` forwards its arguments, ignores calls while
 * one is pending, and never rejects: it resolves to whether `action` succeeded.
 */
export function useAsyncAction(action) {
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const clearError = useCallback(() => setError(null), []);

  async function run(...args) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
      return true;
    } catch (actionError) {
      if (!actionError.code) {
        logger.error('Action failed without an error code', actionError);
      }
      setError(actionError);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError };
}
