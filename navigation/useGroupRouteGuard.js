import { useEffect } from 'react';
import { useStoreState } from '../hooks/useStoreState.js';
import { resetAboveGroupList } from './actions.js';

/** Returns to the group list when the user leaves, or is removed from, a group that is open. */
export function useGroupRouteGuard(navigationRef, isEnabled) {
  const groupIds = useStoreState('groups', (state) => Object.keys(state.groupsById));

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const { routes } = navigationRef.getRootState();
    if (routes.some(({ params }) => params?.groupId && !groupIds.includes(params.groupId))) {
      resetAboveGroupList(navigationRef, []);
    }
  }, [isEnabled, groupIds, navigationRef]);
}
