/** Creates the listener list behind a fake's `subscribe*` method. */
export function createEmitter() {
  const subscriptions = new Set();

  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    /** Calls every listener synchronously, and resolves when the asynchronous ones have finished. */
    emit: (event) => Promise.all([...subscriptions].map(({ listener }) => listener(event))),
    getListenerCount: () => subscriptions.size,
  };
}
