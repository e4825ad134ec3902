import { edgeArrowSizes, markerSizes } from '../styles/markers.js';
import { clusterMarkers, getDiscRowRect, mergeClusters } from './clusters.js';
import { isMarkerInView, placeEdgeArrow } from './edgeArrows.js';
import { areRectsOverlapping, createCenteredRect } from './rects.js';
import { toScreenPoint } from './viewport.js';

/**
 * A member or the meeting point, on the floor that is shown.
 * @typedef {object} MapItem
 * @property {string} id
 * @property {import('./rects.js').Point} point In image pixels.
 * @property {boolean} isOnMap False beyond the image and its margin.
 * @property {number} labelWidth An estimate, in points.
 *
 * @typedef {'below' | 'above' | 'hidden'} LabelPlacement
 */

// The "+N" that follows the name in a cluster's label.
const COUNT_SUFFIX_WIDTH = 22;

function getItemIds(cluster) {
  return cluster.items.map((item) => item.id);
}

function getLabelRect({ screenPoint, items }, placement) {
  const { headCenterOffset, headDiameter, labelGap, labelHeight } = markerSizes;
  const distanceY = labelGap + labelHeight / 2;
  const headTop = screenPoint.y - headCenterOffset - headDiameter / 2;
  const y = placement === 'below' ? screenPoint.y + distanceY : headTop - distanceY;
  const width = items[0].labelWidth + (items.length > 1 ? COUNT_SUFFIX_WIDTH : 0);
  return createCenteredRect({ x: screenPoint.x, y }, width, labelHeight);
}

/** Puts each label below its tip, or else above its head, where it covers no disc or label. */
function placeLabels(clusters) {
  const occupiedRects = clusters.map(getDiscRowRect);
  return clusters.map((cluster) => {
    for (const placement of ['below', 'above']) {
      const labelRect = getLabelRect(cluster, placement);
      if (!occupiedRects.some((rect) => areRectsOverlapping(rect, labelRect))) {
        occupiedRects.push(labelRect);
        return placement;
      }
    }
    return 'hidden';
  });
}

function areArrowsColliding(arrowA, arrowB) {
  return (
    Math.abs(arrowA.screenPoint.x - arrowB.screenPoint.x) < edgeArrowSizes.width &&
    Math.abs(arrowA.screenPoint.y - arrowB.screenPoint.y) < edgeArrowSizes.height
  );
}

function layOutArrows(clusters, region) {
  const arrows = clusters.map(({ screenPoint, items }) => {
    const { center, side } = placeEdgeArrow(screenPoint, region);
    return { screenPoint: center, side, items };
  });
  return mergeClusters(arrows, areArrowsColliding).map((arrow) => ({
    itemIds: getItemIds(arrow),
    side: arrow.side,
  }));
}

/**
 * Decides which items share a marker and which need an edge arrow. The result has no coordinates,
 * so it stays equal while members move without joining or leaving a cluster.
 *
 * @param {MapItem[]} items In order of priority: an earlier item leads its cluster.
 * @param {import('./viewport.js').Viewport} viewport
 * @param {import('./edgeArrows.js').ClearRegion} region
 * @returns {{
 *   markers: { itemIds: string[], isInView: boolean, labelPlacement: LabelPlacement }[],
 *   arrows: { itemIds: string[], side: import('./edgeArrows.js').Side }[],
 * }}
 */
export function layOutMarkers(items, viewport, region) {
  const createCluster = (item) => ({
    screenPoint: toScreenPoint(item.point, viewport),
    items: [item],
  });
  const clusters = clusterMarkers(items.filter((item) => item.isOnMap).map(createCluster));
  const labelPlacements = placeLabels(clusters);
  const markers = clusters.map((cluster, index) => ({
    itemIds: getItemIds(cluster),
    isInView: isMarkerInView(cluster.screenPoint, region),
    labelPlacement: labelPlacements[index],
  }));
  const unseenClusters = [
    ...clusters.filter((_cluster, index) => !markers[index].isInView),
    ...items.filter((item) => !item.isOnMap).map(createCluster),
  ];
  return { markers, arrows: layOutArrows(unseenClusters, region) };
}
