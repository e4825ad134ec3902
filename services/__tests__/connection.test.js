import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../testing/groupFixture.js';
import { flushPromises } from '../../testing/testServices.js';
import { createVenueMap } from '../../testing/venueMaps.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits.js';

let app;
beforeEach(async () => {
  app = await createGroupFixture({ venueMap: createVenueMap() });
});

const getConnection = () => app.getState('connection');

function listForegroundStates() {
  return app.server.listRequests('foreground:set').map(({ body }) => body.isForeground);
}

describe('the offline banner', () => {
  test('does not flash on a short drop', async () => {
    const offlineStates = new Set();
    app.services.stores.connection.subscribe(({ isOffline }) => offlineStates.add(isOffline));

    app.server.closeConnections();
    await advanceTime(10 * SECOND_MS);

    expect([...offlineStates]).toEqual([false]);
  });

  describe.each(['stalled', 'down'])('after 90 s with the network %s', (mode) => {
    beforeEach(async () => {
      app.server.setNetworkMode(mode);
      await advanceTime(90 * SECOND_MS);
    });

    test('shows', () => {
      expect(getConnection().isOffline).toBe(true);
    });

    test('disappears when the network recovers', async () => {
      app.server.setNetworkMode('up');

      await advanceTime(30 * SECOND_MS);

      expect(getConnection()).toMatchObject({ isOffline: false, isRelayConnected: true });
    });
  });

  test('shows within 15 s of an unacknowledged publish', async () => {
    await app.startSharing();
    app.server.setNetworkMode('stalled');

    app.emitFix();
    await advanceTime(15 * SECOND_MS);

    expect(getConnection().isOffline).toBe(true);
  });
});

describe('reconnection', () => {
  test('backs off', async () => {
    app.server.setNetworkMode('down');

    await advanceTime(2 * MINUTE_MS);

    expect(app.server.getConnectionAttemptCount()).toBeGreaterThan(5);
    expect(app.server.getConnectionAttemptCount()).toBeLessThan(16);
  });

  test('is immediate after a network change', async () => {
    app.device.network.setState({ type: 'cellular' });
    await flushPromises();

    expect(app.server.listRequests('connect')).toHaveLength(2);
    expect(app.server.getConnectionCount()).toBe(1);
  });

  test('follows a disconnect by the server', async () => {
    app.server.disconnectSockets();

    await advanceTime(SECOND_MS);

    expect(app.server.listRequests('connect')).toHaveLength(2);
  });

  test('follows a rate-limited handshake', async () => {
    app.server.failNextRequest('connect', { code: 'rate_limited' });
    await app.restartApp();

    await advanceTime(30 * SECOND_MS);

    expect(getConnection().isRelayConnected).toBe(true);
  });

  test('is driven by the background task while timers are paused', async () => {
    await app.startSharing();
    await app.setForeground(false);
    app.server.closeConnections();

    await app.emitFix({ delayMs: 30 * SECOND_MS });

    expect(getConnection().isRelayConnected).toBe(true);
  });

  test('finds a removal that happened meanwhile', async () => {
    await app.startSharing();
    await app.setOnline(false);
    app.server.removeMember(app.groupId, app.user.id);

    await app.setOnline(true);

    expect(app.getGroup()).toBeUndefined();
    expect(app.getShare()).toBeUndefined();
    expect(app.listNoticeTexts()).toEqual(['You’re no longer in Ski']);
  });

  test('replays nothing that socket.io-client buffered on a dead socket', async () => {
    advanceTimeWithoutTimers(90 * SECOND_MS);
    await expect(app.services.meetingPoints.clearMeetingPoint(app.groupId)).rejects.toThrow();

    await advanceTime(5 * SECOND_MS);

    expect(getConnection().isRelayConnected).toBe(true);
    expect(app.server.listRequests('meeting:clear')).toEqual([]);
  });
});

describe('in the background without a share', () => {
  function expectIdle() {
    expect(jest.getTimerCount()).toBe(0);
    expect(app.server.getConnectionCount()).toBe(0);
    expect(app.device.location.getSubscriptionCount()).toBe(0);
  }

  test('nothing remains of an open map', async () => {
    app.services.location.watchOwnPosition();

    await app.setForeground(false);

    expectIdle();
  });

  test('no reconnection attempt remains', async () => {
    app.server.setNetworkMode('down');
    await advanceTime(2 * SECOND_MS);

    await app.setForeground(false);

    expectIdle();
  });

  test('nothing remains of a share that expired there', async () => {
    await app.startSharing();
    await app.setForeground(false);

    await app.emitFix({ delayMs: HOUR_MS });

    expectIdle();
  });

  test('an unsent stop keeps nothing running', async () => {
    await app.startSharing();
    app.server.setNetworkMode('down');
    await app.stopSharing();

    await app.setForeground(false);

    expectIdle();
  });

  test('returning connects at once', async () => {
    await app.setForeground(false);

    await app.setForeground(true);

    expect(getConnection().isRelayConnected).toBe(true);
  });

  test('returning opens one socket', async () => {
    await app.setForeground(false);
    const initialCount = app.server.getConnectionAttemptCount();

    await app.setForeground(true);

    expect(app.server.getConnectionAttemptCount()).toBe(initialCount + 1);
  });
});

describe('in the background with a share', () => {
  beforeEach(async () => {
    await app.startSharing();
    await app.setForeground(false);
  });

  test('the server is told of each change of visibility', async () => {
    await app.setForeground(true);

    expect(listForegroundStates()).toEqual([false, true]);
  });

  test('a new socket is told again', async () => {
    app.server.closeConnections();

    await advanceTime(SECOND_MS);

    expect(listForegroundStates()).toEqual([false, false]);
  });

  test('returning does not wait for the backoff', async () => {
    app.server.setNetworkMode('down');
    await advanceTime(2 * MINUTE_MS);
    app.server.setNetworkMode('up');

    await app.setForeground(true);

    expect(getConnection().isRelayConnected).toBe(true);
  });

  test('a socket that died unnoticed is replaced within 2 s of returning', async () => {
    app.server.holdNextResponse('foreground:set');

    await app.setForeground(true);
    await advanceTime(1.9 * SECOND_MS);

    expect(app.server.listRequests('connect')).toHaveLength(2);
  });
});

describe('started by the background task', () => {
  beforeEach(async () => {
    await app.startSharing();
    await app.killApp();
  });

  test('a runtime that lives for one fix opens no socket', async () => {
    const initialCount = app.server.getConnectionAttemptCount();

    await app.emitFix();
    await advanceTime(2 * SECOND_MS);

    expect(app.server.getConnectionAttemptCount()).toBe(initialCount);
  });

  test('a runtime that keeps running connects', async () => {
    await app.emitFix();

    await app.emitFix({ delayMs: 20 * SECOND_MS });

    expect(getConnection().isRelayConnected).toBe(true);
  });

  test('opening the app connects at once', async () => {
    await app.emitFix();

    await app.openApp();

    expect(getConnection().isRelayConnected).toBe(true);
  });
});

describe('started with no network, the app', () => {
  beforeEach(async () => {
    app.server.setMeetingPoint(app.groupId, app.friend.id, { label: 'Gate' });
    await app.sendFriendPosition();
    await app.setOnline(false);
    await app.restartApp();
  });

  test('shows the offline banner at once', () => {
    expect(getConnection().isOffline).toBe(true);
  });

  test('has its groups with their meeting points', () => {
    expect(app.getGroup()).toMatchObject({ name: 'Ski', meetingPoint: { label: 'Gate' } });
  });

  test('has its installed maps', () => {
    expect(app.getState('maps').installedMapsById).toHaveProperty('larkfield');
  });

  test('reads the own position', async () => {
    app.services.location.watchOwnPosition();
    await flushPromises();

    await app.emitFix();

    expect(app.getState('location').ownFix).not.toBeNull();
  });

  test('has no position of a friend', () => {
    expect(app.getFriendPosition()).toBeUndefined();
  });
});
