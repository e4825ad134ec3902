import { selectActiveMapId } from '../stores/selectors.js';
import { useGroup } from './useGroup.js';
import { useStoreState } from './useStoreState.js';

/** Returns the id of the map that `groupId` is shown on, installed or not, or null. */
export function useActiveMapId(groupId) {
  const group = useGroup(groupId);
  return useStoreState('positions', (state) =>
    selectActiveMapId(group, state.positionsByGroupId[groupId]),
  );
}
