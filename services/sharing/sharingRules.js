import { getDistanceM } from '../../geo/distance.js';
import { hasElapsed, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits.js';

/** @typedef {import('../../stores/index.js').Share} Share */

const MAX_ACCURACY_M = 100;
const MIN_MOVEMENT_M = 5;
// Just under 10 s: in the background only fixes drive the checks, and they are not exactly 5 s apart.
const MOVING_INTERVAL_MS = 9.5 * SECOND_MS;
// Under a minute although checks are seconds apart, and over the 55 s within which the server
// withholds a second position from a friend in the background.
const HEARTBEAT_INTERVAL_MS = 56 * SECOND_MS;
const REQUEST_ANSWER_INTERVAL_MS = 5 * SECOND_MS;
const MAX_CURRENT_FIX_AGE_MS = MINUTE_MS;

/** @param {Share} share */
export function isShareExpired(share, nowMs) {
  return share.endsAtMs !== null && share.endsAtMs <= nowMs;
}

/** Whether `fix` may be sent, or count towards an arrival, in `share`. */
export function isFixAccepted(fix, share) {
  return fix.accuracyM <= MAX_ACCURACY_M && fix.timestampMs >= share.startedAtMs;
}

export function isFixCurrent(fix, nowMs) {
  return nowMs - fix.timestampMs <= MAX_CURRENT_FIX_AGE_MS;
}

function hasMoved(message, sentMessage) {
  return (
    message.floorLevel !== sentMessage.floorLevel ||
    message.mapId !== sentMessage.mapId ||
    getDistanceM(message, sentMessage) > MIN_MOVEMENT_M
  );
}

/**
 * Applies the sending rate to `message`.
 *
 * @param {{ attemptedAtMs: number, sentMessage: object | null }} history `sentMessage` is null when
 *   the last attempt failed.
 */
export function isMessageDue(message, { attemptedAtMs, sentMessage }, nowMs) {
  const isChanged = !sentMessage || hasMoved(message, sentMessage);
  return hasElapsed(isChanged ? MOVING_INTERVAL_MS : HEARTBEAT_INTERVAL_MS, attemptedAtMs, nowMs);
}

export function isAnswerDue({ isRequested, answeredAtMs }, nowMs) {
  return isRequested && hasElapsed(REQUEST_ANSWER_INTERVAL_MS, answeredAtMs, nowMs);
}

/**
 * Returns the first reason why friends do not see the user live, or 'active'.
 *
 * @param {Share} share
 * @returns {Share['status']}
 */
export function getShareStatus(share, { location, connection, nowMs }) {
  const { problem, ownFix, isTaskRunning } = location;
  if (problem) {
    return 'locationOff';
  }
  if (share.sessionId === null) {
    return 'pending';
  }
  if (!connection.isRelayConnected) {
    return 'reconnecting';
  }
  if (!ownFix || ownFix.timestampMs < share.startedAtMs || !isFixCurrent(ownFix, nowMs)) {
    return 'waitingForGps';
  }
  if (!isFixAccepted(ownFix, share)) {
    return 'weakSignal';
  }
  return isTaskRunning ? 'active' : 'foregroundOnly';
}
