/**
 * Creates one interval timer for any number of listeners. The timer runs only while there is a
 * listener and the app is in the foreground.
 */
export function createTicker(appState, intervalMs) {
  const listeners = new Set();
  let intervalId = null;
  let unsubscribeForeground = null;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function setRunning(isRunning) {
    clearInterval(intervalId);
    intervalId = isRunning ? setInterval(notifyListeners, intervalMs) : null;
  }

  function handleForegroundChange(isForeground) {
    setRunning(isForeground);
    if (isForeground) {
      notifyListeners();
    }
  }

  function subscribe(listener) {
    if (listeners.size === 0) {
      unsubscribeForeground = appState.subscribeForeground(handleForegroundChange);
      setRunning(appState.isForeground());
    }
    listeners.add(listener);

    return function unsubscribe() {
      listeners.delete(listener);
      if (listeners.size === 0) {
        unsubscribeForeground();
        setRunning(false);
      }
    };
  }

  return { subscribe };
}
