import fc from 'fast-check';
import { edgeArrowSizes } from '../../styles/markers.js';
import { getScreenBearing, isMarkerInView, placeEdgeArrow } from '../edgeArrows.js';
import { areRectsOverlapping, createCenteredRect, isPointInRect } from '../rects.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** The north indicator, a floor switcher over two buttons, and the legend under a button. */
function createRegion(width, top, bottom) {
  return {
    clearRect: { left: 0, top, right: width, bottom },
    controlRects: [
      { left: width - 60, top, right: width, bottom: top + 48 },
      { left: width - 60, top: bottom - 290, right: width, bottom },
      { left: 0, top: bottom - 120, right: 190, bottom },
    ],
  };
}

const REGION = createRegion(390, 110, 680);
const coordinateArbitrary = fc.oneof(fc.integer({ min: -900, max: 1500 }), fc.integer());
const targetArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

function getArrowBox(target, region) {
  const { width, height } = edgeArrowSizes;
  return createCenteredRect(placeEdgeArrow(target, region).center, width - 0.01, height - 0.01);
}

describe.each([
  ['a regular phone', REGION],
  ['a small phone', createRegion(320, 84, 418)],
])('on %s', (_name, region) => {
  test('an arrow stays inside the clear area', () => {
    fc.assert(
      fc.property(targetArbitrary, (target) => {
        const box = getArrowBox(target, region);

        expect(isPointInRect({ x: box.left, y: box.top }, region.clearRect)).toBe(true);
        expect(isPointInRect({ x: box.right, y: box.bottom }, region.clearRect)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an arrow is never under a control', () => {
    fc.assert(
      fc.property(targetArbitrary, (target) => {
        const box = getArrowBox(target, region);

        expect(region.controlRects.filter((rect) => areRectsOverlapping(rect, box))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['left', { x: -5000, y: 300 }],
  ['right', { x: 5000, y: 300 }],
  ['top', { x: 195, y: -5000 }],
  ['bottom', { x: 195, y: 5000 }],
])('a distant target at the %s gets its arrow on that side', (expectedSide, target) => {
  expect(placeEdgeArrow(target, REGION).side).toBe(expectedSide);
});

test('a target at the very centre gives a finite position', () => {
  expect(placeEdgeArrow({ x: 195, y: 395 }, REGION).center).toEqual({ x: 195, y: 395 });
});

test.each([
  [0, { x: 0, y: -1 }],
  [90, { x: 1, y: 0 }],
  [180, { x: 0, y: 1 }],
  [-45, { x: -1, y: -1 }],
])('the bearing is %d degrees toward %j', (expectedDegrees, target) => {
  expect((getScreenBearing({ x: 0, y: 0 }, target) * 180) / Math.PI).toBeCloseTo(expectedDegrees);
});

test.each([
  ['in the open', { x: 195, y: 300 }, true],
  ['with its head under the top bar', { x: 195, y: 120 }, false],
  ['under the bottom panel', { x: 250, y: 700 }, false],
  ['under the floor switcher', { x: 360, y: 500 }, false],
])('whether a marker %s is in view', (_name, tip, expectedResult) => {
  expect(isMarkerInView(tip, REGION)).toBe(expectedResult);
});
