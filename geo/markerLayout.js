import { markerSizes } from '../styles/markers.js';
import { clusterArrows, clusterMarkers, getDiscRowRect } from './clusters.js';
import { isMarkerInView } from './edgeArrows.js';
import { createCenteredRect, isOverlappingAny } from './rects.js';
import { toScreenPoint } from './viewport.js';

/**
 * A member or the meeting point, on the floor that is shown.
 * @typedef {object} MapItem
 * @property {string} id
 * @property {import('./rects.js').Point} point In image pixels.
 * @property {boolean} isOnMap False beyond the image and its margin.
 * @property {boolean} [isOwn] On the map the user is a dot, which joins no cluster.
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

/** Puts each label below its tip, or else above its head, where it covers nothing else. */
function placeLabels(clusters, reservedRects) {
  const occupiedRects = [...reservedRects, ...clusters.map(getDiscRowRect)];
  return clusters.map((cluster) => {
    for (const placement of ['below', 'above']) {
      const labelRect = getLabelRect(cluster, placement);
      if (!isOverlappingAny(labelRect, occupiedRects)) {
        occupiedRects.push(labelRect);
        return placement;
      }
    }
    return 'hidden';
  });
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
  const listClusters = (predicate) =>
    items
      .filter(predicate)
      .map((item) => ({ screenPoint: toScreenPoint(item.point, viewport), items: [item] }));

  const clusters = clusterMarkers(listClusters((item) => item.isOnMap && !item.isOwn));
  const visibleClusters = clusters.filter(({ screenPoint }) => isMarkerInView(screenPoint, region));
  const unseenClusters = [
    ...clusters.filter((cluster) => !visibleClusters.includes(cluster)),
    ...listClusters((item) => !item.isOnMap),
  ];
  const arrows = clusterArrows(unseenClusters, region, visibleClusters.map(getDiscRowRect));

  const { ownDotDiameter } = markerSizes;
  const ownDotRects = listClusters((item) => item.isOnMap && item.isOwn).map(({ screenPoint }) =>
    createCenteredRect(screenPoint, ownDotDiameter, ownDotDiameter),
  );
  const placements = placeLabels(visibleClusters, [
    ...ownDotRects,
    ...arrows.map((arrow) => arrow.rect),
  ]);

  return {
    markers: clusters.map((cluster) => ({
      itemIds: getItemIds(cluster),
      isInView: visibleClusters.includes(cluster),
      labelPlacement: placements[visibleClusters.indexOf(cluster)] ?? 'below',
    })),
    arrows: arrows.map((arrow) => ({ itemIds: getItemIds(arrow), side: arrow.side })),
  };
}
