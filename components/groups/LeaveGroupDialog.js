import DoorOpen from 'lucide-react-native/icons/door-open';
import { useServices } from '../../hooks/useServices.js';
import { ConfirmDialog } from '../ConfirmDialog.js';

function getWarning(group, isCreator) {
  if (group.members.length === 1) {
    return 'You’re its only member, so the group will be deleted.';
  }
  return isCreator ? 'The group passes to its longest-standing member.' : null;
}

export function LeaveGroupDialog({ group, isCreator, isVisible, onClose }) {
  const { groups } = useServices();

  return (
    <ConfirmDialog
      isDestructive
      confirmLabel="Leave group"
      icon={DoorOpen}
      isVisible={isVisible}
      message={`You stop sharing with ${group.name} and no longer see its members.`}
      onClose={onClose}
      onConfirm={() => groups.leaveGroup(group.id)}
      title="Leave this group?"
      warning={getWarning(group, isCreator)}
    />
  );
}
