import { fitAffine, getResiduals } from './fitting/affine.js';
import { prepareSamples } from './fitting/controlPoints.js';
import { getDistancePx, getExtentPx } from './points.js';
import { findMinimum } from './statistics.js';

// Four points fit well in several orders. In a large set, `findOutliers` names both points.
const MIN_POINT_COUNT = 5;
const MAX_POINT_COUNT = 12;
const MIN_RESIDUAL_RATIO = 3;
const MIN_DISTANCE_RATIO = 0.12;

function getResidualNorm(samples) {
  return Math.hypot(...getResiduals(fitAffine(samples), samples).flatMap(({ x, y }) => [x, y]));
}

function exchangeSamplePixels(samples, [sampleA, sampleB]) {
  return [
    { ...sampleA, x: sampleB.x, y: sampleB.y },
    { ...sampleB, x: sampleA.x, y: sampleA.y },
    ...samples.filter((sample) => sample !== sampleA && sample !== sampleB),
  ];
}

/**
 * Finds two distant control points that fit the others far better with their pixels exchanged. In a
 * small set they are no outliers, because too few correct points remain to contradict them.
 *
 * @param {import('./fitting/controlPoints.js').ControlPoint[]} controlPoints
 * @returns {number[]} Their two indexes, or none.
 */
export function findExchangedPoints(controlPoints) {
  const { samples } = prepareSamples(controlPoints);
  if (samples.length < MIN_POINT_COUNT || samples.length > MAX_POINT_COUNT) return [];

  const pairs = samples.flatMap((sample, index) =>
    samples.slice(index + 1).map((otherSample) => [sample, otherSample]),
  );
  const getExchangedNorm = (pair) => getResidualNorm(exchangeSamplePixels(samples, pair));
  const bestPair = findMinimum(pairs, getExchangedNorm);
  const isExchanged =
    getResidualNorm(samples) > MIN_RESIDUAL_RATIO * getExchangedNorm(bestPair) &&
    getDistancePx(...bestPair) > MIN_DISTANCE_RATIO * getExtentPx(samples);
  return isExchanged ? bestPair.map(({ indexes }) => indexes[0]) : [];
}
