import { useMemo, useSyncExternalStore } from 'react';
import { createTicker } from '../utils/ticker.js';
import { useServices } from './useServices.js';

const TICK_INTERVAL_MS = 1000;
const tickersByAppState = new WeakMap();

function getSharedTicker(appState) {
  if (!tickersByAppState.has(appState)) {
    tickersByAppState.set(appState, createTicker(appState, TICK_INTERVAL_MS));
  }
  return tickersByAppState.get(appState);
}

function createSnapshotGetter(clock, selector) {
  let snapshot = null;
  return function getSnapshot() {
    // Rounded up, so that a countdown never starts above its full duration.
    const nowMs = Math.ceil(clock.getTimeMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
    if (snapshot?.nowMs !== nowMs) {
      snapshot = { nowMs, value: selector(nowMs) };
    }
    return snapshot.value;
  };
}

function selectTime(nowMs) {
  return nowMs;
}

/**
 * Returns the server time in milliseconds, updated every second by one timer that all components
 * share. With `selector`, returns `selector(nowMs)` and re-renders only when that value changes.
 */
export function useCurrentTime(selector = selectTime) {
  const { clock, device } = useServices();
  const getSnapshot = useMemo(() => createSnapshotGetter(clock, selector), [clock, selector]);
  return useSyncExternalStore(getSharedTicker(device.appState).subscribe, getSnapshot);
}
