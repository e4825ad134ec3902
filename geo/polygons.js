import { getCrossProduct, getDistancePx } from './points.js';
import { findMinimum, getSum } from './statistics.js';

/**
 * @typedef {import('./points.js').Point} Point
 * @typedef {number[][]} Polygon Vertices as [x, y]; the last one connects to the first.
 */

const IMAGE_ORIGIN = { x: 0, y: 0 };

function listEdges(polygon) {
  const vertices = polygon.map(([x, y]) => ({ x, y }));
  return vertices.map((start, index) => ({ start, end: vertices[(index + 1) % vertices.length] }));
}

/** Returns the x coordinates at which the horizontal line at `y` crosses the boundary. */
function listCrossings(polygon, y) {
  const crossings = [];
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start[1] > y !== end[1] > y) {
      crossings.push(start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]));
    }
    start = end;
  }
  return crossings;
}

function getNearestEdgePoint(point, { start, end }) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}

function isPointOnEdge(point, { start, end }) {
  const dotProduct =
    (start.x - point.x) * (end.x - point.x) + (start.y - point.y) * (end.y - point.y);
  return getCrossProduct(start, end, point) === 0 && dotProduct <= 0;
}

function straddlesLine(edge, { start, end }) {
  return getCrossProduct(start, end, edge.start) * getCrossProduct(start, end, edge.end) < 0;
}

function doEdgesIntersect(edgeA, edgeB) {
  return (
    (straddlesLine(edgeA, edgeB) && straddlesLine(edgeB, edgeA)) ||
    [edgeA.start, edgeA.end].some((vertex) => isPointOnEdge(vertex, edgeB)) ||
    [edgeB.start, edgeB.end].some((vertex) => isPointOnEdge(vertex, edgeA))
  );
}

/**
 * @param {Point} point
 * @param {Polygon} polygon
 */
export function isPointInPolygon(point, polygon) {
  return listCrossings(polygon, point.y).filter((x) => x > point.x).length % 2 === 1;
}

/**
 * @param {Point} point
 * @param {Polygon} polygon
 * @returns {Point}
 */
export function getNearestBoundaryPoint(point, polygon) {
  const edgePoints = listEdges(polygon).map((edge) => getNearestEdgePoint(point, edge));
  return findMinimum(edgePoints, (edgePoint) => getDistancePx(edgePoint, point));
}

/**
 * Returns an anchor for a label or pin: the middle of the widest span at half the height. Unlike
 * the centroid, it is also inside a concave polygon.
 *
 * @param {Polygon} polygon
 * @returns {Point}
 */
export function getInteriorPoint(polygon) {
  const yValues = polygon.map((vertex) => vertex[1]);
  const y = (Math.min(...yValues) + Math.max(...yValues)) / 2;
  const crossings = listCrossings(polygon, y).sort((xA, xB) => xA - xB);
  const spans = [];
  for (let index = 0; index < crossings.length; index += 2) {
    spans.push({ left: crossings[index], right: crossings[index + 1] });
  }
  const widestSpan = findMinimum(spans, ({ left, right }) => left - right);
  return { x: widestSpan ? (widestSpan.left + widestSpan.right) / 2 : polygon[0][0], y };
}

/**
 * Returns the enclosed area in square pixels.
 *
 * @param {Polygon} polygon
 */
export function getPolygonArea(polygon) {
  const terms = listEdges(polygon).map(({ start, end }) =>
    getCrossProduct(IMAGE_ORIGIN, start, end),
  );
  return Math.abs(getSum(terms)) / 2;
}

/**
 * Returns whether two non-adjacent edges cross or touch. A vertex repeated in sequence is ignored.
 *
 * @param {Polygon} polygon
 */
export function isSelfIntersecting(polygon) {
  const edges = listEdges(polygon).filter(({ start, end }) => getDistancePx(start, end) > 0);
  return edges.some((edge, index) => {
    const laterNonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return laterNonAdjacentEdges.some((otherEdge) => doEdgesIntersect(edge, otherEdge));
  });
}

/**
 * Returns the smallest of the `areas` that contain `point`, or null.
 *
 * @template {{ polygon: Polygon }} Area
 * @param {Area[]} areas
 * @param {Point} point
 * @returns {Area | null}
 */
export function findAreaAtPoint(areas, point) {
  const containingAreas = areas.filter((area) => isPointInPolygon(point, area.polygon));
  return findMinimum(containingAreas, (area) => getPolygonArea(area.polygon));
}
