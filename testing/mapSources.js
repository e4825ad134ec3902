import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { offsetPosition } from '../geo/distance.js';

export const IMAGE_SIZE = { widthPx: 400, heightPx: 300 };

const TOP_LEFT_POSITION = { lat: 51.5, lon: -0.12 };

/** Returns an exact control point of a north-up map with one pixel per metre. */
export function createControlPoint(x, y) {
  return { x, y, ...offsetPosition(TOP_LEFT_POSITION, { eastM: x, northM: -y }) };
}

/** Returns 12 exact control points that span an image of `IMAGE_SIZE`, row by row. */
export function createControlPointGrid() {
  return [20, 150, 280].flatMap((y) => [20, 140, 260, 380].map((x) => createControlPoint(x, y)));
}

/** Point `index` is on line `index + 2`. */
export function formatPointsCsv(points) {
  return ['x,y,lat,lon', ...points.map(({ x, y, lat, lon }) => [x, y, lat, lon].join())].join('\n');
}

export function createBlankImage({ widthPx, heightPx } = IMAGE_SIZE, background = 'white') {
  return sharp({ create: { width: widthPx, height: heightPx, channels: 4, background } });
}

export function createSourceFloor(overrides) {
  const controlPoints = createControlPointGrid();
  return {
    id: 'ground',
    label: 'Ground',
    level: 0,
    image: 'site.png',
    controlPoints,
    ...overrides,
  };
}

export function createSourceArea(overrides) {
  // prettier-ignore
  const polygon = [[10, 10], [90, 10], [50, 80]];
  return { id: 'stage', name: 'Stage', polygon, ...overrides };
}

/** Call at the top level of a test file: it removes the temporary directories after all tests. */
export function setUpMapSources() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'map-builder-test-'));
  afterAll(() => rmSync(rootDirectory, { recursive: true }));

  /**
   * Writes a valid map source. The output directory is its sibling, and does not exist yet.
   *
   * @param {object} [overrides]
   * @param {object} [overrides.map] Fields of map.json.
   * @param {object} [overrides.floor] Fields of its only floor.
   * @param {Record<string, string | Buffer>} [overrides.files] Contents by file name.
   */
  async function writeMapSource({ map, floor, files } = {}) {
    const parentDirectory = mkdtempSync(path.join(rootDirectory, 'case-'));
    const sourceDirectory = path.join(parentDirectory, 'source');
    mkdirSync(sourceDirectory);
    const defaultMap = { id: 'fair', name: 'Fair', placeName: 'Park' };
    const floors = [createSourceFloor(floor)];
    const contentsByName = {
      'map.json': JSON.stringify({ ...defaultMap, floors, ...map }, null, 2),
      'site.png': await createBlankImage().png().toBuffer(),
      ...files,
    };
    for (const [fileName, content] of Object.entries(contentsByName)) {
      await writeFile(path.join(sourceDirectory, fileName), content);
    }
    const outputDirectory = path.join(parentDirectory, 'package');
    return { parentDirectory, sourceDirectory, outputDirectory };
  }

  return { writeMapSource };
}
