import { hasShares } from '../stores/selectors.js';
import { watchValue } from '../stores/watchValue.js';
import { logFailure } from '../utils/asyncTasks.js';
import { hasElapsed, SECOND_MS } from '../utils/timeUnits.js';
import { subscribeForegroundEntry } from './storeEvents.js';

const OFFLINE_BANNER_DELAY_MS = 4 * SECOND_MS;
const BACKGROUND_RECONNECTION_INTERVAL_MS = 30 * SECOND_MS;
const FOREGROUND_RECONNECTION_INTERVAL_MS = SECOND_MS;
// Short, because a socket often dies unnoticed while the app is suspended.
const FOREGROUND_ACK_TIMEOUT_MS = 1.5 * SECOND_MS;
// After the process was killed, Android starts a runtime for each fix and destroys it 2 s after the
// task returns. A socket for each would reload the groups and request every friend's position.
const MAX_TASK_RUNTIME_AGE_MS = 15 * SECOND_MS;

/** Holds the relay connection open while the app is in the foreground or sharing, and only then. */
export function createConnectionService({ device, stores, clock, relay }) {
  let offlineTimer = null;
  let startedAtMs = null;
  let openedAtMs = -Infinity;

  function isConnectionRequired() {
    const { isRunning, isForeground } = stores.lifecycle.getState();
    return (
      isRunning &&
      stores.session.getState().status === 'signedIn' &&
      (isForeground || hasShares(stores.sharing.getState()))
    );
  }

  function isFirstConnectionDeferred() {
    return (
      openedAtMs === -Infinity &&
      !stores.lifecycle.getState().isForeground &&
      !hasElapsed(MAX_TASK_RUNTIME_AGE_MS, startedAtMs, clock.getTimeMs())
    );
  }

  /** Returns the type of the network to be connected on, or null to be disconnected. */
  function getTargetNetworkType() {
    const { networkType } = stores.connection.getState();
    const canConnect = networkType !== 'none' && stores.credentials.getState().token !== null;
    return isConnectionRequired() && canConnect && !isFirstConnectionDeferred()
      ? networkType
      : null;
  }

  function resetConnection() {
    if (getTargetNetworkType()) {
      openedAtMs = clock.getTimeMs();
      relay.openConnection();
    } else {
      relay.closeConnection();
    }
  }

  function isConnectionMissing() {
    return isConnectionRequired() && !stores.connection.getState().isRelayConnected;
  }

  function updateOfflineState(isMissing) {
    clearTimeout(offlineTimer);
    const hasStartedOffline =
      openedAtMs === -Infinity && stores.connection.getState().networkType === 'none';
    stores.connection.setState({ isOffline: isMissing && hasStartedOffline });
    if (isMissing) {
      offlineTimer = setTimeout(
        () => stores.connection.setState({ isOffline: true }),
        OFFLINE_BANNER_DELAY_MS,
      );
    }
  }

  function sendForegroundState() {
    const { isForeground } = stores.lifecycle.getState();
    const timeoutMs = isForeground ? FOREGROUND_ACK_TIMEOUT_MS : undefined;
    return logFailure(
      'Sending foreground:set',
      relay.sendEvent('foreground:set', { isForeground }, timeoutMs),
    );
  }

  function setNetworkState({ isConnected, type }) {
    stores.connection.setState({ networkType: isConnected ? type : 'none' });
  }

  function refreshNetworkState() {
    return logFailure('Reading the network state', device.network.getState().then(setNetworkState));
  }

  function handleConnect() {
    stores.connection.setState({ isRelayConnected: true });
    if (!stores.lifecycle.getState().isForeground) {
      sendForegroundState();
    }
  }

  /** Connects without waiting for the backoff, unless it last did so within `minIntervalMs`. */
  async function skipBackoff(minIntervalMs) {
    // A suspended app receives no network events.
    await refreshNetworkState();
    if (isConnectionMissing() && hasElapsed(minIntervalMs, openedAtMs, clock.getTimeMs())) {
      resetConnection();
    }
  }

  /** Reconnects from the background task, where the backoff timers may not run. */
  async function reconnectIfDue() {
    if (isConnectionMissing()) {
      await skipBackoff(BACKGROUND_RECONNECTION_INTERVAL_MS);
    }
  }

  function createSubscriptions() {
    startedAtMs = clock.getTimeMs();
    const { connection, credentials, lifecycle, session, sharing } = stores;
    const sourceStores = [connection, credentials, lifecycle, session, sharing];
    return [
      device.network.subscribeState(setNetworkState),
      relay.subscribeEvent('connect', handleConnect),
      relay.subscribeEvent('disconnect', () => connection.setState({ isRelayConnected: false })),
      watchValue(sourceStores, getTargetNetworkType, resetConnection),
      watchValue(sourceStores, isConnectionMissing, updateOfflineState),
      watchValue([lifecycle], () => lifecycle.getState().isForeground, sendForegroundState),
      subscribeForegroundEntry(stores, () => skipBackoff(FOREGROUND_RECONNECTION_INTERVAL_MS)),
    ];
  }

  return { createSubscriptions, refreshNetworkState, reconnectIfDue };
}
