import { watchValue } from '../stores/watchValue.js';

/** Calls `listener` whenever the app starts in, or returns to, the foreground. */
export function subscribeForegroundEntry(stores, listener) {
  return stores.lifecycle.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) {
      listener();
    }
  });
}

/** Calls `listener` whenever the device joins a network. */
export function subscribeNetworkAvailable(stores, listener) {
  return stores.connection.subscribe((state, previousState) => {
    if (state.networkType !== 'none' && state.networkType !== previousState.networkType) {
      listener();
    }
  });
}

/** Runs `task` every `intervalMs`, from when `isRequired()` becomes true until it becomes false. */
export function repeatWhile(sourceStores, isRequired, task, intervalMs) {
  let timer = null;
  return watchValue(sourceStores, isRequired, (isTimerRequired) => {
    clearInterval(timer);
    timer = isTimerRequired ? setInterval(task, intervalMs) : null;
  });
}
