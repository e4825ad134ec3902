import { getDistancePx } from '../points.js';
import { applyInverseAffine } from './affine.js';

const TOLERANCE_PX = 0.001;
const MAX_ITERATION_COUNT = 50;
const MIN_STEP_FRACTION = 2 ** -12;
const DIFFERENCE_STEP_M = 0.0001;

function linearizeTransform(transform, { eastM, northM }) {
  const center = transform({ eastM, northM });
  const getSlope = ({ x, y }) => ({
    x: (x - center.x) / DIFFERENCE_STEP_M,
    y: (y - center.y) / DIFFERENCE_STEP_M,
  });
  return {
    center,
    east: getSlope(transform({ eastM: eastM + DIFFERENCE_STEP_M, northM })),
    north: getSlope(transform({ eastM, northM: northM + DIFFERENCE_STEP_M })),
  };
}

/** Finds the offset that `transform` maps to `point`, by damped Newton steps. */
export function invertTransform(transform, point, initialOffset) {
  let offset = initialOffset;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const errorPx = getDistancePx(transform(offset), point);
    if (errorPx < TOLERANCE_PX) {
      break;
    }
    const step = applyInverseAffine(linearizeTransform(transform, offset), point);
    for (let fraction = 1; fraction >= MIN_STEP_FRACTION; fraction /= 2) {
      const candidate = {
        eastM: offset.eastM + fraction * step.eastM,
        northM: offset.northM + fraction * step.northM,
      };
      if (getDistancePx(transform(candidate), point) < errorPx) {
        offset = candidate;
        break;
      }
    }
  }
  return offset;
}
