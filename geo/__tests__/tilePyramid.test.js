import { formatTileUrl, getLevelSize, listTiles } from '../tilePyramid.js';

describe('getLevelSize', () => {
  test('halves both sides per level and rounds up', () => {
    expect(getLevelSize({ widthPx: 5001, heightPx: 3000 }, 2)).toEqual({
      widthPx: 1251,
      heightPx: 750,
    });
  });
});

describe('listTiles', () => {
  test('covers every level, partial edge tiles included', () => {
    const floor = { widthPx: 1025, heightPx: 512, tiles: { tileSize: 512, levelCount: 2 } };

    expect(listTiles(floor)).toEqual([
      { level: 0, column: 0, row: 0 },
      { level: 0, column: 1, row: 0 },
      { level: 0, column: 2, row: 0 },
      { level: 1, column: 0, row: 0 },
      { level: 1, column: 1, row: 0 },
    ]);
  });

  test('is empty for a floor without tiles', () => {
    expect(listTiles({ widthPx: 800, heightPx: 600 })).toEqual([]);
  });
});

describe('formatTileUrl', () => {
  test('substitutes level, column and row', () => {
    const tile = { level: 1, column: 12, row: 0 };

    expect(formatTileUrl('tiles/{level}/{column}_{row}.webp', tile)).toBe('tiles/1/12_0.webp');
  });
});
