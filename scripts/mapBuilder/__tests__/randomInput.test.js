import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import {
  createControlPointGrid,
  createSourceArea,
  createSourceFloor,
  formatPointsCsv,
  setUpMapSources,
} from '../../../testing/mapSources.js';
import { calibrateFloor } from '../calibrateFloor.js';
import { createManifest } from '../output/manifest.js';
import { MapBuildError } from '../problems.js';
import { renderReport } from '../report/renderReport.js';
import { readMapSource } from '../source/readMapSource.js';

const { writeMapSource } = setUpMapSources();

const PROPERTY_OPTIONS = { seed: 20_260_611, numRuns: 150 };
const points = createControlPointGrid().slice(2, 9);

const VALID_TEXTS_BY_FILE_NAME = {
  'points.csv': formatPointsCsv(points),
  'site.points': [
    '#CRS: EPSG:4326',
    'mapX,mapY,sourceX,sourceY,enable',
    ...points.map(({ x, y, lat, lon }) => [lon, lat, x, -y, 1].join()),
  ].join('\n'),
  'site.json': JSON.stringify({
    items: [
      {
        target: { source: { width: 400, height: 300 } },
        body: {
          features: points.map(({ x, y, lat, lon }) => ({
            properties: { resourceCoords: [x, y] },
            geometry: { coordinates: [lon, lat] },
          })),
        },
      },
    ],
  }),
  'site.pgw': '0.00001\n0\n0\n-0.00001\n8.5\n47.25\n',
  'map.json': JSON.stringify({
    id: 'fair',
    name: 'Fair',
    placeName: 'Park',
    floors: [
      createSourceFloor({ controlPoints: points, crs: '4326', areas: [createSourceArea()] }),
    ],
  }),
};

const tokenArbitrary = fc.oneof(
  fc.constantFrom('', ',', ';', '"', '\n', '\0', '#', '[', '}', '[]', '{}', 'null', '0', '1e999'),
  fc.double().map(String),
  fc.integer({ min: -200, max: 400 }).map(String),
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 2 }),
);

/** Generates random bytes, random JSON, and `validText` with up to three tokens replaced. */
function createContentArbitrary(validText) {
  const validTokens = validText.match(/"[^"]*"|[\w.-]+|[^]/g);
  const replacementArbitrary = fc.tuple(fc.nat(validTokens.length - 1), tokenArbitrary);
  const mutationArbitrary = fc
    .array(replacementArbitrary, { minLength: 1, maxLength: 3 })
    .map((replacements) => Object.assign([...validTokens], Object.fromEntries(replacements)))
    .map((tokens) => tokens.join(''));
  return fc.oneof(fc.uint8Array({ size: 'medium' }), fc.json(), {
    arbitrary: mutationArbitrary,
    weight: 8,
  });
}

/** Runs every step of a build except the image conversion. A refused source gives null. */
async function renderReportOrNull(sourceDirectory) {
  try {
    const source = await readMapSource(sourceDirectory);
    const floors = source.floors.map(calibrateFloor);
    return renderReport({ manifest: createManifest({ ...source, floors }, 0), floors });
  } catch (error) {
    if (error instanceof MapBuildError) return null;
    throw error;
  }
}

describe.each(Object.entries(VALID_TEXTS_BY_FILE_NAME))('%s', (fileName, validText) => {
  let sourceDirectory;

  async function renderContent(content) {
    await writeFile(path.join(sourceDirectory, fileName), content);
    return renderReportOrNull(sourceDirectory);
  }

  beforeAll(async () => {
    ({ sourceDirectory } = await writeMapSource({ floor: { controlPoints: fileName } }));
  });

  test('is accepted before mutation', async () => {
    expect(await renderContent(validText)).toContain('<h1>Fair</h1>');
  });

  test('gives finite results or a MapBuildError for random content', async () => {
    const property = fc.asyncProperty(createContentArbitrary(validText), async (content) => {
      expect((await renderContent(content)) ?? '').not.toMatch(/NaN|Infinity/);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
