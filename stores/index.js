import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {number | null} floorLevel
 * @property {number} timestampMs
 */

/**
 * A share that was started on this device.
 *
 * @typedef {object} Share
 * @property {string | null} sessionId null until the server has confirmed the share.
 * @property {number | null} sessionStartedAtMs
 * @property {string} optionId The duration option that the user chose.
 * @property {number} chosenAtMs When the user chose that option.
 * @property {number} startedAtMs
 * @property {number | null} endsAtMs null means until stopped.
 * @property {boolean} hasEndNotification Whether the system will announce the end.
 * @property {'active' | 'foregroundOnly' | 'waitingForGps' | 'weakSignal' | 'reconnecting'
 *   | 'pending' | 'locationOff'} status
 */

/**
 * A stop that the server has not confirmed yet.
 *
 * @typedef {object} PendingStop
 * @property {string | null} sessionId null when the device does not know the server's session.
 * @property {number} stoppedAtMs
 * @property {boolean} isOtherDevice Whether the share runs on another device, which goes on sending.
 */

// Every time in a store is server time, in milliseconds since the Unix epoch.
const INITIAL_STATES = {
  clock: { offsetMs: 0 },
  connection: { isOffline: false, isRelayConnected: false, networkType: 'other' },
  credentials: { token: null, issuedAtMs: null },
  floors: { ownLevelsByMapId: {}, lastChosenMapId: null },
  groups: { groupsById: {}, loadStatus: 'loading', loadError: null },
  lifecycle: { isRunning: false, isForeground: false, foregroundSinceMs: null },
  links: { pendingInviteCode: null, pendingGroupId: null, ignoredLaunchInviteCode: null },
  location: {
    permissions: null,
    ownFix: null,
    problem: null,
    isTaskRunning: false,
    watcherCount: 0,
  },
  mapPickup: { attemptedVersionsByMapId: {}, isDeclinedByMapId: {} },
  maps: { installedMapsById: {}, downloadsById: {}, summariesById: {} },
  notices: { notices: [] },
  positions: { positionsByGroupId: {} },
  session: { status: 'loading', user: null, phoneNumber: null },
  sharing: { sharesByGroupId: {}, pendingStopsByGroupId: {} },
};

const ACCOUNT_STORE_NAMES = ['credentials', 'sharing', 'groups', 'positions', 'floors', 'notices'];

/** Creates one zustand store for each key of `INITIAL_STATES`. */
export function createStores() {
  return Object.fromEntries(
    Object.entries(INITIAL_STATES).map(([name, state]) => [name, createStore(() => state)]),
  );
}

/** Removes everything that belongs to the account. Installed maps are public, and stay. */
export function resetAccountStores(stores) {
  stores.session.setState({ ...INITIAL_STATES.session, status: 'signedOut' });
  for (const name of ACCOUNT_STORE_NAMES) {
    stores[name].setState(INITIAL_STATES[name]);
  }
  stores.links.setState({ pendingGroupId: null, ignoredLaunchInviteCode: null });
  stores.location.setState({ ownFix: null });
}
