import { CalibrationError, fitCalibration } from '../../geo/calibration.js';
import {
  findFoldedPoints,
  findOutliers,
  getCoverageRatio,
  getLeaveOneOutErrors,
} from '../../geo/calibrationDiagnostics.js';
import { getMean } from '../../geo/statistics.js';
import {
  checkCoverage,
  checkDistantPositions,
  checkExchangedPoints,
  checkExpectedError,
  checkFolds,
  checkGroundExtent,
  checkOrientation,
  checkPixelExtent,
  checkPointsInImage,
  describeOutlier,
} from './calibrationChecks.js';
import { assertNoProblems, createBuildError, mergeLocations } from './problems.js';

/**
 * @typedef {{ errorPx: number, errorM: number, affineErrorPx: number, affineErrorM: number }} PlacementError
 * @typedef {import('../../geo/points.js').Point} Point
 *
 * @typedef {object} FloorDiagnostics
 * @property {import('../../geo/calibration.js').Calibration} calibration
 * @property {Array<(PlacementError & { predictedPoint: Point }) | null>} pointErrors The
 *   leave-one-out error of each control point; empty where none can be estimated.
 * @property {PlacementError | null} expectedError The mean of `pointErrors`.
 * @property {number[]} outlierIndexes
 * @property {number} coverageRatio
 * @property {Point[]} foldedPoints
 * @property {import('./problems.js').Problem[]} warnings
 *
 * @typedef {import('./source/readMapSource.js').SourceFloor & FloorDiagnostics} CalibratedFloor
 */

function fitFloor({ controlPoints, controlPointsLocation }) {
  try {
    return fitCalibration(controlPoints);
  } catch (error) {
    if (!(error instanceof CalibrationError)) throw error;
    const locations = error.pointIndexes.map((index) => controlPoints[index].location);
    const location = locations.length > 0 ? mergeLocations(locations) : controlPointsLocation;
    throw createBuildError(location, error.message);
  }
}

function getExpectedError(pointErrors) {
  const knownErrors = pointErrors.filter(Boolean);
  if (knownErrors.length === 0) return null;
  const getMeanOf = (key) => getMean(knownErrors.map((error) => error[key]));
  return {
    errorPx: getMeanOf('errorPx'),
    errorM: getMeanOf('errorM'),
    affineErrorPx: getMeanOf('affineErrorPx'),
    affineErrorM: getMeanOf('affineErrorM'),
  };
}

/**
 * Fits a floor's transform, refuses it if the control points have a mistake, and estimates its error.
 *
 * @param {import('./source/readMapSource.js').SourceFloor} floor
 * @returns {CalibratedFloor}
 */
export function calibrateFloor(floor) {
  assertNoProblems(checkPointsInImage(floor));
  assertNoProblems(checkDistantPositions(floor));
  const calibration = fitFloor(floor);

  const outliers = findOutliers(floor.controlPoints);
  const describeOutliers = (severity) =>
    outliers
      .filter((outlier) => outlier.severity === severity)
      .map((outlier) => describeOutlier(floor, outlier));
  // The most specific cause comes first: one mistyped point can also stretch or mirror the fit.
  assertNoProblems(checkPixelExtent(floor));
  assertNoProblems(checkExchangedPoints(floor));
  assertNoProblems(describeOutliers('error'));
  assertNoProblems(checkGroundExtent(floor));
  assertNoProblems(checkOrientation(floor, calibration));

  const pointErrors = floor.isWorldFile ? [] : (getLeaveOneOutErrors(floor.controlPoints) ?? []);
  const expectedError = getExpectedError(pointErrors);
  const coverageRatio = getCoverageRatio(floor.controlPoints, floor);
  const foldedPoints = findFoldedPoints(calibration, floor);
  return {
    ...floor,
    calibration,
    pointErrors,
    expectedError,
    outlierIndexes: outliers.map(({ index }) => index),
    coverageRatio,
    foldedPoints,
    warnings: [
      ...describeOutliers('warning'),
      ...checkExpectedError(floor, expectedError),
      ...checkCoverage(floor, coverageRatio),
      ...checkFolds(floor, foldedPoints),
    ],
  };
}
