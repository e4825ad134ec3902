import { REQUEST_TIMEOUT_MS } from '../../api/httpClient.js';
import { removeEntry, setEntry } from '../../stores/entries.js';
import { selectMember } from '../../stores/selectors.js';
import { SECOND_MS } from '../../utils/timeUnits.js';
import { createEndNotifier } from './endNotifier.js';
import { getShareStatus, isShareExpired } from './sharingRules.js';

const MIN_CLOCK_ERROR_MS = 5 * SECOND_MS;

/** Returns why the server's latest `session` ends `share`, or null when it does not. */
function findEndReason(share, session) {
  if (!session || share.sessionId === null) {
    return null;
  }
  const isNewerSession = Date.parse(session.startedAt) > share.sessionStartedAtMs;
  if (session.state === 'active') {
    return isNewerSession ? 'replaced' : null;
  }
  return isNewerSession || session.id === share.sessionId ? 'ended' : null;
}

/**
 * Owns this device's shares. Every change takes effect in the store synchronously; a returned
 * promise only waits for the end notice.
 */
export function createLocalShares(dependencies) {
  const { stores, clock } = dependencies;
  const endNotifier = createEndNotifier(dependencies);

  const getShare = (groupId) => stores.sharing.getState().sharesByGroupId[groupId];
  const listShares = () => Object.entries(stores.sharing.getState().sharesByGroupId);
  const removeShare = (groupId) => removeEntry(stores.sharing, 'sharesByGroupId', groupId);

  /** Lists the shares that may send now: confirmed by the server, and not past their end. */
  function listActiveShares() {
    return listShares().filter(
      ([, share]) => share.sessionId !== null && !isShareExpired(share, clock.getTimeMs()),
    );
  }

  function getStatus(share) {
    return getShareStatus(share, {
      location: stores.location.getState(),
      connection: stores.connection.getState(),
      nowMs: clock.getTimeMs(),
    });
  }

  function storeShare(groupId, share) {
    setEntry(stores.sharing, 'sharesByGroupId', groupId, { ...share, status: getStatus(share) });
  }

  function updateStatuses() {
    for (const [groupId, share] of listShares()) {
      if (share.status !== getStatus(share)) {
        storeShare(groupId, share);
      }
    }
  }

  /** Starts a share, or changes the end of a running one, pending the server's confirmation. */
  function startShare(groupId, { optionId, endsAtMs, hasEndNotification }) {
    storeShare(groupId, {
      sessionId: null,
      sessionStartedAtMs: null,
      optionId,
      chosenAtMs: clock.getTimeMs(),
      startedAtMs: getShare(groupId)?.startedAtMs ?? clock.getTimeMs(),
      endsAtMs,
      hasEndNotification,
    });
    return endNotifier.scheduleEndNotice(groupId, getShare(groupId));
  }

  function confirmShare(groupId, session) {
    const share = getShare(groupId);
    storeShare(groupId, {
      ...share,
      sessionId: session.id,
      sessionStartedAtMs: Date.parse(session.startedAt),
      // The response may have corrected a clock that was ahead.
      startedAtMs: Math.min(share.startedAtMs, clock.getTimeMs()),
    });
  }

  /** @param {Partial<import('../../stores/index.js').PendingStop>} [overrides] */
  function queueStop(groupId, sessionId, overrides) {
    const stop = { sessionId, stoppedAtMs: clock.getTimeMs(), isOtherDevice: false, ...overrides };
    setEntry(stores.sharing, 'pendingStopsByGroupId', groupId, stop);
  }

  /** Records a stop in the stored group, which receives no update while the relay is down. */
  function confirmStop(groupId, sessionId) {
    const group = stores.groups.getState().groupsById[groupId];
    const isStopped = ({ shareSession }) =>
      shareSession?.id === sessionId && shareSession.state === 'active';
    if (group?.members.some(isStopped)) {
      const members = group.members.map((member) =>
        isStopped(member)
          ? { ...member, shareSession: { ...member.shareSession, state: 'stopped' } }
          : member,
      );
      setEntry(stores.groups, 'groupsById', groupId, { ...group, members });
    }
  }

  /** Ends a share at the user's request, including one that runs on their other device. */
  function stopShare(groupId) {
    const share = getShare(groupId);
    const pendingStop = stores.sharing.getState().pendingStopsByGroupId[groupId];
    const isOtherDevice = !share && (pendingStop?.isOtherDevice ?? true);
    queueStop(groupId, share?.sessionId ?? null, { isOtherDevice });
    removeShare(groupId);
    return endNotifier.cancelEndNotice(groupId);
  }

  /** Ends a share that the user did not stop, and tells them. */
  function endShare(groupId, reason = 'ended') {
    const share = getShare(groupId);
    // The server may still hold the longer session that this share was meant to replace. Its request
    // was sent before `chosenAtMs`, so a much later session is another device's.
    if (share.sessionId === null) {
      queueStop(groupId, null, { stoppedAtMs: share.chosenAtMs + REQUEST_TIMEOUT_MS });
    }
    removeShare(groupId);
    return endNotifier.announceEnd(groupId, share, reason);
  }

  function endExpiredShares() {
    const expiredShares = listShares().filter(([, share]) =>
      isShareExpired(share, clock.getTimeMs()),
    );
    return Promise.all(expiredShares.map(([groupId]) => endShare(groupId)));
  }

  function handleGroupsChange({ groupsById }, previousState) {
    const userId = stores.session.getState().user?.id;
    for (const [groupId, share] of listShares()) {
      const group = groupsById[groupId];
      const endReason = findEndReason(share, selectMember(group, userId)?.shareSession);
      if (!group) {
        removeShare(groupId);
        endNotifier.cancelEndNotice(groupId);
      } else if (endReason) {
        endShare(groupId, endReason);
      } else if (group.name !== previousState.groupsById[groupId]?.name) {
        endNotifier.scheduleEndNotice(groupId, share);
      }
    }
  }

  function handleClockCorrection(correctionMs) {
    for (const [groupId, share] of listShares()) {
      // An end that was chosen offline, on a clock that was ahead, is later than the user meant.
      const hasUnconfirmedEnd = share.sessionId === null && share.endsAtMs !== null;
      if (hasUnconfirmedEnd && correctionMs <= -MIN_CLOCK_ERROR_MS) {
        storeShare(groupId, { ...share, endsAtMs: share.endsAtMs + correctionMs });
      }
      // Notifications are scheduled in device time.
      endNotifier.scheduleEndNotice(groupId, getShare(groupId));
    }
  }

  function createSubscriptions() {
    return [
      stores.groups.subscribe(handleGroupsChange),
      clock.subscribeCorrection(handleClockCorrection),
      stores.connection.subscribe(updateStatuses),
      stores.location.subscribe(updateStatuses),
    ];
  }

  return {
    createSubscriptions,
    getShare,
    listShares,
    listActiveShares,
    startShare,
    confirmShare,
    stopShare,
    queueStop,
    confirmStop,
    endShare,
    endExpiredShares,
    updateStatuses,
  };
}
