/**
 * Passes the latest pushed value to `onValue` once no value has been pushed for `delayMs`, and at
 * least every `maxDelayMs` while values keep coming.
 */
export function createDebouncer(onValue, { delayMs, maxDelayMs }) {
  let latestValue;
  let delayTimer = null;
  let maxDelayTimer = null;

  function cancel() {
    clearTimeout(delayTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = null;
  }

  function emitValue() {
    cancel();
    onValue(latestValue);
  }

  function pushValue(value) {
    latestValue = value;
    clearTimeout(delayTimer);
    delayTimer = setTimeout(emitValue, delayMs);
    maxDelayTimer ??= setTimeout(emitValue, maxDelayMs);
  }

  return { pushValue, cancel };
}
