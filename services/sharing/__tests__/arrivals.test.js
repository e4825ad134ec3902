import { createGroupFixture } from '../../../testing/groupFixture.js';
import { createSquare, createVenueMap } from '../../../testing/venueMaps.js';
import { MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const ARRIVAL_ROUTE = 'POST /groups/:groupId/arrivals';
// The area "Stage" spans 100 to 200 m on both axes.
const INSIDE = { x: 150, y: 150 };
const FAR_OUTSIDE = { x: 400, y: 150 };

let app;

async function startSharingOnMap(mapOptions) {
  app = await createGroupFixture({ venueMap: createVenueMap(mapOptions) });
  await app.startSharing();
}

async function emitFixes(...fixes) {
  for (const fix of fixes) {
    await app.emitFix(fix);
  }
}

function listArrivalAreaIds() {
  return app.server.listRequests(ARRIVAL_ROUTE).map(({ body }) => body.areaId);
}

describe('on a one-floor map', () => {
  beforeEach(() => startSharingOnMap());

  test('two consecutive fixes in an area report one arrival', async () => {
    await emitFixes(INSIDE, INSIDE, INSIDE, INSIDE);

    expect(app.server.listRequests(ARRIVAL_ROUTE)).toMatchObject([
      { params: { groupId: app.groupId }, body: { mapId: 'larkfield', areaId: 'stage' } },
    ]);
  });

  test('single fixes in an area are no arrival', async () => {
    await emitFixes(INSIDE, FAR_OUTSIDE, INSIDE, FAR_OUTSIDE);

    expect(listArrivalAreaIds()).toEqual([]);
  });

  test('one fix that is delivered twice is no arrival', async () => {
    await emitFixes(INSIDE, { ...INSIDE, delayMs: 0 });

    expect(listArrivalAreaIds()).toEqual([]);
  });

  test('a fix worse than 100 m does not count', async () => {
    await emitFixes(INSIDE, { ...INSIDE, accuracyM: 150 });

    expect(listArrivalAreaIds()).toEqual([]);
  });

  test('40 minutes of noise around the edge are one arrival', async () => {
    const inside = { x: 197, y: 150, accuracyM: 25, delayMs: 10 * SECOND_MS };
    const outside = { ...inside, x: 203 };

    for (let elapsedMs = 0; elapsedMs < 40 * MINUTE_MS; elapsedMs += 30 * SECOND_MS) {
      await emitFixes(inside, inside, outside);
    }

    expect(listArrivalAreaIds()).toEqual(['stage']);
  });

  test.each([
    { distanceM: 9, accuracyM: 5, fixCount: 2, expectedCount: 1 },
    { distanceM: 11, accuracyM: 5, fixCount: 2, expectedCount: 2 },
    { distanceM: 24, accuracyM: 25, fixCount: 2, expectedCount: 1 },
    { distanceM: 26, accuracyM: 25, fixCount: 2, expectedCount: 2 },
    { distanceM: 200, accuracyM: 5, fixCount: 1, expectedCount: 1 },
  ])(
    'returning after $fixCount fixes $distanceM m outside at $accuracyM m accuracy makes $expectedCount arrivals',
    async ({ distanceM, accuracyM, fixCount, expectedCount }) => {
      const outsideFixes = Array(fixCount).fill({ x: 200 + distanceM, y: 150, accuracyM });

      await emitFixes(INSIDE, INSIDE, ...outsideFixes, INSIDE, INSIDE);

      expect(listArrivalAreaIds()).toHaveLength(expectedCount);
    },
  );

  test('the background task of a killed app reports an arrival', async () => {
    await app.killApp();

    await emitFixes(INSIDE, INSIDE);

    expect(listArrivalAreaIds()).toEqual(['stage']);
  });

  test('changing the share does not repeat the arrival', async () => {
    await emitFixes(INSIDE, INSIDE);

    await app.startSharing('threeHours');
    await emitFixes(INSIDE, INSIDE);

    expect(listArrivalAreaIds()).toEqual(['stage']);
  });

  test('an arrival while offline is not reported later', async () => {
    await app.setOnline(false);
    await emitFixes(INSIDE, INSIDE);

    await app.setOnline(true);
    await emitFixes(INSIDE, INSIDE);

    expect(listArrivalAreaIds()).toEqual([]);
  });

  test('fixes that are delivered minutes late report no arrival', async () => {
    const timestampMs = Date.now() + SECOND_MS;

    await emitFixes(
      { ...INSIDE, timestampMs, delayMs: 10 * MINUTE_MS },
      { ...INSIDE, timestampMs: timestampMs + SECOND_MS },
    );

    expect(listArrivalAreaIds()).toEqual([]);
  });

  test('nothing is reported without a share', async () => {
    app.services.location.watchOwnPosition();
    await app.stopSharing();

    await emitFixes(INSIDE, INSIDE);

    expect(listArrivalAreaIds()).toEqual([]);
  });
});

test.each([
  { floorLevel: 0, expectedAreaIds: ['stage'] },
  { floorLevel: 1, expectedAreaIds: [] },
  { floorLevel: null, expectedAreaIds: [] },
])(
  'on level $floorLevel the arrivals are $expectedAreaIds',
  async ({ floorLevel, expectedAreaIds }) => {
    await startSharingOnMap({ levels: [0, 1] });

    await emitFixes({ ...INSIDE, floorLevel }, { ...INSIDE, floorLevel });

    expect(listArrivalAreaIds()).toEqual(expectedAreaIds);
  },
);

test('entering nested areas reports the smaller, and moving out to the larger nothing', async () => {
  await startSharingOnMap({
    areas: [
      { id: 'arena', floorId: 'floor-0', name: 'Arena', polygon: createSquare(0, 0, 500) },
      { id: 'stage', floorId: 'floor-0', name: 'Stage', polygon: createSquare(100, 100, 100) },
    ],
  });

  await emitFixes(INSIDE, INSIDE, FAR_OUTSIDE, FAR_OUTSIDE);

  expect(listArrivalAreaIds()).toEqual(['stage']);
});
