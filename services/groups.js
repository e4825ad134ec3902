import { removeEntry, setEntry } from '../stores/entries.js';
import { watchValue } from '../stores/watchValue.js';
import { createSerialTask, logFailure } from '../utils/asyncTasks.js';
import { normalizeName } from '../utils/nameRules.js';
import { SECOND_MS } from '../utils/timeUnits.js';
import { repeatWhile, subscribeForegroundEntry } from './storeEvents.js';

/** @typedef {import('../api/schema').components['schemas']['Group']} Group */

const LOAD_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the user's groups equal to the server's, and carries out the changes that members make. */
export function createGroupService({ stores, api, relay, notices, sharing }) {
  const leavingGroupIds = new Set();
  let membershipChangeCount = 0;

  const getGroup = (groupId) => stores.groups.getState().groupsById[groupId];
  const getUserId = () => stores.session.getState().user?.id;

  // Responses and relay events overtake each other; the revision orders them.
  function chooseNewerCopy(group) {
    const storedGroup = getGroup(group.id);
    return storedGroup?.revision > group.revision ? storedGroup : group;
  }

  /** @param {Group} group */
  function addGroup(group) {
    membershipChangeCount += 1;
    setEntry(stores.groups, 'groupsById', group.id, chooseNewerCopy(group));
    return getGroup(group.id);
  }

  function removeGroup(groupId) {
    membershipChangeCount += 1;
    removeEntry(stores.groups, 'groupsById', groupId);
  }

  /** @param {Partial<Group>} changes Ignored when they carry an older revision. */
  function updateGroup(groupId, changes) {
    const group = getGroup(groupId);
    if (group) {
      setEntry(stores.groups, 'groupsById', groupId, chooseNewerCopy({ ...group, ...changes }));
    }
  }

  // No revision orders a join, a removal or the arrivals switch. A list that was requested before
  // one would undo it, so it is requested again.
  async function fetchCurrentGroups() {
    const initialChangeCount = membershipChangeCount;
    const groups = await api.listGroups();
    return membershipChangeCount === initialChangeCount ? groups : fetchCurrentGroups();
  }

  const loadGroups = createSerialTask(async () => {
    const userId = getUserId();
    if (!userId) {
      return;
    }
    const setUserState = (state) => getUserId() === userId && stores.groups.setState(state);
    try {
      const groups = await fetchCurrentGroups();
      const groupsById = Object.fromEntries(
        groups.map((group) => [group.id, chooseNewerCopy(group)]),
      );
      setUserState({ groupsById, loadStatus: 'loaded', loadError: null });
    } catch (error) {
      setUserState({ loadStatus: 'failed', loadError: error });
      throw error;
    }
  });

  function refreshGroups() {
    return logFailure('Loading the groups', loadGroups());
  }

  async function createGroup(name) {
    return addGroup(await api.createGroup(normalizeName(name)));
  }

  async function joinGroup(inviteCode) {
    return addGroup(await api.joinGroup(inviteCode));
  }

  async function renameGroup(groupId, name) {
    updateGroup(groupId, await api.renameGroup(groupId, normalizeName(name)));
  }

  async function regenerateInvite(groupId) {
    updateGroup(groupId, await api.regenerateInvite(groupId));
  }

  async function setGroupMap(groupId, mapId) {
    updateGroup(groupId, await api.setGroupMap(groupId, mapId));
  }

  async function setArrivalsOn(groupId, isOn) {
    const { arrivalsOn } = await api.updateMember(groupId, getUserId(), { arrivalsOn: isOn });
    membershipChangeCount += 1;
    updateGroup(groupId, { arrivalsOn });
    if (arrivalsOn) {
      await notices.requestPermission();
    }
  }

  async function deleteMembership(groupId, userId) {
    try {
      await api.removeMember(groupId, userId);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
    }
    handleMemberRemoved({ groupId, userId });
  }

  async function removeMember(groupId, userId) {
    await deleteMembership(groupId, userId);
    // The removal regenerated the invite, and the response does not carry the new one.
    await refreshGroups();
  }

  async function leaveGroup(groupId) {
    await sharing.stopSharing(groupId);
    leavingGroupIds.add(groupId);
    try {
      await deleteMembership(groupId, getUserId());
    } finally {
      leavingGroupIds.delete(groupId);
    }
  }

  function handleMemberRemoved({ groupId, userId }) {
    const group = getGroup(groupId);
    if (userId !== getUserId()) {
      updateGroup(groupId, {
        members: group?.members.filter((member) => member.userId !== userId),
      });
      return;
    }
    removeGroup(groupId);
  }

  // Compares states instead of listening to the event, to cover a removal while offline too.
  function announceRemovals({ groupsById }, previousState) {
    for (const { id, name } of Object.values(previousState.groupsById)) {
      if (!groupsById[id] && !leavingGroupIds.has(id) && getUserId()) {
        notices.showNotice({ kind: 'removed', groupId: id, text: `You’re no longer in ${name}` });
      }
    }
  }

  function handleGroupUpdated({ groupId, ...changes }) {
    if (getGroup(groupId)) {
      updateGroup(groupId, changes);
    } else {
      refreshGroups();
    }
  }

  // Without a socket no retry is needed, because connecting loads the groups.
  function isRetryRequired() {
    return (
      stores.groups.getState().loadStatus === 'failed' &&
      stores.connection.getState().isRelayConnected
    );
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('connect', refreshGroups),
      relay.subscribeEvent('group:updated', handleGroupUpdated),
      relay.subscribeEvent('member:removed', handleMemberRemoved),
      stores.groups.subscribe(announceRemovals),
      // The response also corrects the clock offset, in case the user changed the device's clock.
      subscribeForegroundEntry(stores, refreshGroups),
      watchValue([stores.session], getUserId, refreshGroups),
      repeatWhile(
        [stores.groups, stores.connection],
        isRetryRequired,
        refreshGroups,
        LOAD_RETRY_INTERVAL_MS,
      ),
    ];
  }

  return {
    createSubscriptions,
    loadGroups,
    refreshGroups,
    updateGroup,
    createGroup,
    joinGroup,
    renameGroup,
    regenerateInvite,
    setGroupMap,
    setArrivalsOn,
    removeMember,
    leaveGroup,
  };
}
