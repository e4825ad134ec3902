import { placeOnFloor } from '../../geo/floorPlacement.js';
import { locatePosition } from '../../geo/mapPlacement.js';

const NO_PLACE = { isOnMap: false, isFloorUnknown: false, areaLabel: null, floorLabel: null };

/**
 * Names the area and the floor of `position`. A label is null where there is nothing to say:
 * outside every named area, on a one-floor map, and without a map or a position.
 */
export function describePlace(venueMap, position) {
  if (!venueMap || !position) return NO_PLACE;

  const { floor, area } = locatePosition(venueMap, position);
  const possibleFloors = floor ? [floor] : venueMap.floors;
  const isOnMap = possibleFloors.some((option) => placeOnFloor(venueMap, option, position).isOnMap);
  if (!isOnMap) return { ...NO_PLACE, areaLabel: 'Off map' };

  return {
    isOnMap,
    isFloorUnknown: floor === null,
    areaLabel: area?.name ?? null,
    floorLabel: venueMap.floors.length > 1 ? (floor?.label ?? 'Floor unknown') : null,
  };
}
