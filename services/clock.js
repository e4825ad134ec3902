// The Date header is truncated to whole seconds, and the server caches it for half a second.
const MAX_DATE_HEADER_LAG_MS = 1500;

/** Keeps the offset between the device's clock and the server's. */
export function createClock(clockStore) {
  const getOffsetMs = () => clockStore.getState().offsetMs;

  /**
   * A response bounds the true offset. The current offset is kept while it lies within the bounds,
   * so that a correct device clock stays exact and slow responses cause no jitter.
   */
  function recordServerDate({ dateMs, sentAtMs, receivedAtMs }) {
    const minOffsetMs = dateMs - receivedAtMs;
    const maxOffsetMs = dateMs + MAX_DATE_HEADER_LAG_MS - sentAtMs;
    if (getOffsetMs() < minOffsetMs || getOffsetMs() > maxOffsetMs) {
      clockStore.setState({ offsetMs: Math.round((minOffsetMs + maxOffsetMs) / 2) });
    }
  }

  return {
    getTimeMs: () => Date.now() + getOffsetMs(),
    toServerTimeMs: (deviceTimeMs) => deviceTimeMs + getOffsetMs(),
    toDeviceTimeMs: (serverTimeMs) => serverTimeMs - getOffsetMs(),
    recordServerDate,
  };
}
