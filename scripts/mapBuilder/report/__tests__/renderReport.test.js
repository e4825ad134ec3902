import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createControlPointGrid,
  createSourceArea,
  setUpMapSources,
} from '../../../../testing/mapSources.js';
import { buildMapPackage } from '../../buildMapPackage.js';

const { writeMapSource } = setUpMapSources();

async function buildReport(overrides) {
  const { sourceDirectory, outputDirectory } = await writeMapSource(overrides);
  await buildMapPackage(sourceDirectory, outputDirectory);
  return readFile(path.join(outputDirectory, 'report.html'), 'utf8');
}

/** Point 6 is drawn at x = 152, and all others put it at x = 140. */
function createDisplacedPoints() {
  const controlPoints = createControlPointGrid();
  controlPoints[5].x = 152;
  return controlPoints;
}

test('lists the worst point first', async () => {
  const report = await buildReport({ floor: { controlPoints: createDisplacedPoints() } });

  expect(report.match(/<tr id="[^"]+"/)[0]).toBe('<tr id="ground.row.6"');
});

test('draws an arrow from a point to its leave-one-out prediction', async () => {
  const report = await buildReport({ floor: { controlPoints: createDisplacedPoints() } });

  expect(report).toContain('<line x1="38.000%" y1="50.000%" x2="35.000%" y2="50.000%"/>');
});

test('outlines each area', async () => {
  const report = await buildReport({ floor: { areas: [createSourceArea()] } });

  expect(report).toContain('<polygon points="10.0,10.0 90.0,10.0 50.0,80.0"/>');
});

test('says that the error cannot be estimated from 3 points', async () => {
  const controlPoints = createControlPointGrid().slice(2, 5);

  expect(await buildReport({ floor: { controlPoints } })).toContain('cannot be estimated');
});

test("escapes all of the publisher's text", async () => {
  const text = '"><script>alert(1)</script>';
  const report = await buildReport({
    map: { name: text, placeName: text, attribution: text },
    floor: {
      label: text,
      controlPoints: createControlPointGrid().map((point) => ({ ...point, label: text })),
      areas: [createSourceArea({ name: text })],
    },
  });

  expect(report).not.toContain('<script');
});
