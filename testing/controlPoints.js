/** Synthetic maps. A drawing is a function from an offset in metres to a pixel. */
import { offsetPosition } from '../geo/distance.js';
import { getDistancePx } from '../geo/points.js';

export const SITE_ORIGIN = { lat: 47.05, lon: 8.3 };
export const SITE_WIDTH_M = 400;
export const SITE_IMAGE_SIZE = { widthPx: 2000, heightPx: 2000 };
export const SITE_PIXELS_PER_METER = 4;

// Its inverse powers generate the R2 low-discrepancy sequence.
const PLASTIC_RATIO = 1.324717957244746;

/** A north-up plan, to scale. */
export function drawToScale({ eastM, northM }) {
  return {
    x: SITE_IMAGE_SIZE.widthPx / 2 + SITE_PIXELS_PER_METER * eastM,
    y: SITE_IMAGE_SIZE.heightPx / 2 - SITE_PIXELS_PER_METER * northM,
  };
}

/** A bird's-eye view from the south, with a bend. */
export function drawInPerspective({ eastM, northM }) {
  const depth = 1 + northM / 1000;
  return drawToScale({ eastM: eastM / depth + 12 * Math.sin(northM / 90), northM: northM / depth });
}

/** Returns `count` offsets spread evenly over the site; another `startIndex` gives other ones. */
export function listSiteOffsets(count, startIndex = 0) {
  const getCoordinateM = (index, divisor) =>
    (((0.5 + (startIndex + index) / divisor) % 1) - 0.5) * SITE_WIDTH_M;
  return Array.from({ length: count }, (_, index) => ({
    eastM: getCoordinateM(index, PLASTIC_RATIO),
    northM: getCoordinateM(index, PLASTIC_RATIO ** 2),
  }));
}

/** Returns the exact control point of `draw` at each of the `offsets`. */
export function createControlPoints(draw, offsets, origin = SITE_ORIGIN) {
  return offsets.map((offset) => ({ ...draw(offset), ...offsetPosition(origin, offset) }));
}

/** Returns `controlPoints` with the pixels of two of them exchanged. */
export function exchangePixels(controlPoints, indexA, indexB) {
  const [pointA, pointB] = [controlPoints[indexA], controlPoints[indexB]];
  return controlPoints
    .with(indexA, { ...pointA, x: pointB.x, y: pointB.y })
    .with(indexB, { ...pointB, x: pointA.x, y: pointA.y });
}

/** Returns `controlPoints` with the pixel at `index` moved by `displacement`. */
export function displacePixel(controlPoints, index, displacement) {
  const point = controlPoints[index];
  const movedPoint = { ...point, x: point.x + displacement.x, y: point.y + displacement.y };
  return controlPoints.with(index, movedPoint);
}

/** Returns the distance from each control point's pixel to the projection of its position. */
export function listErrorsPx(calibration, controlPoints) {
  return controlPoints.map((point) => getDistancePx(calibration.projectPosition(point), point));
}
