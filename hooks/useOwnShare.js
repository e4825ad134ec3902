import { selectOwnShare } from '../stores/ownShare.js';
import { colors } from '../styles/colors.js';
import { describeShare } from '../utils/shareStatus.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useGroup } from './useGroup.js';
import { useOwnUserId } from './useOwnUserId.js';
import { useStoreState } from './useStoreState.js';

const COLORS_BY_TONE = {
  active: colors.sharingActive,
  warning: colors.warning,
  off: colors.textMuted,
};

/** Returns `describeShare` of the user's share with `groupId`, and the `color` of its tone. */
export function useOwnShare(groupId) {
  const group = useGroup(groupId);
  const userId = useOwnUserId();
  const sharingState = useStoreState('sharing', (state) => state);
  const description = useCurrentTime((nowMs) =>
    describeShare(selectOwnShare({ group, userId, sharingState, nowMs }), nowMs),
  );

  return { ...description, color: COLORS_BY_TONE[description.tone] };
}
