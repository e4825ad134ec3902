import { createFakeDevice } from '../dev/fakes/index.js';
import { logger } from '../utils/logger.js';
import { SECOND_MS } from '../utils/timeUnits.js';
import { createTestServer } from './server/index.js';
import {
  createTestServices,
  flushPromises,
  installFakeClock,
  startTestServices,
} from './testServices.js';
import { getPositionAtPixel } from './venueMaps.js';

/** Advances the fake clock and runs the timers that become due. */
export async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

/** Advances the fake clock and runs no timer, as Android does in the background. */
export function advanceTimeWithoutTimers(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/**
 * Sets up the starting point of most service tests, on a fake clock: Ada is signed in and connected,
 * has granted every location permission, and is in the group "Ski" with Ben.
 *
 * @param {object} [options]
 * @param {object} [options.venueMap] The group's map.
 * @param {(context: { server: object, device: object }) => void} [options.beforeStart]
 */
export async function createGroupFixture({ venueMap, config, beforeStart } = {}) {
  installFakeClock();
  // These tests provoke failures that the services log.
  jest.spyOn(logger, 'warn').mockImplementation();
  const server = createTestServer();
  const user = server.addUser({ displayName: 'Ada' });
  const friend = server.addUser({ displayName: 'Ben' });
  const mapId = venueMap && server.addMap(venueMap).id;
  const groupId = server.addGroup({ name: 'Ski', members: [user, friend], mapId }).id;
  const device = createFakeDevice();
  device.location.setPermissions({ foreground: 'granted', background: 'granted' });
  beforeStart?.({ server, device });

  const fixture = {
    server,
    device,
    user,
    friend,
    groupId,
    services: await startTestServices(server, { user, device, config }),

    getState: (storeName) => fixture.services.stores[storeName].getState(),
    getGroup: () => fixture.getState('groups').groupsById[groupId],
    getShare: () => fixture.getState('sharing').sharesByGroupId[groupId],
    getServerSession: () => server.getActiveSession(groupId, user.id),
    getFriendPosition: () => fixture.getState('positions').positionsByGroupId[groupId]?.[friend.id],
    listNoticeTexts: () => fixture.getState('notices').notices.map(({ text }) => text),
    listNotificationTexts: () =>
      device.notifications.getShownNotifications().map(({ text }) => text),
    listSentPositions: () =>
      server.listRequests('publish', 'POST /groups/:groupId/positions').map(({ body }) => body),

    async startSharing(optionId = 'oneHour') {
      await fixture.services.sharing.startSharing(groupId, optionId);
      await flushPromises();
    },
    async stopSharing() {
      await fixture.services.sharing.stopSharing(groupId);
      await flushPromises();
    },
    /** Delivers a fix at a pixel of the test map, `delayMs` from now, without running timers. */
    async emitFix({ x = 400, y = 400, delayMs = SECOND_MS, ...fields } = {}) {
      advanceTimeWithoutTimers(delayMs);
      await device.location.emitFix({ ...getPositionAtPixel(x, y), ...fields });
      await flushPromises();
    },
    async sendFriendPosition({ x = 400, y = 400, ...fields } = {}) {
      server.sendPosition(groupId, friend.id, { ...getPositionAtPixel(x, y), ...fields });
      await flushPromises();
    },
    async sendServerEvent(eventName, payload) {
      server.sendEvent(user.id, eventName, { groupId, ...payload });
      await flushPromises();
    },
    async setForeground(isForeground) {
      device.appState.setForeground(isForeground);
      await flushPromises();
    },
    async setOnline(isOnline) {
      server.setNetworkMode(isOnline ? 'up' : 'down');
      device.network.setState({ isConnected: isOnline });
      await flushPromises();
    },
    /** Ends the process. A background fix or `openApp` starts a new one on the same device. */
    async killApp() {
      fixture.services.stop();
      await fixture.setForeground(false);
      fixture.services = createTestServices(server, { device, config });
    },
    async openApp() {
      device.appState.setForeground(true);
      await fixture.services.start();
      await flushPromises();
    },
    async restartApp() {
      await fixture.killApp();
      await fixture.openApp();
    },
  };
  return fixture;
}
