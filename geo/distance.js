import { createLocalPlane } from './localPlane.js';

/** @typedef {import('./localPlane.js').Position} Position */

/**
 * Returns the great-circle distance in metres.
 *
 * @param {Position} positionA
 * @param {Position} positionB
 */
export function getDistanceM(positionA, positionB) {
  if (positionA.lat === positionB.lat && positionA.lon === positionB.lon) {
    return 0;
  }
  const { eastM, northM } = createLocalPlane(positionA).getOffset(positionB);
  return Math.hypot(eastM, northM);
}

/**
 * Returns the position that lies `offset` away from `position`.
 *
 * @param {Position} position
 * @param {import('./localPlane.js').Offset} offset
 * @returns {Position}
 */
export function offsetPosition(position, offset) {
  return createLocalPlane(position).getPosition(offset);
}
