import UserPlus from 'lucide-react-native/icons/user-plus';
import { useGroup } from '../../hooks/useGroup.js';
import { useInviteSharing } from '../../hooks/useInviteSharing.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatInviteCode } from '../../utils/inviteCode.js';
import { Banner } from '../Banner.js';

/** Renders nothing unless the user is the only member of the group. */
export function InvitePrompt({ groupId }) {
  const group = useGroup(groupId);
  const { run, error } = useInviteSharing(group);
  if (group?.members.length !== 1) {
    return null;
  }

  return (
    <Banner
      actionLabel="Invite"
      icon={UserPlus}
      message={error ? getErrorMessage(error) : `Code ${formatInviteCode(group.inviteCode)}`}
      onAction={run}
      title="Just you so far"
      variant="info"
    />
  );
}
