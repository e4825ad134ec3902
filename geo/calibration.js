import { applyAffine, applyInverseAffine, fitAffine } from './fitting/affine.js';
import { CalibrationError } from './fitting/CalibrationError.js';
import { prepareSamples } from './fitting/controlPoints.js';
import { evaluateCorrection, fitCorrection } from './fitting/correction.js';
import { invertTransform } from './fitting/inverse.js';
import { createLocalPlane } from './localPlane.js';
import { getDistancePx } from './points.js';

export { CalibrationError };
export { MAX_POINT_COUNT, MIN_POINT_COUNT } from './fitting/controlPoints.js';

const SOLUTION_FORMAT_VERSION = 1;
const TOLERANCE_PX = 3;

/** Returns the calibration that `solution` describes, without fitting. */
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

  return {
    solution,
    projectPosition: (position) => projectOffset(plane.getOffset(position)),
    unprojectPoint: (point) =>
      plane.getPosition(invertTransform(projectOffset, point, applyInverseAffine(affine, point))),
  };
}

/** Fits the transform from positions to the pixels of one floor image. */
export function fitCalibration(controlPoints) {
  const { origin, samples } = prepareSamples(controlPoints);
  const affine = fitAffine(samples);
  const isAffineSufficient = samples.every(
    (sample) => getDistancePx(applyAffine(affine, sample), sample) <= TOLERANCE_PX,
  );
  const correction = isAffineSufficient ? null : fitCorrection(samples, affine);
  return loadCalibration({ formatVersion: SOLUTION_FORMAT_VERSION, origin, affine, correction });
}
