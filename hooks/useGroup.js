import { useStoreState } from './useStoreState.js';

/**
 * @returns {import('../api/schema').components['schemas']['Group'] | undefined} Undefined once the
 *   user is no longer a member.
 */
export function useGroup(groupId) {
  return useStoreState('groups', (state) => state.groupsById[groupId]);
}
