import { exchangePixels } from '../../../testing/controlPoints.js';
import {
  createControlPoint,
  createControlPointGrid,
  IMAGE_SIZE,
} from '../../../testing/mapSources.js';
import { calibrateFloor } from '../calibrateFloor.js';
import { formatProblem } from '../problems.js';

const SCATTERED_POINTS = [
  createControlPoint(50, 40),
  createControlPoint(110, 210),
  createControlPoint(170, 105),
  createControlPoint(230, 270),
  createControlPoint(290, 170),
  createControlPoint(350, 65),
];

/** Calibrates `points` as if point `index` were on line `index + 2` of points.csv. */
function calibratePoints(points, overrides) {
  const fileName = 'points.csv';
  return calibrateFloor({
    id: 'ground',
    ...IMAGE_SIZE,
    controlPoints: points.map((point, index) => ({
      ...point,
      location: { fileName, lines: [index + 2] },
    })),
    controlPointsLocation: { fileName },
    ...overrides,
  });
}

function createGridWith(changesByIndex) {
  return createControlPointGrid().map((point, index) => ({ ...point, ...changesByIndex[index] }));
}

function getWarnings(points) {
  return calibratePoints(points).warnings.map(formatProblem);
}

describe('errors', () => {
  test('names the line of a point outside the image', () => {
    expect(() => calibratePoints(createGridWith({ 3: { x: 401 } }))).toThrow(
      'points.csv, line 5: pixel (401, 20) is outside the image (400 × 300 px)',
    );
  });

  test('names both lines that give one position two pixels', () => {
    const points = createControlPointGrid();

    expect(() => calibratePoints([...points, { ...points[4], x: 99 }])).toThrow(
      /^points\.csv, lines 6 and 14: .*two different pixels/,
    );
  });

  test('names the file if no single point is the cause', () => {
    const collinearPoints = createControlPointGrid().slice(0, 4);

    expect(() => calibratePoints(collinearPoints)).toThrow(/^points\.csv: .*collinear/);
  });

  test.each([
    ['latitude and longitude swapped', (point) => ({ ...point, lat: point.lon, lon: point.lat })],
    ['y measured upward', (point) => ({ ...point, y: IMAGE_SIZE.heightPx - point.y })],
  ])('refuses %s as a mirrored fit', (_description, changePoint) => {
    expect(() => calibratePoints(createControlPointGrid().map(changePoint))).toThrow(
      'points.csv: the control points describe a mirrored image',
    );
  });

  test('names a minus sign that every longitude lacks as a cause of mirroring', () => {
    const points = createControlPointGrid().map((point) => ({ ...point, lon: -point.lon }));

    expect(() => calibratePoints(points)).toThrow('minus sign');
  });

  test('refuses pixels that are fractions of the image size', () => {
    const points = createControlPointGrid().map((point) => ({
      ...point,
      x: point.x / IMAGE_SIZE.widthPx,
      y: point.y / IMAGE_SIZE.heightPx,
    }));

    expect(() => calibratePoints(points)).toThrow('not fractions of the image size');
  });

  test('refuses metres that are small enough to be degrees', () => {
    const points = [
      { x: 0, y: 300, lat: 0, lon: 0 },
      { x: 400, y: 300, lat: 0, lon: 40 },
      { x: 0, y: 0, lat: 30, lon: 0 },
    ];

    expect(() => calibratePoints(points)).toThrow('metres where degrees belong');
  });

  test.each([
    ['a mistyped decimal', ({ lat }) => ({ lat: lat + 0.002 })],
    ['a mistyped first digit', ({ lat }) => ({ lat: lat - 10 })],
    ['a lost minus sign', ({ lon }) => ({ lon: -lon })],
  ])('names the line with %s', (_description, getChange) => {
    const points = createGridWith({ 5: getChange(createControlPointGrid()[5]) });

    expect(() => calibratePoints(points)).toThrow(/^points\.csv, line 7: outlier[^\n]*$/);
  });

  test('names the line with a mistyped degree among only 4 points', () => {
    const points = createGridWith({ 5: { lat: 52.5 } }).slice(2, 6);

    expect(() => calibratePoints(points)).toThrow(/^points\.csv, line 5: outlier: .* 111 km from/);
  });

  test('refuses a floor without points', () => {
    expect(() => calibratePoints([])).toThrow('points.csv: At least 3 control points are required');
  });

  test('names both lines of two exchanged rows', () => {
    const points = createGridWith({ 1: { x: 260, y: 280 }, 10: { x: 140, y: 20 } });

    expect(() => calibratePoints(points)).toThrow('points.csv, lines 3 and 12: outliers');
  });

  test.each([5, 6])('names two exchanged rows among only %i points', (pointCount) => {
    const points = exchangePixels(SCATTERED_POINTS.slice(0, pointCount), 1, 2);

    expect(() => calibratePoints(points)).toThrow(/^points\.csv, lines 3 and 4: .*exchanged/);
  });

  test('accepts two seemingly exchanged rows that are marked as checked', () => {
    const points = exchangePixels(SCATTERED_POINTS, 1, 2).map((point, index) => ({
      ...point,
      isChecked: [1, 2].includes(index),
    }));

    expect(calibratePoints(points).controlPoints).toHaveLength(6);
  });

  test('tells how to mark an outlier as checked', () => {
    expect(() => calibratePoints(createGridWith({ 5: { x: 320 } }))).toThrow(
      'add "checkedPoints": [[320, 150]] to floor "ground"',
    );
  });

  test('follows an outlier that is marked as checked', () => {
    const points = createGridWith({ 5: { x: 320, isChecked: true } });

    const { calibration } = calibratePoints(points);

    expect(Math.abs(calibration.projectPosition(points[5]).x - 320)).toBeLessThanOrEqual(3);
  });
});

describe('warnings', () => {
  test('has none for exact points that span the image', () => {
    expect(getWarnings(createControlPointGrid())).toEqual([]);
  });

  test('reports points that cover little of the image', () => {
    const points = createControlPointGrid().map(({ x, y }) => createControlPoint(x / 4, y / 4));

    expect(getWarnings(points)).toEqual([expect.stringContaining('cover only 5% of the image')]);
  });

  test('reports a mistake among 4 points, which are too few to name it', () => {
    const points = SCATTERED_POINTS.slice(0, 4).with(2, { ...SCATTERED_POINTS[2], x: 320 });

    expect(getWarnings(points)).toContainEqual(expect.stringContaining('control points disagree'));
  });

  test('reports a fold', () => {
    expect(getWarnings(createGridWith({ 5: { x: 320, isChecked: true } }))).toContainEqual(
      expect.stringContaining('the transform folds'),
    );
  });
});

describe('expected error', () => {
  test('is below that of the affine fit on a distorted map', () => {
    const points = createControlPointGrid().map((point) => ({
      ...point,
      x: point.x / 2 + point.x ** 2 / 800,
    }));

    const { expectedError } = calibratePoints(points);

    expect(expectedError.errorPx).toBeLessThan(expectedError.affineErrorPx);
  });

  test('is null with 3 points', () => {
    const points = createControlPointGrid().slice(2, 5);

    expect(calibratePoints(points).expectedError).toBeNull();
  });

  test('is null for a world file, whose points all come from one transform', () => {
    const floor = calibratePoints(createControlPointGrid(), { isWorldFile: true });

    expect(floor.expectedError).toBeNull();
  });
});
