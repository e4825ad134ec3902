import { getDistancePx } from '../points.js';
import { findMinimum } from '../statistics.js';
import { applyInverseAffine } from './affine.js';

/**
 * @typedef {import('../localPlane.js').Offset} Offset
 * @typedef {import('../points.js').Point} Point
 */

const TOLERANCE_PX = 0.001;
const MAX_ITERATION_COUNT = 40;
const MIN_STEP_FRACTION = 1 / 16;
const DIFFERENCE_STEP_M = 0.00001;
const DISC_OFFSET_COUNT = 32;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function getNewtonStep(transform, { offset, projectedPoint }, point) {
  const getSlope = (eastM, northM) => {
    const { x, y } = transform({ eastM: offset.eastM + eastM, northM: offset.northM + northM });
    return {
      x: (x - projectedPoint.x) / DIFFERENCE_STEP_M,
      y: (y - projectedPoint.y) / DIFFERENCE_STEP_M,
    };
  };
  const east = getSlope(DIFFERENCE_STEP_M, 0);
  const north = getSlope(0, DIFFERENCE_STEP_M);
  return applyInverseAffine({ center: projectedPoint, east, north }, point);
}

/**
 * Runs Newton's method, halving each step until it lowers the error. The shortest step is taken
 * even if it does not, which moves the search off the crease of a fold.
 */
function searchFromOffset(transform, point, initialOffset) {
  function evaluateOffset(offset) {
    const projectedPoint = transform(offset);
    return { offset, projectedPoint, errorPx: getDistancePx(projectedPoint, point) };
  }

  function takeStep(estimate, step, fraction) {
    const nextEstimate = evaluateOffset({
      eastM: estimate.offset.eastM + fraction * step.eastM,
      northM: estimate.offset.northM + fraction * step.northM,
    });
    return nextEstimate.errorPx < estimate.errorPx || fraction <= MIN_STEP_FRACTION
      ? nextEstimate
      : takeStep(estimate, step, fraction / 2);
  }

  let estimate = evaluateOffset(initialOffset);
  let bestEstimate = estimate;
  for (let count = 0; count < MAX_ITERATION_COUNT && estimate.errorPx > TOLERANCE_PX; count += 1) {
    estimate = takeStep(estimate, getNewtonStep(transform, estimate, point), 1);
    if (estimate.errorPx < bestEstimate.errorPx) {
      bestEstimate = estimate;
    }
  }
  return bestEstimate;
}

/**
 * Finds an offset that `transform` maps to `point`, searching from each of the `initialOffsets` in
 * turn until a search converges.
 *
 * @param {(offset: Offset) => Point} transform
 * @param {Point} point
 * @param {Offset[]} initialOffsets
 * @returns {Offset}
 */
export function invertTransform(transform, point, initialOffsets) {
  const estimates = [];
  for (const initialOffset of initialOffsets) {
    const estimate = searchFromOffset(transform, point, initialOffset);
    if (estimate.errorPx <= TOLERANCE_PX) {
      return estimate.offset;
    }
    estimates.push(estimate);
  }
  return findMinimum(estimates, ({ errorPx }) => errorPx).offset;
}

/**
 * Returns initial offsets that cover a disc around the origin.
 *
 * @param {number} radiusM
 * @returns {Offset[]}
 */
export function listDiscOffsets(radiusM) {
  return Array.from({ length: DISC_OFFSET_COUNT }, (_, index) => {
    const distanceM = (radiusM * (index + 0.5)) / DISC_OFFSET_COUNT;
    const angle = index * GOLDEN_ANGLE;
    return { eastM: distanceM * Math.cos(angle), northM: distanceM * Math.sin(angle) };
  });
}
