import { logFailure } from '../utils/asyncTasks.js';
import { parseInviteCode } from '../utils/inviteCode.js';

/** Holds an opened invite link or a tapped notification until navigation can act on it. */
export function createLinkService({ device, stores }) {
  let lastInitialUrl = null;

  function handleUrl(url) {
    const inviteCode = parseInviteCode(url);
    if (inviteCode) {
      stores.links.setState({ pendingInviteCode: inviteCode });
    }
  }

  async function readInitialUrl() {
    const url = await logFailure('Reading the initial URL', device.system.getInitialUrl());
    if (url && url !== lastInitialUrl) {
      lastInitialUrl = url;
      handleUrl(url);
    }
  }

  function createSubscriptions() {
    return [
      device.system.subscribeUrl(handleUrl),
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
