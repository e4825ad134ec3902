import { parseAnnotation } from '../annotation.js';

function createAnnotation(properties = { resourceCoords: [100, 60] }) {
  return {
    type: 'Annotation',
    target: { source: { width: 400, height: 300 } },
    body: { features: [{ properties, geometry: { type: 'Point', coordinates: [8.5, 47.25] } }] },
  };
}

function parsePoints(value, imageSize = { widthPx: 400, heightPx: 300 }) {
  return parseAnnotation(JSON.stringify(value), 'site.json', imageSize).points;
}

test.each([
  ['an annotation', createAnnotation()],
  ['a page with one annotation', { type: 'AnnotationPage', items: [createAnnotation()] }],
  ['a draft annotation', createAnnotation({ pixelCoords: [100, 60] })],
  ['an annotation without an image size', { ...createAnnotation(), target: 'urn:example:image' }],
])('reads %s', (_description, value) => {
  expect(parsePoints(value)).toMatchObject([{ x: 100, y: 60, coordinates: [8.5, 47.25] }]);
});

test('scales the pixels to a scaled copy of the annotated image', () => {
  const points = parsePoints(createAnnotation(), { widthPx: 200, heightPx: 150 });

  expect(points).toMatchObject([{ x: 50, y: 30 }]);
});

test('refuses an image with another aspect ratio', () => {
  expect(() => parsePoints(createAnnotation(), { widthPx: 400, heightPx: 250 })).toThrow(
    'the annotation is for an image of 400 × 300 px',
  );
});

test.each([
  ['other JSON', [1, 2], 'the file is not a Georeference Annotation'],
  ['a page with two annotations', { items: [{}, {}] }, 'the page has 2 annotations'],
  [
    'a feature without pixels',
    { items: [createAnnotation({})] },
    'items[0].body.features[0].properties: resourceCoords is missing',
  ],
])('refuses %s', (_description, value, expectedMessage) => {
  expect(() => parsePoints(value)).toThrow(expectedMessage);
});
