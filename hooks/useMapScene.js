import { useEffect, useMemo } from 'react';
import { getFloorCalibration, locateMeetingPoint } from '../geo/mapPlacement.js';
import { createPositionFeed } from '../stores/positionFeed.js';
import { useActiveMapId } from './useActiveMapId.js';
import { useOwnUserId } from './useOwnUserId.js';
import { useServices } from './useServices.js';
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

  const { stores } = useServices();
  const positionFeed = useMemo(
    () => createPositionFeed(stores, { groupId: group.id, ownUserId, mapId }),
    [stores, group.id, ownUserId, mapId],
  );
  useEffect(() => positionFeed.start(), [positionFeed]);

  return useMemo(() => {
    const meetingLocation = group.meetingPoint && getMeetingLocation(venueMap, group.meetingPoint);
    return { group, ownUserId, mapId, venueMap, positionFeed, meetingLocation };
  }, [group, ownUserId, mapId, venueMap, positionFeed]);
}
