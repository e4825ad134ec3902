import { formatInviteCode } from '../utils/inviteCode.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

/** Returns the `useAsyncAction` that opens the system share sheet with the invite of `group`. */
export function useInviteSharing(group) {
  const { system } = useServices().device;
  return useAsyncAction(() => {
    const code = formatInviteCode(group.inviteCode);
    return system.shareText({
      message: `Join ${group.name} on Hereabouts with the code ${code}, or tap ${group.inviteUrl}`,
    });
  });
}
