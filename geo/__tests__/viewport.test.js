import fc from 'fast-check';
import { frameImage } from '../framing.js';
import {
  getDoubleTapViewport,
  getViewportLimits,
  getViewportShift,
  panViewport,
  toImagePoint,
  toScreenPoint,
  zoomViewport,
} from '../viewport.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const FLOOR = { widthPx: 4000, heightPx: 3000 };
const CLEAR_RECT = { left: 0, top: 110, right: 390, bottom: 680 };
const LIMITS = getViewportLimits(FLOOR, CLEAR_RECT);
const MIDDLE_VIEWPORT = { scale: 0.5, offsetX: -800, offsetY: -350 };
const TOLERANCE = 1e-6;

const screenPointArbitrary = fc.record({
  x: fc.integer({ min: 0, max: 390 }),
  y: fc.integer({ min: 110, max: 680 }),
});
const distanceArbitrary = fc.integer({ min: -3000, max: 3000 });
const gesturesArbitrary = fc.array(
  fc.record({
    translation: fc.record({ x: distanceArbitrary, y: distanceArbitrary }),
    focalPoint: screenPointArbitrary,
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
  }),
);

function applyGestures(gestures) {
  return gestures.reduce(
    (viewport, { translation, focalPoint, factor }) =>
      zoomViewport(panViewport(viewport, translation, LIMITS), focalPoint, factor, LIMITS),
    frameImage(LIMITS),
  );
}

test('toImagePoint inverts toScreenPoint', () => {
  const imagePoint = { x: 1234, y: 567 };
  const screenPoint = toScreenPoint(imagePoint, MIDDLE_VIEWPORT);

  expect(toImagePoint(screenPoint, MIDDLE_VIEWPORT)).toEqual(imagePoint);
});

test('a pan moves the image with the finger', () => {
  expect(panViewport(MIDDLE_VIEWPORT, { x: 30, y: -40 }, LIMITS)).toEqual({
    scale: 0.5,
    offsetX: -770,
    offsetY: -390,
  });
});

test('a pinch keeps the image point under the fingers', () => {
  const factorArbitrary = fc.double({ min: 0.8, max: 5, noNaN: true });
  fc.assert(
    fc.property(screenPointArbitrary, factorArbitrary, (focalPoint, factor) => {
      const viewport = zoomViewport(MIDDLE_VIEWPORT, focalPoint, factor, LIMITS);
      const screenPoint = toScreenPoint(toImagePoint(focalPoint, MIDDLE_VIEWPORT), viewport);

      expect(screenPoint.x).toBeCloseTo(focalPoint.x);
      expect(screenPoint.y).toBeCloseTo(focalPoint.y);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of gestures leaves the scale range', () => {
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const { scale } = applyGestures(gestures);

      expect(scale).toBeGreaterThanOrEqual(LIMITS.minScale);
      expect(scale).toBeLessThanOrEqual(LIMITS.maxScale);
    }),
    PROPERTY_OPTIONS,
  );
});

test('after any gestures the image covers the clear area on each axis, or is centred on it', () => {
  const isBounded = (startGap, endGap) =>
    Math.max(startGap, endGap) < TOLERANCE || Math.abs(startGap - endGap) < TOLERANCE;
  fc.assert(
    fc.property(gesturesArbitrary, (gestures) => {
      const viewport = applyGestures(gestures);
      const start = toScreenPoint({ x: 0, y: 0 }, viewport);
      const end = toScreenPoint({ x: FLOOR.widthPx, y: FLOOR.heightPx }, viewport);

      expect(isBounded(start.x - CLEAR_RECT.left, CLEAR_RECT.right - end.x)).toBe(true);
      expect(isBounded(start.y - CLEAR_RECT.top, CLEAR_RECT.bottom - end.y)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('a viewport that is out of bounds', () => {
  const viewport = { ...MIDDLE_VIEWPORT, offsetX: 80 };

  test('pans back without a jump', () => {
    expect(panViewport(viewport, { x: -5, y: 0 }, LIMITS).offsetX).toBe(75);
  });

  test('does not pan further out', () => {
    expect(panViewport(viewport, { x: 5, y: 0 }, LIMITS).offsetX).toBe(80);
  });
});

test('a double tap doubles the scale', () => {
  const viewport = { ...MIDDLE_VIEWPORT, scale: 0.4 };

  expect(getDoubleTapViewport(viewport, { x: 200, y: 400 }, LIMITS).scale).toBe(0.8);
});

test('a double tap at the maximum zoom returns to the minimum', () => {
  const viewport = { ...MIDDLE_VIEWPORT, scale: LIMITS.maxScale };

  expect(getDoubleTapViewport(viewport, { x: 200, y: 400 }, LIMITS).scale).toBe(LIMITS.minScale);
});

test('a small image can still be zoomed', () => {
  const { minScale, maxScale } = getViewportLimits({ widthPx: 200, heightPx: 200 }, CLEAR_RECT);

  expect(maxScale / minScale).toBeCloseTo(4);
});

test('a clear area without height keeps the minimum scale positive', () => {
  const { minScale } = getViewportLimits(FLOOR, { ...CLEAR_RECT, bottom: CLEAR_RECT.top });

  expect(minScale).toBeGreaterThan(0);
});

test.each([
  ['a pan', { scale: 1, offsetX: 30, offsetY: 40 }, 50],
  ['a zoom around the top left corner', { scale: 2, offsetX: 0, offsetY: 0 }, 500],
])(
  'the shift of %s is the larger displacement of two corners',
  (_name, viewport, expectedShift) => {
    const startViewport = { scale: 1, offsetX: 0, offsetY: 0 };

    expect(getViewportShift(startViewport, viewport, { width: 300, height: 400 })).toBe(
      expectedShift,
    );
  },
);
