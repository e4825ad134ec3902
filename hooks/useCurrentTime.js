import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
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

/** Rounds up, so that a countdown never starts above its full duration. */
function getTickTimeMs(clock) {
  return Math.ceil(clock.getTimeMs() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

function selectTime(nowMs) {
  return nowMs;
}

/**
 * Returns the server time in milliseconds, updated every second by one timer that all components
 * share. With `selector`, returns `selector(nowMs)` and re-renders only when that value changes,
 * compared shallowly.
 */
export function useCurrentTime(selector = selectTime) {
  const { clock, device } = useServices();
  const { subscribe } = getSharedTicker(device.appState);
  const selectValue = useShallow(selector);
  return useSyncExternalStore(subscribe, () => selectValue(getTickTimeMs(clock)));
}
