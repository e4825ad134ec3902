/** The transform between GPS positions and the pixels of a floor image: see docs/calibration.md. */
import { applyAffine, applyInverseAffine, fitAffine, getResiduals } from './fitting/affine.js';
import { CalibrationError } from './fitting/CalibrationError.js';
import { prepareSamples } from './fitting/controlPoints.js';
import {
  evaluateCorrection,
  fitCorrection,
  listNodeOffsets,
  removeNoise,
} from './fitting/correction.js';
import { invertTransform, listDiscOffsets } from './fitting/inverse.js';
import { createLocalPlane } from './localPlane.js';

export { CalibrationError };
export { MAX_POINT_COUNT, MIN_POINT_COUNT } from './fitting/controlPoints.js';

/**
 * @typedef {import('./localPlane.js').Position} Position
 * @typedef {import('./points.js').Point} Point
 *
 * @typedef {object} Solution Plain JSON, stored in map packages.
 * @property {number} formatVersion
 * @property {Position} origin The origin of the local plane.
 * @property {import('./fitting/affine.js').Affine} affine
 * @property {import('./fitting/correction.js').Correction | null} correction
 *
 * @typedef {object} Calibration
 * @property {(position: Position) => Point} projectPosition
 * @property {(point: Point) => Position} unprojectPoint
 * @property {Solution} solution
 */

/** The largest distance between a control point's pixel and the projection of its position. */
export const CONTROL_POINT_TOLERANCE_PX = 3;

const SOLUTION_FORMAT_VERSION = 1;

function assertFinite(name, value) {
  if (!Number.isFinite(value)) {
    throw new CalibrationError('non_finite_value', `${name} ${value} is not a finite number`);
  }
}

/**
 * Returns the calibration that `solution` describes, without fitting.
 *
 * @param {Solution} solution
 * @returns {Calibration}
 * @throws {CalibrationError}
 */
export function loadCalibration(solution) {
  if (solution?.formatVersion !== SOLUTION_FORMAT_VERSION) {
    throw new CalibrationError(
      'unsupported_solution',
      `Solution formatVersion is ${solution?.formatVersion}, expected ${SOLUTION_FORMAT_VERSION}`,
    );
  }
  const { origin, affine, correction } = solution;
  const plane = createLocalPlane(origin);

  function projectOffset(offset) {
    const point = applyAffine(affine, offset);
    if (!correction) {
      return point;
    }
    const displacement = evaluateCorrection(correction, offset);
    return { x: point.x + displacement.x, y: point.y + displacement.y };
  }

  function projectPosition(position) {
    assertFinite('lat', position.lat);
    assertFinite('lon', position.lon);
    if (Math.abs(position.lat) > 90) {
      throw new CalibrationError('value_out_of_range', `lat ${position.lat} is out of range`);
    }
    return projectOffset(plane.getOffset(position));
  }

  function unprojectPoint(point) {
    assertFinite('x', point.x);
    assertFinite('y', point.y);
    const affineOffset = applyInverseAffine(affine, point);
    if (!correction) {
      return plane.getPosition(affineOffset);
    }
    // Where the transform folds, a pixel has several positions: prefer the nearest control point's.
    const [nearestOffset, ...otherOffsets] = listNodeOffsets(correction, point);
    const discOffsets = listDiscOffsets(correction.fadeEndM);
    const initialOffsets = [nearestOffset, affineOffset, ...otherOffsets, ...discOffsets];
    return plane.getPosition(invertTransform(projectOffset, point, initialOffsets));
  }

  return { solution, projectPosition, unprojectPoint };
}

/**
 * Fits the least-squares affine transform to `controlPoints`, and adds a correction if it misses
 * one of them by more than CONTROL_POINT_TOLERANCE_PX.
 *
 * @param {import('./fitting/controlPoints.js').ControlPoint[]} controlPoints
 * @returns {Calibration}
 * @throws {CalibrationError}
 */
export function fitCalibration(controlPoints) {
  const { origin, samples } = prepareSamples(controlPoints);
  const affine = fitAffine(samples);
  const isAffineSufficient = getResiduals(affine, samples).every(
    ({ x, y }) => Math.hypot(x, y) <= CONTROL_POINT_TOLERANCE_PX,
  );
  const correction = isAffineSufficient ? null : fitCorrection(samples, affine);
  return loadCalibration({ formatVersion: SOLUTION_FORMAT_VERSION, origin, affine, correction });
}

/**
 * Returns the affine part of `calibration` alone.
 *
 * @param {Calibration} calibration
 * @returns {Calibration}
 */
export function getAffineCalibration({ solution }) {
  return loadCalibration({ ...solution, correction: null });
}

/**
 * Returns `calibration` without the local adjustments that match each control point exactly. Those
 * follow the points' noise, not the drawing, so scale and direction are measured without them.
 *
 * @param {Calibration} calibration
 * @returns {Calibration}
 */
export function getSmoothCalibration({ solution }) {
  const correction = solution.correction && removeNoise(solution.correction);
  return loadCalibration({ ...solution, correction });
}
