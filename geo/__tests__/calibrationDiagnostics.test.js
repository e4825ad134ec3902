import {
  createControlPoints,
  displacePixel,
  drawInPerspective,
  drawToScale,
  exchangePixels,
  listSiteOffsets,
  SITE_IMAGE_SIZE,
  SITE_PIXELS_PER_METER,
} from '../../testing/controlPoints.js';
import { fitCalibration } from '../calibration.js';
import {
  findFoldedPoints,
  findOutliers,
  getCoverageRatio,
  getLeaveOneOutErrors,
  isMirrored,
} from '../calibrationDiagnostics.js';
import { getDistancePx } from '../points.js';

const PLAN_POINTS = createControlPoints(drawToScale, listSiteOffsets(8));
const PERSPECTIVE_POINTS = createControlPoints(drawInPerspective, listSiteOffsets(16));

describe('getLeaveOneOutErrors', () => {
  test('is null for 3 points', () => {
    expect(getLeaveOneOutErrors(PLAN_POINTS.slice(0, 3))).toBeNull();
  });

  test('measures a displaced point in pixels and metres', () => {
    const errors = getLeaveOneOutErrors(displacePixel(PLAN_POINTS, 2, { x: 24, y: 32 }));

    expect(errors[2]).toMatchObject({
      errorPx: expect.closeTo(40),
      errorM: expect.closeTo(40 / SITE_PIXELS_PER_METER),
      affineErrorPx: expect.closeTo(40),
      affineErrorM: expect.closeTo(40 / SITE_PIXELS_PER_METER),
    });
  });

  test('predicts each point with a complete fit to the others', () => {
    const [point, ...otherPoints] = PERSPECTIVE_POINTS;

    const [{ predictedPoint }] = getLeaveOneOutErrors(PERSPECTIVE_POINTS);

    expect(predictedPoint).toEqual(fitCalibration(otherPoints).projectPosition(point));
  });

  test('holds out the copies of a repeated point together', () => {
    const points = displacePixel(PLAN_POINTS, 2, { x: 40, y: 0 });

    expect(getLeaveOneOutErrors([...points, points[2]]).at(-1).errorPx).toBeCloseTo(40);
  });

  test('has no error for a point without which the others are collinear', () => {
    const lineOffsets = [0, 100, 200].map((eastM) => ({ eastM, northM: 0 }));
    const points = createControlPoints(drawToScale, [...lineOffsets, { eastM: 0, northM: 100 }]);

    expect(getLeaveOneOutErrors(points).map(Boolean)).toEqual([true, true, true, false]);
  });

  test('measures every point of a large set', () => {
    const errors = getLeaveOneOutErrors(createControlPoints(drawToScale, listSiteOffsets(75)));

    expect(errors.filter(Boolean)).toHaveLength(75);
  });
});

describe('findOutliers', () => {
  const displacedPoints = displacePixel(PERSPECTIVE_POINTS, 3, { x: 500, y: 0 });

  test.each([
    ['an exact plan', PLAN_POINTS],
    ['a perspective view', PERSPECTIVE_POINTS],
    ['3 points', PLAN_POINTS.slice(0, 3)],
  ])('finds none in %s', (_name, points) => {
    expect(findOutliers(points)).toEqual([]);
  });

  test('names a mistyped pixel', () => {
    expect(findOutliers(displacedPoints)).toMatchObject([{ index: 3, severity: 'error' }]);
  });

  test('predicts the pixel that was meant', () => {
    const [{ predictedPoint }] = findOutliers(displacedPoints);

    expect(getDistancePx(predictedPoint, PERSPECTIVE_POINTS[3])).toBeLessThan(25);
  });

  test.each([0.002, 0.01, 0.1])('names a latitude that is mistyped by %f degrees', (deltaLat) => {
    const point = PERSPECTIVE_POINTS[6];
    const points = PERSPECTIVE_POINTS.with(6, { ...point, lat: point.lat + deltaLat });

    expect(findOutliers(points)).toMatchObject([{ index: 6, severity: 'error' }]);
  });

  test('names both of two exchanged rows', () => {
    expect(findOutliers(exchangePixels(PERSPECTIVE_POINTS, 2, 3))).toMatchObject([
      { index: 2, severity: 'error' },
      { index: 3, severity: 'error' },
    ]);
  });

  test('names a mistyped pixel among only 5 points of a plan', () => {
    const points = displacePixel(PLAN_POINTS.slice(0, 5), 3, { x: 500, y: 0 });

    expect(findOutliers(points)).toMatchObject([{ index: 3, severity: 'error' }]);
  });

  test('refuses none of 6 correct points of a drawing with an enlarged centre', () => {
    function drawWithEnlargedCenter({ eastM, northM }) {
      const scale = 200 / (100 + Math.hypot(eastM, northM));
      return drawToScale({ eastM: eastM * scale, northM: northM * scale });
    }
    const points = createControlPoints(drawWithEnlargedCenter, listSiteOffsets(6, 41));

    expect(findOutliers(points).map(({ severity }) => severity)).not.toContain('error');
  });

  test('only warns of a moderate miss', () => {
    const points = displacePixel(PLAN_POINTS, 0, { x: 100, y: 0 });

    expect(findOutliers(points)).toMatchObject([{ index: 0, severity: 'warning' }]);
  });

  test('ignores a miss of a few pixels among exact points', () => {
    expect(findOutliers(displacePixel(PLAN_POINTS, 0, { x: 10, y: 0 }))).toEqual([]);
  });

  test('omits a checked point', () => {
    const points = displacedPoints.with(3, { ...displacedPoints[3], isChecked: true });

    expect(findOutliers(points)).toEqual([]);
  });

  test('still names an outlier beside a checked one', () => {
    const points = displacedPoints.with(3, { ...displacedPoints[3], isChecked: true });

    expect(findOutliers(displacePixel(points, 0, { x: 0, y: 500 }))).toMatchObject([{ index: 0 }]);
  });
});

describe('isMirrored', () => {
  test.each([
    ['a north-up map', false, (point) => point],
    ['a south-up map', false, (point) => ({ ...point, x: 2000 - point.x, y: 2000 - point.y })],
    ['y measured upward', true, (point) => ({ ...point, y: 2000 - point.y })],
    ['lat and lon swapped', true, (point) => ({ ...point, lat: point.lon, lon: point.lat })],
  ])('for %s is %s', (_name, expected, changePoint) => {
    expect(isMirrored(fitCalibration(PERSPECTIVE_POINTS.map(changePoint)))).toBe(expected);
  });
});

describe('findFoldedPoints', () => {
  test('finds none in a perspective view', () => {
    expect(findFoldedPoints(fitCalibration(PERSPECTIVE_POINTS), SITE_IMAGE_SIZE)).toEqual([]);
  });

  test('finds the strip in which the drawing runs backward', () => {
    const drawWithFold = ({ eastM, northM }) =>
      drawToScale({ eastM: eastM - 80 * Math.tanh(eastM / 50), northM });
    const calibration = fitCalibration(createControlPoints(drawWithFold, listSiteOffsets(30)));

    const xValues = findFoldedPoints(calibration, SITE_IMAGE_SIZE).map(({ x }) => x);

    expect(xValues).not.toHaveLength(0);
    expect(xValues.filter((x) => Math.abs(x - 1000) > 100)).toEqual([]);
  });
});

test('getCoverageRatio is the area of the convex hull over that of the image', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 10 },
    { x: 100, y: 0 },
    { x: 0, y: 100 },
  ];

  expect(getCoverageRatio(points, { widthPx: 200, heightPx: 100 })).toBe(0.25);
});
