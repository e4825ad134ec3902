import {
  createControlPoints,
  displacePixel,
  drawInPerspective,
  drawToScale,
  listSiteOffsets,
  SITE_IMAGE_SIZE,
  SITE_ORIGIN,
  SITE_PIXELS_PER_METER,
} from '../../testing/controlPoints.js';
import { fitCalibration } from '../calibration.js';
import { offsetPosition } from '../distance.js';
import { getNorthAngle, getPixelsPerMeter, hasUniformScale } from '../localScale.js';

const OFFSETS = listSiteOffsets(20);

const drawWestUp = ({ eastM, northM }) => drawToScale({ eastM: northM, northM: -eastM });
const drawEastUp = ({ eastM, northM }) => drawToScale({ eastM: -northM, northM: eastM });
const drawForeshortened = ({ eastM, northM }) => drawToScale({ eastM, northM: 0.6 * northM });

function fitDrawing(draw) {
  return fitCalibration(createControlPoints(draw, OFFSETS));
}

describe('getPixelsPerMeter', () => {
  test('is the scale of a rotated plan', () => {
    expect(getPixelsPerMeter(fitDrawing(drawWestUp), SITE_ORIGIN)).toBeCloseTo(
      SITE_PIXELS_PER_METER,
    );
  });

  test('is larger in the foreground of a perspective view', () => {
    const calibration = fitDrawing(drawInPerspective);

    const [foregroundScale, backgroundScale] = [-150, 150].map((northM) =>
      getPixelsPerMeter(calibration, offsetPosition(SITE_ORIGIN, { eastM: 0, northM })),
    );

    expect(foregroundScale).toBeGreaterThan(1.4 * backgroundScale);
  });
});

describe('getNorthAngle', () => {
  test.each([
    ['north', drawToScale, 0],
    ['west', drawWestUp, Math.PI / 2],
    ['east', drawEastUp, -Math.PI / 2],
  ])('follows a map with %s at the top', (_name, draw, expectedAngle) => {
    expect(getNorthAngle(fitDrawing(draw), SITE_ORIGIN)).toBeCloseTo(expectedAngle);
  });

  test('does not turn beside a misplaced control point', () => {
    const points = displacePixel(createControlPoints(drawToScale, OFFSETS), 0, { x: 30, y: 0 });
    const position = offsetPosition(points[0], { eastM: 0, northM: 7 });

    expect(getNorthAngle(fitCalibration(points), position)).toBeCloseTo(0, 1);
  });
});

describe('hasUniformScale', () => {
  test.each([
    ['a rotated plan', true, drawWestUp],
    ['a foreshortened plan', false, drawForeshortened],
    ['a perspective view', false, drawInPerspective],
  ])('for %s is %s', (_name, expected, draw) => {
    expect(hasUniformScale(fitDrawing(draw), SITE_IMAGE_SIZE)).toBe(expected);
  });
});
