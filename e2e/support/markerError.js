import { getDistancePx } from '../../geo/points.js';
import { measureTip, waitForMapRect } from './mapGeometry.js';

/** The distance, in pixels of the floor's image, from the tip of a member's marker to `point`. */
export async function measureMarkerErrorPx(page, { userId, floor, point }) {
  const mapRect = await waitForMapRect(page);
  const tip = await measureTip(page, userId);
  const scale = mapRect.width / floor.widthPx;
  return getDistancePx({ x: (tip.x - mapRect.x) / scale, y: (tip.y - mapRect.y) / scale }, point);
}
