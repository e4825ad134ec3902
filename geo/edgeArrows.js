import { edgeArrowSizes, markerSizes } from '../styles/markers.js';
import { expandRect, getRectCenter, isPointInRect } from './rects.js';

/**
 * The part of the screen in which markers can be seen.
 * @typedef {object} ClearRegion
 * @property {import('./rects.js').Rect} clearRect The screen between top bar and bottom panel.
 * @property {import('./rects.js').Rect[]} controlRects The controls that float over `clearRect`.
 *
 * @typedef {'left' | 'top' | 'right' | 'bottom'} Side
 */

/** Whether a marker with its tip at `screenPoint` can be seen, and so needs no edge arrow. */
export function isMarkerInView(screenPoint, { clearRect, controlRects }) {
  'worklet';
  const headCenter = { x: screenPoint.x, y: screenPoint.y - markerSizes.headCenterOffset };
  return (
    isPointInRect(screenPoint, clearRect) &&
    isPointInRect(headCenter, clearRect) &&
    !controlRects.some((controlRect) => isPointInRect(headCenter, controlRect))
  );
}

/** The interval of `t` in which `origin + t * direction` lies between `start` and `end`. */
function intersectSlab(origin, direction, start, end) {
  'worklet';
  if (direction === 0) {
    return origin >= start && origin <= end
      ? { entry: -Infinity, exit: Infinity }
      : { entry: Infinity, exit: -Infinity };
  }
  const startT = (start - origin) / direction;
  const endT = (end - origin) / direction;
  return { entry: Math.min(startT, endT), exit: Math.max(startT, endT) };
}

function intersectRect(origin, direction, rect) {
  'worklet';
  const slabX = intersectSlab(origin.x, direction.x, rect.left, rect.right);
  const slabY = intersectSlab(origin.y, direction.y, rect.top, rect.bottom);
  return {
    entry: { t: Math.max(slabX.entry, slabY.entry), isVerticalEdge: slabX.entry > slabY.entry },
    exit: { t: Math.min(slabX.exit, slabY.exit), isVerticalEdge: slabX.exit < slabY.exit },
  };
}

/** The centre of `innerRect` or, where a small screen's lower controls block it, just above them. */
function getRayOrigin(innerRect, blockedRects) {
  'worklet';
  const center = getRectCenter(innerRect);
  const blockedRect = blockedRects.find((rect) => isPointInRect(center, rect));
  return blockedRect ? { x: center.x, y: Math.max(innerRect.top, blockedRect.top - 1) } : center;
}

/**
 * Moves the arrow's box from the centre of the region toward `screenPoint`, until it touches the
 * edge or a control.
 *
 * @param {import('./rects.js').Point} screenPoint
 * @param {ClearRegion} region
 * @returns {{ center: import('./rects.js').Point, side: Side }} `side` is the side that touches.
 */
export function placeEdgeArrow(screenPoint, { clearRect, controlRects }) {
  'worklet';
  const reachX = edgeArrowSizes.width / 2;
  const reachY = edgeArrowSizes.height / 2;
  const { margin } = edgeArrowSizes;
  const innerRect = expandRect(clearRect, -reachX - margin, -reachY - margin);
  const blockedRects = controlRects.map((controlRect) => expandRect(controlRect, reachX, reachY));
  const origin = getRayOrigin(innerRect, blockedRects);
  const direction = { x: screenPoint.x - origin.x, y: screenPoint.y - origin.y };

  let contact = intersectRect(origin, direction, innerRect).exit;
  for (const blockedRect of blockedRects) {
    const { entry, exit } = intersectRect(origin, direction, blockedRect);
    if (entry.t < exit.t && exit.t > 0 && entry.t < contact.t) contact = entry;
  }

  const t = Math.min(Math.max(contact.t, 0), 1);
  const horizontalSide = direction.x < 0 ? 'left' : 'right';
  const verticalSide = direction.y < 0 ? 'top' : 'bottom';
  return {
    center: { x: origin.x + t * direction.x, y: origin.y + t * direction.y },
    side: contact.isVerticalEdge ? horizontalSide : verticalSide,
  };
}

/** The dial sits against `side` of the box; the label is below it, or above it at the bottom. */
export function getDialCenter(boxCenter, side) {
  'worklet';
  const { width, height, dialDiameter } = edgeArrowSizes;
  const signX = { left: -1, top: 0, right: 1, bottom: 0 }[side];
  const signY = side === 'bottom' ? 1 : -1;
  return {
    x: boxCenter.x + (signX * (width - dialDiameter)) / 2,
    y: boxCenter.y + (signY * (height - dialDiameter)) / 2,
  };
}

/** The direction from `origin` to `target`, in radians clockwise from screen up. */
export function getScreenBearing(origin, target) {
  'worklet';
  return Math.atan2(target.x - origin.x, origin.y - target.y);
}
