import { loadCalibration } from './calibration.js';
import { isPointOnImage } from './imageBounds.js';
import { findAreaAtPoint, getInteriorPoint } from './polygons.js';

const calibrationsByFloor = new WeakMap();

/** Returns the calibration of an installed floor, which is loaded once for each floor object. */
export function getFloorCalibration(floor) {
  if (!calibrationsByFloor.has(floor)) {
    calibrationsByFloor.set(floor, loadCalibration(floor.calibration));
  }
  return calibrationsByFloor.get(floor);
}

export function listFloorAreas(venueMap, floor) {
  return venueMap.areas.filter((area) => area.floorId === floor.id);
}

function findFloorByLevel({ floors }, floorLevel) {
  return floors.length === 1 ? floors[0] : floors.find((floor) => floor.level === floorLevel);
}

function findFloorById({ floors }, floorId) {
  return floors.find((floor) => floor.id === floorId);
}

/**
 * Projects a position onto its floor. A one-floor map ignores `floorLevel`; on other maps `floor`
 * and `point` are null when no floor has that level.
 */
export function locatePosition(venueMap, position) {
  const floor = findFloorByLevel(venueMap, position.floorLevel);
  if (!floor) {
    return { floor: null, point: null, isOnMap: false, area: null };
  }
  const point = getFloorCalibration(floor).projectPosition(position);
  const isOnMap = isPointOnImage(point, floor);
  const area = isOnMap ? findAreaAtPoint(listFloorAreas(venueMap, floor), point) : null;
  return { floor, point, isOnMap, area };
}

function createHiddenPlacement(hiddenReason) {
  return { floor: null, point: null, area: null, hiddenReason };
}

/**
 * Returns where to draw `meetingPoint` on `venueMap`, or why it must not be drawn. A named area is
 * found by id in any version of its map; a pin's pixels are valid only in the version it was set on.
 *
 * @returns {{ floor: object | null, point: { x: number, y: number } | null, area: object | null,
 *   hiddenReason: null | 'mapNotInstalled' | 'otherMap' | 'pointOutdated' | 'mapOutdated' }}
 */
export function locateMeetingPoint(venueMap, meetingPoint) {
  if (!venueMap) {
    return createHiddenPlacement('mapNotInstalled');
  }
  if (venueMap.id !== meetingPoint.mapId) {
    return createHiddenPlacement('otherMap');
  }

  const area = venueMap.areas.find(({ id }) => id === meetingPoint.areaId);
  if (area) {
    const floor = findFloorById(venueMap, area.floorId);
    return { floor, point: getInteriorPoint(area.polygon), area, hiddenReason: null };
  }

  if (venueMap.version < meetingPoint.mapVersion) {
    return createHiddenPlacement('mapOutdated');
  }
  const floor = findFloorById(venueMap, meetingPoint.floorId);
  if (venueMap.version > meetingPoint.mapVersion || meetingPoint.areaId || !floor) {
    return createHiddenPlacement('pointOutdated');
  }
  return { floor, point: { x: meetingPoint.x, y: meetingPoint.y }, area: null, hiddenReason: null };
}
