import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { openGroupMap, resetAboveGroupList } from './actions.js';

/** Follows an opened invite link or a tapped notification. Both stay pending until `isEnabled`. */
export function usePendingLinks(navigationRef, isEnabled) {
  const { links } = useServices();
  const inviteCode = useStoreState('links', (state) => state.pendingInviteCode);
  const groupId = useStoreState('links', (state) => state.pendingGroupId);
  const isGroupKnown = useStoreState('groups', (state) => groupId in state.groupsById);
  const areGroupsLoading = useStoreState('groups', (state) => state.loadStatus === 'loading');

  useEffect(() => {
    if (isEnabled && inviteCode) {
      resetAboveGroupList(navigationRef, [{ name: 'JoinGroup', params: { inviteCode } }]);
      links.clearPendingInvite();
    }
  }, [isEnabled, inviteCode, links, navigationRef]);

  useEffect(() => {
    if (!isEnabled || !groupId || (!isGroupKnown && areGroupsLoading)) {
      return;
    }
    if (isGroupKnown) {
      openGroupMap(navigationRef, groupId);
    }
    links.clearPendingGroup();
  }, [isEnabled, groupId, isGroupKnown, areGroupsLoading, links, navigationRef]);
}
