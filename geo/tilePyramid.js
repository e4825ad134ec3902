/**
 * Geometry of a floor's tile pyramid. Level 0 is the full resolution, and each further level halves
 * both sides. Tiles do not overlap; those at the right and bottom edges are cropped, not padded.
 *
 * @typedef {{ level: number, column: number, row: number }} Tile
 * @typedef {{ tileSize: number, levelCount: number }} TilePyramid
 */

/**
 * @param {{ widthPx: number, heightPx: number }} floor
 * @param {number} level
 * @returns {{ widthPx: number, heightPx: number }} The size of the whole floor at `level`.
 */
export function getLevelSize(floor, level) {
  const divisor = 2 ** level;
  return {
    widthPx: Math.ceil(floor.widthPx / divisor),
    heightPx: Math.ceil(floor.heightPx / divisor),
  };
}

/**
 * @param {{ widthPx: number, heightPx: number, tiles?: TilePyramid | null }} floor
 * @returns {Tile[]} Ordered by level, row and column; empty for a floor without tiles.
 */
export function listTiles(floor) {
  if (!floor.tiles) return [];
  const { tileSize, levelCount } = floor.tiles;
  const tiles = [];
  for (let level = 0; level < levelCount; level += 1) {
    const { widthPx, heightPx } = getLevelSize(floor, level);
    for (let row = 0; row * tileSize < heightPx; row += 1) {
      for (let column = 0; column * tileSize < widthPx; column += 1) {
        tiles.push({ level, column, row });
      }
    }
  }
  return tiles;
}

/**
 * @param {string} urlTemplate Contains `{level}`, `{column}` and `{row}`.
 * @param {Tile} tile
 */
export function formatTileUrl(urlTemplate, tile) {
  return urlTemplate.replace(/\{(level|column|row)\}/g, (_placeholder, key) => String(tile[key]));
}
