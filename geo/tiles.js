import { isOverlappingAny } from './rects.js';
import { getLevelSize } from './tilePyramid.js';
import { getVisibleImageRect } from './viewport.js';

/** @typedef {import('./tilePyramid.js').Tile} Tile */

// With the overview (17 MB) and the bitmap of the area outlines, the total stays under 100 MB.
const TILE_MEMORY_BUDGET_BYTES = 64_000_000;
const BYTES_PER_PIXEL = 4;

function getMaxTileCount(floor) {
  return Math.floor(TILE_MEMORY_BUDGET_BYTES / (floor.tiles.tileSize ** 2 * BYTES_PER_PIXEL));
}

/** The size of an uncropped tile of `level`, in pixels of the full image. */
function getTileSpan(floor, level) {
  const levelSize = getLevelSize(floor, level);
  return {
    width: (floor.tiles.tileSize * floor.widthPx) / levelSize.widthPx,
    height: (floor.tiles.tileSize * floor.heightPx) / levelSize.heightPx,
  };
}

function listTilesInRect(floor, level, imageRect) {
  const span = getTileSpan(floor, level);
  const firstColumn = Math.floor(Math.max(0, imageRect.left) / span.width);
  const firstRow = Math.floor(Math.max(0, imageRect.top) / span.height);
  // Half a pixel less, so that rounding cannot add a tile beyond the image's edge.
  const right = Math.min(floor.widthPx - 0.5, imageRect.right);
  const bottom = Math.min(floor.heightPx - 0.5, imageRect.bottom);

  const tiles = [];
  for (let row = firstRow; row * span.height < bottom; row += 1) {
    for (let column = firstColumn; column * span.width < right; column += 1) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function getTileKey({ level, column, row }) {
  return `${level}/${column}_${row}`;
}

/** The rectangle that `tile` covers, in pixels of the full image. */
export function getTileRect(floor, { level, column, row }) {
  const span = getTileSpan(floor, level);
  return {
    left: column * span.width,
    top: row * span.height,
    right: Math.min(floor.widthPx, (column + 1) * span.width),
    bottom: Math.min(floor.heightPx, (row + 1) * span.height),
  };
}

/**
 * The on-screen tiles of the level nearest to the screen's resolution, or of a coarser level if
 * those exceed the memory budget. Empty where the overview is sharp enough.
 *
 * @param {object} floor A floor with `tiles`.
 * @param {import('./viewport.js').Viewport} viewport
 * @param {{ width: number, height: number, pixelRatio: number }} screen
 * @returns {Tile[]}
 */
export function listVisibleTiles(floor, viewport, screen) {
  const imageRect = getVisibleImageRect(viewport, screen);
  const nearestLevel = Math.max(0, Math.round(-Math.log2(viewport.scale * screen.pixelRatio)));
  for (let level = nearestLevel; level < floor.tiles.levelCount; level += 1) {
    const tiles = listTilesInRect(floor, level, imageRect);
    if (tiles.length <= getMaxTileCount(floor)) return tiles;
  }
  return [];
}

/**
 * The loaded tiles of other levels that stay under `visibleTiles` until those have loaded, so that
 * a change of level does not flash the overview.
 */
export function listFallbackTiles(floor, visibleTiles, loadedTiles) {
  const loadedKeys = new Set(loadedTiles.map(getTileKey));
  const pendingTiles = visibleTiles.filter((tile) => !loadedKeys.has(getTileKey(tile)));
  if (pendingTiles.length === 0) return [];

  const pendingRects = pendingTiles.map((tile) => getTileRect(floor, tile));
  return loadedTiles
    .filter((tile) => tile.level !== pendingTiles[0].level)
    .filter((tile) => isOverlappingAny(getTileRect(floor, tile), pendingRects))
    .slice(0, getMaxTileCount(floor) - visibleTiles.length);
}
