import { isPointOnImage, listGridPoints } from '../imageBounds.js';

const IMAGE_SIZE = { widthPx: 1000, heightPx: 400 };

test.each([
  [-50, -20, true],
  [1050, 420, true],
  [-51, 0, false],
  [1051, 0, false],
  [0, -21, false],
  [0, 421, false],
])('isPointOnImage, with its margin, at (%d, %d) is %s', (x, y, expected) => {
  expect(isPointOnImage({ x, y }, IMAGE_SIZE)).toBe(expected);
});

test('listGridPoints returns the cell centres, row by row', () => {
  expect(listGridPoints(IMAGE_SIZE, 2)).toEqual([
    { x: 250, y: 100 },
    { x: 750, y: 100 },
    { x: 250, y: 300 },
    { x: 750, y: 300 },
  ]);
});
