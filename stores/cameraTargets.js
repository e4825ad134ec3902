import { locatePosition } from '../geo/mapPlacement.js';
import { clampPointToImage } from '../geo/viewport.js';
import { listMapItems, MEETING_ITEM_ID } from './mapItems.js';

/**
 * What the map should bring into view: everyone on a floor, some members or the meeting point, or
 * one image point.
 *
 * @typedef {{ type: 'group', floorId?: string }
 *   | { type: 'items', itemIds: string[] }
 *   | { type: 'point', floorId: string, point: import('../geo/points.js').Point }} CameraTarget
 */

function findItemFloor(itemId, { venueMap, meetingLocation }, getPosition) {
  if (itemId === MEETING_ITEM_ID) return meetingLocation?.floor;
  const position = getPosition(itemId);
  return position && locatePosition(venueMap, position).floor;
}

function resolveItems(itemIds, scene, defaultFloor, getPosition) {
  const floor = findItemFloor(itemIds[0], scene, getPosition) ?? defaultFloor;
  // For a member beyond the map, the nearest point of the image is as close as the view can get.
  const points = listMapItems(scene, floor, getPosition)
    .filter((item) => itemIds.includes(item.id))
    .map((item) => (item.isOnMap ? item.point : clampPointToImage(item.point, floor)));
  return { floor, points };
}

/**
 * @param {CameraTarget} target
 * @param {import('./mapItems.js').MapScene} scene With an installed map.
 * @returns {{ floor: object, points: import('../geo/points.js').Point[] }} What to frame.
 */
export function resolveCameraTarget(target, scene, defaultFloor, getPosition) {
  if (target.type === 'items') {
    return resolveItems(target.itemIds, scene, defaultFloor, getPosition);
  }
  const floor = scene.venueMap.floors.find(({ id }) => id === target.floorId) ?? defaultFloor;
  if (target.type === 'point') return { floor, points: [clampPointToImage(target.point, floor)] };

  const items = listMapItems(scene, floor, getPosition).filter((item) => item.isOnMap);
  return { floor, points: items.map((item) => item.point) };
}
