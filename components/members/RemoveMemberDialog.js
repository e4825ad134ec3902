import UserMinus from 'lucide-react-native/icons/user-minus';
import { useServices } from '../../hooks/useServices.js';
import { ConfirmDialog } from '../ConfirmDialog.js';

/** Hidden while `member` is null. */
export function RemoveMemberDialog({ groupId, member, onClose }) {
  const { groups } = useServices();
  return (
    <ConfirmDialog
      isDestructive
      confirmLabel="Remove member"
      icon={UserMinus}
      isVisible={member !== null}
      message="They stop sharing with this group and can no longer see anyone in it."
      onClose={onClose}
      onConfirm={() => groups.removeMember(groupId, member.userId)}
      title={`Remove ${member?.displayName}?`}
      warning="The invite code changes, so they can’t rejoin with the old one."
    />
  );
}
