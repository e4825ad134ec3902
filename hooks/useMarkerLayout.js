import { useMemo } from 'react';
import { useStore } from 'zustand';
import { layOutMarkers } from '../geo/markerLayout.js';
import { listMapItems, MEETING_ITEM_ID } from '../stores/mapItems.js';
import { markerSizes } from '../styles/markers.js';
import { getFirstName } from '../utils/text.js';
import { useMemberPositions } from './useMemberPositions.js';

// Labels are placed before they are rendered, so their widths are estimated, in points.
const CHARACTER_WIDTH = 7;
const SHARING_AGE_WIDTH = 56;
const STOPPED_AGE_WIDTH = 150;

const PRIORITIES = { selected: 0, meetingPoint: 1, sharing: 2, stopped: 3, own: 4 };
const MEETING_TRAITS = { isMeetingPoint: true, labelWidth: 120, priority: PRIORITIES.meetingPoint };

function getMemberTraits({ userId, displayName, shareSession }, ownUserId) {
  const isSharing = shareSession?.state === 'active';
  const nameWidth = getFirstName(displayName).length * CHARACTER_WIDTH;
  const ageWidth = isSharing ? SHARING_AGE_WIDTH : STOPPED_AGE_WIDTH;
  const friendPriority = isSharing ? PRIORITIES.sharing : PRIORITIES.stopped;
  return {
    labelWidth: Math.min(nameWidth, markerSizes.labelNameMaxWidth) + ageWidth,
    isOwn: userId === ownUserId,
    priority: userId === ownUserId ? PRIORITIES.own : friendPriority,
  };
}

function getTraitsByItemId({ group, ownUserId }, selectedItemId) {
  const traitsByItemId = new Map([
    [MEETING_ITEM_ID, MEETING_TRAITS],
    ...group.members.map((member) => [member.userId, getMemberTraits(member, ownUserId)]),
  ]);
  const selectedTraits = traitsByItemId.get(selectedItemId);
  return traitsByItemId.set(selectedItemId, {
    ...selectedTraits,
    isSelected: true,
    priority: PRIORITIES.selected,
  });
}

/**
 * Returns the markers and edge arrows of a floor. It re-renders when a member joins or leaves a
 * cluster or the view, not when one merely moves.
 *
 * @param {import('../components/map/VenueMapView.js').FloorView} floorView
 */
export function useMarkerLayout({ scene, floor, region, controller }, selectedItemId) {
  const viewport = useStore(controller.snapshotStore);
  const traitsByItemId = useMemo(
    () => getTraitsByItemId(scene, selectedItemId),
    [scene, selectedItemId],
  );

  return useMemberPositions(scene, (getPosition) => {
    const items = listMapItems(scene, floor, getPosition)
      .map((item) => ({ ...item, ...traitsByItemId.get(item.id) }))
      .sort((itemA, itemB) => itemA.priority - itemB.priority);
    return layOutMarkers(items, viewport, region);
  });
}
