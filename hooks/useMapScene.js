import { useMemo } from 'react';
import { getFloorCalibration, locateMeetingPoint } from '../geo/mapPlacement.js';
import { useActiveMapId } from './useActiveMapId.js';
import { useOwnUserId } from './useOwnUserId.js';
import { useStoreState } from './useStoreState.js';

function getMeetingLocation(venueMap, meetingPoint) {
  const location = locateMeetingPoint(venueMap, meetingPoint);
  const { floor, point } = location;
  return { ...location, position: floor && getFloorCalibration(floor).unprojectPoint(point) };
}

/** @returns {import('../stores/mapItems.js').MapScene} It keeps its identity while members move. */
export function useMapScene(group) {
  const ownUserId = useOwnUserId();
  const mapId = useActiveMapId(group.id);
  const venueMap = useStoreState('maps', (state) => state.installedMapsById[mapId] ?? null);

  return useMemo(() => {
    const meetingLocation = group.meetingPoint && getMeetingLocation(venueMap, group.meetingPoint);
    return { group, ownUserId, mapId, venueMap, meetingLocation };
  }, [group, ownUserId, mapId, venueMap]);
}
