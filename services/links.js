import { logFailure } from '../utils/asyncTasks.js';
import { parseInviteCode } from '../utils/inviteCode.js';

/** Holds an opened invite link or a tapped notification until navigation can act on it. */
export function createLinkService({ device, stores }) {
  let launchInviteCode = null;

  function handleUrl(url) {
    const inviteCode = parseInviteCode(url);
    if (inviteCode) {
      stores.links.setState({ pendingInviteCode: inviteCode });
    }
  }

  async function readInitialUrl() {
    const url = await logFailure('Reading the initial URL', device.system.getInitialUrl());
    const inviteCode = url && parseInviteCode(url);
    if (inviteCode && inviteCode !== launchInviteCode) {
      launchInviteCode = inviteCode;
      if (inviteCode !== stores.links.getState().ignoredLaunchInviteCode) {
        stores.links.setState({ pendingInviteCode: inviteCode });
      }
    }
  }

  // Android reports the launch link again each time it restores the app. That would rejoin a group
  // that the user has left, or show "Invite not found" after the invite was regenerated.
  function ignoreOutdatedLaunchLink({ groupsById }, previousState) {
    const hasLaunchInvite = (groups) =>
      Object.values(groups).some(({ inviteCode }) => inviteCode === launchInviteCode);
    if (hasLaunchInvite(previousState.groupsById) && !hasLaunchInvite(groupsById)) {
      stores.links.setState({ ignoredLaunchInviteCode: launchInviteCode });
    }
  }

  function createSubscriptions() {
    return [
      device.system.subscribeUrl(handleUrl),
      stores.groups.subscribe(ignoreOutdatedLaunchLink),
      device.notifications.subscribeResponse(({ groupId }) =>
        stores.links.setState({ pendingGroupId: groupId }),
      ),
    ];
  }

  return {
    createSubscriptions,
    readInitialUrl,
    clearPendingInvite: () => stores.links.setState({ pendingInviteCode: null }),
    clearPendingGroup: () => stores.links.setState({ pendingGroupId: null }),
  };
}
