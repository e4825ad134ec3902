import { placeOnFloor } from '../geo/floorPlacement.js';
import { selectMember } from './selectors.js';

/** The id of the meeting point among the map's items. Every other item has its member's user id. */
export const MEETING_ITEM_ID = 'meeting-point';

/**
 * What a group's map shows.
 * @typedef {object} MapScene
 * @property {import('../api/schema').components['schemas']['Group']} group
 * @property {string} ownUserId
 * @property {string | null} mapId The group's map, installed or not.
 * @property {import('../api/schema').components['schemas']['VenueMap'] | null} venueMap
 * @property {ReturnType<typeof import('./positionFeed.js').createPositionFeed>} positionFeed
 * @property {object | null} meetingLocation The result of `locateMeetingPoint`, and its `position`.
 */

/** The members among `itemIds`, in that order. */
export function listItemMembers({ group }, itemIds) {
  return itemIds.map((itemId) => selectMember(group, itemId)).filter(Boolean);
}

export function listMemberPositions({ group }, getPosition) {
  return group.members.map((member) => getPosition(member.userId)).filter(Boolean);
}

/**
 * The meeting point and the members that appear while `floor` is shown, in that order.
 *
 * @param {MapScene} scene With an installed map.
 * @returns {{ id: string, point: import('../geo/points.js').Point, isOnMap: boolean }[]}
 */
export function listMapItems({ group, venueMap, meetingLocation }, floor, getPosition) {
  const memberItems = group.members.flatMap(({ userId }) => {
    const position = getPosition(userId);
    const placement = position && placeOnFloor(venueMap, floor, position);
    return placement ? [{ id: userId, ...placement }] : [];
  });
  return meetingLocation?.floor === floor
    ? [{ id: MEETING_ITEM_ID, point: meetingLocation.point, isOnMap: true }, ...memberItems]
    : memberItems;
}
