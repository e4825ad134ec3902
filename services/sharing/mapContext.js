import { selectActiveMapId, selectOwnFloorLevel } from '../../stores/selectors.js';

/** Returns the installed map that the user sees in a group, or null, and their floor at `fix`. */
export function getMapContext(stores, groupId, fix) {
  const mapId = selectActiveMapId(
    stores.groups.getState().groupsById[groupId],
    stores.positions.getState().positionsByGroupId[groupId],
  );
  return {
    venueMap: stores.maps.getState().installedMapsById[mapId] ?? null,
    floorLevel: selectOwnFloorLevel(fix, stores.floors.getState().ownLevelsByMapId, mapId),
  };
}
