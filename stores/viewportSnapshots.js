import { getViewportShift } from '../geo/viewport.js';
import { createDebouncer } from '../utils/debounce.js';

// `delayMs` is longer than the gap between two quick strokes, so no render delays the second.
const REST_TIMING = { delayMs: 200, maxDelayMs: 5000 };
// The view moves slowly if it shifts by at most this many points in this interval.
const SLOW_MAX_SHIFT = 100;
const SLOW_INTERVAL_MS = 500;

/**
 * Chooses the viewports that React renders: the one at rest, and two a second while the view moves
 * slowly. While it moves fast there is one every 5 s, because each is outdated before it is drawn.
 *
 * @param {(viewport: import('../geo/viewport.js').Viewport) => void} onSnapshot
 * @param {{ width: number, height: number }} screenSize
 */
export function createSnapshotScheduler(onSnapshot, screenSize) {
  const debouncer = createDebouncer(takeSnapshot, REST_TIMING);
  let intervalStartViewport = null;
  let intervalTimer = null;

  function takeSnapshot(viewport) {
    clearTimeout(intervalTimer);
    intervalStartViewport = null;
    onSnapshot(viewport);
  }

  function pushViewport(viewport) {
    debouncer.pushValue(viewport);
    const isSlow =
      intervalStartViewport &&
      getViewportShift(intervalStartViewport, viewport, screenSize) <= SLOW_MAX_SHIFT;
    if (isSlow) return;
    intervalStartViewport = viewport;
    clearTimeout(intervalTimer);
    intervalTimer = setTimeout(debouncer.flush, SLOW_INTERVAL_MS);
  }

  return { pushViewport, flush: debouncer.flush };
}
