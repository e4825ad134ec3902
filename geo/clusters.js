import { edgeArrowSizes, markerSizes } from '../styles/markers.js';
import { placeEdgeArrow } from './edgeArrows.js';
import {
  areRectsOverlapping,
  createCenteredRect,
  getRectCenter,
  isOverlappingAny,
} from './rects.js';

/**
 * Items that are drawn as one. The first item leads: `screenPoint` is its position.
 * @typedef {{ screenPoint: import('./rects.js').Point, items: object[] }} Cluster
 */

// More arrows than this would hide the map.
const MAX_ARROW_COUNT = 4;

/**
 * Merges each cluster into the first earlier one for which `shouldMerge` holds, until none does.
 * Earlier clusters lead, so the result is stable while the order of `clusters` is.
 *
 * @param {Cluster[]} clusters
 * @param {(clusterA: Cluster, clusterB: Cluster) => boolean} shouldMerge
 * @returns {Cluster[]}
 */
function mergeClusters(clusters, shouldMerge) {
  const mergedClusters = [];
  for (const cluster of clusters) {
    const leader = mergedClusters.find((candidate) => shouldMerge(candidate, cluster));
    if (leader) leader.items = [...leader.items, ...cluster.items];
    else mergedClusters.push({ ...cluster });
  }
  const isSettled = mergedClusters.length === clusters.length;
  return isSettled ? mergedClusters : mergeClusters(mergedClusters, shouldMerge);
}

function getDiscRowWidth({ items }) {
  const { discDiameter, discOverlap, maxDiscCount } = markerSizes;
  return Math.min(items.length, maxDiscCount) * (discDiameter - discOverlap) + discOverlap;
}

/** The screen rectangle of a cluster's row of discs. */
export function getDiscRowRect(cluster) {
  const { x, y } = cluster.screenPoint;
  const center = { x, y: y - markerSizes.headCenterOffset };
  return createCenteredRect(center, getDiscRowWidth(cluster), markerSizes.discDiameter);
}

function areMarkersColliding(clusterA, clusterB) {
  const distanceY = Math.abs(clusterA.screenPoint.y - clusterB.screenPoint.y);
  if (distanceY > markerSizes.clusterDistance) return false;
  const distanceX = clusterA.screenPoint.x - clusterB.screenPoint.x;
  return (
    Math.hypot(distanceX, distanceY) <= markerSizes.clusterDistance ||
    areRectsOverlapping(getDiscRowRect(clusterA), getDiscRowRect(clusterB))
  );
}

/** Merges markers whose tips are within the cluster distance, or whose discs would overlap. */
export function clusterMarkers(markers) {
  return mergeClusters(markers, areMarkersColliding);
}

function getQuadrant({ x, y }, clearRect) {
  const center = getRectCenter(clearRect);
  return `${y < center.y ? 'top' : 'bottom'} ${x < center.x ? 'left' : 'right'}`;
}

/**
 * Gives each of `targets` an edge arrow, and merges arrows that would overlap. If too many remain,
 * those of each quadrant merge too. An arrow that is clear of `markerRects` leads where one is.
 *
 * @param {Cluster[]} targets
 * @param {import('./edgeArrows.js').ClearRegion} region
 * @returns {(Cluster & { rect: import('./rects.js').Rect, side: import('./edgeArrows.js').Side })[]}
 */
export function clusterArrows(targets, region, markerRects) {
  const candidates = targets
    .map((target) => {
      const { center, side } = placeEdgeArrow(target.screenPoint, region);
      const rect = createCenteredRect(center, edgeArrowSizes.width, edgeArrowSizes.height);
      return { ...target, rect, side, isCoveringMarker: isOverlappingAny(rect, markerRects) };
    })
    .sort((arrowA, arrowB) => Number(arrowA.isCoveringMarker) - Number(arrowB.isCoveringMarker));

  const arrows = mergeClusters(candidates, (arrowA, arrowB) =>
    areRectsOverlapping(arrowA.rect, arrowB.rect),
  );
  if (arrows.length <= MAX_ARROW_COUNT) return arrows;
  return mergeClusters(
    arrows,
    (arrowA, arrowB) =>
      getQuadrant(arrowA.screenPoint, region.clearRect) ===
      getQuadrant(arrowB.screenPoint, region.clearRect),
  );
}
