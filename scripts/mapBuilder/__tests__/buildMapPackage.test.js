import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { loadCalibration } from '../../../geo/calibration.js';
import { getSum } from '../../../geo/statistics.js';
import { formatTileUrl, listTiles } from '../../../geo/tilePyramid.js';
import {
  createBlankImage,
  createControlPoint,
  createControlPointGrid,
  createSourceArea,
  IMAGE_SIZE,
  setUpMapSources,
} from '../../../testing/mapSources.js';
import { buildMapPackage } from '../buildMapPackage.js';

const { writeMapSource } = setUpMapSources();

function readFiles(directory) {
  const entries = readdirSync(directory, { recursive: true })
    .filter((name) => statSync(path.join(directory, name)).isFile())
    .map((name) => [name.replaceAll(path.sep, '/'), readFileSync(path.join(directory, name))]);
  return Object.fromEntries(entries);
}

async function buildPackage(overrides, options) {
  const { sourceDirectory, outputDirectory } = await writeMapSource(overrides);
  await buildMapPackage(sourceDirectory, outputDirectory, options);
  const files = readFiles(outputDirectory);
  return { files, manifest: JSON.parse(files['map.json']) };
}

async function buildFromImage(image, options) {
  return buildPackage({ files: { 'site.png': await image.toBuffer() } }, options);
}

function drawBlackSquare(image, left, top) {
  const input = { create: { width: 40, height: 40, channels: 3, background: 'black' } };
  return image.composite([{ input, left, top }]);
}

async function getImageSize(imageBytes) {
  const { width, height } = await sharp(imageBytes).metadata();
  return [width, height];
}

async function getBrightness(imageBytes, left, top) {
  const [red] = await sharp(imageBytes)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red;
}

test('writes the VenueMap record with a format version', async () => {
  const { manifest } = await buildPackage({ floor: { areas: [createSourceArea()] } });

  const center = createControlPoint(200, 150);
  expect(manifest).toEqual({
    formatVersion: 1,
    id: 'fair',
    name: 'Fair',
    placeName: 'Park',
    attribution: null,
    centerLat: expect.closeTo(center.lat, 6),
    centerLon: expect.closeTo(center.lon, 6),
    fileBytes: expect.any(Number),
    thumbnailUrl: 'thumbnail.webp',
    floors: [
      {
        id: 'ground',
        label: 'Ground',
        level: 0,
        ...IMAGE_SIZE,
        imageUrl: 'floors/ground/image.webp',
        calibration: expect.any(Object),
      },
    ],
    controlPoints: createControlPointGrid().map((point) => ({ ...point, floorId: 'ground' })),
    areas: [{ ...createSourceArea(), floorId: 'ground' }],
  });
});

test('stores a solution that projects a position without fitting', async () => {
  const { manifest } = await buildPackage();

  const calibration = loadCalibration(manifest.floors[0].calibration);

  expect(calibration.projectPosition(createControlPoint(77, 99))).toEqual({
    x: expect.closeTo(77, 1),
    y: expect.closeTo(99, 1),
  });
});

test.each(['png', 'jpeg', 'webp'])('keeps the full size of a small %s image', async (format) => {
  const { files } = await buildFromImage(createBlankImage().toFormat(format));

  expect(await getImageSize(files['floors/ground/image.webp'])).toEqual([400, 300]);
});

describe('an image with an EXIF rotation', () => {
  let files;
  let manifest;

  beforeAll(async () => {
    const storedImage = drawBlackSquare(createBlankImage({ widthPx: 300, heightPx: 400 }), 0, 0);
    ({ files, manifest } = await buildFromImage(
      storedImage.jpeg().withMetadata({ orientation: 6 }),
    ));
  });

  test('has the size in which it is displayed', () => {
    expect(manifest.floors[0]).toMatchObject({ widthPx: 400, heightPx: 300 });
  });

  test('is written rotated', async () => {
    expect(await getBrightness(files['floors/ground/image.webp'], 380, 20)).toBeLessThan(10);
  });
});

test('puts a transparent image on white', async () => {
  const { files } = await buildFromImage(createBlankImage(IMAGE_SIZE, 'transparent').png());

  expect(await getBrightness(files['floors/ground/image.webp'], 0, 0)).toBe(255);
});

describe('a truncated image', () => {
  let source;
  let buildError;

  beforeAll(async () => {
    const imageBytes = await createBlankImage().png().toBuffer();
    const files = { 'site.png': imageBytes.subarray(0, imageBytes.length / 2) };
    source = await writeMapSource({ files });
    buildError = await buildMapPackage(source.sourceDirectory, source.outputDirectory).catch(
      (error) => error,
    );
  });

  test('is named in the error', () => {
    expect(buildError.message).toContain('site.png: the image cannot be converted');
  });

  test('leaves no file behind', () => {
    expect(readdirSync(source.parentDirectory)).toEqual(['source']);
  });
});

test('does not tile a floor of 4096 px', async () => {
  const { manifest } = await buildFromImage(
    createBlankImage({ widthPx: 4096, heightPx: 300 }).png(),
  );

  expect(manifest.floors[0].tiles).toBeUndefined();
});

describe('a floor above 4096 px', () => {
  const createLargeImage = () =>
    drawBlackSquare(createBlankImage({ widthPx: 4099, heightPx: 601 }), 1100, 540).png();
  const onProgress = jest.fn();
  let files;
  let manifest;

  beforeAll(async () => {
    ({ files, manifest } = await buildFromImage(createLargeImage(), { onProgress }));
  });

  test('has a tile level for each size above 2048 px', () => {
    expect(manifest.floors[0].tiles).toMatchObject({ tileSize: 512, levelCount: 2 });
  });

  test('has exactly the tiles that the app lists', () => {
    const [floor] = manifest.floors;
    const expectedPaths = listTiles(floor).map((tile) =>
      formatTileUrl(floor.tiles.urlTemplate, tile),
    );

    const tilePaths = Object.keys(files).filter((name) => name.includes('/tiles/'));

    expect(tilePaths.sort()).toEqual(expectedPaths.sort());
  });

  test.each([
    ['thumbnail.webp', [1024, 150]],
    ['floors/ground/image.webp', [2048, 300]],
    ['floors/ground/tiles/0/0_0.webp', [512, 512]],
    ['floors/ground/tiles/0/8_1.webp', [3, 89]],
    ['floors/ground/tiles/1/4_0.webp', [2, 301]],
  ])('has %s in the size %j', async (relativePath, expectedSize) => {
    expect(await getImageSize(files[relativePath])).toEqual(expectedSize);
  });

  test.each([
    ['0/2_1.webp', 96, 48],
    ['1/1_0.webp', 48, 280],
  ])('shows pixel (1120, 560) in tile %s at (%i, %i)', async (tileName, x, y) => {
    expect(await getBrightness(files[`floors/ground/tiles/${tileName}`], x, y)).toBeLessThan(10);
  });

  test('counts every image, and nothing else, in fileBytes', () => {
    const imagePaths = Object.keys(files).filter((name) => name.endsWith('.webp'));

    expect(manifest.fileBytes).toBe(getSum(imagePaths.map((name) => files[name].length)));
  });

  test('reports progress from 0 to 1', () => {
    expect(onProgress).toHaveBeenNthCalledWith(1, 'ground', 0);
    expect(onProgress).toHaveBeenLastCalledWith('ground', 1);
  });

  test('gives an identical package when built again in another directory', async () => {
    const secondPackage = await buildFromImage(createLargeImage());

    expect(secondPackage.files).toEqual(files);
  });
});
