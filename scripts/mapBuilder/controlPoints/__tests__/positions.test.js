import { getDistanceM } from '../../../../geo/distance.js';
import { convertToPositions } from '../positions.js';

function convertCoordinates(crsText, ...coordinatePairs) {
  const points = coordinatePairs.map((coordinates, index) => ({
    coordinates,
    location: { fileName: 'points.csv', lines: [index + 2] },
  }));
  const crs = crsText && { text: crsText, location: { fileName: 'map.json', field: 'crs' } };
  return convertToPositions(points, crs);
}

// Expected values: echo X Y | gdaltransform -s_srs CRS -t_srs EPSG:4326
test.each([
  ['EPSG:3857', [-34773, 6756289], { lat: 51.756902, lon: -0.312371 }],
  ['EPSG:32632', [465000, 5247000], { lat: 47.375521, lon: 8.53637 }],
  ['EPSG:27700', [530000, 180000], { lat: 51.503991, lon: -0.128354 }],
  ['EPSG:28992', [121000, 487000], { lat: 52.369826, lon: 4.887971 }],
  ['EPSG:2056', [2624000, 1096000], { lat: 46.015126, lon: 7.748514 }],
  ['EPSG:2263', [988000, 215000], { lat: 40.756801, lon: -73.986464 }],
  ['EPSG:2053', [95000, 2899000], { lat: -26.196928, lon: 28.049553 }],
  ['EPSG:4277', [-0.12, 51.5], { lat: 51.500511, lon: -0.121607 }],
  [
    '+proj=utm +zone=56 +south +datum=WGS84',
    [334000, 6252000],
    { lat: -33.859262, lon: 151.205515 },
  ],
])('converts %s like GDAL, to 1 m', (crsText, coordinates, expectedPosition) => {
  const [point] = convertCoordinates(crsText, coordinates);

  expect(getDistanceM(point, expectedPosition)).toBeLessThan(1);
});

test.each([
  '2056',
  'epsg: 2056',
  'EPSG:2056 - CH1903+ / LV95',
  'PROJCRS["CH1903+ / LV95",ID["EPSG",2056]]',
])('reads %s as an EPSG code', (crsText) => {
  const coordinates = [2_624_000, 1_096_000];

  expect(convertCoordinates(crsText, coordinates)).toEqual(
    convertCoordinates('EPSG:2056', coordinates),
  );
});

test('reads WKT without an EPSG code', () => {
  const wkt =
    'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],' +
    'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]';

  expect(convertCoordinates(wkt, [8.5, 47.25])).toMatchObject([
    { lat: expect.closeTo(47.25, 8), lon: expect.closeTo(8.5, 8) },
  ]);
});

test('takes coordinates without a CRS as WGS 84 degrees', () => {
  expect(convertCoordinates(undefined, [8.5, 47.25])).toMatchObject([{ lat: 47.25, lon: 8.5 }]);
});

test.each([
  [undefined, [530000, 180000], /line 2: degrees are expected, .* looks like metres; .*"crs"/],
  ['EPSG:4326', [530000, 180000], /line 2: .* declares degrees, but .* looks like metres/],
  [undefined, [36.7, 137.8], 'latitude and longitude may be swapped'],
  ['EPSG:3857', [8.5, 47.25], 'looks like degrees'],
  ['EPSG:27700', [-34773, 6756289], 'is outside the area of crs EPSG:27700'],
  ['EPSG:1', [1, 2], 'map.json, crs: unknown EPSG code 1'],
  ['British grid', [1, 2], 'map.json, crs: crs "British grid" cannot be converted'],
  ['EPSG:4805', [30, 47], 'cannot be converted'],
])('refuses crs %s with the coordinates %j', (crsText, coordinates, expectedMessage) => {
  expect(() => convertCoordinates(crsText, coordinates)).toThrow(expectedMessage);
});

test('suspects a missing decimal point if the other points are in degrees', () => {
  expect(() => convertCoordinates(undefined, [8.5, 47.25], [8.6, 4726])).toThrow(
    /line 3: .* missing decimal point/,
  );
});

test('suspects metres if only a few points are in the range of degrees', () => {
  expect(() => convertCoordinates(undefined, [0, 0], [400, 0], [400, 300])).toThrow(
    'looks like metres',
  );
});

test.each([
  ['NAD27', 'EPSG:26711'],
  ['ED50', 'EPSG:23029'],
  ['AGD84', 'EPSG:20355'],
  ['a shifted datum on the GRS 80 ellipsoid', 'EPSG:6991'],
  ['a PROJ string without a datum shift', '+proj=utm +zone=30 +ellps=intl'],
  ['a PROJ string with a regional datum', '+proj=utm +zone=11 +datum=NAD27'],
  ['a projection that PROJ versions define differently', 'EPSG:4087'],
  [
    'WKT with a regional datum',
    'GEOGCS["Local",DATUM["Local",SPHEROID["GRS 1980",6378137,298.257222101]],' +
      'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]]',
  ],
])('refuses %s, whose conversion would be inaccurate', (_description, crsText) => {
  expect(() => convertCoordinates(crsText, [500_000, 4_000_000])).toThrow(
    /^map\.json, crs: .* cannot be converted accurately/,
  );
});

// Expected value: gdaltransform, as above.
test('applies the datum shift of a PROJ string', () => {
  const crsText = '+proj=utm +zone=30 +ellps=intl +towgs84=-84,-107,-120';

  const [point] = convertCoordinates(crsText, [440_000, 4_474_000]);

  expect(getDistanceM(point, { lat: 40.412579, lon: -3.708482 })).toBeLessThan(1);
});
