import { createPhoneNumber } from '../phoneNumbers.js';

const MEMBER_COLORS = ['#FFB84D', '#FF8FB8', '#7DB8FF', '#C9E265', '#FF8A6B', '#C4A3FF'];
const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const SERVER_URL = 'https://hereabouts.test';

export function throwApiError(code) {
  throw Object.assign(new Error(`The test server answered ${code}`), { code });
}

export function toMapSummary({ id, name, placeName, version, fileBytes, floors, thumbnailUrl }) {
  return { id, name, placeName, version, fileBytes, floorCount: floors.length, thumbnailUrl };
}

/**
 * The test server's records, and the changes to them. A test calls these functions to set up data
 * and to act as another member; each sends the relay events that the real server sends.
 */
export function createModel({ sendEvent, getTimeMs }) {
  const users = new Map();
  const groups = new Map();
  const maps = new Map();
  let lastId = 0;

  const createId = (prefix) => `${prefix}-${(lastId += 1)}`;
  const getTimestamp = () => new Date(getTimeMs()).toISOString();

  function createInvite() {
    lastId += 1;
    const suffix = INVITE_ALPHABET[Math.floor(lastId / 32) % 32] + INVITE_ALPHABET[lastId % 32];
    return { inviteCode: `K7MP4X${suffix}`, inviteUrl: `${SERVER_URL}/join/K7MP4X${suffix}` };
  }

  function getMember(groupId, userId) {
    return groups.get(groupId)?.members.find((member) => member.userId === userId);
  }

  function sendToGroup(groupId, eventName, payload, excludedUserId) {
    for (const { userId } of groups.get(groupId).members) {
      if (userId !== excludedUserId) {
        sendEvent(userId, eventName, payload);
      }
    }
  }

  function reviseGroup(groupId, changes) {
    const group = groups.get(groupId);
    return Object.assign(group, changes, { revision: group.revision + 1 });
  }

  function updateGroup(groupId, changes) {
    const { id, ...fields } = reviseGroup(groupId, changes);
    sendToGroup(groupId, 'group:updated', { groupId: id, ...fields });
  }

  function addUser({ displayName = null, phoneNumber } = {}) {
    const user = { id: createId('user'), displayName, createdAt: getTimestamp() };
    user.phoneNumber = phoneNumber ?? createPhoneNumber(lastId);
    users.set(user.id, user);
    return user;
  }

  function addMember(groupId, { id, displayName }) {
    const { members } = groups.get(groupId);
    const color = MEMBER_COLORS[members.length % MEMBER_COLORS.length];
    const member = { userId: id, displayName, color, joinedAt: getTimestamp(), shareSession: null };
    updateGroup(groupId, { members: [...members, member] });
  }

  /** The first of `members` is the creator. */
  function addGroup({ name = 'Ski', members, mapId }) {
    const group = {
      id: createId('group'),
      name,
      creatorId: members[0].id,
      ...createInvite(),
      createdAt: getTimestamp(),
      revision: 0,
      members: [],
      map: mapId ? toMapSummary(maps.get(mapId)) : null,
      meetingPoint: null,
    };
    groups.set(group.id, group);
    members.forEach((user) => addMember(group.id, user));
    return group;
  }

  function removeMember(groupId, userId, changes = createInvite()) {
    sendToGroup(groupId, 'member:removed', { groupId, userId });
    const members = groups.get(groupId).members.filter((member) => member.userId !== userId);
    updateGroup(groupId, { ...changes, members, creatorId: members[0]?.userId });
  }

  function addMap(venueMap) {
    maps.set(venueMap.id, venueMap);
    return venueMap;
  }

  function setGroupMap(groupId, mapId) {
    updateGroup(groupId, { map: toMapSummary(maps.get(mapId) ?? throwApiError('not_found')) });
  }

  function getActiveSession(groupId, userId) {
    const session = getMember(groupId, userId)?.shareSession;
    const isActive = session?.state === 'active' && !(Date.parse(session.endsAt) <= getTimeMs());
    return isActive ? session : null;
  }

  function startShare(groupId, userId, endsAt = null) {
    const startedAt = getTimestamp();
    const session = {
      id: createId('session'),
      groupId,
      userId,
      startedAt,
      endsAt,
      state: 'active',
    };
    getMember(groupId, userId).shareSession = session;
    updateGroup(groupId, {});
    return session;
  }

  function stopShare(groupId, userId, state = 'stopped') {
    getMember(groupId, userId).shareSession.state = state;
    updateGroup(groupId, {});
  }

  function sendPosition(groupId, userId, fields) {
    const defaults = { accuracyM: 5, floorLevel: null, mapId: null, ts: getTimestamp() };
    sendToGroup(groupId, 'position', { ...defaults, ...fields, groupId, userId }, userId);
  }

  function setMeetingPoint(groupId, userId, fields) {
    const defaults = { areaId: null, x: null, y: null, label: null };
    const meetingPoint = { ...defaults, ...fields, groupId, setBy: userId, setAt: getTimestamp() };
    const { revision } = reviseGroup(groupId, { meetingPoint });
    sendToGroup(groupId, 'meeting:set', { ...meetingPoint, revision });
  }

  function clearMeetingPoint(groupId) {
    const { revision } = reviseGroup(groupId, { meetingPoint: null });
    sendToGroup(groupId, 'meeting:clear', { groupId, revision });
  }

  return {
    users,
    groups,
    maps,
    createId,
    createInvite,
    getMember,
    getActiveSession,
    addUser,
    addGroup,
    addMember,
    addMap,
    updateGroup,
    removeMember,
    setGroupMap,
    startShare,
    stopShare,
    sendPosition,
    setMeetingPoint,
    clearMeetingPoint,
  };
}
