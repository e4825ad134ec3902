import {
  findAreaAtPoint,
  getInteriorPoint,
  getNearestBoundaryPoint,
  getPolygonArea,
  isPointInPolygon,
  isSelfIntersecting,
} from '../polygons.js';

function parsePolygon(text) {
  return text.split(' ').map((vertex) => vertex.split(',').map(Number));
}

const SQUARE = parsePolygon('0,0 10,0 10,10 0,10');
const U_SHAPE = parsePolygon('0,0 10,0 10,20 20,20 20,0 40,0 40,30 0,30');

describe('isPointInPolygon', () => {
  test.each([
    ['inside', true, { x: 5, y: 5 }],
    ['in a concavity', false, { x: 15, y: 5 }],
    ['outside', false, { x: -1, y: 5 }],
    ['inside and level with two vertices', true, { x: 5, y: 20 }],
  ])('for a point %s is %s', (_name, expected, point) => {
    expect(isPointInPolygon(point, U_SHAPE)).toBe(expected);
  });
});

describe('getNearestBoundaryPoint', () => {
  test.each([
    ['an edge from outside', { x: 4, y: -3 }, { x: 4, y: 0 }],
    ['the closing edge from inside', { x: 1, y: 5 }, { x: 0, y: 5 }],
    ['a vertex', { x: 13, y: 14 }, { x: 10, y: 10 }],
  ])('finds %s', (_name, point, expectedPoint) => {
    expect(getNearestBoundaryPoint(point, SQUARE)).toEqual(expectedPoint);
  });

  test('accepts a repeated vertex', () => {
    expect(getNearestBoundaryPoint({ x: 4, y: -3 }, [...SQUARE, SQUARE[0]])).toEqual({
      x: 4,
      y: 0,
    });
  });
});

describe('getInteriorPoint', () => {
  test('is the centre of a square', () => {
    expect(getInteriorPoint(SQUARE)).toEqual({ x: 5, y: 5 });
  });

  test('is in the widest part of a concave polygon', () => {
    expect(getInteriorPoint(U_SHAPE)).toEqual({ x: 30, y: 15 });
  });
});

test('getPolygonArea is the same in both vertex orders', () => {
  expect([U_SHAPE, U_SHAPE.toReversed()].map(getPolygonArea)).toEqual([1000, 1000]);
});

describe('isSelfIntersecting', () => {
  test.each([
    ['a triangle', false, parsePolygon('0,0 10,0 0,10')],
    ['a concave polygon with collinear edges', false, U_SHAPE],
    ['a ring that repeats its first vertex', false, [...SQUARE, SQUARE[0]]],
    ['crossing edges', true, parsePolygon('0,0 10,10 10,0 0,10')],
    ['a vertex on another edge', true, parsePolygon('0,0 10,0 10,10 5,0 0,10')],
  ])('for %s is %s', (_name, expected, polygon) => {
    expect(isSelfIntersecting(polygon)).toBe(expected);
  });
});

describe('findAreaAtPoint', () => {
  const areas = [
    { id: 'campsite', polygon: U_SHAPE },
    { id: 'showers', polygon: SQUARE },
  ];

  test('prefers the smallest of nested areas', () => {
    expect(findAreaAtPoint(areas, { x: 5, y: 5 }).id).toBe('showers');
  });

  test('is null outside every area', () => {
    expect(findAreaAtPoint(areas, { x: 15, y: 5 })).toBeNull();
  });
});
