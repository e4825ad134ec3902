// The Babel plugin turns a worklet into a constant, so each is defined before its first caller.

/**
 * @typedef {import('./points.js').Point} Point
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Rect
 */

export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getRectCenter(rect) {
  'worklet';
  return { x: (rect.left + rect.right) / 2, y: (rect.top + rect.bottom) / 2 };
}

export function isPointInRect({ x, y }, rect) {
  'worklet';
  return x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom;
}

export function createCenteredRect({ x, y }, width, height) {
  'worklet';
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** Moves each side outward. A negative amount shrinks `rect`, at most to its centre. */
export function expandRect(rect, amountX, amountY) {
  'worklet';
  const width = Math.max(0, rect.right - rect.left + 2 * amountX);
  const height = Math.max(0, rect.bottom - rect.top + 2 * amountY);
  return createCenteredRect(getRectCenter(rect), width, height);
}

export function areRectsOverlapping(rectA, rectB) {
  return (
    rectA.left < rectB.right &&
    rectB.left < rectA.right &&
    rectA.top < rectB.bottom &&
    rectB.top < rectA.bottom
  );
}

export function isOverlappingAny(rect, otherRects) {
  return otherRects.some((otherRect) => areRectsOverlapping(rect, otherRect));
}

/** @param {Point[]} points At least one. */
export function getBoundingRect(points) {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}
