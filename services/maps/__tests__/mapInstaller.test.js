import { locatePosition } from '../../../geo/mapPlacement.js';
import { createGroupFixture } from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { createVenueMap, getPositionAtPixel } from '../../../testing/venueMaps.js';

const MAP_ID = 'larkfield';

let app;
let fileStorage;
beforeEach(async () => {
  app = await createGroupFixture();
  fileStorage = app.device.fileStorage;
  app.server.addMap(createVenueMap({ levels: [0, 1, 2] }));
});

const installMap = (mapId = MAP_ID) => app.services.maps.installMap(mapId);
const getInstalledMap = (mapId = MAP_ID) => app.getState('maps').installedMapsById[mapId];
const getDownload = () => app.getState('maps').downloadsById[MAP_ID];
const findFilePath = (suffix) => fileStorage.listFilePaths().find((path) => path.endsWith(suffix));

function addMapWithFloor(floorChanges, mapChanges) {
  const venueMap = createVenueMap(mapChanges);
  app.server.addMap({ ...venueMap, floors: [{ ...venueMap.floors[0], ...floorChanges }] });
}

test('the URLs of an installed map resolve to its files after a restart', async () => {
  await expect(installMap()).resolves.toBe(true);

  await app.restartApp();

  const uri = app.services.maps.getFileUri(getInstalledMap(), getInstalledMap().floors[2].imageUrl);
  expect(fileStorage.listFilePaths().map(fileStorage.getFileUri)).toContain(uri);
});

test('a tiled floor is installed with every tile', async () => {
  addMapWithFloor({
    tiles: { tileSize: 512, levelCount: 1, urlTemplate: '/img/t/{level}/{column}_{row}.webp' },
  });

  await installMap();

  expect(fileStorage.getDownloadedUrls().filter((url) => url.includes('/img/t/0/'))).toHaveLength(
    4,
  );
});

test('a floor without a calibration is fitted at install', async () => {
  addMapWithFloor({ calibration: undefined });

  await installMap();

  const { point } = locatePosition(getInstalledMap(), getPositionAtPixel(250, 750));
  expect(point).toEqual({ x: expect.closeTo(250, 0), y: expect.closeTo(750, 0) });
});

test('a map that cannot be calibrated fails before any download', async () => {
  addMapWithFloor({ calibration: undefined }, { controlPoints: [] });

  await installMap();

  expect(getDownload().error.code).toBe('map_invalid');
  expect(fileStorage.listFilePaths()).toEqual([]);
});

test('a second tap joins the running download', async () => {
  await Promise.all([installMap(), installMap()]);

  expect(fileStorage.getDownloadedUrls()).toHaveLength(4);
});

describe('while one file is outstanding', () => {
  let installing;
  beforeEach(async () => {
    app.server.holdNextResponse('GET /img');
    installing = installMap();
    await flushPromises();
  });

  test('progress is reported', () => {
    expect(getDownload()).toMatchObject({
      status: 'downloading',
      receivedBytes: 3000,
      totalBytes: 4000,
    });
  });

  test('cancelling leaves no download and no file', async () => {
    await app.services.maps.cancelInstall(MAP_ID);

    await expect(installing).resolves.toBe(false);
    expect(getDownload()).toBeUndefined();
    expect(fileStorage.listFilePaths()).toEqual([]);
  });

  test('a restart finds no partial map', async () => {
    await app.restartApp();

    expect(getInstalledMap()).toBeUndefined();
  });
});

test('a failed download installs nothing', async () => {
  app.server.failNextRequest('GET /img', { code: 'internal_error' });

  await expect(installMap()).resolves.toBe(false);

  expect(getInstalledMap()).toBeUndefined();
  expect(getDownload().status).toBe('failed');
});

test('a retry downloads only the missing files', async () => {
  app.server.failNextRequest('GET /img', { code: 'internal_error' });
  await installMap();

  await expect(installMap()).resolves.toBe(true);

  expect(app.server.listRequests('GET /img')).toHaveLength(5);
});

describe.each([
  ['an image', 2500],
  ['the record', 4100],
])('a disk that fills up at %s', (_name, capacityBytes) => {
  beforeEach(async () => {
    fileStorage.setCapacityBytes(capacityBytes);
    await installMap();
  });

  test('fails the download with storage_full', () => {
    expect(getDownload().error.code).toBe('storage_full');
  });

  test('leaves no map installed', async () => {
    await app.restartApp();

    expect(getInstalledMap()).toBeUndefined();
  });
});

describe('an update', () => {
  beforeEach(async () => {
    await installMap();
    app.server.addMap(createVenueMap({ version: 2 }));
  });

  test('replaces the old version and frees its files', async () => {
    await installMap();

    expect(getInstalledMap().version).toBe(2);
    expect(await fileStorage.listDirectory('maps/larkfield')).toEqual(['2']);
  });

  test('that fails keeps the old version', async () => {
    app.server.failNextRequest('GET /img', { code: 'internal_error' });
    await installMap();

    await app.restartApp();

    expect(getInstalledMap().version).toBe(1);
  });

  test('that is cancelled keeps the old version', async () => {
    app.server.holdNextResponse('GET /img');
    installMap();
    await flushPromises();
    await app.services.maps.cancelInstall(MAP_ID);

    await app.restartApp();

    expect(getInstalledMap().version).toBe(1);
  });
});

test('removing a map frees its files', async () => {
  await installMap();

  await app.services.maps.removeMap(MAP_ID);

  expect(getInstalledMap()).toBeUndefined();
  expect(fileStorage.listFilePaths()).toEqual([]);
});

describe.each([
  ['a truncated record', () => fileStorage.writeTextFile(findFilePath('map.json'), '{"vers')],
  [
    'an empty record',
    () => fileStorage.writeTextFile(findFilePath('map.json'), '{"version":1,"data":{}}'),
  ],
  ['a missing image', () => fileStorage.removeFile(findFilePath('image.webp'))],
])('a map with %s', (_name, damageMap) => {
  beforeEach(async () => {
    await installMap();
    await damageMap();
    await installMap(app.server.addMap(createVenueMap({ id: 'other' })).id);
    await app.restartApp();
  });

  test('is skipped, and the other maps load', () => {
    expect(Object.keys(app.getState('maps').installedMapsById)).toEqual(['other']);
  });

  test('is repaired by installing it again', async () => {
    await installMap();
    await app.restartApp();

    expect(getInstalledMap()).toBeDefined();
  });
});
