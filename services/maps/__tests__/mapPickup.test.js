import { advanceTimeWithoutTimers, createGroupFixture } from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { createVenueMap } from '../../../testing/venueMaps.js';
import { MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const MAP_ID = 'larkfield';

let app;
beforeEach(async () => {
  app = await createGroupFixture();
});

const getInstalledVersion = () => app.getState('maps').installedMapsById[MAP_ID]?.version;

async function setGroupMap(mapOptions) {
  app.server.setGroupMap(app.groupId, app.server.addMap(createVenueMap(mapOptions)).id);
  await flushPromises();
}

async function setNetworkType(type) {
  app.device.network.setState({ type });
  await flushPromises();
}

test.each([
  [49_999_999, 1],
  [50_000_000, undefined],
])(
  'on Wi-Fi, a group map of %d bytes leaves version %s installed',
  async (fileBytes, expectedVersion) => {
    await setGroupMap({ fileBytes });

    expect(getInstalledVersion()).toBe(expectedVersion);
  },
);

test('a newer version installs by itself', async () => {
  await setGroupMap({ version: 1 });

  await setGroupMap({ version: 2 });

  expect(getInstalledVersion()).toBe(2);
});

test('on mobile data the install waits for Wi-Fi', async () => {
  await setNetworkType('cellular');
  await setGroupMap();
  expect(getInstalledVersion()).toBeUndefined();

  await setNetworkType('wifi');

  expect(getInstalledVersion()).toBe(1);
});

describe('an automatic download that loses Wi-Fi', () => {
  beforeEach(async () => {
    app.server.holdNextResponse('GET /img');
    await setGroupMap();
    await setNetworkType('cellular');
  });

  test('stops', () => {
    expect(app.getState('maps').downloadsById).toEqual({});
  });

  test('completes when Wi-Fi returns', async () => {
    await setNetworkType('wifi');

    expect(getInstalledVersion()).toBe(1);
  });

  test('reuses its finished files', async () => {
    await setNetworkType('wifi');

    const urls = app.device.fileStorage.getDownloadedUrls();
    expect(urls).toEqual([...new Set(urls)]);
  });
});

describe('a map in a friend’s messages', () => {
  beforeEach(() => {
    app.server.addMap(createVenueMap());
  });

  test('installs on Wi-Fi', async () => {
    await app.sendFriendPosition({ mapId: MAP_ID });

    expect(getInstalledVersion()).toBe(1);
  });

  test('has a summary for the suggestion on mobile data', async () => {
    await setNetworkType('cellular');

    await app.sendFriendPosition({ mapId: MAP_ID });

    expect(app.getState('maps').summariesById[MAP_ID]).toMatchObject({
      name: 'Larkfield Festival',
    });
  });

  test('does not install after the user left the group', async () => {
    await setNetworkType('cellular');
    await app.sendFriendPosition({ mapId: MAP_ID });
    await app.services.groups.leaveGroup(app.groupId);

    await setNetworkType('wifi');

    expect(getInstalledVersion()).toBeUndefined();
  });

  test.each([
    [SECOND_MS, 1],
    [MINUTE_MS, 2],
  ])('%d ms after a server failure has been looked up %d times', async (delayMs, expectedCount) => {
    await setNetworkType('cellular');
    app.server.failNextRequest('GET /maps/:mapId', { code: 'database_unavailable' });
    await app.sendFriendPosition({ mapId: MAP_ID });
    advanceTimeWithoutTimers(delayMs);

    await app.sendFriendPosition({ mapId: MAP_ID });

    expect(app.server.listRequests('GET /maps/:mapId')).toHaveLength(expectedCount);
  });

  test('is looked up once when the catalog does not have it', async () => {
    await app.sendFriendPosition({ mapId: 'unknown' });
    await app.sendFriendPosition({ mapId: 'unknown' });

    expect(app.server.listRequests('GET /maps/:mapId')).toHaveLength(1);
  });
});

describe('no further automatic install, even after a restart, follows', () => {
  test('a failure', async () => {
    app.server.failNextRequest('GET /img', { code: 'internal_error' });
    await setGroupMap();

    await app.restartApp();

    expect(getInstalledVersion()).toBeUndefined();
  });

  test('a removal', async () => {
    await setGroupMap();
    await app.services.maps.removeMap(MAP_ID);

    await app.restartApp();
    await setGroupMap({ version: 2 });

    expect(getInstalledVersion()).toBeUndefined();
  });

  test('a cancellation', async () => {
    app.server.holdNextResponse('GET /img');
    await setGroupMap();
    await app.services.maps.cancelInstall(MAP_ID);

    await app.restartApp();
    await setGroupMap({ version: 2 });

    expect(getInstalledVersion()).toBeUndefined();
  });
});

test('installing a removed map by hand turns its automatic updates back on', async () => {
  await setGroupMap();
  await app.services.maps.removeMap(MAP_ID);
  await app.services.maps.installMap(MAP_ID);

  await setGroupMap({ version: 2 });

  expect(getInstalledVersion()).toBe(2);
});
