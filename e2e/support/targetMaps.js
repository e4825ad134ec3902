import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { offsetPosition } from '../../geo/distance.js';

const ORIGIN = { lat: 47.3, lon: 8.5 };
const GRID_FRACTIONS = [0.12, 0.37, 0.63, 0.88];
const TARGET_RADIUS_RATIO = 0.012;

/**
 * Writes the source of a white map with a black disc printed on each of its 16 control points.
 *
 * @param {{ id: string, widthPx: number, heightPx: number, getOffset: Function }} definition
 *   `getOffset(xFraction, yFraction)` gives the `{ eastM, northM }` of a point of the image.
 */
export async function writeTargetMap(parentDirectory, { id, widthPx, heightPx, getOffset }) {
  const controlPoints = GRID_FRACTIONS.flatMap((yFraction) =>
    GRID_FRACTIONS.map((xFraction) => ({
      x: xFraction * widthPx,
      y: yFraction * heightPx,
      ...offsetPosition(ORIGIN, getOffset(xFraction, yFraction)),
    })),
  );
  const radiusPx = widthPx * TARGET_RADIUS_RATIO;
  const discs = controlPoints.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${radiusPx}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">
    <rect width="100%" height="100%" fill="white"/>${discs.join('')}</svg>`;
  const floor = { id: 'ground', label: 'Ground', level: 0, image: 'targets.png', controlPoints };

  const directory = path.join(parentDirectory, id);
  await mkdir(directory);
  await sharp(Buffer.from(svg)).toFile(path.join(directory, floor.image));
  await writeFile(
    path.join(directory, 'map.json'),
    JSON.stringify({ id, name: `Targets, ${id}`, placeName: 'Test range', floors: [floor] }),
  );
  return { directory, controlPoints, radiusPx };
}

/** Finds the centre of the one disc within `radius` of `screenPoint`, in a screenshot's pixels. */
export async function measureTargetCenter(page, screenPoint, radius) {
  const size = 2 * Math.ceil(radius);
  const clip = {
    x: Math.round(screenPoint.x - radius),
    y: Math.round(screenPoint.y - radius),
    width: size,
    height: size,
  };
  const screenshot = await page.screenshot({
    clip,
    style: '[data-testid="marker-layer"] { opacity: 0; }',
  });
  const { data, info } = await sharp(screenshot)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const sums = { weight: 0, x: 0, y: 0 };
  data.forEach((brightness, index) => {
    const weight = 255 - brightness;
    sums.weight += weight;
    sums.x += weight * ((index % info.width) + 0.5);
    sums.y += weight * (Math.floor(index / info.width) + 0.5);
  });
  const pixelRatio = info.width / size;
  return {
    x: clip.x + sums.x / sums.weight / pixelRatio,
    y: clip.y + sums.y / sums.weight / pixelRatio,
  };
}
