import { createSquare, createVenueMap, getPositionAtPixel } from '../../testing/venueMaps.js';
import { locateMeetingPoint, locatePosition } from '../mapPlacement.js';

const matchPoint = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

describe('locatePosition', () => {
  function locatePixel(levels, x, floorLevel) {
    return locatePosition(createVenueMap({ levels }), {
      ...getPositionAtPixel(x, 150),
      floorLevel,
    });
  }

  test('a one-floor map ignores floorLevel', () => {
    expect(locatePixel([0], 150, 7)).toMatchObject({
      floor: { level: 0 },
      point: matchPoint(150, 150),
      area: { name: 'Stage' },
    });
  });

  test('an area of another floor is not reported', () => {
    expect(locatePixel([0, 1], 150, 1)).toMatchObject({ floor: { level: 1 }, area: null });
  });

  test.each([null, 7])('floorLevel %s has no floor on a map with several', (floorLevel) => {
    expect(locatePixel([0, 1], 150, floorLevel).floor).toBeNull();
  });

  test.each([
    [1049, true],
    [1051, false],
  ])('at x = %d of 1000 px, isOnMap is %s', (x, expected) => {
    expect(locatePixel([0], x, null).isOnMap).toBe(expected);
  });
});

describe('locateMeetingPoint', () => {
  const pin = { mapId: 'larkfield', mapVersion: 2, floorId: 'floor-0', areaId: null, x: 10, y: 20 };
  const areaPoint = { ...pin, areaId: 'stage', x: null, y: null };

  test('a pin is drawn on its own map version', () => {
    expect(locateMeetingPoint(createVenueMap({ version: 2 }), pin)).toMatchObject({
      point: { x: 10, y: 20 },
      hiddenReason: null,
    });
  });

  test('a named area follows a map update', () => {
    const areas = [{ id: 'stage', floorId: 'floor-0', polygon: createSquare(500, 500, 100) }];

    const { point } = locateMeetingPoint(createVenueMap({ version: 3, areas }), areaPoint);

    expect(point).toEqual(matchPoint(550, 550));
  });

  test.each([
    ['mapNotInstalled', 'no map', null, pin],
    ['otherMap', 'another map with the same area id', createVenueMap({ id: 'expo' }), areaPoint],
    ['pointOutdated', 'a newer map', createVenueMap({ version: 3 }), pin],
    ['pointOutdated', 'a removed area', createVenueMap({ version: 3, areas: [] }), areaPoint],
    ['mapOutdated', 'an older map', createVenueMap({ version: 1 }), pin],
  ])('is hidden as %s for %s', (hiddenReason, _description, venueMap, meetingPoint) => {
    expect(locateMeetingPoint(venueMap, meetingPoint)).toMatchObject({ point: null, hiddenReason });
  });
});
