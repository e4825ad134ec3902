import { AppError, isConnectionError } from './appError.js';
import { logger } from './logger.js';

/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run, so
 * the returned promise always belongs to a run that began after the call.
 *
 * @template T
 * @param {() => Promise<T>} task
 * @returns {() => Promise<T>}
 */
export function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let queuedRun = null;

  function runTask() {
    queuedRun = null;
    return task();
  }

  return function queueRun() {
    queuedRun ??= lastRun.then(runTask, runTask);
    lastRun = queuedRun;
    return queuedRun;
  };
}

/**
 * Awaits work whose failure no user is waiting for, and logs that failure. Being offline and
 * cancellation are normal states, and are not logged.
 */
export async function logFailure(operationName, promise) {
  try {
    return await promise;
  } catch (error) {
    if (!isConnectionError(error) && error.code !== 'cancelled') {
      logger.warn(`${operationName} failed`, error);
    }
    return undefined;
  }
}

/** Settles like `promise`, or rejects with the code `timeout` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `Not settled within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
