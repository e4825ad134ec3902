// The Date header is truncated to whole seconds, and the server caches it for half a second.
const MAX_DATE_HEADER_LAG_MS = 1500;

/** Keeps the offset between the device's clock and the server's. */
export function createClock(clockStore) {
  const getOffsetMs = () => clockStore.getState().offsetMs;

  /**
   * A response bounds the true offset. The current offset is kept while it lies within the bounds,
   * so that a correct device clock stays exact. Otherwise it moves just inside them, and not to
   * their middle: the bounds of a request that was suspended with the app are hours apart.
   */
  function recordServerDate({ dateMs, sentAtMs, receivedAtMs }) {
    const minOffsetMs = dateMs - receivedAtMs;
    const maxOffsetMs = dateMs + MAX_DATE_HEADER_LAG_MS - sentAtMs;
    if (getOffsetMs() < minOffsetMs) {
      clockStore.setState({ offsetMs: minOffsetMs + MAX_DATE_HEADER_LAG_MS / 2 });
    } else if (getOffsetMs() > maxOffsetMs) {
      clockStore.setState({ offsetMs: maxOffsetMs - MAX_DATE_HEADER_LAG_MS / 2 });
    }
  }

  /** Calls `listener(correctionMs)` when the offset changes; negative if the clock was ahead. */
  function subscribeCorrection(listener) {
    return clockStore.subscribe((state, previousState) =>
      listener(state.offsetMs - previousState.offsetMs),
    );
  }

  return {
    getTimeMs: () => Date.now() + getOffsetMs(),
    toServerTimeMs: (deviceTimeMs) => deviceTimeMs + getOffsetMs(),
    toDeviceTimeMs: (serverTimeMs) => serverTimeMs - getOffsetMs(),
    recordServerDate,
    subscribeCorrection,
  };
}
