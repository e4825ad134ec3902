import { createGroupFixture } from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { createVenueMap } from '../../../testing/venueMaps.js';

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

test('an automatic download stops when Wi-Fi is lost, and restarts when it returns', async () => {
  app.server.holdNextResponse('GET /img');
  await setGroupMap();
  await setNetworkType('cellular');
  expect(app.getState('maps').downloadsById).toEqual({});

  await setNetworkType('wifi');

  expect(getInstalledVersion()).toBe(1);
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
