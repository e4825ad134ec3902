import { fitCalibration } from '../../../../geo/calibration.js';
import { listGridPoints } from '../../../../geo/imageBounds.js';
import { getDistancePx } from '../../../../geo/points.js';
import { convertToPositions } from '../positions.js';
import { parseWorldFile } from '../worldFile.js';

function parsePoints(text, imageSize = { widthPx: 100, heightPx: 50 }) {
  return parseWorldFile(text, 'site.pgw', imageSize).points;
}

test('puts the origin at the centre of the first pixel', () => {
  const [topLeftPoint] = parsePoints('2\n0\n0\n-2\n1000\n5000\n');

  expect(topLeftPoint).toMatchObject({ x: 0, y: 0, coordinates: [999, 5001] });
});

test('applies line 2 to the northing and line 3 to the easting', () => {
  const bottomRightPoint = parsePoints('2\n4\n6\n-2\n1000\n5000').at(-1);

  expect(bottomRightPoint).toMatchObject({ x: 100, y: 50, coordinates: [1496, 5299] });
});

test('accepts decimal commas, exponents, padding and empty lines', () => {
  expect(parsePoints('\r\n 2,0 \r\n0\r\n0\r\n-2.0E+00\r\n1e3\r\n5000\r\n\r\n')).toEqual(
    parsePoints('2\n0\n0\n-2\n1000\n5000'),
  );
});

test('gives points whose fit follows a 50 km map in degrees to 3 px', () => {
  const imageSize = { widthPx: 16_000, heightPx: 12_000 };
  const points = convertToPositions(parsePoints('4e-5\n0\n0\n-3e-5\n8\n47', imageSize));
  const { projectPosition } = fitCalibration(points);

  const errorsPx = listGridPoints(imageSize, 15).map((point) => {
    const position = { lon: 8 + 4e-5 * (point.x - 0.5), lat: 47 - 3e-5 * (point.y - 0.5) };
    return getDistancePx(projectPosition(position), point);
  });

  expect(Math.max(...errorsPx)).toBeLessThan(3);
});

test.each([
  ['2\n0\n0\n-2\n1000', 'site.pgw: a world file has 6 numbers, one on each line; found 5'],
  ['2\n0\nO\n-2\n1000\n5000', 'site.pgw, line 3: "O" is not a valid number'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parsePoints(text)).toThrow(expectedMessage);
});
