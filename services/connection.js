import { hasShares } from '../stores/selectors.js';
import { watchValue } from '../stores/watchValue.js';
import { logFailure } from '../utils/asyncTasks.js';
import { hasElapsed, SECOND_MS } from '../utils/timeUnits.js';

const OFFLINE_BANNER_DELAY_MS = 4 * SECOND_MS;
const BACKGROUND_RECONNECTION_INTERVAL_MS = 30 * SECOND_MS;
// Short, because a socket often dies unnoticed while the app is suspended.
const FOREGROUND_ACK_TIMEOUT_MS = 1.5 * SECOND_MS;

/** Holds the relay connection open while the app is in the foreground or sharing, and only then. */
export function createConnectionService({ device, stores, clock, relay }) {
  let offlineTimer = null;
  let openedAtMs = -Infinity;

  function isConnectionRequired() {
    const { isRunning, isForeground } = stores.lifecycle.getState();
    return (
      isRunning &&
      stores.session.getState().status === 'signedIn' &&
      (isForeground || hasShares(stores.sharing.getState()))
    );
  }

  /** Returns the type of the network to be connected on, or null to be disconnected. */
  function getTargetNetworkType() {
    const { networkType } = stores.connection.getState();
    const canConnect = networkType !== 'none' && stores.credentials.getState().token !== null;
    return isConnectionRequired() && canConnect ? networkType : null;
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

  // A suspended app receives no network events, so the state is read again.
  function handleForegroundChange() {
    sendForegroundState();
    refreshNetworkState();
  }

  /** Reconnects from the background task, where the backoff timers may not run. */
  async function reconnectIfDue() {
    if (!isConnectionMissing()) {
      return;
    }
    await refreshNetworkState();
    const isDue = hasElapsed(BACKGROUND_RECONNECTION_INTERVAL_MS, openedAtMs, clock.getTimeMs());
    if (isDue && isConnectionMissing()) {
      resetConnection();
    }
  }

  function createSubscriptions() {
    const { connection, credentials, lifecycle, session, sharing } = stores;
    const sourceStores = [connection, credentials, lifecycle, session, sharing];
    return [
      device.network.subscribeState(setNetworkState),
      relay.subscribeEvent('connect', handleConnect),
      relay.subscribeEvent('disconnect', () => connection.setState({ isRelayConnected: false })),
      watchValue(sourceStores, getTargetNetworkType, resetConnection),
      watchValue(sourceStores, isConnectionMissing, updateOfflineState),
      watchValue([lifecycle], () => lifecycle.getState().isForeground, handleForegroundChange),
    ];
  }

  return { createSubscriptions, refreshNetworkState, reconnectIfDue };
}
