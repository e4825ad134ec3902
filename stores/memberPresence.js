import { formatAge } from '../utils/timeFormat.js';
import { MINUTE_MS } from '../utils/timeUnits.js';
import { isSessionActive } from './selectors.js';

const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

/**
 * @typedef {object} Presence
 * @property {boolean} isSharing
 * @property {string | null} ageLabel Null without a position.
 * @property {boolean} isLive Sharing, heard from just now, and this phone is online.
 * @property {boolean} isStale Not sharing, or the position is over 5 minutes old.
 */

/**
 * @param {{ nowMs: number, isOffline: boolean, uses24HourClock: boolean }} environment
 * @returns {Presence}
 */
export function getPresence(shareSession, position, { nowMs, isOffline, uses24HourClock }) {
  const isSharing = isSessionActive(shareSession, nowMs);
  const ageLabel = position ? formatAge(position.timestampMs, nowMs, uses24HourClock) : null;
  const isOld = Boolean(position) && nowMs - position.timestampMs > MAX_FRESH_AGE_MS;
  return {
    isSharing,
    ageLabel,
    isLive: isSharing && !isOffline && ageLabel === 'now',
    isStale: !isSharing || isOld,
  };
}

/**
 * The presence of members who share a marker. It has the oldest age among them, so that a cluster
 * never passes an old position off as a current one.
 *
 * @param {(Presence & { position: { timestampMs: number } })[]} statuses At least one.
 * @returns {Presence}
 */
export function combinePresences(statuses) {
  const [oldestStatus] = [...statuses].sort(
    (statusA, statusB) => statusA.position.timestampMs - statusB.position.timestampMs,
  );
  return {
    isSharing: statuses.some((status) => status.isSharing),
    ageLabel: oldestStatus.ageLabel,
    isLive: statuses.every((status) => status.isLive),
    isStale: statuses.every((status) => status.isStale),
  };
}

/** For a marker: "now", "4 min ago" or "Not sharing · 4 min ago". */
export function formatMarkerAge({ isSharing, ageLabel }) {
  return isSharing ? ageLabel : formatSharingState({ isSharing, ageLabel });
}

/** For an edge arrow, which has no room for both: the age, unless it would suggest a live member. */
export function formatShortAge({ isSharing, ageLabel }) {
  return !isSharing && ageLabel === 'now' ? 'Not sharing' : ageLabel;
}

/** For a list: "Sharing · now", "No position yet", "Not sharing · 4 min ago" or "Not sharing". */
export function formatSharingState({ isSharing, ageLabel }) {
  if (ageLabel === null) return isSharing ? 'No position yet' : 'Not sharing';
  return `${isSharing ? 'Sharing' : 'Not sharing'} · ${ageLabel}`;
}
