import { isPointOnImage } from '../../../geo/imageBounds.js';
import { getPolygonArea, isSelfIntersecting } from '../../../geo/polygons.js';
import { assertNoProblems } from '../problems.js';
import { formatSize } from '../valueFormat.js';

const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = 64;
const MIN_AREA_SQUARE_PX = 1;

function isSameVertex(vertexA, vertexB) {
  return vertexA[0] === vertexB[0] && vertexA[1] === vertexB[1];
}

/** Also removes the closing copy of the first vertex, which GeoJSON and many editors append. */
function removeRepeatedVertices(polygon) {
  return polygon.filter(
    (vertex, index) => !isSameVertex(vertex, polygon[(index + 1) % polygon.length]),
  );
}

function findPolygonDefect(polygon, imageSize) {
  if (polygon.length < MIN_VERTEX_COUNT || polygon.length > MAX_VERTEX_COUNT) {
    return `has ${polygon.length} vertices; it needs ${MIN_VERTEX_COUNT} to ${MAX_VERTEX_COUNT}`;
  }
  const outsideVertex = polygon.find(([x, y]) => !isPointOnImage({ x, y }, imageSize));
  if (outsideVertex) {
    return `has the vertex [${outsideVertex.join(', ')}] outside the image (${formatSize(imageSize)})`;
  }
  if (isSelfIntersecting(polygon)) {
    return 'crosses itself; list the vertices in their order along the outline';
  }
  return getPolygonArea(polygon) < MIN_AREA_SQUARE_PX
    ? 'has no area: its vertices are collinear, or are GPS positions instead of pixels'
    : null;
}

/**
 * Validates the polygons of a floor's areas, and returns the areas without repeated vertices.
 *
 * @param {Array<{ id: string, name: string, polygon: number[][] }>} sourceAreas
 * @param {{ widthPx: number, heightPx: number }} imageSize
 * @param {(areaIndex: number) => import('../problems.js').SourceLocation} getPolygonLocation
 */
export function validateAreas(sourceAreas, imageSize, getPolygonLocation) {
  const areas = sourceAreas.map((area) => ({
    ...area,
    polygon: removeRepeatedVertices(area.polygon),
  }));
  assertNoProblems(
    areas.flatMap(({ id, polygon }, index) => {
      const defect = findPolygonDefect(polygon, imageSize);
      if (!defect) return [];
      return [{ location: getPolygonLocation(index), message: `the polygon of "${id}" ${defect}` }];
    }),
  );
  return areas;
}
