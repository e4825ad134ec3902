import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Users from 'lucide-react-native/icons/users';
import { useMemberPositions } from '../../hooks/useMemberPositions.js';
import { IconButton } from '../IconButton.js';
import { describePlace } from '../members/placeText.js';

/** Goes to the user's own position, and from there, or without one on the map, to everyone. */
export function RecenterButton({ scene, floor, cameraTarget, onChangeTarget }) {
  const isUserOnMap = useMemberPositions(scene, (getPosition) => {
    const ownPosition = getPosition(scene.ownUserId);
    return ownPosition !== null && describePlace(scene.venueMap, ownPosition).isOnMap;
  });
  const isCenteredOnUser = cameraTarget?.itemIds?.[0] === scene.ownUserId;
  const { label, icon, target } =
    isUserOnMap && !isCenteredOnUser
      ? {
          label: 'Show my position',
          icon: LocateFixed,
          target: { type: 'items', itemIds: [scene.ownUserId] },
        }
      : { label: 'Show everyone', icon: Users, target: { type: 'group', floorId: floor.id } };

  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      onPress={() => onChangeTarget(target)}
      variant="floating"
    />
  );
}
