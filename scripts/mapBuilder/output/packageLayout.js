/** The files of a map package. Paths are relative to the package, with "/" on every platform. */
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { getSum } from '../../../geo/statistics.js';
import { formatTileUrl, listTiles } from '../../../geo/tilePyramid.js';

export const MANIFEST_PATH = 'map.json';
export const REPORT_PATH = 'report.html';
export const THUMBNAIL_PATH = 'thumbnail.webp';
export const MAX_THUMBNAIL_SIDE_PX = 1024;
export const MAX_OVERVIEW_SIDE_PX = 2048;
export const MAX_UNTILED_SIDE_PX = 4096;

const TILE_SIZE_PX = 512;
const FLOOR_FILE_PATTERN = /^floors\/[\w-]+\/(image|tiles\/\d+\/\d+_\d+)\.webp$/;

/**
 * @param {{ id: string, widthPx: number, heightPx: number }} floor
 * @returns {{ imageUrl: string, tiles?: { tileSize: number, levelCount: number, urlTemplate: string } }}
 */
export function getFloorLayout({ id, widthPx, heightPx }) {
  const imageUrl = `floors/${id}/image.webp`;
  const longSidePx = Math.max(widthPx, heightPx);
  if (longSidePx <= MAX_UNTILED_SIDE_PX) return { imageUrl };
  const tiles = {
    tileSize: TILE_SIZE_PX,
    // The overview stands in for every level that is not larger than itself.
    levelCount: Math.ceil(Math.log2(longSidePx / MAX_OVERVIEW_SIDE_PX)),
    urlTemplate: `floors/${id}/tiles/{level}/{column}_{row}.webp`,
  };
  return { imageUrl, tiles };
}

export function listTilePaths(floor) {
  const { tiles } = getFloorLayout(floor);
  return listTiles({ ...floor, tiles }).map((tile) => formatTileUrl(tiles.urlTemplate, tile));
}

/** Returns whether the builder can have written a file at `relativePath`. */
export function isPackagePath(relativePath) {
  return (
    [MANIFEST_PATH, REPORT_PATH, THUMBNAIL_PATH].includes(relativePath) ||
    FLOOR_FILE_PATTERN.test(relativePath)
  );
}

/** Returns the total size of the files that a phone downloads. */
export async function getDownloadBytes(floors, packageDirectory) {
  const relativePaths = [
    THUMBNAIL_PATH,
    ...floors.flatMap((floor) => [getFloorLayout(floor).imageUrl, ...listTilePaths(floor)]),
  ];
  const fileStats = await Promise.all(
    relativePaths.map((relativePath) => stat(path.join(packageDirectory, relativePath))),
  );
  return getSum(fileStats.map(({ size }) => size));
}
