const LONG_PRESS_DURATION_MS = 700;
// A finger that rests this long before it lifts leaves no inertia.
const REST_DURATION_MS = 120;

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Multi-touch gestures through the DevTools protocol; Playwright itself can only tap. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type, points) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** `onStep` runs after each step, while the fingers are down. */
  async function moveFingers(starts, ends, { stepCount = 12, hasInertia = false, onStep } = {}) {
    await dispatchTouches('touchStart', starts);
    for (let step = 1; step <= stepCount; step += 1) {
      const points = starts.map((start, index) =>
        interpolatePoint(start, ends[index], step / stepCount),
      );
      await dispatchTouches('touchMove', points);
      await onStep?.(step);
    }
    if (!hasInertia) {
      await page.waitForTimeout(REST_DURATION_MS);
      await dispatchTouches(
        'touchMove',
        ends.map(({ x, y }) => ({ x, y: y + 0.01 })),
      );
    }
    await dispatchTouches('touchEnd', []);
  }

  return {
    dispatchTouches,
    drag: (start, end, options) => moveFingers([start], [end], options),
    /** Moves two fingers, one above the other, from `startSpan` to `endSpan` apart. */
    pinch(center, startSpan, endSpan, options) {
      const getFingers = (span) =>
        [-1, 1].map((sign) => ({ x: center.x, y: center.y + (sign * span) / 2 }));
      return moveFingers(getFingers(startSpan), getFingers(endSpan), options);
    },
    async doubleTap({ x, y }) {
      await page.touchscreen.tap(x, y);
      await page.touchscreen.tap(x, y);
    },
    async longPress(point) {
      await dispatchTouches('touchStart', [point]);
      await page.waitForTimeout(LONG_PRESS_DURATION_MS);
      await dispatchTouches('touchEnd', []);
    },
  };
}
