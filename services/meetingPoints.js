import { selectMember } from '../stores/selectors.js';
import { normalizeName } from '../utils/nameRules.js';

/** Saves and clears a group's meeting point, and announces the changes that other members make. */
export function createMeetingPointService({ stores, relay, groups, notices }) {
  // A cleared meeting point does not name who cleared it.
  const clearingGroupIds = new Set();

  function saveMeetingPoint(draft) {
    const { groupId, mapId, mapVersion, floorId, areaId = null, x = null, y = null } = draft;
    const label = normalizeName(draft.label ?? '') || null;
    const meetingPoint = { groupId, mapId, mapVersion, floorId, areaId, x, y, label };
    return relay.sendEvent('meeting:set', meetingPoint);
  }

  async function clearMeetingPoint(groupId) {
    clearingGroupIds.add(groupId);
    try {
      await relay.sendEvent('meeting:clear', { groupId });
    } finally {
      clearingGroupIds.delete(groupId);
    }
  }

  function storeMeetingPoint(groupId, revision, meetingPoint) {
    const storedRevision = stores.groups.getState().groupsById[groupId]?.revision;
    groups.updateGroup(groupId, { revision, meetingPoint });
    // A skipped revision changed other fields, which this event does not carry.
    if (storedRevision === undefined || revision > storedRevision + 1) {
      groups.refreshGroups();
    }
  }

  function describeChange(group) {
    const { meetingPoint } = group;
    if (!meetingPoint) {
      return `The meeting point in ${group.name} was cleared`;
    }
    const memberName = selectMember(group, meetingPoint.setBy)?.displayName ?? 'Someone';
    const venueMap = stores.maps.getState().installedMapsById[meetingPoint.mapId];
    const area = venueMap?.areas.find(({ id }) => id === meetingPoint.areaId);
    const pointName = meetingPoint.label ?? area?.name;
    return `${memberName} set the meeting point${pointName ? `: ${pointName}` : ''}`;
  }

  function isOwnChange({ id, meetingPoint }) {
    return meetingPoint
      ? meetingPoint.setBy === stores.session.getState().user?.id
      : clearingGroupIds.has(id);
  }

  // Compares states instead of listening to events, to cover a change made while offline too.
  function announceChanges({ groupsById }, previousState) {
    for (const group of Object.values(groupsById)) {
      const previousGroup = previousState.groupsById[group.id];
      const hasChanged =
        previousGroup && previousGroup.meetingPoint?.setAt !== group.meetingPoint?.setAt;
      if (hasChanged && !isOwnChange(group)) {
        notices.showNotice({
          kind: 'meetingPoint',
          groupId: group.id,
          text: describeChange(group),
        });
      }
    }
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('meeting:set', ({ revision, ...meetingPoint }) =>
        storeMeetingPoint(meetingPoint.groupId, revision, meetingPoint),
      ),
      relay.subscribeEvent('meeting:clear', ({ groupId, revision }) =>
        storeMeetingPoint(groupId, revision, null),
      ),
      stores.groups.subscribe(announceChanges),
    ];
  }

  return { createSubscriptions, saveMeetingPoint, clearMeetingPoint };
}
