import { placeOnFloor } from '../geo/floorPlacement.js';
import { selectMember, selectOwnFloorLevel } from './selectors.js';

/** The id of the meeting point among the map's items. Every other item has its member's user id. */
export const MEETING_ITEM_ID = 'meeting-point';

/**
 * What a group's map shows, apart from the positions.
 * @typedef {object} MapScene
 * @property {import('../api/schema').components['schemas']['Group']} group
 * @property {string} ownUserId
 * @property {string | null} mapId The group's map, installed or not.
 * @property {import('../api/schema').components['schemas']['VenueMap'] | null} venueMap
 * @property {object | null} meetingLocation The result of `locateMeetingPoint`, and its `position`.
 */

/**
 * Returns a function from a user id to that member's latest position, or null. The user's own is
 * their fix, on their floor of the map, whether they share or not.
 *
 * @param {MapScene} scene
 */
export function createPositionGetter(stores, { group, ownUserId, mapId }) {
  const friendPositions = stores.positions.getState().positionsByGroupId[group.id];
  const { ownFix } = stores.location.getState();
  const { ownLevelsByMapId } = stores.floors.getState();
  return function getPosition(userId) {
    if (userId !== ownUserId) return friendPositions?.[userId] ?? null;
    const floorLevel = selectOwnFloorLevel(ownFix, ownLevelsByMapId, mapId);
    return ownFix && { ...ownFix, floorLevel };
  };
}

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
