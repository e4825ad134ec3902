import { Matrix, SingularValueDecomposition } from 'ml-matrix';
import { createLocalPlane, getCenterPosition } from '../localPlane.js';
import { getDistancePx } from '../points.js';
import { applyAffine, fitAffine } from './affine.js';
import { CalibrationError } from './CalibrationError.js';

/**
 * @typedef {import('../points.js').Point & import('../localPlane.js').Position} ControlPoint
 * @typedef {import('../points.js').Point & import('../localPlane.js').Offset & { indexes: number[] }
 * } Sample A distinct control point in the local plane, with its indexes in the input.
 */

export const MIN_POINT_COUNT = 3;
export const MAX_POINT_COUNT = 500;

const MAX_ABSOLUTE_VALUES = { x: 1e7, y: 1e7, lat: 90, lon: 180 };
const SAME_POSITION_DISTANCE_M = 0.001;
const SAME_PIXEL_DISTANCE_PX = 0.001;
// Points count as collinear if their spread across a line is below this ratio of that along it.
const MIN_SPREAD_RATIO = 0.002;

function validateValues(controlPoint, index) {
  for (const [field, maxValue] of Object.entries(MAX_ABSOLUTE_VALUES)) {
    const value = controlPoint?.[field];
    const valueText = typeof value === 'string' ? `"${value}"` : value;
    const subject = `Control point ${index + 1}: ${field} ${valueText}`;
    if (!Number.isFinite(value)) {
      throw new CalibrationError('non_finite_value', `${subject} is not a finite number`, [index]);
    }
    if (Math.abs(value) > maxValue) {
      const message = `${subject} is out of range (-${maxValue} to ${maxValue})`;
      throw new CalibrationError('value_out_of_range', message, [index]);
    }
  }
}

function isSamePosition(offsetA, offsetB) {
  const distanceM = Math.hypot(offsetA.eastM - offsetB.eastM, offsetA.northM - offsetB.northM);
  return distanceM < SAME_POSITION_DISTANCE_M;
}

/** Returns the input indexes of each distinct control point. */
function groupRepeatedPoints(controlPoints) {
  const offsets = controlPoints.map(createLocalPlane(controlPoints[0]).getOffset);
  const indexGroups = [];
  controlPoints.forEach((point, index) => {
    const indexes = indexGroups.find((group) => isSamePosition(offsets[group[0]], offsets[index]));
    if (!indexes) {
      indexGroups.push([index]);
      return;
    }
    const firstPoint = controlPoints[indexes[0]];
    if (getDistancePx(firstPoint, point) >= SAME_PIXEL_DISTANCE_PX) {
      throw new CalibrationError(
        'conflicting_points',
        `Control points ${indexes[0] + 1} and ${index + 1} give the same position ` +
          `(${point.lat}, ${point.lon}) two different pixels: ` +
          `(${firstPoint.x}, ${firstPoint.y}) and (${point.x}, ${point.y})`,
        [indexes[0], index],
      );
    }
    indexes.push(index);
  });
  return indexGroups;
}

/** Returns whether the coordinate pairs in `rows` lie on one line, or are all equal. */
function areCollinear(rows) {
  const [majorSpread, minorSpread] = new SingularValueDecomposition(
    new Matrix(rows).center('column'),
  ).diagonal;
  return minorSpread <= MIN_SPREAD_RATIO * majorSpread;
}

function arePixelsCollinear(points) {
  return areCollinear(points.map(({ x, y }) => [x, y]));
}

/**
 * Returns the reason why `samples` determine no invertible transform, or null if they do.
 *
 * @param {Sample[]} samples
 * @returns {CalibrationError | null}
 */
export function findDegeneracyError(samples) {
  if (samples.length < MIN_POINT_COUNT) {
    return new CalibrationError(
      'coincident_points',
      `Control points are coincident: at least ${MIN_POINT_COUNT} distinct points are required, ` +
        `got ${samples.length}`,
    );
  }
  if (areCollinear(samples.map(({ eastM, northM }) => [eastM, northM]))) {
    return new CalibrationError(
      'collinear_points',
      'Control point positions (lat, lon) are collinear: add a point away from their line',
    );
  }
  if (arePixelsCollinear(samples)) {
    return new CalibrationError(
      'collinear_points',
      'Control point pixels (x, y) are collinear or coincident: add a point away from their line',
    );
  }
  const affine = fitAffine(samples);
  if (arePixelsCollinear(samples.map((sample) => applyAffine(affine, sample)))) {
    return new CalibrationError(
      'singular_fit',
      'The affine fit is singular, and maps every position onto one line: ' +
        'look for exchanged or mistyped control points',
    );
  }
  return null;
}

function validateCount(pointCount) {
  if (pointCount < MIN_POINT_COUNT) {
    const message = `At least ${MIN_POINT_COUNT} control points are required, got ${pointCount}`;
    throw new CalibrationError('too_few_points', message);
  }
  if (pointCount > MAX_POINT_COUNT) {
    const message = `At most ${MAX_POINT_COUNT} control points are allowed, got ${pointCount}`;
    throw new CalibrationError('too_many_points', message);
  }
}

/**
 * Validates `controlPoints`, merges repeated ones and places them in the plane around their centre.
 *
 * @param {ControlPoint[]} controlPoints
 * @returns {{ origin: import('../localPlane.js').Position, samples: Sample[] }}
 * @throws {CalibrationError}
 */
export function prepareSamples(controlPoints) {
  validateCount(Array.isArray(controlPoints) ? controlPoints.length : 0);
  controlPoints.forEach(validateValues);

  const indexGroups = groupRepeatedPoints(controlPoints);
  const origin = getCenterPosition(indexGroups.map(([index]) => controlPoints[index]));
  const plane = createLocalPlane(origin);
  const samples = indexGroups.map((indexes) => {
    const point = controlPoints[indexes[0]];
    return { x: point.x, y: point.y, ...plane.getOffset(point), indexes };
  });
  const degeneracyError = findDegeneracyError(samples);
  if (degeneracyError) {
    throw degeneracyError;
  }
  return { origin, samples };
}
