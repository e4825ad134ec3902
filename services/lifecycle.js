/** Publishes whether the services run and the app is visible; the other services react to that. */
export function createLifecycleService({ device, stores, clock }) {
  function setRunning(isRunning) {
    const isForeground = isRunning && device.appState.isForeground();
    stores.lifecycle.setState(({ foregroundSinceMs }) => ({
      isRunning,
      isForeground,
      foregroundSinceMs: isForeground ? (foregroundSinceMs ?? clock.getTimeMs()) : null,
    }));
  }

  function createSubscriptions() {
    return [device.appState.subscribeForeground(() => setRunning(true))];
  }

  return { createSubscriptions, setRunning };
}
