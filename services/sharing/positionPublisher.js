import { isConnectionError } from '../../utils/appError.js';
import { logFailure } from '../../utils/asyncTasks.js';
import { getMapContext } from './mapContext.js';
import { isAnswerDue, isFixAccepted, isMessageDue } from './sharingRules.js';

const SHARE_ENDING_CODES = ['share_session_inactive', 'not_found', 'forbidden'];

/**
 * Sends the latest fix to each group at the sending rate: over the relay or, in the background
 * without a socket, over HTTP. Nothing is ever queued.
 */
export function createPositionPublisher({ stores, clock, api, relay, shares }) {
  const historiesByGroupId = new Map();
  let latestFix = null;

  const isForeground = () => stores.lifecycle.getState().isForeground;

  function getHistory(groupId, sessionId) {
    if (historiesByGroupId.get(groupId)?.sessionId !== sessionId) {
      historiesByGroupId.set(groupId, {
        sessionId,
        sentMessage: null,
        attemptedAtMs: -Infinity,
        isRequested: false,
        answeredAtMs: -Infinity,
      });
    }
    return historiesByGroupId.get(groupId);
  }

  function createMessage(groupId, sessionId) {
    const { lat, lon, accuracyM, timestampMs } = latestFix;
    const { venueMap, floorLevel } = getMapContext(stores, groupId, latestFix);
    const mapId = venueMap?.id ?? null;
    const ts = new Date(timestampMs).toISOString();
    return { groupId, sessionId, lat, lon, accuracyM, floorLevel, mapId, ts };
  }

  async function sendMessage(message) {
    try {
      await relay.sendEvent('publish', message);
    } catch (error) {
      // The share can end while the acknowledgement is awaited.
      const isActive = shares
        .listActiveShares()
        .some(([, { sessionId }]) => sessionId === message.sessionId);
      if (!isConnectionError(error) || isForeground() || !isActive) {
        throw error;
      }
      await api.publishPosition(message);
    }
  }

  async function publishIfDue(groupId, { sessionId }) {
    const nowMs = clock.getTimeMs();
    const history = getHistory(groupId, sessionId);
    const message = createMessage(groupId, sessionId);
    if (isAnswerDue(history, nowMs)) {
      history.answeredAtMs = nowMs;
    } else if (!isMessageDue(message, history, nowMs)) {
      return;
    }

    Object.assign(history, { sentMessage: message, attemptedAtMs: nowMs, isRequested: false });
    try {
      await sendMessage(message);
    } catch (error) {
      history.sentMessage = null;
      if (!SHARE_ENDING_CODES.includes(error.code)) {
        throw error;
      }
      if (shares.getShare(groupId)?.sessionId === sessionId) {
        await shares.endShare(groupId);
      }
    }
  }

  async function publishDuePositions() {
    const hasTransport = stores.connection.getState().isRelayConnected || !isForeground();
    if (!latestFix || !hasTransport || stores.location.getState().problem) {
      return;
    }
    await Promise.all(
      shares
        .listActiveShares()
        .filter(([, share]) => isFixAccepted(latestFix, share))
        .map(([groupId, share]) =>
          logFailure('Publishing a position', publishIfDue(groupId, share)),
        ),
    );
  }

  /** @param {import('../../stores/index.js').Fix[]} fixes Oldest first. */
  function recordFixes(fixes) {
    const isUsable = (fix) => shares.listShares().some(([, share]) => isFixAccepted(fix, share));
    latestFix = fixes.filter(isUsable).at(-1) ?? latestFix;
  }

  // A request that follows another too closely stays marked, and is answered by a later check.
  function handlePositionRequest({ groupId }) {
    const share = shares.getShare(groupId);
    if (share) {
      getHistory(groupId, share.sessionId).isRequested = true;
      publishDuePositions();
    }
  }

  // Friends would take a fix that was timed on a clock that was ahead for a current one.
  function correctFixTime(correctionMs) {
    if (latestFix && correctionMs < 0) {
      latestFix = { ...latestFix, timestampMs: latestFix.timestampMs + correctionMs };
    }
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('position:request', handlePositionRequest),
      clock.subscribeCorrection(correctFixTime),
    ];
  }

  return { createSubscriptions, recordFixes, publishDuePositions };
}
