import { getViewportShift } from '../geo/viewport.js';

const REST_DELAY_MS = 150;
// The view moves slowly if it shifts by at most this many points in this interval.
const SLOW_MAX_SHIFT = 100;
const SLOW_INTERVAL_MS = 500;
const MAX_DELAY_MS = 5000;

/**
 * Chooses the viewports that React renders: the one at rest, and two a second while the view moves
 * slowly. While it moves fast there is one every 5 s, because each is outdated before it is drawn.
 *
 * @param {(viewport: import('../geo/viewport.js').Viewport) => void} onSnapshot
 * @param {{ width: number, height: number }} screenSize
 */
export function createSnapshotScheduler(onSnapshot, screenSize) {
  let pendingViewport = null;
  let intervalStartViewport = null;
  let restTimer;
  let intervalTimer;
  let maxDelayTimer;

  /** Takes the snapshot that is pending, if any, at once. */
  function flush() {
    [restTimer, intervalTimer, maxDelayTimer].forEach((timer) => clearTimeout(timer));
    const viewport = pendingViewport;
    pendingViewport = null;
    if (viewport) onSnapshot(viewport);
  }

  function restartInterval() {
    intervalStartViewport = pendingViewport;
    clearTimeout(intervalTimer);
    intervalTimer = setTimeout(flush, SLOW_INTERVAL_MS);
  }

  function pushViewport(viewport) {
    const isFirst = pendingViewport === null;
    pendingViewport = viewport;
    clearTimeout(restTimer);
    restTimer = setTimeout(flush, REST_DELAY_MS);
    if (isFirst) maxDelayTimer = setTimeout(flush, MAX_DELAY_MS);
    if (isFirst || getViewportShift(intervalStartViewport, viewport, screenSize) > SLOW_MAX_SHIFT) {
      restartInterval();
    }
  }

  /** A new gesture takes longer than `REST_DELAY_MS` to activate, and a render would delay it. */
  function handleTouchDown() {
    if (pendingViewport === null) return;
    clearTimeout(restTimer);
    restartInterval();
  }

  return { pushViewport, handleTouchDown, flush };
}
