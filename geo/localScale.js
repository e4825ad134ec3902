import { getSmoothCalibration } from './calibration.js';
import { listGridPoints } from './imageBounds.js';
import { createLocalPlane } from './localPlane.js';
import { getMedian } from './statistics.js';

/**
 * @typedef {import('./calibration.js').Calibration} Calibration
 * @typedef {import('./localPlane.js').Position} Position
 */

// About the accuracy of a GPS fix: finer detail of the transform is never visible.
const DIFFERENCE_STEP_M = 5;
const SCALE_SAMPLES_PER_SIDE = 5;
const MAX_SCALE_DEVIATION = 0.15;
const MIN_UNIFORM_SAMPLE_RATIO = 0.9;

/**
 * Returns the image displacement, in pixels, of one metre east and of one metre north.
 *
 * @param {Calibration} calibration
 * @param {Position} position
 */
export function getLocalAxes(calibration, position) {
  const plane = createLocalPlane(position);

  function getAxis(eastM, northM) {
    const start = calibration.projectPosition(
      plane.getPosition({ eastM: -eastM, northM: -northM }),
    );
    const end = calibration.projectPosition(plane.getPosition({ eastM, northM }));
    const spanM = 2 * DIFFERENCE_STEP_M;
    return { x: (end.x - start.x) / spanM, y: (end.y - start.y) / spanM };
  }

  return { east: getAxis(DIFFERENCE_STEP_M, 0), north: getAxis(0, DIFFERENCE_STEP_M) };
}

/** Returns the lowest and the highest scale over all directions: the singular values. */
function getScaleRange(calibration, position) {
  const { east, north } = getLocalAxes(calibration, position);
  const conformalScale = Math.hypot(east.x - north.y, east.y + north.x) / 2;
  const anticonformalScale = Math.hypot(east.x + north.y, east.y - north.x) / 2;
  return [Math.abs(conformalScale - anticonformalScale), conformalScale + anticonformalScale];
}

/**
 * Returns the scale at `position`: the geometric mean of its lowest and highest directional scale.
 *
 * @param {Calibration} calibration
 * @param {Position} position
 */
export function getPixelsPerMeter(calibration, position) {
  const [minScale, maxScale] = getScaleRange(getSmoothCalibration(calibration), position);
  return Math.sqrt(minScale * maxScale);
}

/**
 * Returns the direction of north at `position`, in radians clockwise from image up (-π to π).
 *
 * @param {Calibration} calibration
 * @param {Position} position
 */
export function getNorthAngle(calibration, position) {
  const { north } = getLocalAxes(getSmoothCalibration(calibration), position);
  return Math.atan2(north.x, -north.y);
}

/**
 * Returns whether one scale bar is valid, to 15%, in every direction on nearly all of the image.
 *
 * @param {Calibration} calibration
 * @param {{ widthPx: number, heightPx: number }} imageSize
 */
export function hasUniformScale(calibration, imageSize) {
  const smoothCalibration = getSmoothCalibration(calibration);
  const scales = listGridPoints(imageSize, SCALE_SAMPLES_PER_SIDE).flatMap((point) =>
    getScaleRange(smoothCalibration, smoothCalibration.unprojectPoint(point)),
  );
  const medianScale = getMedian(scales);
  const uniformScales = scales.filter(
    (scale) => Math.abs(scale / medianScale - 1) <= MAX_SCALE_DEVIATION,
  );
  return uniformScales.length >= MIN_UNIFORM_SAMPLE_RATIO * scales.length;
}
