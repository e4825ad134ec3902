import { readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createBlankImage,
  createControlPointGrid,
  createSourceArea,
  createSourceFloor,
  formatPointsCsv,
  setUpMapSources,
} from '../../../../testing/mapSources.js';
import { readMapSource } from '../readMapSource.js';

const { writeMapSource } = setUpMapSources();

async function readSource(overrides) {
  const { sourceDirectory } = await writeMapSource(overrides);
  return readMapSource(sourceDirectory);
}

async function readPointsFile(fileName, content, floorOverrides) {
  const floor = { controlPoints: fileName, ...floorOverrides };
  const { floors } = await readSource({ floor, files: { [fileName]: content } });
  return floors[0].controlPoints;
}

describe('map.json', () => {
  test('is not accepted in place of its directory', async () => {
    const { sourceDirectory } = await writeMapSource();

    await expect(readMapSource(path.join(sourceDirectory, 'map.json'))).rejects.toThrow(
      'SOURCE_DIRECTORY must be the directory that contains map.json',
    );
  });

  test('reads an unquoted floor number as text', async () => {
    const { floors } = await readSource({ floor: { id: 2, label: 2 } });

    expect(floors).toMatchObject([{ id: '2', label: '2' }]);
  });

  test.each([
    [{ map: { name: undefined } }, 'name: this required field is missing'],
    [{ map: { name: ' ' } }, 'map.json, line 3, name: must not be empty'],
    [{ map: { name: 'a'.repeat(81) } }, 'name: is longer than 80 characters'],
    [{ map: { name: 'a\nb' } }, 'name: must not contain a line break'],
    [{ map: { id: '../fair' } }, 'id: "../fair" is not a valid id'],
    [{ map: { floors: [] } }, 'floors: must have at least 1 floor'],
    [{ floor: { level: 0.5 } }, 'floors[0].level: Invalid input: expected int'],
    [{ floor: { area: [] } }, 'floors[0].area: unknown field'],
    [{ floor: { controlPoints: 7 } }, 'floors[0].controlPoints: must be a file name or an array'],
    [
      { floor: { controlPoints: [{ x: 1, y: 2, lat: 3 }] } },
      'floors[0].controlPoints[0].lon: this required field is missing',
    ],
    [
      { floor: { areas: [createSourceArea({ polygon: [] })] } },
      'floors[0].areas[0].polygon: the polygon of "stage" has 0 vertices',
    ],
  ])('names the invalid field of %j', async (overrides, expectedMessage) => {
    await expect(readSource(overrides)).rejects.toThrow(expectedMessage);
  });

  test.each([
    [{ id: 'Ground', level: 1 }, 'floors[1].id: duplicate floor id "Ground"'],
    [{ id: 'upper', level: 0 }, 'floors[1].level: duplicate level 0, also used by floors[0].level'],
    [
      { id: 'upper', level: 1, areas: [createSourceArea()] },
      'floors[1].areas[0].id: duplicate area id "stage"',
    ],
  ])('refuses a second floor with %j', async (secondFloor, expectedMessage) => {
    const floors = [{ areas: [createSourceArea()] }, secondFloor].map(createSourceFloor);

    await expect(readSource({ map: { floors } })).rejects.toThrow(expectedMessage);
  });

  test('accepts a number in quotes', async () => {
    const { floors } = await readSource({ floor: { level: '-1' } });

    expect(floors[0].level).toBe(-1);
  });

  test('treats an empty optional field as absent', async () => {
    const { attribution } = await readSource({ map: { attribution: '' } });

    expect(attribution).toBeNull();
  });

  test('refuses a name that is not UTF-8', async () => {
    const { sourceDirectory } = await writeMapSource({ map: { name: 'Zürich' } });
    const mapPath = path.join(sourceDirectory, 'map.json');
    await writeFile(mapPath, await readFile(mapPath, 'utf8'), 'latin1');

    await expect(readMapSource(sourceDirectory)).rejects.toThrow('save map.json as UTF-8');
  });
});

describe('paths', () => {
  test.each(['../site.png', '..\\site.png', '/site.png', 'images/../../site.png'])(
    'refuses %s',
    async (image) => {
      await expect(readSource({ floor: { image } })).rejects.toThrow(
        /floors\[0\]\.image: path .* leaves the source directory/,
      );
    },
  );

  test('refuses a symbolic link that leaves the source directory', async () => {
    const { parentDirectory, sourceDirectory } = await writeMapSource({
      floor: { controlPoints: 'link.csv' },
    });
    const outsidePath = path.join(parentDirectory, 'outside.csv');
    await writeFile(outsidePath, formatPointsCsv(createControlPointGrid()));
    await symlink(outsidePath, path.join(sourceDirectory, 'link.csv'));

    await expect(readMapSource(sourceDirectory)).rejects.toThrow('leaves the source directory');
  });

  test('refuses a directory', async () => {
    await expect(readSource({ floor: { image: '.' } })).rejects.toThrow('is not a regular file');
  });
});

describe('images', () => {
  const readImage = (content) => readSource({ files: { 'site.png': content } });

  test('refuses more than 16,384 px a side from the header alone', async () => {
    const imageBytes = await createBlankImage({ widthPx: 16_385, heightPx: 9 }).png().toBuffer();

    await expect(readImage(imageBytes.subarray(0, 100))).rejects.toThrow(
      'site.png: the image has 16385 × 9 px; the limit is 16384 px a side',
    );
  });

  test('gives a command that converts a PDF from any working directory', async () => {
    const source = { floor: { image: 'site plan.pdf' }, files: { 'site plan.pdf': '%PDF-1.7' } };

    await expect(readSource(source)).rejects.toThrow(
      /pdftoppm -png -singlefile -cropbox -scale-to 8000 '\/.*\/source\/site plan\.pdf' '\/.*\/source\/site plan-page1'$/,
    );
  });

  test('does not convert a PDF that is named .png onto itself', async () => {
    await expect(readImage('%PDF-1.7')).rejects.toThrow('set "image" to "site-page1.png"');
  });

  test('names an unsupported format, whatever the file extension', async () => {
    const imageBytes = await createBlankImage().gif().toBuffer();

    await expect(readImage(imageBytes)).rejects.toThrow('has the format gif');
  });

  test('refuses a file that is not an image', async () => {
    await expect(readImage('')).rejects.toThrow('site.png: the file is not a readable image');
  });
});

describe('control points', () => {
  const gridCsv = formatPointsCsv(createControlPointGrid());

  test.each(['utf8', 'utf16le'])('reads a %s file with a byte order mark', async (encoding) => {
    const points = await readPointsFile('POINTS.CSV', Buffer.from(`\uFEFF${gridCsv}`, encoding));

    expect(points).toMatchObject(createControlPointGrid());
  });

  test("lets the floor's crs override that of the file", async () => {
    const text = '#CRS: EPSG:4326\nmapX,mapY,sourceX,sourceY\n111319.4908,0,1,-2';

    const [point] = await readPointsFile('site.points', text, { crs: 3857 });

    expect(point.lon).toBeCloseTo(1, 8);
  });

  test('marks the point at each pixel of checkedPoints', async () => {
    const points = await readPointsFile('points.csv', gridCsv, { checkedPoints: [[140.4, 20]] });

    expect(points.filter(({ isChecked }) => isChecked)).toMatchObject([{ x: 140, y: 20 }]);
  });

  test('refuses a checked pixel without a control point', async () => {
    await expect(readSource({ floor: { checkedPoints: [[1, 2]] } })).rejects.toThrow(
      'floors[0].checkedPoints[0]: no control point is at pixel (1, 2)',
    );
  });

  test('refuses a world file for an image with an EXIF rotation', async () => {
    const files = {
      'site.png': await createBlankImage().jpeg().withMetadata({ orientation: 3 }).toBuffer(),
      'site.jgw': '1e-5\n0\n0\n-1e-5\n8\n47',
    };

    await expect(readSource({ floor: { controlPoints: 'site.jgw' }, files })).rejects.toThrow(
      'site.jgw: the image has an EXIF rotation',
    );
  });

  test.each([
    ['points.xlsx', 'unknown file extension', ''],
    ['many.csv', '501 control points; the limit is 500', `x,y,lat,lon${'\n1,2,3,4'.repeat(501)}`],
    ['long.csv', 'more than 10000 lines', '\n'.repeat(10_001)],
    ['large.csv', 'the limit is 1.0 MB', ' '.repeat(1_100_000)],
  ])('refuses %s', async (fileName, expectedMessage, content) => {
    await expect(readPointsFile(fileName, content)).rejects.toThrow(expectedMessage);
  });
});
