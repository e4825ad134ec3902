import { selectOwnShare } from '../stores/ownShare.js';
import { selectMember } from '../stores/selectors.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useOwnUserId } from './useOwnUserId.js';
import { useStoreState } from './useStoreState.js';

/** Returns the groups that the user shares with, then the others, each most recently joined first. */
export function useSortedGroups() {
  const userId = useOwnUserId();
  const groups = useStoreState('groups', (state) => Object.values(state.groupsById));
  const sharingState = useStoreState('sharing', (state) => state);

  return useCurrentTime((nowMs) =>
    groups
      .map((group) => ({
        group,
        rank: selectOwnShare({ group, userId, sharingState, nowMs }) ? 0 : 1,
        joinedAtMs: Date.parse(selectMember(group, userId)?.joinedAt),
      }))
      .sort((first, second) => first.rank - second.rank || second.joinedAtMs - first.joinedAtMs)
      .map(({ group }) => group),
  );
}
