import { isSessionActive, selectMember } from '../stores/selectors.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useOwnUserId } from './useOwnUserId.js';
import { useStoreState } from './useStoreState.js';

/** Returns the groups that the user shares with, then the others, each most recently joined first. */
export function useSortedGroups() {
  const userId = useOwnUserId();
  const groups = useStoreState('groups', (state) => Object.values(state.groupsById));
  const sharedGroupIds = useStoreState('sharing', (state) => Object.keys(state.sharesByGroupId));

  return useCurrentTime((nowMs) =>
    groups
      .map((group) => {
        const ownMember = selectMember(group, userId);
        const isShared =
          sharedGroupIds.includes(group.id) || isSessionActive(ownMember?.shareSession, nowMs);
        return { group, rank: isShared ? 0 : 1, joinedAtMs: Date.parse(ownMember?.joinedAt) };
      })
      .sort((first, second) => first.rank - second.rank || second.joinedAtMs - first.joinedAtMs)
      .map(({ group }) => group),
  );
}
