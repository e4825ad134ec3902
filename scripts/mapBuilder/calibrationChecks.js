/** Checks of a floor's control points and transform. Each `check…` function returns Problem[]. */
import { isMirrored } from '../../geo/calibrationDiagnostics.js';
import { getDistanceM } from '../../geo/distance.js';
import { findExchangedPoints } from '../../geo/exchangedPoints.js';
import { getCenterPosition } from '../../geo/localPlane.js';
import { getDistancePx, getExtentPx } from '../../geo/points.js';
import { findMinimum, getMedian, getSum } from '../../geo/statistics.js';
import { formatDistance } from '../../utils/unitFormat.js';
import { mergeLocations } from './problems.js';
import {
  formatPercentage,
  formatPixels,
  formatPoint,
  formatPosition,
  formatSize,
} from './valueFormat.js';

// Real illustrations that compress their outskirts reach about half of this.
const MAX_DISTANCE_IN_DIAGONALS = 2.5;
const MAX_RADIUS_M = 1_000_000;
const MIN_EXTENT_PX = 2;
const MAX_EXPECTED_ERROR_RATIO = 0.15;
const MIN_COVERAGE_RATIO = 0.25;

function formatCheckedAdvice(floorId, points) {
  const pixels = points.map((point) => `[${formatPoint(point)}]`).join(', ');
  return `add "checkedPoints": [${pixels}] to floor "${floorId}" in map.json`;
}

function formatOutlierAdvice(floorId, point) {
  return (
    'Look for a mistyped digit, a wrong sign or two exchanged rows. If the point is correct, ' +
    formatCheckedAdvice(floorId, [point])
  );
}

export function checkPointsInImage(floor) {
  const { controlPoints, widthPx, heightPx } = floor;
  return controlPoints
    .filter(({ x, y }) => x < 0 || x > widthPx || y < 0 || y > heightPx)
    .map((point) => ({
      location: point.location,
      message:
        `pixel (${formatPoint(point)}) is outside the image (${formatSize(floor)}). ` +
        'Measure on this image file: x rightward and y downward from its top-left corner',
    }));
}

/**
 * Finds positions several image sizes away from the rest, as a mistyped degree gives. Unlike
 * `findOutliers`, it works with 4 points and needs no fit, to which such a set can look collinear.
 */
export function checkDistantPositions({ id, controlPoints, widthPx, heightPx }) {
  const centralPoint = findMinimum(controlPoints, (candidate) =>
    getSum(controlPoints.map((point) => getDistanceM(candidate, point))),
  );
  const metersPerPixel = getMedian(
    controlPoints
      .map((point) => getDistanceM(centralPoint, point) / getDistancePx(centralPoint, point))
      .filter((scale) => scale > 0),
  );
  const maxDistanceM = MAX_DISTANCE_IN_DIAGONALS * Math.hypot(widthPx, heightPx) * metersPerPixel;
  return controlPoints
    .filter((point) => !point.isChecked && getDistanceM(centralPoint, point) > maxDistanceM)
    .map((point) => ({
      location: point.location,
      message:
        `outlier: position ${formatPosition(point)} is ` +
        `${formatDistance(getDistanceM(centralPoint, point))} from the other points, which are ` +
        `around ${formatPosition(centralPoint)}. ${formatOutlierAdvice(id, point)}`,
    }));
}

export function checkExchangedPoints({ id, controlPoints }) {
  const points = findExchangedPoints(controlPoints).map((index) => controlPoints[index]);
  if (points.every((point) => point.isChecked)) return [];
  const message =
    'outliers: these two points agree with the others only if their positions are exchanged. ' +
    `If both are correct, ${formatCheckedAdvice(id, points)}`;
  return [{ location: mergeLocations(points.map(({ location }) => location)), message }];
}

export function checkPixelExtent({ controlPoints, controlPointsLocation }) {
  if (getExtentPx(controlPoints) >= MIN_EXTENT_PX) return [];
  const message =
    `all control points are within ${MIN_EXTENT_PX} px of each other; x and y must be pixels, ` +
    'not fractions of the image size or degrees';
  return [{ location: controlPointsLocation, message }];
}

export function checkGroundExtent({ controlPoints }) {
  const center = getCenterPosition(controlPoints);
  const farthestPoint = findMinimum(controlPoints, (point) => -getDistanceM(center, point));
  const radiusM = getDistanceM(center, farthestPoint);
  if (radiusM <= MAX_RADIUS_M) return [];
  const message =
    `position ${formatPosition(farthestPoint)} is ${formatDistance(radiusM)} from the centre of ` +
    `the control points; the limit is ${formatDistance(MAX_RADIUS_M)}. Look for a wrong sign, ` +
    'or for metres where degrees belong';
  return [{ location: farthestPoint.location, message }];
}

export function checkOrientation({ controlPoints, controlPointsLocation }, calibration) {
  if (!isMirrored(calibration)) return [];
  const message =
    'the control points describe a mirrored image. Either latitude and longitude are swapped ' +
    `(the map's centre would be at lat, lon = ${formatPosition(getCenterPosition(controlPoints))}), ` +
    'or the minus sign for west or south is missing, or y is measured upward instead of down ' +
    'from the top edge, or x and y are swapped, or points are mistyped or exchanged';
  return [{ location: controlPointsLocation, message }];
}

export function checkExpectedError({ controlPoints, controlPointsLocation }, expectedError) {
  const errorRatio = (expectedError?.errorPx ?? 0) / getExtentPx(controlPoints);
  if (errorRatio <= MAX_EXPECTED_ERROR_RATIO) return [];
  const message =
    `the control points disagree: the expected error is ${formatPercentage(errorRatio)} of ` +
    'their extent. Check each for a mistyped digit, and add more points';
  return [{ location: controlPointsLocation, message }];
}

export function checkCoverage({ controlPointsLocation }, coverageRatio) {
  if (coverageRatio >= MIN_COVERAGE_RATIO) return [];
  const message =
    `the control points cover only ${formatPercentage(coverageRatio)} of the image, and the ` +
    'error grows outside them. Add points near the edges of the venue';
  return [{ location: controlPointsLocation, message }];
}

export function checkFolds({ controlPoints }, foldedPoints) {
  if (foldedPoints.length === 0) return [];
  const [foldedPoint] = foldedPoints;
  const nearestPoint = findMinimum(controlPoints, (point) => getDistancePx(point, foldedPoint));
  const message =
    `the transform folds beside this point, at pixel (${formatPoint(foldedPoint)}): a marker ` +
    'there moves against the walking direction. Check the points around each fold that the report marks';
  return [{ location: nearestPoint.location, message }];
}

export function describeOutlier({ id, controlPoints }, { index, errorPx, predictedPoint }) {
  const point = controlPoints[index];
  const message =
    `outlier: the other points put position ${formatPosition(point)} at pixel ` +
    `(${formatPoint(predictedPoint)}), ${formatPixels(errorPx)} from (${formatPoint(point)}). ` +
    formatOutlierAdvice(id, point);
  return { location: point.location, message };
}
