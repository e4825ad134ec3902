import { shallow } from 'zustand/vanilla/shallow';
import { removeEntry, setEntry } from '../stores/entries.js';
import { selectMember } from '../stores/selectors.js';
import { omitKeys } from '../utils/objects.js';

/** Keeps the last position of each friend, in memory only. */
export function createFriendPositionService({ stores, relay }) {
  const getGroupPositions = (groupId) =>
    stores.positions.getState().positionsByGroupId[groupId] ?? {};

  function setGroupPositions(groupId, groupPositions) {
    setEntry(stores.positions, 'positionsByGroupId', groupId, groupPositions);
  }

  // The group may still be unknown: friends answer a join before its response arrives.
  function storePosition(message) {
    const { groupId, userId } = message;
    const groupPositions = getGroupPositions(groupId);
    const storedPosition = groupPositions[userId];
    const position = { ...message, timestampMs: Date.parse(message.ts) };

    const isOwn = userId === stores.session.getState().user?.id;
    const isOlder = position.timestampMs < storedPosition?.timestampMs;
    if (!isOwn && !isOlder && !shallow(position, storedPosition)) {
      setGroupPositions(groupId, { ...groupPositions, [userId]: position });
    }
  }

  function removeFormerMembers({ groupsById }, previousState) {
    for (const { id, members } of Object.values(previousState.groupsById)) {
      const group = groupsById[id];
      const formerUserIds = members
        .map(({ userId }) => userId)
        .filter((userId) => !selectMember(group, userId));
      if (!group) {
        removeEntry(stores.positions, 'positionsByGroupId', id);
      } else if (formerUserIds.length > 0) {
        setGroupPositions(id, omitKeys(getGroupPositions(id), formerUserIds));
      }
    }
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('position', storePosition),
      stores.groups.subscribe(removeFormerMembers),
    ];
  }

  return { createSubscriptions };
}
