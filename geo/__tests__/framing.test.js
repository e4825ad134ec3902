import fc from 'fast-check';
import { isMarkerInView } from '../edgeArrows.js';
import { framePoints } from '../framing.js';
import { getViewportLimits, toScreenPoint } from '../viewport.js';

const FLOOR = { widthPx: 5000, heightPx: 6000 };
const CLEAR_RECT = { left: 0, top: 110, right: 390, bottom: 680 };
const LIMITS = getViewportLimits(FLOOR, CLEAR_RECT);

test('every framed marker is clear of the top bar and the bottom panel', () => {
  const pointArbitrary = fc.record({ x: fc.nat(FLOOR.widthPx), y: fc.nat(FLOOR.heightPx) });
  const region = { clearRect: CLEAR_RECT, controlRects: [] };
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
      const viewport = framePoints(points, LIMITS);

      expect(
        points.filter((point) => !isMarkerInView(toScreenPoint(point, viewport), region)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('one point in the middle of the image is centred in the clear area', () => {
  const point = { x: 2500, y: 3000 };

  expect(toScreenPoint(point, framePoints([point], LIMITS))).toEqual({ x: 195, y: 395 });
});

test('a point in the margin outside the image is brought into view', () => {
  const point = { x: -240, y: 3000 };

  expect(toScreenPoint(point, framePoints([point], LIMITS, 1)).x).toBeGreaterThan(44);
});

test('near the top of the image, the image still fills the screen behind the top bar', () => {
  expect(framePoints([{ x: 2500, y: 1000 }], LIMITS).offsetY).toBe(0);
});

test('a closer zoom that the user chose is kept', () => {
  expect(framePoints([{ x: 2500, y: 3000 }], LIMITS, 0.8).scale).toBe(0.8);
});

test('without points the whole image is shown', () => {
  const viewport = framePoints([], LIMITS);

  expect(toScreenPoint({ x: 0, y: 0 }, viewport)).toEqual({ x: 0, y: 161 });
  expect(toScreenPoint({ x: 5000, y: 6000 }, viewport)).toEqual({ x: 390, y: 629 });
});
