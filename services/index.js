import { createApiClient } from '../api/apiClient.js';
import { createRelayClient } from '../api/relayClient.js';
import { createStores } from '../stores/index.js';
import { createPersistence } from '../stores/persistence.js';
import { applyTimeout, logFailure } from '../utils/asyncTasks.js';
import { SECOND_MS } from '../utils/timeUnits.js';
import { createAuthService } from './auth/index.js';
import { createCatalogService } from './catalog.js';
import { createClock } from './clock.js';
import { createConnectionService } from './connection.js';
import { createFloorService } from './floors/index.js';
import { createFriendPositionService } from './friendPositions.js';
import { createGroupService } from './groups.js';
import { createLifecycleService } from './lifecycle.js';
import { createLinkService } from './links.js';
import { createLocationService } from './location/index.js';
import { createMapService } from './maps/index.js';
import { createMeetingPointService } from './meetingPoints.js';
import { createNoticeService } from './notices.js';
import { createSharingService } from './sharing/index.js';

// Android allows a background task 15 s.
const BACKGROUND_TASK_TIMEOUT_MS = 13 * SECOND_MS;

/**
 * Creates the whole app except its interface. Nothing runs until `start` or the first background fix.
 *
 * @param {object} device The adapters of `device/`, or fakes of them.
 * @param {{ serverUrl: string,
 *   extraShareDurations?: Array<{ id: string, label: string, durationMs: number }> }} config
 * @param {{ httpAdapter?: import('axios').AxiosAdapter, relayTransport?: Function }} [transports]
 *   Replacements for the platform's HTTP and WebSocket implementations.
 */
export function createServices(device, config, { httpAdapter, relayTransport } = {}) {
  const stores = createStores();
  const persistence = createPersistence(stores, device.keyValueStorage);
  const clock = createClock(stores.clock);

  const server = { serverUrl: config.serverUrl, adapter: httpAdapter, transport: relayTransport };
  const authorization = {
    getToken: () => stores.credentials.getState().token,
    onUnauthorized: () => auth.clearAccountData(),
  };
  const api = createApiClient({
    ...server,
    ...authorization,
    onServerDate: clock.recordServerDate,
  });
  const relay = createRelayClient({ ...server, ...authorization });
  const createApiForToken = (token) => createApiClient({ ...server, getToken: () => token });

  const common = { config, device, stores, persistence, clock, api, relay };
  const lifecycle = createLifecycleService(common);
  const connection = createConnectionService(common);
  const links = createLinkService(common);
  const notices = createNoticeService(common);
  const floors = createFloorService(common);
  const friendPositions = createFriendPositionService(common);
  const maps = createMapService(common);
  const catalog = createCatalogService({ ...common, maps });
  const onFixes = (fixes) => sharing.handleFixes(fixes);
  const location = createLocationService({ ...common, onFixes });
  const sharing = createSharingService({ ...common, location, notices });
  const groups = createGroupService({ ...common, notices, sharing });
  const meetingPoints = createMeetingPointService({ ...common, groups, notices });
  const auth = createAuthService({ ...common, createApiForToken });

  const subscribers = [
    lifecycle,
    connection,
    auth,
    links,
    notices,
    groups,
    meetingPoints,
    friendPositions,
    location,
    sharing,
    floors,
    maps,
  ];
  let restoring = null;
  let unsubscribers = null;

  async function restoreState() {
    await persistence.restoreStores();
    await Promise.all([
      maps.loadInstalledMaps(),
      location.refreshPermissions(),
      connection.refreshNetworkState(),
    ]);
    await auth.restoreSession();
  }

  async function ensureRunning() {
    restoring ??= restoreState().catch((error) => {
      restoring = null;
      throw error;
    });
    await restoring;
    if (!unsubscribers) {
      unsubscribers = subscribers.flatMap((service) => service.createSubscriptions());
      lifecycle.setRunning(true);
    }
  }

  /**
   * Restores the stored state and connects, without waiting for the network. Rejects when storage
   * cannot be read, and can then be called again.
   */
  async function start() {
    await ensureRunning();
    // Not part of `ensureRunning`: the background task can run long before a link opens the app.
    await links.readInitialUrl();
  }

  /** Releases the socket, timers and listeners. Shares and their background task remain. */
  function stop() {
    lifecycle.setRunning(false);
    unsubscribers?.forEach((unsubscribe) => unsubscribe());
    unsubscribers = null;
  }

  async function processBackgroundFixes(fixes) {
    await ensureRunning();
    await auth.restoreSession();
    await Promise.all([location.handleFixes(fixes), connection.reconnectIfDue()]);
    await Promise.all([location.updateSubscription(), persistence.waitForWrites()]);
  }

  /** The handler of the background location task. It needs neither a screen nor a running timer. */
  function handleBackgroundFixes(fixes) {
    const processing = applyTimeout(processBackgroundFixes(fixes), BACKGROUND_TASK_TIMEOUT_MS);
    return logFailure('Handling background fixes', processing);
  }

  return {
    start,
    stop,
    handleBackgroundFixes,
    device,
    stores,
    clock,
    auth,
    catalog,
    floors,
    groups,
    links,
    location,
    maps,
    meetingPoints,
    notices,
    sharing,
  };
}
