import { advanceTime, createGroupFixture } from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { getPositionAtPixel } from '../../../testing/venueMaps.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

let app;
let location;
beforeEach(async () => {
  app = await createGroupFixture();
  location = app.device.location;
});

describe.each([
  ['denied', { foreground: 'denied' }],
  ['servicesOff', { areServicesEnabled: false }],
  ['approximate', { isPrecise: false }],
])('the problem %s', (expectedProblem, permissions) => {
  test('is reported on Share, and starts no session', async () => {
    location.setPermissions(permissions);

    await expect(app.startSharing()).rejects.toMatchObject({ code: 'location_unavailable' });

    expect(app.getState('location').problem).toBe(expectedProblem);
    expect(app.getServerSession()).toBeNull();
  });

  test('is reported on return from Settings', async () => {
    await app.startSharing();
    await app.setForeground(false);
    location.setPermissions(permissions);

    await app.setForeground(true);

    expect(app.getState('location').problem).toBe(expectedProblem);
  });

  test('clears once it is fixed, and the share goes on', async () => {
    await app.startSharing();
    location.setPermissions(permissions);
    await advanceTime(5 * SECOND_MS);

    location.setPermissions({ foreground: 'granted', areServicesEnabled: true, isPrecise: true });
    await advanceTime(5 * SECOND_MS);
    await app.emitFix();

    expect(app.getShare().status).toBe('active');
  });
});

describe('permission', () => {
  beforeEach(() =>
    location.setPermissions({ foreground: 'undetermined', background: 'undetermined' }),
  );

  test('Share asks for the foreground permission only', async () => {
    await app.startSharing();

    expect(await location.getPermissions()).toMatchObject({
      foreground: 'granted',
      background: 'undetermined',
    });
  });

  test('watching the own position never asks', async () => {
    app.services.location.watchOwnPosition();
    await flushPromises();

    expect(app.getState('location')).toMatchObject({
      permissions: { foreground: 'undetermined' },
      problem: null,
    });
  });

  test('a one-time permission that lapses during a share is a problem', async () => {
    await app.startSharing();
    location.setPermissions({ foreground: 'undetermined' });

    await app.restartApp();

    expect(app.getState('location').problem).toBe('denied');
  });

  test('without the background permission nothing is read in the background', async () => {
    await app.startSharing();

    await app.setForeground(false);

    expect(location.getSubscriptionCount()).toBe(0);
  });

  test('granting the background permission moves a running share to the task', async () => {
    await app.startSharing();

    await app.services.location.requestBackgroundPermission();
    await flushPromises();

    expect(location.getBackgroundIndicator()).not.toBeNull();
    expect(location.getSubscriptionCount()).toBe(1);
  });
});

describe('subscription', () => {
  test.each(['granted', 'denied'])(
    'is one for two groups, the map and a double tap, with background permission %s',
    async (background) => {
      location.setPermissions({ background });
      const otherGroup = await app.services.groups.createGroup('Work');
      app.services.location.watchOwnPosition();

      await Promise.all([
        app.startSharing(),
        app.startSharing(),
        app.services.sharing.startSharing(otherGroup.id, 'oneHour'),
      ]);

      expect(location.getSubscriptionCount()).toBe(1);
    },
  );

  test('names each group and its end in the system indicator', async () => {
    const otherGroup = await app.services.groups.createGroup('Work');

    await app.startSharing('oneHour');
    await app.services.sharing.startSharing(otherGroup.id, 'untilStopped');

    expect(location.getBackgroundIndicator()).toEqual({
      title: 'Sharing your location',
      body: 'With Ski until 17:00, Work until you stop',
    });
  });

  test('starts the task when the app becomes active, not from the background', async () => {
    await app.setForeground(false);
    await app.startSharing();
    expect(location.getBackgroundIndicator()).toBeNull();

    await app.setForeground(true);

    expect(location.getBackgroundIndicator()).not.toBeNull();
  });

  test('stops a task that no share needs at start', async () => {
    await location.startBackgroundUpdates({ title: 'Sharing your location', body: '' });

    await app.restartApp();

    expect(location.getSubscriptionCount()).toBe(0);
  });

  test('keeps the task of a running share when the permissions cannot be read', async () => {
    await app.startSharing();
    await app.killApp();
    jest.spyOn(location, 'getPermissions').mockRejectedValue(new Error('No permissions module'));

    await app.emitFix();

    expect(location.getBackgroundIndicator()).not.toBeNull();
  });

  describe('after a restart with location services off', () => {
    let startBackgroundUpdates;
    beforeEach(async () => {
      await app.startSharing();
      location.setPermissions({ areServicesEnabled: false });
      startBackgroundUpdates = jest.spyOn(location, 'startBackgroundUpdates');
      await app.restartApp();
    });

    test('does not replace the task, which would cancel its location request', () => {
      expect(startBackgroundUpdates).not.toHaveBeenCalled();
    });

    test('restarts the task once they are on', async () => {
      startBackgroundUpdates.mockClear();

      location.setPermissions({ areServicesEnabled: true });
      await advanceTime(5 * SECOND_MS);

      expect(startBackgroundUpdates).toHaveBeenCalledTimes(1);
    });
  });

  test('replaces a watch that has failed', async () => {
    app.services.location.watchOwnPosition();
    await flushPromises();
    const watchPosition = jest.spyOn(location, 'watchPosition');

    await location.emitError(new Error('Location unknown'));
    await advanceTime(5 * SECOND_MS);

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(location.getSubscriptionCount()).toBe(1);
  });
});

describe('own position', () => {
  let releaseWatch;
  beforeEach(async () => {
    releaseWatch = app.services.location.watchOwnPosition();
    await flushPromises();
  });

  test('is known without sharing, at any accuracy', async () => {
    await app.emitFix({ x: 10, y: 20, accuracyM: 300 });

    expect(app.getState('location').ownFix).toMatchObject(getPositionAtPixel(10, 20));
  });

  test('is not replaced by an older fix', async () => {
    await app.emitFix({ x: 10, y: 20 });

    await app.emitFix({ x: 500, timestampMs: Date.now() - MINUTE_MS });

    expect(app.getState('location').ownFix).toMatchObject(getPositionAtPixel(10, 20));
  });

  test('keeps updating after the device clock is set back', async () => {
    await app.emitFix();

    await app.emitFix({ x: 10, y: 20, delayMs: -HOUR_MS });

    expect(app.getState('location').ownFix).toMatchObject(getPositionAtPixel(10, 20));
  });

  test('stays while a stationary phone delivers no new fix', async () => {
    await app.emitFix();

    await advanceTime(10 * MINUTE_MS);

    expect(app.getState('location').ownFix).not.toBeNull();
  });

  test('is unknown on returning to the app an hour after the last fix', async () => {
    await app.emitFix();
    await app.setForeground(false);
    await advanceTime(HOUR_MS);

    await app.setForeground(true);

    expect(app.getState('location').ownFix).toBeNull();
  });

  test('is unknown on returning to the map an hour after the last fix', async () => {
    await app.emitFix();
    releaseWatch();
    await advanceTime(HOUR_MS);

    app.services.location.watchOwnPosition();

    expect(app.getState('location').ownFix).toBeNull();
  });

  test('is not taken from a fix that the system cached an hour ago', async () => {
    await app.emitFix({ timestampMs: Date.now() - HOUR_MS });

    expect(app.getState('location').ownFix).toBeNull();
  });

  test('is no longer read once released', async () => {
    releaseWatch();
    await flushPromises();

    expect(location.getSubscriptionCount()).toBe(0);
  });
});
