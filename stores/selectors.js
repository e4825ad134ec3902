/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * Returns the id of the group's map, else of the map that most friends' messages carry, else null.
 *
 * @param {Schemas['Group'] | undefined} group
 * @param {Record<string, Schemas['PositionMessage']> | undefined} groupPositions
 */
export function selectActiveMapId(group, groupPositions) {
  if (group?.map) {
    return group.map.id;
  }
  const countsByMapId = new Map();
  for (const { mapId } of Object.values(groupPositions ?? {})) {
    // A friend can send any id, and "constructor" would be found in every object keyed by map id.
    if (mapId && !(mapId in Object.prototype)) {
      countsByMapId.set(mapId, (countsByMapId.get(mapId) ?? 0) + 1);
    }
  }
  const maxCount = Math.max(...countsByMapId.values());
  return [...countsByMapId.keys()].find((mapId) => countsByMapId.get(mapId) === maxCount) ?? null;
}

/**
 * Whether a session is running at `nowMs`. `endsAt` is checked too, because `state` is only as
 * recent as the last message from the server.
 *
 * @param {Schemas['ShareSession'] | null | undefined} shareSession
 */
export function isSessionActive(shareSession, nowMs) {
  return (
    shareSession?.state === 'active' &&
    (shareSession.endsAt === null || Date.parse(shareSession.endsAt) > nowMs)
  );
}

/** @returns {Schemas['Member'] | null} */
export function selectMember(group, userId) {
  return group?.members.find((member) => member.userId === userId) ?? null;
}

/** Returns the floor that `fix` reports, else the barometric or manual floor on the map, else null. */
export function selectOwnFloorLevel(fix, ownLevelsByMapId, mapId) {
  return fix?.floorLevel ?? ownLevelsByMapId[mapId] ?? null;
}

/** Whether this device shares with at least one group. */
export function hasShares(sharingState) {
  return Object.keys(sharingState.sharesByGroupId).length > 0;
}
