import { placeOnFloor } from '../../geo/floorPlacement.js';
import { useMemberStatuses } from '../../hooks/useMemberStatuses.js';
import { listItemMembers, MEETING_ITEM_ID } from '../../stores/mapItems.js';
import { combinePresences, formatMarkerAge, formatShortAge } from '../../stores/memberPresence.js';
import { colors } from '../../styles/colors.js';
import { markerSizes } from '../../styles/markers.js';
import { getFirstName } from '../../utils/text.js';
import { getMeetingTitle, formatMeetingName } from '../meeting/meetingText.js';
import { describePlace } from '../members/placeText.js';

/** @typedef {{ id: string, name: string, color: string }} MarkerDisc */

const MAX_SPOKEN_NAME_COUNT = 5;

function formatSpokenNames(statuses) {
  const names = statuses.slice(0, MAX_SPOKEN_NAME_COUNT).map(({ member }) => member.displayName);
  const otherCount = statuses.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(', ');
}

function getTone({ isLive, isStale }) {
  if (isStale) return 'stale';
  return isLive ? 'live' : 'recent';
}

function getMembersContent(scene, statuses) {
  const [{ member, position }] = statuses;
  // The user's own position is always current, whether they share it or not.
  const friendStatuses = statuses.filter((status) => status.member.userId !== scene.ownUserId);
  const presence = friendStatuses.length > 0 ? combinePresences(friendStatuses) : null;
  const place = describePlace(scene.venueMap, position);
  return {
    tone: presence ? getTone(presence) : 'recent',
    title: member.userId === scene.ownUserId ? 'You' : getFirstName(member.displayName),
    count: statuses.length,
    age: presence && formatMarkerAge(presence),
    shortAge: presence && formatShortAge(presence),
    note: place.isFloorUnknown ? place.floorLabel : null,
    spokenNames: formatSpokenNames(statuses),
    areaLabel: place.areaLabel,
  };
}

/**
 * What a marker or an edge arrow shows for `itemIds`, or null if the leading item has just left the
 * floor and the layout has yet to follow.
 *
 * @param {import('./VenueMapView.js').FloorView} floorView
 * @param {string[]} itemIds
 */
export function useMarkerContent({ scene, floor }, itemIds) {
  const memberStatuses = useMemberStatuses(scene, listItemMembers(scene, itemIds));
  const statuses = memberStatuses.filter((status) => status.position);
  const hasFlag = itemIds.includes(MEETING_ITEM_ID);
  const isLedByMeetingPoint = itemIds[0] === MEETING_ITEM_ID;
  const position = isLedByMeetingPoint ? scene.meetingLocation.position : statuses[0]?.position;
  const placement = isLedByMeetingPoint
    ? { point: scene.meetingLocation.point, isOnMap: true }
    : position && placeOnFloor(scene.venueMap, floor, position);
  if (!placement) return null;

  const members = statuses.length > 0 ? getMembersContent(scene, statuses) : null;
  const meetingTitle = hasFlag
    ? getMeetingTitle(scene.group.meetingPoint.label, scene.meetingLocation)
    : null;
  const discs = statuses
    .slice(0, markerSizes.maxDiscCount - Number(hasFlag))
    .map(({ member, isStale }) => ({
      id: member.userId,
      name: member.displayName,
      color: isStale && member.userId !== scene.ownUserId ? colors.staleFill : member.color,
    }));
  return {
    ...placement,
    position,
    leaderId: itemIds[0],
    isLedByMeetingPoint,
    isLedByUser: itemIds[0] === scene.ownUserId,
    otherItemCount: itemIds.length - 1,
    discs,
    members,
    meetingTitle,
  };
}

/** Reads as name, area, distance if given, and age: "Noor Sample, Food Street, now". */
export function formatMarkerDescription({ members, meetingTitle }, distanceLabel) {
  return [
    meetingTitle && formatMeetingName(meetingTitle),
    members?.spokenNames,
    members?.areaLabel,
    members?.note,
    distanceLabel,
    members?.age,
  ]
    .filter(Boolean)
    .join(', ');
}
