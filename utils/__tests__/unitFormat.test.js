import { formatDistance, formatFileSize } from '../unitFormat.js';

test.each([
  [8.4, '8 m'],
  [163, '160 m'],
  [997, '1 km'],
  [1240, '1.2 km'],
  [48_400, '48 km'],
])('%d m reads %j', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [640_000, '640 KB'],
  [999_900, '1.0 MB'],
  [8_400_000, '8.4 MB'],
  [1_230_000_000, '1.2 GB'],
])('%d bytes read %j', (bytes, expectedText) => {
  expect(formatFileSize(bytes)).toBe(expectedText);
});
