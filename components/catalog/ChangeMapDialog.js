import MapIcon from 'lucide-react-native/icons/map';
import { useGroup } from '../../hooks/useGroup.js';
import { useServices } from '../../hooks/useServices.js';
import { ConfirmDialog } from '../ConfirmDialog.js';

/** Asks before making `venueMap` the map of the whole group. Hidden while `venueMap` is null. */
export function ChangeMapDialog({ groupId, venueMap, onChanged, onClose }) {
  const { groups } = useServices();
  const group = useGroup(groupId);
  if (!group) {
    return null;
  }
  const hidesMeetingPoint = group.meetingPoint && group.meetingPoint.mapId !== venueMap?.id;

  async function changeMap() {
    await groups.setGroupMap(groupId, venueMap.id);
    onChanged?.();
  }

  return (
    <ConfirmDialog
      confirmLabel="Use this map"
      icon={MapIcon}
      isVisible={venueMap !== null}
      message={`Everyone in ${group.name} will see each other on ${venueMap?.name}.`}
      onClose={onClose}
      onConfirm={changeMap}
      title={group.map ? 'Change the map for everyone?' : 'Use this map for the group?'}
      warning={hidesMeetingPoint ? 'The meeting point won’t show on this map.' : null}
    />
  );
}
