import { markerSizes } from '../styles/markers.js';
import { areRectsOverlapping, createCenteredRect } from './rects.js';

/**
 * Items that are drawn as one. The first item leads: `screenPoint` is its position.
 * @typedef {{ screenPoint: import('./rects.js').Point, items: object[] }} Cluster
 */

/**
 * Merges each cluster into the first earlier one for which `shouldMerge` holds, until none does.
 * Earlier clusters lead, so the result is stable while the order of `clusters` is.
 *
 * @param {Cluster[]} clusters
 * @param {(clusterA: Cluster, clusterB: Cluster) => boolean} shouldMerge
 * @returns {Cluster[]}
 */
export function mergeClusters(clusters, shouldMerge) {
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
