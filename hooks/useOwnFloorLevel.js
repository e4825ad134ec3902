import { selectOwnFloorLevel } from '../stores/selectors.js';
import { useStoreState } from './useStoreState.js';

/** Returns the level that the user is on in the map `mapId`, or null while it is unknown. */
export function useOwnFloorLevel(mapId) {
  const ownLevelsByMapId = useStoreState('floors', (state) => state.ownLevelsByMapId);
  return useStoreState('location', (state) =>
    selectOwnFloorLevel(state.ownFix, ownLevelsByMapId, mapId),
  );
}
