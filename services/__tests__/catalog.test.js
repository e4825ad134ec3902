import { createTestServer, SERVER_URL } from '../../testing/server/index.js';
import { startTestServices } from '../../testing/testServices.js';
import { createVenueMap } from '../../testing/venueMaps.js';

let services;
beforeEach(async () => {
  const server = createTestServer();
  server.addMap(createVenueMap());
  services = await startTestServices(server);
});

test('a search returns map summaries', async () => {
  await expect(services.catalog.searchMaps({ query: ' lark ' })).resolves.toMatchObject([
    { id: 'larkfield', floorCount: 1 },
  ]);
});

test('an aborted search rejects as cancelled', async () => {
  const controller = new AbortController();
  const searching = services.catalog.searchMaps({ query: 'lark', signal: controller.signal });

  controller.abort();

  await expect(searching).rejects.toMatchObject({ code: 'cancelled' });
});

test('a thumbnail comes from the server', async () => {
  const [summary] = await services.catalog.searchMaps({});

  expect(services.catalog.getThumbnailUri(summary)).toBe(SERVER_URL + summary.thumbnailUrl);
});

test('the thumbnail of an installed map comes from its file', async () => {
  const [summary] = await services.catalog.searchMaps({});

  await services.maps.installMap(summary.id);

  expect(services.catalog.getThumbnailUri(summary)).toMatch(/^file:/);
});
