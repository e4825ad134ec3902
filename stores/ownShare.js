import { selectMember } from './selectors.js';

function selectOtherDeviceShare(group, userId, { pendingStopsByGroupId }) {
  const session = selectMember(group, userId)?.shareSession;
  const pendingStop = pendingStopsByGroupId[group?.id];
  // The server reports this device's session as active until it has received the stop.
  if (session?.state !== 'active' || (pendingStop && !pendingStop.isOtherDevice)) {
    return null;
  }
  return {
    status: pendingStop ? 'otherDeviceStopping' : 'otherDevice',
    endsAtMs: session.endsAt && Date.parse(session.endsAt),
  };
}

/**
 * Returns the user's running share with `group`, from this device or another one, or null.
 *
 * @returns {{ status: string, endsAtMs: number | null, optionId?: string } | null}
 */
export function selectOwnShare({ group, userId, sharingState, nowMs }) {
  const share =
    sharingState.sharesByGroupId[group?.id] ?? selectOtherDeviceShare(group, userId, sharingState);
  return share && (share.endsAtMs ?? Infinity) > nowMs ? share : null;
}
