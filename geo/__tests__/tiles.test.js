import fc from 'fast-check';
import { areRectsOverlapping } from '../rects.js';
import { listTiles } from '../tilePyramid.js';
import { getTileKey, getTileRect, listFallbackTiles, listVisibleTiles } from '../tiles.js';
import { getVisibleImageRect } from '../viewport.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const FLOOR = { widthPx: 16_000, heightPx: 12_003, tiles: { tileSize: 512, levelCount: 3 } };
const PHONE = { width: 430, height: 932, pixelRatio: 3 };
const TABLET = { width: 1024, height: 1366, pixelRatio: 3 };

function createViewport(scale, left, top) {
  return { scale, offsetX: -left * scale, offsetY: -top * scale };
}

function getArea({ left, top, right, bottom }) {
  return (right - left) * (bottom - top);
}

const scaleArbitrary = fc.integer({ min: 70, max: 1000 }).map((value) => value / 1000);
const viewportArbitrary = fc
  .tuple(scaleArbitrary, fc.nat(15_900), fc.nat(11_900))
  .map((values) => createViewport(...values));

test.each([
  [1, 0],
  [0.25, 0],
  [0.22, 1],
  [0.08, 2],
])('scale %d on a 3x screen uses level %d', (scale, expectedLevel) => {
  const [tile] = listVisibleTiles(FLOOR, createViewport(scale, 0, 0), PHONE);

  expect(tile.level).toBe(expectedLevel);
});

test('no tile is needed where the overview is sharp enough', () => {
  expect(listVisibleTiles(FLOOR, createViewport(0.03, 0, 0), PHONE)).toEqual([]);
});

test('the visible tiles are exactly those of the level that overlap the screen', () => {
  const allTiles = listTiles(FLOOR);
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const tiles = listVisibleTiles(FLOOR, viewport, PHONE);
      const imageRect = getVisibleImageRect(viewport, PHONE);
      const expectedTiles = allTiles.filter(
        (tile) =>
          tile.level === tiles[0].level && areRectsOverlapping(getTileRect(FLOOR, tile), imageRect),
      );

      expect(tiles.map(getTileKey)).toEqual(expectedTiles.map(getTileKey));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([0, 1, 2])('the tiles of level %d add up to the whole floor', (level) => {
  const areas = listTiles(FLOOR)
    .filter((tile) => tile.level === level)
    .map((tile) => getArea(getTileRect(FLOOR, tile)));

  expect(areas.reduce((sum, area) => sum + area)).toBeCloseTo(FLOOR.widthPx * FLOOR.heightPx);
});

test.each([PHONE, TABLET])('decoded images stay under 100 MB while zooming on %j', (screen) => {
  fc.assert(
    fc.property(scaleArbitrary, scaleArbitrary, (previousScale, scale) => {
      const loadedTiles = listVisibleTiles(FLOOR, createViewport(previousScale, 500, 500), screen);
      const tiles = listVisibleTiles(FLOOR, createViewport(scale, 500, 500), screen);
      const tileCount = tiles.length + listFallbackTiles(FLOOR, tiles, loadedTiles).length;

      expect((tileCount * 512 ** 2 + 2048 ** 2) * 4).toBeLessThan(100e6);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('after a change of level', () => {
  const coarseTile = { level: 1, column: 0, row: 0 };
  const fineTiles = [
    { level: 0, column: 0, row: 0 },
    { level: 0, column: 1, row: 0 },
  ];

  test('a loaded tile stays under the tiles that are still loading', () => {
    expect(listFallbackTiles(FLOOR, fineTiles, [coarseTile, fineTiles[0]])).toEqual([coarseTile]);
  });

  test('it is released once they have loaded', () => {
    expect(listFallbackTiles(FLOOR, fineTiles, [coarseTile, ...fineTiles])).toEqual([]);
  });
});
