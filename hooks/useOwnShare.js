import { selectMember } from '../stores/selectors.js';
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

function getOtherDeviceShare(shareSession) {
  if (shareSession?.state !== 'active') {
    return null;
  }
  const { endsAt } = shareSession;
  return { status: 'otherDevice', endsAtMs: endsAt === null ? null : Date.parse(endsAt) };
}

/**
 * Describes the user's share with `groupId`, from this device or another one: the fields of
 * `describeShare`, the `color` of its tone, and the `share` itself, which is null when off.
 */
export function useOwnShare(groupId) {
  const ownMember = selectMember(useGroup(groupId), useOwnUserId());
  const localShare = useStoreState('sharing', (state) => state.sharesByGroupId[groupId]);
  const share = localShare ?? getOtherDeviceShare(ownMember?.shareSession);
  const description = useCurrentTime((nowMs) => describeShare(share, nowMs));

  return {
    ...description,
    color: COLORS_BY_TONE[description.tone],
    share: description.tone === 'off' ? null : share,
  };
}
