import { isPointOnImage } from './imageBounds.js';
import { getFloorCalibration, locatePosition } from './mapPlacement.js';

const placementCachesByFloor = new WeakMap();

function computePlacement(venueMap, floor, position) {
  const location = locatePosition(venueMap, position);
  if (location.floor === floor) return { point: location.point, isOnMap: location.isOnMap };

  const point = getFloorCalibration(floor).projectPosition(position);
  const isOnMap = isPointOnImage(point, floor);
  const isOnOtherFloor = location.floor !== null && (location.isOnMap || isOnMap);
  return isOnOtherFloor ? null : { point, isOnMap };
}

/**
 * Returns where `position` appears while `floor` is shown, or null if it is on another floor. A
 * position with an unknown floor, or outside the venue, appears on every floor. The result is
 * cached by the identity of `position`, so one member's move projects only that member.
 *
 * @returns {{ point: import('./points.js').Point, isOnMap: boolean } | null}
 */
export function placeOnFloor(venueMap, floor, position) {
  if (!placementCachesByFloor.has(floor)) placementCachesByFloor.set(floor, new WeakMap());
  const cache = placementCachesByFloor.get(floor);
  if (!cache.has(position)) cache.set(position, computePlacement(venueMap, floor, position));
  return cache.get(position);
}

/** @returns {Record<string, number>} By floor id. Positions outside the venue are not counted. */
export function countPositionsByFloor(venueMap, positions) {
  const countsByFloorId = Object.fromEntries(venueMap.floors.map((floor) => [floor.id, 0]));
  for (const position of positions) {
    const floor = venueMap.floors.find(({ level }) => level === position.floorLevel);
    if (floor && placeOnFloor(venueMap, floor, position).isOnMap) countsByFloorId[floor.id] += 1;
  }
  return countsByFloorId;
}

/** The floor to open on: the user's own, else the busiest, else the one nearest to the ground. */
export function chooseInitialFloor(venueMap, positions, ownLevel) {
  const ownFloor = venueMap.floors.find((floor) => floor.level === ownLevel);
  const counts = countPositionsByFloor(venueMap, positions);
  const [busiestFloor] = [...venueMap.floors].sort(
    (floorA, floorB) =>
      counts[floorB.id] - counts[floorA.id] || Math.abs(floorA.level) - Math.abs(floorB.level),
  );
  return ownFloor ?? busiestFloor;
}
