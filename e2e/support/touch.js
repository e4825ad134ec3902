import { setTimeout } from 'node:timers/promises';

const LONG_PRESS_DURATION_MS = 700;
const FAST_STEP_DURATION_MS = 16;
// Gesture handler treats a finger as at rest between moves this far apart.
const SLOW_STEP_DURATION_MS = 50;

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Multi-touch gestures through the DevTools protocol; Playwright itself can only tap. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type, points, timeMs = Date.now()) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timeMs / 1000,
    });
  }

  /**
   * Like a real screen, it sends each event on time without waiting for the page, and each carries
   * its own time, so the fingers' speed does not depend on the machine's.
   */
  async function moveFingers(starts, ends, { stepCount = 12, hasInertia = false } = {}) {
    const stepDurationMs = hasInertia ? FAST_STEP_DURATION_MS : SLOW_STEP_DURATION_MS;
    await dispatchTouches('touchStart', starts);
    const startMs = Date.now();
    const moves = Array.from({ length: stepCount }, async (_, index) => {
      const elapsedMs = (index + 1) * stepDurationMs;
      const points = starts.map((start, finger) =>
        interpolatePoint(start, ends[finger], (index + 1) / stepCount),
      );
      await setTimeout(elapsedMs);
      await dispatchTouches('touchMove', points, startMs + elapsedMs);
    });
    await Promise.all(moves);
    await dispatchTouches('touchEnd', [], startMs + stepCount * stepDurationMs);
  }

  return {
    drag: (start, end, options) => moveFingers([start], [end], options),
    /** Moves two fingers, one above the other, from `startSpan` to `endSpan` apart. */
    pinch(center, startSpan, endSpan, options) {
      const getFingers = (span) =>
        [-1, 1].map((sign) => ({ x: center.x, y: center.y + (sign * span) / 2 }));
      return moveFingers(getFingers(startSpan), getFingers(endSpan), options);
    },
    /** All four events are queued at once, so a busy machine cannot stretch them into two taps. */
    doubleTap(point) {
      const queueTap = () => [
        dispatchTouches('touchStart', [point]),
        dispatchTouches('touchEnd', []),
      ];
      return Promise.all([...queueTap(), ...queueTap()]);
    },
    async longPress(point) {
      await dispatchTouches('touchStart', [point]);
      await setTimeout(LONG_PRESS_DURATION_MS);
      await dispatchTouches('touchEnd', []);
    },
  };
}
