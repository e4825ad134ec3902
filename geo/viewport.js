import { getDistancePx } from './points.js';
import { clampNumber, getRectCenter } from './rects.js';

/**
 * Maps image pixels to screen points: screen = image * scale + offset.
 * @typedef {{ scale: number, offsetX: number, offsetY: number }} Viewport
 *
 * @typedef {object} ViewportLimits
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {import('./rects.js').Rect} clearRect The screen between top bar and bottom panel.
 * @property {number} fitScale The scale at which the whole image just fits `clearRect`.
 * @property {number} minScale
 * @property {number} maxScale
 */

// Positions are drawn up to 5% outside each side, and the minimum zoom shows them all.
const DRAWABLE_SIZE_RATIO = 1.1;
const MIN_ZOOM_RANGE = 4;
const DOUBLE_TAP_ZOOM_FACTOR = 2;

/** @returns {ViewportLimits} */
export function getViewportLimits({ widthPx, heightPx }, clearRect) {
  // An open keyboard can leave `clearRect` without height, and a scale of 0 has no inverse.
  const fitScale = Math.min(
    Math.max(1, clearRect.right - clearRect.left) / widthPx,
    Math.max(1, clearRect.bottom - clearRect.top) / heightPx,
  );
  const minScale = fitScale / DRAWABLE_SIZE_RATIO;
  const maxScale = Math.max(1, minScale * MIN_ZOOM_RANGE);
  return { widthPx, heightPx, clearRect, fitScale, minScale, maxScale };
}

export function toScreenPoint(imagePoint, { scale, offsetX, offsetY }) {
  'worklet';
  return { x: imagePoint.x * scale + offsetX, y: imagePoint.y * scale + offsetY };
}

export function toImagePoint(screenPoint, { scale, offsetX, offsetY }) {
  'worklet';
  return { x: (screenPoint.x - offsetX) / scale, y: (screenPoint.y - offsetY) / scale };
}

/** The offsets at which `imageLength` covers `start` to `end`. A shorter image is centred. */
export function getCoveringRange(imageLength, start, end) {
  'worklet';
  const centeredOffset = (start + end - imageLength) / 2;
  return [Math.min(end - imageLength, centeredOffset), Math.max(start, centeredOffset)];
}

function getCoveringRanges(scale, { widthPx, heightPx, clearRect }) {
  'worklet';
  return {
    x: getCoveringRange(widthPx * scale, clearRect.left, clearRect.right),
    y: getCoveringRange(heightPx * scale, clearRect.top, clearRect.bottom),
  };
}

function addOvershoot(range, currentOffset, currentRange) {
  'worklet';
  const overshoot = currentOffset - clampNumber(currentOffset, currentRange[0], currentRange[1]);
  return [range[0] + Math.min(0, overshoot), range[1] + Math.max(0, overshoot)];
}

/**
 * The `[min, max]` offsets that a gesture can reach from `viewport`, at `scale`. Framing a marker
 * at the image's edge, or closing a panel, leaves the viewport out of bounds; the ranges include
 * that overshoot, so the next gesture can reduce it and never starts with a jump.
 */
function getOffsetRanges(viewport, scale, limits) {
  'worklet';
  const currentRanges = getCoveringRanges(viewport.scale, limits);
  const ranges = getCoveringRanges(scale, limits);
  return {
    x: addOvershoot(ranges.x, viewport.offsetX, currentRanges.x),
    y: addOvershoot(ranges.y, viewport.offsetY, currentRanges.y),
  };
}

function constrainViewport(nextViewport, viewport, limits) {
  'worklet';
  const ranges = getOffsetRanges(viewport, nextViewport.scale, limits);
  return {
    scale: nextViewport.scale,
    offsetX: clampNumber(nextViewport.offsetX, ranges.x[0], ranges.x[1]),
    offsetY: clampNumber(nextViewport.offsetY, ranges.y[0], ranges.y[1]),
  };
}

export function panViewport(viewport, translation, limits) {
  'worklet';
  const nextViewport = {
    scale: viewport.scale,
    offsetX: viewport.offsetX + translation.x,
    offsetY: viewport.offsetY + translation.y,
  };
  return constrainViewport(nextViewport, viewport, limits);
}

/** Multiplies the scale by `factor`, and keeps the image point under `focalPoint` in place. */
export function zoomViewport(viewport, focalPoint, factor, limits) {
  'worklet';
  const scale = clampNumber(
    viewport.scale * factor,
    Math.min(limits.minScale, viewport.scale),
    Math.max(limits.maxScale, viewport.scale),
  );
  const imagePoint = toImagePoint(focalPoint, viewport);
  const nextViewport = {
    scale,
    offsetX: focalPoint.x - imagePoint.x * scale,
    offsetY: focalPoint.y - imagePoint.y * scale,
  };
  return constrainViewport(nextViewport, viewport, limits);
}

/** Zooms in one step around `focalPoint`, or all the way out from the maximum zoom. */
export function getDoubleTapViewport(viewport, focalPoint, limits) {
  'worklet';
  const isAtMaxScale = viewport.scale >= limits.maxScale * 0.99;
  const factor = isAtMaxScale ? limits.minScale / viewport.scale : DOUBLE_TAP_ZOOM_FACTOR;
  return zoomViewport(viewport, focalPoint, factor, limits);
}

/** The part of the image plane that a screen of `width` by `height` shows, in image pixels. */
export function getVisibleImageRect(viewport, { width, height }) {
  const topLeft = toImagePoint({ x: 0, y: 0 }, viewport);
  const bottomRight = toImagePoint({ x: width, y: height }, viewport);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** The larger of the image's displacements at two opposite corners of the screen, in points. */
export function getViewportShift(viewport, nextViewport, { width, height }) {
  const getShift = (corner) =>
    getDistancePx(corner, toScreenPoint(toImagePoint(corner, viewport), nextViewport));
  return Math.max(getShift({ x: 0, y: 0 }), getShift({ x: width, y: height }));
}

/** The point of the image that is nearest to `point`. */
export function clampPointToImage(point, { widthPx, heightPx }) {
  return { x: clampNumber(point.x, 0, widthPx), y: clampNumber(point.y, 0, heightPx) };
}

/** The point of the image at, or nearest to, the centre of `clearRect`. */
export function getViewCenter(viewport, clearRect, imageSize) {
  return clampPointToImage(toImagePoint(getRectCenter(clearRect), viewport), imageSize);
}
