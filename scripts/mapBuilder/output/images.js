import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { formatTileUrl } from '../../../geo/tilePyramid.js';
import { createBuildError } from '../problems.js';
import { MAX_IMAGE_SIDE_PX } from '../source/floorImage.js';
import {
  getFloorLayout,
  listTilePaths,
  MAX_OVERVIEW_SIDE_PX,
  MAX_THUMBNAIL_SIDE_PX,
  MAX_UNTILED_SIDE_PX,
  THUMBNAIL_PATH,
} from './packageLayout.js';

// The default effort, 4, takes twice the time for files that are 2% smaller.
const WEBP_OPTIONS = { quality: 88, effort: 2 };
const PROGRESS_INTERVAL_MS = 200;

function openFloorImage({ imageFile }) {
  const options = { autoOrient: true, limitInputPixels: MAX_IMAGE_SIDE_PX ** 2 };
  // Dark lines on a transparent background would be invisible on the app's dark screen.
  return sharp(imageFile.filePath, options).flatten({ background: 'white' });
}

function writeScaledImage(image, maxSidePx, filePath) {
  return image
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .webp(WEBP_OPTIONS)
    .toFile(filePath);
}

/** sharp has no progress callback, so this counts the tiles in `directory` until `task` settles. */
async function pollTileCount(task, directory, onTileCount) {
  const completion = task.then(() => true);
  while (!(await Promise.race([completion, waitForTimeout(PROGRESS_INTERVAL_MS, false)]))) {
    const entries = await readdir(directory, { recursive: true });
    onTileCount(entries.filter((entry) => entry.endsWith('.webp')).length);
  }
}

/** Writes a Deep Zoom pyramid, for which libvips streams the image, and keeps its largest levels. */
async function writeTiles(floor, packageDirectory, onProgress) {
  const { tileSize, levelCount, urlTemplate } = getFloorLayout(floor).tiles;
  const deepZoomDirectory = path.join(packageDirectory, 'deep-zoom');
  await mkdir(deepZoomDirectory);
  const task = openFloorImage(floor)
    .webp(WEBP_OPTIONS)
    .tile({ layout: 'dz', depth: 'onetile', size: tileSize, overlap: 0 })
    .toFile(path.join(deepZoomDirectory, 'pyramid.dz'));
  const totalCount = listTilePaths(floor).length;
  await pollTileCount(task, deepZoomDirectory, (count) =>
    onProgress(Math.min(count, totalCount - 1) / totalCount),
  );

  // Deep Zoom numbers its levels from the smallest, and a package from the largest.
  const pyramidDirectory = path.join(deepZoomDirectory, 'pyramid_files');
  const deepZoomLevels = (await readdir(pyramidDirectory)).map(Number).filter(Number.isInteger);
  for (let level = 0; level < levelCount; level += 1) {
    const firstTilePath = formatTileUrl(urlTemplate, { level, column: 0, row: 0 });
    const levelDirectory = path.join(packageDirectory, path.dirname(firstTilePath));
    const deepZoomLevel = Math.max(...deepZoomLevels) - level;
    await mkdir(path.dirname(levelDirectory), { recursive: true });
    await rename(path.join(pyramidDirectory, String(deepZoomLevel)), levelDirectory);
  }
  await rm(deepZoomDirectory, { recursive: true });
}

/**
 * Writes a floor's full image, or its overview and tiles.
 *
 * @param {import('../source/readMapSource.js').SourceFloor} floor
 * @param {string} packageDirectory
 * @param {(completedRatio: number) => void} onProgress
 */
export async function writeFloorImages(floor, packageDirectory, onProgress) {
  const { imageUrl, tiles } = getFloorLayout(floor);
  const imagePath = path.join(packageDirectory, imageUrl);
  await mkdir(path.dirname(imagePath), { recursive: true });
  onProgress(0);
  try {
    const maxSidePx = tiles ? MAX_OVERVIEW_SIDE_PX : MAX_UNTILED_SIDE_PX;
    await writeScaledImage(openFloorImage(floor), maxSidePx, imagePath);
    if (tiles) await writeTiles(floor, packageDirectory, onProgress);
  } catch (error) {
    throw createBuildError(
      { fileName: floor.imageFile.fileName },
      `the image cannot be converted: ${error.message.split('\n')[0]}`,
    );
  }
  onProgress(1);
}

/** Writes the thumbnail from the image that `writeFloorImages` wrote for `floor`. */
export async function writeThumbnail(floor, packageDirectory) {
  // From a buffer: libvips keeps a file open, which on Windows prevents renaming its directory.
  const imageBytes = await readFile(path.join(packageDirectory, getFloorLayout(floor).imageUrl));
  const thumbnailPath = path.join(packageDirectory, THUMBNAIL_PATH);
  await writeScaledImage(sharp(imageBytes), MAX_THUMBNAIL_SIDE_PX, thumbnailPath);
}
