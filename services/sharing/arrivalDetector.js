import { getDistanceM } from '../../geo/distance.js';
import { getFloorCalibration, listFloorAreas, locatePosition } from '../../geo/mapPlacement.js';
import { findAreaAtPoint, getNearestBoundaryPoint, isPointInPolygon } from '../../geo/polygons.js';

const MIN_EXIT_DISTANCE_M = 10;

function isClearlyOutside(area, fix, { floor, point }) {
  if (area.floorId !== floor.id) {
    return true;
  }
  if (isPointInPolygon(point, area.polygon)) {
    return false;
  }
  const boundaryPoint = getNearestBoundaryPoint(point, area.polygon);
  const distanceM = getDistanceM(fix, getFloorCalibration(floor).unprojectPoint(boundaryPoint));
  return distanceM > Math.max(MIN_EXIT_DISTANCE_M, fix.accuracyM);
}

/**
 * Follows one member through the areas of one map. An area is entered by two consecutive fixes
 * inside it, and left by two consecutive fixes clearly outside it, so that GPS noise at its edge
 * causes no further arrival.
 */
export function createArrivalDetector() {
  const enteredAreaIds = new Set();
  let previousInsideIds = [];
  let previousOutsideIds = [];

  /** Returns the area that `fix` completes an arrival at (the smallest, if several), or null. */
  function detectArrival(venueMap, fix) {
    const placement = locatePosition(venueMap, fix);
    if (!placement.floor) {
      previousInsideIds = [];
      return null;
    }

    const outsideIds = venueMap.areas
      .filter((area) => enteredAreaIds.has(area.id) && isClearlyOutside(area, fix, placement))
      .map(({ id }) => id);
    outsideIds
      .filter((id) => previousOutsideIds.includes(id))
      .forEach((id) => enteredAreaIds.delete(id));
    previousOutsideIds = outsideIds;

    const insideAreas = listFloorAreas(venueMap, placement.floor).filter(({ polygon }) =>
      isPointInPolygon(placement.point, polygon),
    );
    const newAreas = insideAreas.filter(
      ({ id }) => previousInsideIds.includes(id) && !enteredAreaIds.has(id),
    );
    newAreas.forEach(({ id }) => enteredAreaIds.add(id));
    previousInsideIds = insideAreas.map(({ id }) => id);

    return findAreaAtPoint(newAreas, placement.point);
  }

  return { detectArrival };
}
