import { CalibrationError, fitCalibration, loadCalibration } from './calibration.js';
import { getConvexHull } from './convexHull.js';
import { getDistanceM, offsetPosition } from './distance.js';
import { getDeterminant } from './fitting/affine.js';
import { prepareSamples } from './fitting/controlPoints.js';
import { listGridPoints } from './imageBounds.js';
import { getCrossProduct, getDistancePx } from './points.js';
import { getPolygonArea } from './polygons.js';
import { findMinimum, getMedian } from './statistics.js';

function getHeldOutError(controlPoints, indexes) {
  const point = controlPoints[indexes[0]];
  let calibration;
  try {
    calibration = fitCalibration(controlPoints.filter((_, index) => !indexes.includes(index)));
  } catch (error) {
    if (error instanceof CalibrationError) {
      return null;
    }
    throw error;
  }
  const affineCalibration = loadCalibration({ ...calibration.solution, correction: null });
  const predictedPoint = calibration.projectPosition(point);
  return {
    predictedPoint,
    errorPx: getDistancePx(predictedPoint, point),
    errorM: getDistanceM(calibration.unprojectPoint(point), point),
    affineErrorPx: getDistancePx(affineCalibration.projectPosition(point), point),
    affineErrorM: getDistanceM(affineCalibration.unprojectPoint(point), point),
  };
}

export function getLeaveOneOutErrors(controlPoints) {
  const errors = controlPoints.map(() => null);
  for (const { indexes } of prepareSamples(controlPoints).samples) {
    const error = getHeldOutError(controlPoints, indexes);
    indexes.forEach((index) => {
      errors[index] = error;
    });
  }
  return errors.some(Boolean) ? errors : null;
}

export function findOutliers(controlPoints) {
  const errors = getLeaveOneOutErrors(controlPoints);
  if (!errors || controlPoints.length < 6) {
    return [];
  }
  const candidates = errors
    .map((error, index) => ({ ...error, index }))
    .filter(({ index }) => errors[index] && !controlPoints[index].isChecked);
  const worst = findMinimum(candidates, ({ errorPx }) => -errorPx);
  if (!worst) {
    return [];
  }
  const { index, errorPx, predictedPoint } = worst;
  const otherPoints = controlPoints.filter((_, otherIndex) => otherIndex !== index);
  const otherErrors = (getLeaveOneOutErrors(otherPoints) ?? []).filter(Boolean);
  const medianErrorPx = getMedian(otherErrors.map((error) => error.errorPx));
  const extentPx = Math.max(...otherPoints.map((point) => getDistancePx(point, otherPoints[0])));
  if (errorPx > 0.15 * extentPx && errorPx > 10 * medianErrorPx) {
    return [{ index, severity: 'error', errorPx, predictedPoint }];
  }
  if (errorPx > 0.05 * extentPx && errorPx > 12 * medianErrorPx) {
    return [{ index, severity: 'warning', errorPx, predictedPoint }];
  }
  return [];
}

export function isMirrored(calibration) {
  return getDeterminant(calibration.solution.affine) > 0;
}

export function findFoldedPoints(calibration, imageSize) {
  const affineCalibration = loadCalibration({ ...calibration.solution, correction: null });
  return listGridPoints(imageSize, 64)
    .map(affineCalibration.unprojectPoint)
    .filter((position) => {
      const [center, east, north] = [
        position,
        offsetPosition(position, { eastM: 5, northM: 0 }),
        offsetPosition(position, { eastM: 0, northM: 5 }),
      ].map(calibration.projectPosition);
      return getCrossProduct(center, east, north) > 0 !== isMirrored(calibration);
    })
    .map(calibration.projectPosition);
}

export function getCoverageRatio(controlPoints, { widthPx, heightPx }) {
  return getPolygonArea(getConvexHull(controlPoints)) / (widthPx * heightPx);
}
