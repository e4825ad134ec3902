import {
  createControlPoints,
  displacePixel,
  drawInPerspective,
  drawToScale,
  exchangePixels,
  listErrorsPx,
  listSiteOffsets,
  SITE_IMAGE_SIZE,
  SITE_ORIGIN,
  SITE_PIXELS_PER_METER,
} from '../../testing/controlPoints.js';
import { fitCalibration, getAffineCalibration, loadCalibration } from '../calibration.js';
import { getDistanceM, offsetPosition } from '../distance.js';
import { isPointOnImage, listGridPoints } from '../imageBounds.js';
import { getDistancePx } from '../points.js';
import { getMean } from '../statistics.js';

const PLAN_POINTS = createControlPoints(drawToScale, listSiteOffsets(20));
const PERSPECTIVE_POINTS = createControlPoints(drawInPerspective, listSiteOffsets(20));
const CHECK_OFFSETS = listSiteOffsets(100, 1000);
const CORNER_OFFSETS = [-100, 100].flatMap((northM) =>
  [-100, 100].map((eastM) => ({ eastM, northM })),
);

function getMaxErrorPx(calibration, controlPoints) {
  return Math.max(...listErrorsPx(calibration, controlPoints));
}

function getMeanCheckErrorPx(calibration, draw) {
  return getMean(listErrorsPx(calibration, createControlPoints(draw, CHECK_OFFSETS)));
}

/** Straight streets, with the blocks at the centre drawn larger. */
function drawSchematic({ eastM, northM }) {
  return drawToScale({
    eastM: 0.7 * eastM + 50 * Math.tanh(eastM / 40),
    northM: 0.7 * northM + 40 * Math.tanh((northM - 30) / 50),
  });
}

describe('fitCalibration', () => {
  test('matches 3 points exactly', () => {
    const points = PERSPECTIVE_POINTS.slice(0, 3);

    expect(getMaxErrorPx(fitCalibration(points), points)).toBeLessThan(0.001);
  });

  test('is the affine fit alone where that is within 3 px of every point', () => {
    const points = displacePixel(PLAN_POINTS, 0, { x: 3, y: 0 });

    expect(fitCalibration(points).solution.correction).toBeNull();
  });

  test('matches a point that the affine fit misses by just over 3 px', () => {
    const points = displacePixel(PLAN_POINTS, 0, { x: 3.5, y: 0 });

    expect(getMaxErrorPx(fitCalibration(points), points)).toBeLessThan(0.001);
  });

  test.each([
    ['a perspective view', drawInPerspective],
    ['a schematic street map', drawSchematic],
  ])('has under a quarter of the affine error between the points of %s', (_name, draw) => {
    const calibration = fitCalibration(createControlPoints(draw, listSiteOffsets(20)));

    const affineErrorPx = getMeanCheckErrorPx(getAffineCalibration(calibration), draw);
    expect(getMeanCheckErrorPx(calibration, draw)).toBeLessThan(affineErrorPx / 4);
  });

  test('spreads one misplaced point less than the affine fit does', () => {
    const calibration = fitCalibration(displacePixel(PLAN_POINTS, 0, { x: 40, y: 0 }));

    const affineErrorPx = getMeanCheckErrorPx(getAffineCalibration(calibration), drawToScale);
    expect(getMeanCheckErrorPx(calibration, drawToScale)).toBeLessThan(affineErrorPx);
  });

  test('removes part of the shear that one noisy corner gives a plan', () => {
    const corners = createControlPoints(drawToScale, CORNER_OFFSETS);

    const calibration = fitCalibration(displacePixel(corners, 0, { x: 30, y: 0 }));

    const affineErrorPx = getMeanCheckErrorPx(getAffineCalibration(calibration), drawToScale);
    expect(getMeanCheckErrorPx(calibration, drawToScale)).toBeLessThan(affineErrorPx);
  });

  test('keeps the foreshortening of a view whose points are noisy', () => {
    const drawForeshortened = ({ eastM, northM }) => drawToScale({ eastM, northM: northM / 2 });
    const points = createControlPoints(drawForeshortened, listSiteOffsets(6));

    const calibration = fitCalibration(displacePixel(points, 0, { x: 12, y: 0 }));

    expect(getMeanCheckErrorPx(calibration, drawForeshortened)).toBeLessThan(4);
  });

  test('does not double GPS jitter beside a misplaced point', () => {
    const points = displacePixel(PLAN_POINTS, 0, { x: 40, y: 0 });
    const jitteredPosition = offsetPosition(points[0], { eastM: -1, northM: 0 });

    const point = fitCalibration(points).projectPosition(jitteredPosition);

    expect(getDistancePx(point, points[0])).toBeLessThan(2 * SITE_PIXELS_PER_METER);
  });

  test('treats two GPS readings of one landmark as noise, not as distortion', () => {
    const corners = createControlPoints(drawToScale, [
      { eastM: -200, northM: -200 },
      { eastM: 200, northM: -200 },
      { eastM: 0, northM: 200 },
    ]);
    const secondReading = { ...corners[0], ...offsetPosition(corners[0], { eastM: 3, northM: 0 }) };

    const calibration = fitCalibration([...corners, secondReading]);

    expect(getMeanCheckErrorPx(calibration, drawToScale)).toBeLessThan(3 * SITE_PIXELS_PER_METER);
  });

  test('matches two positions 1 cm apart whose pixels differ', () => {
    const [point] = PLAN_POINTS;
    const neighbour = { ...offsetPosition(point, { eastM: 0.01, northM: 0 }), x: 1030, y: 980 };
    const points = [...PLAN_POINTS, neighbour];

    expect(getMaxErrorPx(fitCalibration(points), points)).toBeLessThan(0.001);
  });

  test("matches a point without noise that lies within a neighbour's noise radius", () => {
    const lineOffsets = [-200, -100, 0, 100, 200].map((eastM) => ({ eastM, northM: 0 }));
    const offsets = [...lineOffsets, { eastM: 0, northM: 5 }];
    const exactPoints = createControlPoints(drawToScale, offsets, { lat: 0, lon: 0 });
    const points = displacePixel(exactPoints, 2, { x: 100, y: 0 });

    expect(getMaxErrorPx(fitCalibration(points), points)).toBeLessThan(0.001);
  });

  test('ignores an exactly repeated point', () => {
    const { solution } = fitCalibration([...PERSPECTIVE_POINTS, PERSPECTIVE_POINTS[4]]);

    expect(solution).toEqual(fitCalibration(PERSPECTIVE_POINTS).solution);
  });

  test('accepts 500 points', () => {
    const points = createControlPoints(drawToScale, listSiteOffsets(500));

    expect(getMaxErrorPx(fitCalibration(points), points)).toBeLessThan(0.001);
  });

  test('fits a set so large that its model is estimated from a subset', () => {
    const points = createControlPoints(drawInPerspective, listSiteOffsets(201));

    expect(getMeanCheckErrorPx(fitCalibration(points), drawInPerspective)).toBeLessThan(1);
  });
});

describe('fitCalibration errors', () => {
  const [first, second, third, fourth] = PLAN_POINTS;
  const lineOffsets = [0, 50, 120, 300].map((eastM) => ({ eastM, northM: eastM / 2 }));
  const withFourth = (fields) => [first, second, third, { ...fourth, ...fields }];

  test.each([
    ['no array', undefined, 'too_few_points', 'At least 3 control points are required, got 0'],
    ['2 points', [first, second], 'too_few_points', 'got 2'],
    ['501 points', Array(501).fill(first), 'too_many_points', 'At most 500'],
    ['2 distinct points', [first, second, first], 'coincident_points', 'coincident'],
    [
      'collinear positions',
      createControlPoints(drawInPerspective, lineOffsets),
      'collinear_points',
      'positions (lat, lon) are collinear',
    ],
    [
      'collinear pixels',
      PLAN_POINTS.map((point) => ({ ...point, y: point.x })),
      'collinear_points',
      'pixels (x, y) are collinear',
    ],
    ['NaN', withFourth({ x: NaN }), 'non_finite_value', 'Control point 4: x NaN'],
    ['infinity', withFourth({ lon: Infinity }), 'non_finite_value', 'lon Infinity'],
    ['a missing field', withFourth({ lat: undefined }), 'non_finite_value', 'lat undefined'],
    ['a string', withFourth({ lat: '47.1' }), 'non_finite_value', 'lat "47.1"'],
    ['a null point', [first, second, null], 'non_finite_value', 'Control point 3'],
    ['latitude 91', withFourth({ lat: 91 }), 'value_out_of_range', 'lat 91 is out of range'],
    ['longitude -181', withFourth({ lon: -181 }), 'value_out_of_range', 'lon -181'],
  ])('names the cause for %s', (_name, points, code, message) => {
    expect(() => fitCalibration(points)).toThrow(
      expect.objectContaining({ code, message: expect.stringContaining(message) }),
    );
  });

  test('names both points that give one position two pixels', () => {
    expect(() => fitCalibration(withFourth({ lat: second.lat, lon: second.lon }))).toThrow(
      expect.objectContaining({ code: 'conflicting_points', pointIndexes: [1, 3] }),
    );
  });

  test('refuses four corners of which two are exchanged, whose affine fit is singular', () => {
    const points = exchangePixels(createControlPoints(drawToScale, CORNER_OFFSETS), 0, 1);

    expect(() => fitCalibration(points)).toThrow(expect.objectContaining({ code: 'singular_fit' }));
  });
});

describe('projectPosition', () => {
  const calibration = fitCalibration(PERSPECTIVE_POINTS);

  test('puts the antipode off the image', () => {
    const { lat, lon } = calibration.solution.origin;

    const point = calibration.projectPosition({ lat: -lat, lon: lon - 180 });

    expect(Math.hypot(point.x, point.y)).toBeGreaterThan(1e7);
  });

  test('leaves the image without returning, along a walk away from the site', () => {
    const areOnImage = Array.from({ length: 200 }, (_, step) => {
      const position = offsetPosition(SITE_ORIGIN, { eastM: 0, northM: 10 * step });
      return isPointOnImage(calibration.projectPosition(position), SITE_IMAGE_SIZE);
    });

    expect(areOnImage.lastIndexOf(true)).toBe(areOnImage.indexOf(false) - 1);
  });

  test('throws instead of returning NaN', () => {
    expect(() => calibration.projectPosition({ lat: NaN, lon: 8 })).toThrow('lat NaN');
  });

  test('refuses a latitude beyond the pole', () => {
    expect(() => calibration.projectPosition({ lat: 133, lon: 8 })).toThrow('out of range');
  });
});

describe('unprojectPoint', () => {
  const foldedPoints = exchangePixels(PERSPECTIVE_POINTS, 0, 5);
  const calibration = fitCalibration(foldedPoints);

  test('inverts every pixel of a transform that folds', () => {
    const roundTrips = listGridPoints(SITE_IMAGE_SIZE, 20).map((point) => ({
      ...point,
      ...calibration.unprojectPoint(point),
    }));

    expect(getMaxErrorPx(calibration, roundTrips)).toBeLessThan(0.5);
  });

  test("returns a control point's own position inside a fold", () => {
    const [point] = foldedPoints;

    expect(getDistanceM(calibration.unprojectPoint(point), point)).toBeLessThan(0.001);
  });

  test('throws instead of returning NaN', () => {
    expect(() => calibration.unprojectPoint({ x: 1 })).toThrow('y undefined');
  });
});

describe('loadCalibration', () => {
  test('refuses a solution in an unknown format', () => {
    const solution = { ...fitCalibration(PLAN_POINTS).solution, formatVersion: 2 };

    expect(() => loadCalibration(solution)).toThrow('formatVersion is 2, expected 1');
  });

  // Installed maps hold solutions in this format, so its meaning must never change.
  test('evaluates a stored version 1 solution', () => {
    const zero = { x: 0, y: 0 };
    const calibration = loadCalibration({
      formatVersion: 1,
      origin: SITE_ORIGIN,
      affine: { center: { x: 500, y: 400 }, east: { x: 2, y: 0 }, north: { x: 0, y: -2 } },
      correction: {
        frame: { center: zero, east: { x: 0.1, y: 0 }, north: { x: 0, y: -0.1 } },
        exponent: 1.5,
        crossAxisWeight: 1 / 16,
        trend: { center: { x: 1, y: 2 }, east: zero, north: zero },
        nodes: [
          { point: zero, site: zero, weight: { x: 3, y: 5 }, noise: { x: 4, y: 8 }, radius: 16 },
        ],
        fadeStartM: 30,
        fadeEndM: 50,
      },
    });

    const point = calibration.projectPosition(
      offsetPosition(SITE_ORIGIN, { eastM: 40, northM: 0 }),
    );

    // affine + fade × (trend + weight × r^1.5 + noise × (1 - 4 / 16)), with r = 4 for x and 1 for y
    expect(point.x).toBeCloseTo(580 + 0.5 * (1 + 3 * 8 + 3));
    expect(point.y).toBeCloseTo(400 + 0.5 * (2 + 5 * 1 + 6));
  });
});
