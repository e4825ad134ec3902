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
