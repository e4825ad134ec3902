import { Matrix, QrDecomposition } from 'ml-matrix';
import { subtractPoints } from '../points.js';

/**
 * @typedef {import('../points.js').Point} Point
 * @typedef {import('../localPlane.js').Offset} Offset
 * @typedef {object} Affine
 * @property {Point} center The pixel of the plane's origin.
 * @property {Point} east The pixel displacement of one metre east.
 * @property {Point} north The pixel displacement of one metre north.
 */

/**
 * Solves the least-squares affine transform from the local plane to the image.
 *
 * @param {Array<Point & Offset>} samples
 * @returns {Affine}
 */
export function fitAffine(samples) {
  const design = new Matrix(samples.map(({ eastM, northM }) => [1, eastM, northM]));
  const pixels = new Matrix(samples.map(({ x, y }) => [x, y]));
  const coefficients = new QrDecomposition(design).solve(pixels).to2DArray();
  const [center, east, north] = coefficients.map(([x, y]) => ({ x, y }));
  return { center, east, north };
}

/**
 * @param {Affine} affine
 * @param {Offset} offset
 * @returns {Point}
 */
export function applyAffine({ center, east, north }, { eastM, northM }) {
  return {
    x: center.x + east.x * eastM + north.x * northM,
    y: center.y + east.y * eastM + north.y * northM,
  };
}

/**
 * Returns the determinant of the linear part. Because y grows downward, it is negative for a map
 * seen from above and positive for its mirror image.
 *
 * @param {Pick<Affine, 'east' | 'north'>} affine
 */
export function getDeterminant({ east, north }) {
  return east.x * north.y - north.x * east.y;
}

/**
 * @param {Affine} affine
 * @param {Point} point
 * @returns {Offset}
 */
export function applyInverseAffine(affine, point) {
  const { center, east, north } = affine;
  const determinant = getDeterminant(affine);
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return {
    eastM: (north.y * deltaX - north.x * deltaY) / determinant,
    northM: (east.x * deltaY - east.y * deltaX) / determinant,
  };
}

/**
 * Returns the pixel displacement from where `affine` puts each of the `samples` to where it is.
 *
 * @param {Affine} affine
 * @param {Array<Point & Offset>} samples
 * @returns {Point[]}
 */
export function getResiduals(affine, samples) {
  return samples.map((sample) => subtractPoints(sample, applyAffine(affine, sample)));
}
