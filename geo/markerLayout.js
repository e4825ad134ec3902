import { edgeArrowSizes, markerSizes } from '../styles/markers.js';
import { clusterArrows, clusterMarkers, getDiscRowRect } from './clusters.js';
import { getDialCenter, isMarkerInView } from './edgeArrows.js';
import { createCenteredRect, expandRect, getRectCenter, isOverlappingAny } from './rects.js';
import { toScreenPoint } from './viewport.js';

/**
 * A member or the meeting point, on the floor that is shown.
 * @typedef {object} MapItem
 * @property {string} id
 * @property {import('./rects.js').Point} point In image pixels.
 * @property {boolean} isOnMap False beyond the image and its margin.
 * @property {boolean} [isOwn] On the map the user is a dot, which joins no cluster.
 * @property {boolean} [isMeetingPoint]
 * @property {boolean} [isSelected]
 * @property {number} labelWidth An estimate, in points.
 *
 * @typedef {'below' | 'above' | 'hidden'} LabelPlacement
 */

// The "+N" that follows the name in a cluster's label.
const COUNT_SUFFIX_WIDTH = 22;
// An overlap of this many points hides no initials.
const OVERLAP_TOLERANCE = 8;

function getItemIds(cluster) {
  return cluster.items.map((item) => item.id);
}

function getLabelRect({ screenPoint, items }, placement) {
  const { headCenterOffset, headDiameter, labelGap, labelHeight } = markerSizes;
  const isCluster = items.length > 1;
  // In a cluster, the meeting point's label is stacked on the members'.
  const height = labelHeight * (isCluster && items.some((item) => item.isMeetingPoint) ? 2 : 1);
  const width = items[0].labelWidth + (isCluster ? COUNT_SUFFIX_WIDTH : 0);
  const distanceY = labelGap + height / 2;
  const headTop = screenPoint.y - headCenterOffset - headDiameter / 2;
  const y = placement === 'below' ? screenPoint.y + distanceY : headTop - distanceY;
  return createCenteredRect({ x: screenPoint.x, y }, width, height);
}

/** An arrow goes without its label where that would cover one of `protectedRects`. */
function placeArrowParts({ rect, side }, protectedRects) {
  const { dialDiameter } = edgeArrowSizes;
  const dialCenter = getDialCenter(getRectCenter(rect), side);
  const dialRect = createCenteredRect(dialCenter, dialDiameter, dialDiameter);
  const labelRect =
    side === 'bottom' ? { ...rect, bottom: dialRect.top } : { ...rect, top: dialRect.bottom };
  const hasLabel = !isOverlappingAny(
    expandRect(labelRect, -OVERLAP_TOLERANCE, -OVERLAP_TOLERANCE),
    protectedRects,
  );
  return { hasLabel, rects: hasLabel ? [dialRect, labelRect] : [dialRect] };
}

/**
 * Puts each label below its tip, or else above its head. It never overlaps `blockedRects` or another
 * label, and overlaps `avoidedRects` only if it would otherwise be hidden.
 */
function placeLabels(clusters, blockedRects, avoidedRects) {
  const occupiedRects = [...blockedRects];
  return clusters.map((cluster) => {
    const options = ['below', 'above']
      .map((placement) => ({ placement, rect: getLabelRect(cluster, placement) }))
      .filter(({ rect }) => !isOverlappingAny(rect, occupiedRects));
    const option = options.find(({ rect }) => !isOverlappingAny(rect, avoidedRects)) ?? options[0];
    if (!option) return 'hidden';
    occupiedRects.push(option.rect);
    return option.placement;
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
 *   arrows: { itemIds: string[], side: import('./edgeArrows.js').Side, hasLabel: boolean }[],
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
  const discRects = visibleClusters.map(getDiscRowRect);
  const selectedLabelRects = visibleClusters
    .filter(({ items: [leader] }) => leader.isSelected)
    .map((cluster) => getLabelRect(cluster, 'below'));
  const protectedRects = [...discRects, ...selectedLabelRects];
  const arrows = clusterArrows(unseenClusters, region, protectedRects).map((arrow) => ({
    ...arrow,
    ...placeArrowParts(arrow, protectedRects),
  }));

  const { ownDotDiameter } = markerSizes;
  const ownDotRects = listClusters((item) => item.isOnMap && item.isOwn).map(({ screenPoint }) =>
    createCenteredRect(screenPoint, ownDotDiameter, ownDotDiameter),
  );
  const topBarRect = { ...region.clearRect, top: -Infinity, bottom: region.clearRect.top };
  const placements = placeLabels(
    visibleClusters,
    [topBarRect, ...discRects, ...arrows.flatMap((arrow) => arrow.rects)],
    [...ownDotRects, ...region.controlRects],
  );

  return {
    markers: clusters.map((cluster) => ({
      itemIds: getItemIds(cluster),
      isInView: visibleClusters.includes(cluster),
      labelPlacement: placements[visibleClusters.indexOf(cluster)] ?? 'below',
    })),
    arrows: arrows.map((arrow) => ({
      itemIds: getItemIds(arrow),
      side: arrow.side,
      hasLabel: arrow.hasLabel,
    })),
  };
}
