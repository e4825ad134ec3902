import { useGroup } from './useGroup.js';
import { useStoreState } from './useStoreState.js';

/** Returns the summary of the group's map or of a map that its members use, or null if unknown. */
export function useMapSummary(groupId, mapId) {
  const groupMap = useGroup(groupId)?.map;
  const loadedSummary = useStoreState('maps', (state) => state.summariesById[mapId] ?? null);
  return groupMap?.id === mapId ? groupMap : loadedSummary;
}
