/** @typedef {{ x: number, y: number }} Point Image pixels from the top-left corner, y downward. */

/**
 * @param {Point} pointA
 * @param {Point} pointB
 */
export function getDistancePx(pointA, pointB) {
  return Math.hypot(pointA.x - pointB.x, pointA.y - pointB.y);
}

/**
 * Returns twice the signed area of the triangle: positive where `start`, `end` and `point` are in
 * clockwise order on the image, and zero where they are collinear.
 *
 * @param {Point} start
 * @param {Point} end
 * @param {Point} point
 */
export function getCrossProduct(start, end, point) {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/**
 * Returns the diagonal of the bounding box of `points`.
 *
 * @param {Point[]} points
 */
export function getExtentPx(points) {
  const getRange = (values) => Math.max(...values) - Math.min(...values);
  return Math.hypot(getRange(points.map(({ x }) => x)), getRange(points.map(({ y }) => y)));
}

/**
 * @param {Point} pointA
 * @param {Point} pointB
 * @returns {Point}
 */
export function addPoints(pointA, pointB) {
  return { x: pointA.x + pointB.x, y: pointA.y + pointB.y };
}

/**
 * @param {Point} pointA
 * @param {Point} pointB
 * @returns {Point}
 */
export function subtractPoints(pointA, pointB) {
  return { x: pointA.x - pointB.x, y: pointA.y - pointB.y };
}
