import { getCrossProduct } from './points.js';

function buildHalfHull(sortedPoints) {
  const hull = [];
  for (const point of sortedPoints) {
    while (hull.length >= 2 && getCrossProduct(hull.at(-2), hull.at(-1), point) <= 0) {
      hull.pop();
    }
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/**
 * Returns the convex hull of `points` (Andrew's monotone chain).
 *
 * @param {import('./points.js').Point[]} points
 * @returns {import('./polygons.js').Polygon}
 */
export function getConvexHull(points) {
  const ascendingPoints = [...points].sort(
    (pointA, pointB) => pointA.x - pointB.x || pointA.y - pointB.y,
  );
  const descendingPoints = [...ascendingPoints].reverse();
  const hull = [...buildHalfHull(ascendingPoints), ...buildHalfHull(descendingPoints)];
  return hull.map(({ x, y }) => [x, y]);
}
