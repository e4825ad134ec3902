/** Checks of control points and their fit, for the map builder. The app does not load them. */
import { CalibrationError, fitCalibration, getAffineCalibration } from './calibration.js';
import { getConvexHull } from './convexHull.js';
import { getDistanceM } from './distance.js';
import { getDeterminant } from './fitting/affine.js';
import { prepareSamples } from './fitting/controlPoints.js';
import { findOutlierSamples } from './fitting/outliers.js';
import { isPointOnImage, listGridPoints } from './imageBounds.js';
import { getLocalAxes } from './localScale.js';
import { getDistancePx } from './points.js';
import { getPolygonArea } from './polygons.js';

/**
 * @typedef {import('./calibration.js').Calibration} Calibration
 * @typedef {import('./fitting/controlPoints.js').ControlPoint} ControlPoint
 * @typedef {import('./points.js').Point} Point
 * @typedef {{ widthPx: number, heightPx: number }} ImageSize
 *
 * @typedef {object} HeldOutError The error at a control point of a fit that did not include it.
 * @property {Point} predictedPoint
 * @property {number} errorPx
 * @property {number} errorM
 * @property {number} affineErrorPx
 * @property {number} affineErrorM
 *
 * @typedef {object} Outlier
 * @property {number} index
 * @property {import('./fitting/outliers.js').Severity} severity
 * @property {Point} predictedPoint Where a fit without the outliers puts its position.
 * @property {number} errorPx
 */

const MAX_LEAVE_ONE_OUT_COUNT = 60;
const LARGE_SET_GROUP_COUNT = 10;
const FOLD_SAMPLES_PER_SIDE = 64;

function tryFitCalibration(controlPoints) {
  try {
    return fitCalibration(controlPoints);
  } catch (error) {
    if (error instanceof CalibrationError) {
      return null;
    }
    throw error;
  }
}

function measureError(calibration, controlPoint) {
  const affineCalibration = getAffineCalibration(calibration);
  const predictedPoint = calibration.projectPosition(controlPoint);
  return {
    predictedPoint,
    errorPx: getDistancePx(predictedPoint, controlPoint),
    errorM: getDistanceM(calibration.unprojectPoint(controlPoint), controlPoint),
    affineErrorPx: getDistancePx(affineCalibration.projectPosition(controlPoint), controlPoint),
    affineErrorM: getDistanceM(affineCalibration.unprojectPoint(controlPoint), controlPoint),
  };
}

/**
 * Deals the distinct control points into `groupCount` groups, and measures each group against a
 * complete fit to the other groups.
 *
 * @param {ControlPoint[]} controlPoints
 * @param {number} groupCount
 * @returns {Array<HeldOutError | null>} In input order; null where the other groups have no fit.
 */
export function getHeldOutErrors(controlPoints, groupCount) {
  const { samples } = prepareSamples(controlPoints);
  const errors = controlPoints.map(() => null);
  for (let groupIndex = 0; groupIndex < Math.min(groupCount, samples.length); groupIndex += 1) {
    const heldOutIndexes = samples
      .filter((_, sampleIndex) => sampleIndex % groupCount === groupIndex)
      .flatMap(({ indexes }) => indexes);
    const calibration = tryFitCalibration(
      controlPoints.filter((_, index) => !heldOutIndexes.includes(index)),
    );
    for (const index of heldOutIndexes) {
      errors[index] = calibration && measureError(calibration, controlPoints[index]);
    }
  }
  return errors;
}

/**
 * Measures each control point against a fit without it. One fit per point takes time in the fourth
 * power of the point count, so a large set holds out a tenth of its points at a time, which
 * overstates the error slightly.
 *
 * @param {ControlPoint[]} controlPoints
 * @returns {Array<HeldOutError | null> | null} null if no error can be estimated, as with 3 points.
 */
export function getLeaveOneOutErrors(controlPoints) {
  const pointCount = controlPoints.length;
  const groupCount = pointCount > MAX_LEAVE_ONE_OUT_COUNT ? LARGE_SET_GROUP_COUNT : pointCount;
  const errors = getHeldOutErrors(controlPoints, groupCount);
  return errors.some(Boolean) ? errors : null;
}

/**
 * Finds the control points that the others contradict, except those with `isChecked`.
 *
 * @param {Array<ControlPoint & { isChecked?: boolean }>} controlPoints
 * @returns {Outlier[]} In input order.
 */
export function findOutliers(controlPoints) {
  const severitiesByIndex = new Map(
    findOutlierSamples(prepareSamples(controlPoints).samples).flatMap(({ sample, severity }) =>
      sample.indexes.map((index) => [index, severity]),
    ),
  );
  if (severitiesByIndex.size === 0) {
    return [];
  }
  const inliers = controlPoints.filter((_, index) => !severitiesByIndex.has(index));
  const calibration = fitCalibration(inliers);
  return controlPoints.flatMap((point, index) => {
    const severity = severitiesByIndex.get(index);
    if (!severity || point.isChecked) {
      return [];
    }
    const predictedPoint = calibration.projectPosition(point);
    return [{ index, severity, predictedPoint, errorPx: getDistancePx(predictedPoint, point) }];
  });
}

/**
 * Returns whether the fit shows the ground as seen from below.
 *
 * @param {Calibration} calibration
 */
export function isMirrored(calibration) {
  return getDeterminant(calibration.solution.affine) > 0;
}

/**
 * Samples the image, and returns the pixels at which the transform's local orientation is the
 * opposite of its overall one. A marker there moves against the walking direction.
 *
 * @param {Calibration} calibration
 * @param {ImageSize} imageSize
 * @returns {Point[]}
 */
export function findFoldedPoints(calibration, imageSize) {
  const affineDeterminant = getDeterminant(calibration.solution.affine);
  return listGridPoints(imageSize, FOLD_SAMPLES_PER_SIDE)
    .map(getAffineCalibration(calibration).unprojectPoint)
    .filter(
      (position) => getDeterminant(getLocalAxes(calibration, position)) * affineDeterminant < 0,
    )
    .map(calibration.projectPosition)
    .filter((point) => isPointOnImage(point, imageSize));
}

/**
 * Returns the part of the image that the convex hull of `controlPoints` covers.
 *
 * @param {Point[]} controlPoints
 * @param {ImageSize} imageSize
 */
export function getCoverageRatio(controlPoints, { widthPx, heightPx }) {
  return getPolygonArea(getConvexHull(controlPoints)) / (widthPx * heightPx);
}
