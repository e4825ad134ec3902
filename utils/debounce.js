/**
 * Passes the latest pushed value to `onValue` once no value has been pushed for `delayMs`, and at
 * least every `maxDelayMs` while values keep coming.
 */
export function createDebouncer(onValue, { delayMs, maxDelayMs }) {
  let latestValue;
  let delayTimer = null;
  let maxDelayTimer = null;

  /** Passes on the value that is waiting, if any, at once. */
  function flush() {
    if (maxDelayTimer === null) return;
    clearTimeout(delayTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = null;
    onValue(latestValue);
  }

  function pushValue(value) {
    latestValue = value;
    clearTimeout(delayTimer);
    delayTimer = setTimeout(flush, delayMs);
    maxDelayTimer ??= setTimeout(flush, maxDelayMs);
  }

  return { pushValue, flush };
}
