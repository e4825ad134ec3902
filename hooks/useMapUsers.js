import { useGroup } from './useGroup.js';
import { useStoreState } from './useStoreState.js';

/** Returns the members of `groupId` whose latest position message carries `mapId`. */
export function useMapUsers(groupId, mapId) {
  const members = useGroup(groupId)?.members ?? [];
  return useStoreState('positions', (state) =>
    members.filter(({ userId }) => state.positionsByGroupId[groupId]?.[userId]?.mapId === mapId),
  );
}
