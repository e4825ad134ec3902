import { clampNumber, expandRect, getBoundingRect, getRectCenter } from './rects.js';
import { getCoveringRange } from './viewport.js';

// Room around a framed tip for its head, its label and the controls at the sides, in points.
const PADDING_X = 88;
const PADDING_Y = 72;
// The image continues behind the bottom panel's rounded corners.
const PANEL_OVERLAP = 24;
// One member is framed close enough to read the map, with their surroundings still in view.
const DETAIL_SCALE = 0.25;
const DETAIL_ZOOM_FACTOR = 2;

function getFitScale(imageRect, screenRect) {
  return Math.min(
    (screenRect.right - screenRect.left) / Math.max(1, imageRect.right - imageRect.left),
    (screenRect.bottom - screenRect.top) / Math.max(1, imageRect.bottom - imageRect.top),
  );
}

/** Clamps `value` to the range, unless `min` exceeds `max` and so no value satisfies it. */
function clampIfPossible(value, min, max) {
  return min <= max + 1e-6 ? clampNumber(value, min, max) : value;
}

/** The viewport that shows the whole image, centred in `limits.clearRect`. */
export function frameImage({ widthPx, heightPx, clearRect, fitScale }) {
  const center = getRectCenter(clearRect);
  return {
    scale: fitScale,
    offsetX: center.x - (widthPx * fitScale) / 2,
    offsetY: center.y - (heightPx * fitScale) / 2,
  };
}

/**
 * The viewport that shows `imagePoints` clear of the bars and controls. In order of priority: every
 * point is visible, the image fills the screen, the points are centred.
 *
 * @param {import('./rects.js').Point[]} imagePoints With none, the whole image is framed.
 * @param {import('./viewport.js').ViewportLimits} limits
 * @param {number} [preferredScale] A closer zoom than the default, kept if the points fit in it.
 * @returns {import('./viewport.js').Viewport}
 */
export function framePoints(imagePoints, limits, preferredScale = 0) {
  if (imagePoints.length === 0) return frameImage(limits);

  const { widthPx, heightPx, clearRect, fitScale, minScale, maxScale } = limits;
  const bounds = getBoundingRect(imagePoints);
  const paddedRect = expandRect(clearRect, -PADDING_X, -PADDING_Y);
  const closestScale = Math.max(DETAIL_SCALE, fitScale * DETAIL_ZOOM_FACTOR, preferredScale);
  const pointsScale = imagePoints.length > 1 ? getFitScale(bounds, paddedRect) : Infinity;
  const scale = clampNumber(Math.min(pointsScale, closestScale), minScale, maxScale);

  const imageCenter = getRectCenter(bounds);
  const screenCenter = getRectCenter(paddedRect);
  const coveringOffsetX = clampNumber(
    screenCenter.x - imageCenter.x * scale,
    ...getCoveringRange(widthPx * scale, clearRect.left, clearRect.right),
  );
  const coveringOffsetY = clampNumber(
    screenCenter.y - imageCenter.y * scale,
    ...getVerticalRange(heightPx * scale, clearRect),
  );
  return {
    scale,
    offsetX: clampIfPossible(
      coveringOffsetX,
      paddedRect.left - bounds.left * scale,
      paddedRect.right - bounds.right * scale,
    ),
    offsetY: clampIfPossible(
      coveringOffsetY,
      paddedRect.top - bounds.top * scale,
      paddedRect.bottom - bounds.bottom * scale,
    ),
  };
}

/** An image that is tall enough also covers the screen behind the top bar. */
function getVerticalRange(imageHeight, clearRect) {
  const screenBottom = clearRect.bottom + PANEL_OVERLAP;
  return imageHeight >= screenBottom
    ? getCoveringRange(imageHeight, 0, screenBottom)
    : getCoveringRange(imageHeight, clearRect.top, clearRect.bottom);
}
