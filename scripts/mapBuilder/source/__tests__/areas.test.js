import { validateAreas } from '../areas.js';

function parsePolygon(text) {
  return text.split(' ').map((vertex) => vertex.split(',').map(Number));
}

function createRegularPolygon(vertexCount) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [50 + 40 * Math.cos(angle), 50 + 40 * Math.sin(angle)];
  });
}

function validatePolygon(polygon) {
  const imageSize = { widthPx: 100, heightPx: 100 };
  const getLocation = () => ({ fileName: 'map.json' });
  return validateAreas([{ id: 'stage', polygon }], imageSize, getLocation)[0].polygon;
}

test.each([3, 64])('accepts %i vertices', (vertexCount) => {
  const polygon = createRegularPolygon(vertexCount);

  expect(validatePolygon(polygon)).toEqual(polygon);
});

test.each([2, 65])('refuses %i vertices', (vertexCount) => {
  expect(() => validatePolygon(createRegularPolygon(vertexCount))).toThrow(
    `has ${vertexCount} vertices; it needs 3 to 64`,
  );
});

test('removes the closing copy of the first vertex', () => {
  expect(validatePolygon(parsePolygon('0,0 9,0 9,9 0,0'))).toEqual(parsePolygon('0,0 9,0 9,9'));
});

test.each([
  ['0,0 9,9 9,0 0,9', 'crosses itself'],
  ['0,0 5,5 9,9', 'has no area'],
  ['51.5,2.5 51.501,2.5 51.5,2.501', 'are GPS positions instead of pixels'],
  ['0,0 900,0 9,9', 'has the vertex [900, 0] outside the image'],
])('refuses the polygon %s, which %s', (text, expectedMessage) => {
  expect(() => validatePolygon(parsePolygon(text))).toThrow(expectedMessage);
});
