import { createFakeDevice } from '../../../dev/fakes/index.js';
import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { createTestServer, SIGN_IN_CODE } from '../../../testing/server/index.js';
import {
  flushPromises,
  installFakeClock,
  startTestServices,
} from '../../../testing/testServices.js';
import { createVenueMap } from '../../../testing/venueMaps.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const PHONE_NUMBER = '+447700900123';

describe('signing in', () => {
  let server;
  let services;
  beforeEach(async () => {
    installFakeClock();
    server = createTestServer();
    services = await startTestServices(server);
  });

  test('a fresh install is signed out and opens no socket', () => {
    expect(services.stores.session.getState().status).toBe('signedOut');
    expect(server.getConnectionAttemptCount()).toBe(0);
  });

  test('the right code signs in a user without a name', async () => {
    await services.auth.verifyCode(PHONE_NUMBER, SIGN_IN_CODE);

    expect(services.stores.session.getState()).toMatchObject({
      status: 'signedIn',
      user: { displayName: null },
      phoneNumber: PHONE_NUMBER,
    });
  });

  test('the token and the number are kept in secure storage only', async () => {
    await services.auth.verifyCode(PHONE_NUMBER, SIGN_IN_CODE);

    const storedText = JSON.stringify(services.device.keyValueStorage.getEntries());
    expect(storedText).not.toContain(PHONE_NUMBER);
    expect(storedText).not.toContain(services.stores.credentials.getState().token);
  });

  test('a token issued while the device clock is a year ahead is still refreshed', async () => {
    server.setClockOffset(-365 * DAY_MS);
    await services.auth.verifyCode(PHONE_NUMBER, SIGN_IN_CODE);
    await flushPromises();
    advanceTimeWithoutTimers(2 * DAY_MS);

    server.closeConnections();
    await advanceTime(SECOND_MS);

    expect(server.listRequests('POST /auth/refresh')).not.toEqual([]);
  });

  test('a wrong code is refused', async () => {
    await expect(services.auth.verifyCode(PHONE_NUMBER, '000000')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('a rate limit carries its wait time', async () => {
    const error = { code: 'rate_limited', retryAfterSeconds: 720 };
    server.failNextRequest('POST /auth/request-code', error);

    await expect(services.auth.requestCode(PHONE_NUMBER)).rejects.toMatchObject(error);
  });

  test('a request times out after 15 s', async () => {
    server.setNetworkMode('stalled');
    const handleError = jest.fn();
    services.auth.requestCode(PHONE_NUMBER).catch(handleError);
    await advanceTime(15 * SECOND_MS - 1);
    expect(handleError).not.toHaveBeenCalled();

    await advanceTime(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });
});

describe('signed in', () => {
  let app;
  beforeEach(async () => {
    app = await createGroupFixture({ venueMap: createVenueMap() });
  });

  const getStatus = () => app.getState('session').status;

  async function expectAccountDataCleared() {
    await flushPromises();
    const { keyValueStorage, secureStorage } = app.device;
    expect(getStatus()).toBe('signedOut');
    expect(JSON.stringify(keyValueStorage.getEntries())).not.toMatch(/user-|group-|Ada|Ben|Ski/);
    expect(secureStorage.getEntries()).toEqual({});
    expect(app.getState('positions').positionsByGroupId).toEqual({});
    expect(app.listNoticeTexts()).toEqual([]);
    expect(app.device.notifications.getScheduledNotifications()).toEqual([]);
    expect(app.device.location.getSubscriptionCount()).toBe(0);
    expect(app.server.getConnectionCount()).toBe(0);
  }

  test('the session survives a restart', async () => {
    await app.restartApp();

    expect(app.getState('session')).toMatchObject({
      status: 'signedIn',
      phoneNumber: app.user.phoneNumber,
    });
  });

  test('the display name is trimmed', async () => {
    await app.services.auth.updateDisplayName('  Ada L ');

    expect(app.getState('session').user.displayName).toBe('Ada L');
  });

  test('the push token is registered', () => {
    expect(app.user.pushToken).toBe('fake-push-token');
  });

  test('a token that survived an uninstall does not sign in', async () => {
    const device = createFakeDevice({ secureStorage: app.device.secureStorage });

    const services = await startTestServices(app.server, { device });

    expect(services.stores.session.getState().status).toBe('signedOut');
  });

  describe('the token', () => {
    beforeEach(() => advanceTimeWithoutTimers(2 * DAY_MS));

    test('is refreshed, and the new one is stored', async () => {
      const oldToken = app.getState('credentials').token;
      await app.restartApp();

      await app.restartApp();

      expect(app.getState('credentials').token).not.toBe(oldToken);
      expect(app.server.listRequests('POST /auth/refresh')).toHaveLength(1);
    });

    test('stays in use when the refresh response is lost', async () => {
      app.server.holdNextResponse('POST /auth/refresh');
      await app.restartApp();
      await advanceTime(20 * SECOND_MS);

      await expect(app.services.groups.createGroup('Work')).resolves.toMatchObject({
        name: 'Work',
      });
    });
  });

  describe('the user stays signed in', () => {
    test('after a network error', async () => {
      await app.setOnline(false);

      await app.restartApp();
      await advanceTime(MINUTE_MS);

      expect(getStatus()).toBe('signedIn');
    });

    test('after a start at which the stored state could not be read', async () => {
      jest.spyOn(app.device.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
      await expect(app.restartApp()).rejects.toThrow('Locked');

      await app.openApp();

      expect(getStatus()).toBe('signedIn');
    });
  });

  describe('after a background start with secure storage locked', () => {
    let getItem;
    beforeEach(async () => {
      await app.startSharing();
      await app.killApp();
      getItem = jest.spyOn(app.device.secureStorage, 'getItem');
      getItem.mockRejectedValue(new Error('User interaction is not allowed'));
      await app.emitFix();
    });

    test('the user stays signed in', () => {
      expect(getStatus()).toBe('signedIn');
    });

    test('the share resumes once the storage is readable', async () => {
      getItem.mockRestore();

      await app.emitFix({ delayMs: 10 * SECOND_MS });

      expect(app.listSentPositions()).toHaveLength(1);
    });
  });

  describe('account data is cleared', () => {
    beforeEach(async () => {
      await app.startSharing();
      await app.sendFriendPosition();
    });

    test('by sign-out', async () => {
      await app.services.auth.signOut();

      await expectAccountDataCleared();
    });

    test('by deletion', async () => {
      await app.services.auth.deleteAccount();

      await expectAccountDataCleared();
    });

    test('by a 401', async () => {
      app.server.revokeTokens();

      await expect(app.services.groups.loadGroups()).rejects.toThrow();

      await expectAccountDataCleared();
    });

    test('when the server revokes the token and closes the socket', async () => {
      app.server.revokeTokens();
      app.server.disconnectSockets();

      await advanceTime(SECOND_MS);

      await expectAccountDataCleared();
    });

    test('for good, although a response arrives after sign-out', async () => {
      const releaseResponse = app.server.holdNextResponse('POST /groups');
      const creating = app.services.groups.createGroup('Ski 2');
      await flushPromises();
      await app.services.auth.signOut();

      releaseResponse();

      await expect(creating).rejects.toMatchObject({ code: 'cancelled' });
      await expectAccountDataCleared();
    });
  });

  test('a deletion that fails keeps the account', async () => {
    await app.setOnline(false);

    await expect(app.services.auth.deleteAccount()).rejects.toMatchObject({
      code: 'network_unavailable',
    });

    expect(getStatus()).toBe('signedIn');
  });

  test('sign-out keeps the installed maps', async () => {
    await app.services.auth.signOut();

    expect(app.getState('maps').installedMapsById).toHaveProperty('larkfield');
  });

  test('a sign-out made offline revokes the token later, also after a restart', async () => {
    const { token } = app.getState('credentials');
    await app.setOnline(false);
    await app.services.auth.signOut();
    await app.restartApp();
    expect(getStatus()).toBe('signedOut');

    await app.setOnline(true);

    expect(app.server.listRequests('POST /auth/sign-out')).toMatchObject([{ token }]);
    await expectAccountDataCleared();
  });
});
