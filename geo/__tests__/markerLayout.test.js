import fc from 'fast-check';
import { layOutMarkers } from '../markerLayout.js';
import { getDistancePx } from '../points.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const VIEWPORT = { scale: 1, offsetX: 0, offsetY: 0 };
const REGION = { clearRect: { left: 0, top: 100, right: 390, bottom: 700 }, controlRects: [] };

function createItem(id, x, y, overrides) {
  return { id, point: { x, y }, isOnMap: true, labelWidth: 80, ...overrides };
}

function listClusters(items, viewport = VIEWPORT) {
  return layOutMarkers(items, viewport, REGION).markers.map((marker) => marker.itemIds);
}

const coordinateArbitrary = fc.integer({ min: -200, max: 900 });
const itemsArbitrary = fc
  .array(fc.tuple(coordinateArbitrary, coordinateArbitrary, fc.boolean()), {
    maxLength: 50,
    size: 'max',
  })
  .map((tuples) =>
    tuples.map(([x, y, isOnMap], index) => createItem(`${index}`, x, y, { isOnMap })),
  );

test('tips 44 points apart merge', () => {
  expect(listClusters([createItem('a', 100, 300), createItem('b', 144, 300)])).toEqual([
    ['a', 'b'],
  ]);
});

test('tips 45 points apart stay separate', () => {
  expect(listClusters([createItem('a', 100, 300), createItem('b', 145, 300)])).toEqual([
    ['a'],
    ['b'],
  ]);
});

test('zooming in splits a cluster', () => {
  const items = [createItem('a', 100, 200), createItem('b', 130, 200)];

  expect(listClusters(items, { ...VIEWPORT, scale: 2 })).toEqual([['a'], ['b']]);
});

test("a marker that a cluster's row of discs would cover joins it", () => {
  const items = [
    ...['a', 'b', 'c'].map((id) => createItem(id, 100, 300)),
    createItem('d', 160, 300),
  ];

  expect(listClusters(items)).toEqual([['a', 'b', 'c', 'd']]);
});

test('every item is in exactly one visible marker or arrow', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const { markers, arrows } = layOutMarkers(items, VIEWPORT, REGION);
      const visibleIds = [...markers.filter((marker) => marker.isInView), ...arrows].flatMap(
        ({ itemIds }) => itemIds,
      );

      expect(visibleIds.sort()).toEqual(items.map((item) => item.id).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('no two markers have their tips within 44 points', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const tips = listClusters(items).map(([leaderId]) => items[leaderId].point);
      const distances = tips.flatMap((tip, index) =>
        tips.slice(0, index).map((otherTip) => getDistancePx(tip, otherTip)),
      );

      expect(Math.min(...distances)).toBeGreaterThan(44);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an item beyond the map is an arrow, even where its point is on the screen', () => {
  const layout = layOutMarkers([createItem('a', 10, 400, { isOnMap: false })], VIEWPORT, REGION);

  expect(layout).toEqual({
    markers: [],
    arrows: [{ itemIds: ['a'], side: 'left', hasLabel: true }],
  });
});

test('arrows in nearly the same direction merge', () => {
  const items = [
    createItem('a', -900, 400),
    createItem('b', -2000, 450),
    createItem('c', 900, 400),
  ];

  expect(layOutMarkers(items, VIEWPORT, REGION).arrows).toEqual([
    { itemIds: ['a', 'b'], side: 'left', hasLabel: true },
    { itemIds: ['c'], side: 'right', hasLabel: true },
  ]);
});

test("a label that would cover a neighbour's moves above its head", () => {
  const { markers } = layOutMarkers(
    [createItem('a', 100, 300), createItem('b', 160, 300)],
    VIEWPORT,
    REGION,
  );

  expect(markers.map((marker) => marker.labelPlacement)).toEqual(['below', 'above']);
});

test('a small move leaves the layout equal', () => {
  const layout = layOutMarkers([createItem('a', 100, 300)], VIEWPORT, REGION);

  expect(layOutMarkers([createItem('a', 110, 320)], VIEWPORT, REGION)).toEqual(layout);
});

test('there are never more than four arrows', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      expect(layOutMarkers(items, VIEWPORT, REGION).arrows.length).toBeLessThanOrEqual(4);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a label moves off the user's own dot", () => {
  const items = [createItem('a', 100, 300), createItem('own', 100, 310, { isOwn: true })];

  expect(layOutMarkers(items, VIEWPORT, REGION).markers).toEqual([
    { itemIds: ['a'], isInView: true, labelPlacement: 'above' },
  ]);
});

test("an arrow's label gives way to a marker under it", () => {
  const items = [createItem('a', -900, 400), createItem('b', 100, 465)];

  expect(layOutMarkers(items, VIEWPORT, REGION).arrows[0].hasLabel).toBe(false);
});

test('a label is never placed under the top bar', () => {
  const items = [createItem('a', 100, 160), createItem('own', 100, 170, { isOwn: true })];

  expect(layOutMarkers(items, VIEWPORT, REGION).markers[0].labelPlacement).toBe('below');
});
