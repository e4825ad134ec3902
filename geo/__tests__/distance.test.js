import { getDistanceM, offsetPosition } from '../distance.js';

const METERS_PER_DEGREE = 111_195.08;

describe('getDistanceM', () => {
  test('is exactly 0 between equal positions', () => {
    expect(getDistanceM({ lat: 47.05, lon: 8.3 }, { lat: 47.05, lon: 8.3 })).toBe(0);
  });

  test.each([
    ['along a meridian', { lat: 47, lon: 8 }, { lat: 48, lon: 8 }, 1],
    ['across the 180th meridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 1],
    ['across the pole', { lat: 89, lon: 0 }, { lat: 89, lon: 180 }, 2],
    ['to the antipode', { lat: 47, lon: 8 }, { lat: -47, lon: -172 }, 180],
  ])('measures %s', (_name, positionA, positionB, expectedDegrees) => {
    expect(getDistanceM(positionA, positionB)).toBeCloseTo(expectedDegrees * METERS_PER_DEGREE, 0);
  });
});

test('offsetPosition wraps the longitude at the 180th meridian', () => {
  const position = offsetPosition({ lat: 0, lon: 179.5 }, { eastM: METERS_PER_DEGREE, northM: 0 });

  expect(position).toEqual({ lat: expect.closeTo(0, 6), lon: expect.closeTo(-179.5, 6) });
});
