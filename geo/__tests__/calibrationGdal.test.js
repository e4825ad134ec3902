/** Expected values are from GDAL 3.6.2. */
import { fitCalibration, getAffineCalibration } from '../calibration.js';
import { getDistanceM } from '../distance.js';
import { getDistancePx } from '../points.js';

describe('the affine fit', () => {
  const controlPoints = [
    { lon: -0.165, lat: 51.503, x: 212, y: 148 },
    { lon: -0.1552, lat: 51.5034, x: 1795, y: 260 },
    { lon: -0.1548, lat: 51.4972, x: 1650, y: 1810 },
    { lon: -0.1655, lat: 51.4968, x: 95, y: 1702 },
    { lon: -0.1601, lat: 51.5001, x: 960, y: 940 },
  ];

  // EAST NORTH: echo LON LAT | gdaltransform -s_srs EPSG:4326 \
  //   -t_srs '+proj=aeqd +lat_0=51.5 +lon_0=-0.16 +datum=WGS84'
  // Pixel: echo EAST NORTH | gdaltransform -order 1 -gcp EAST NORTH X Y -gcp ...
  test.each([
    { lon: -0.162, lat: 51.5015, x: 684.6728, y: 582.898 },
    { lon: -0.157, lat: 51.498, x: 1374.6131, y: 1561.8344 },
    { lon: -0.17, lat: 51.506, x: -440.9521, y: -707.9539 },
  ])('puts $lat, $lon at the pixel of gdaltransform -order 1', ({ lat, lon, ...expectedPoint }) => {
    const calibration = getAffineCalibration(fitCalibration(controlPoints));

    const point = calibration.projectPosition({ lat, lon });

    expect(getDistancePx(point, expectedPoint)).toBeLessThan(0.01);
  });
});

// The image has 2 px per metre, and its top-left corner is at 334000 E, 6252000 N.
// echo EASTING NORTHING | gdaltransform -s_srs EPSG:32756 -t_srs EPSG:4326
describe('a plan in UTM zone 56 south', () => {
  const calibration = fitCalibration([
    { x: 0, y: 0, lon: 151.205514687, lat: -33.859261705 },
    { x: 2000, y: 0, lon: 151.216320238, lat: -33.859418589 },
    { x: 2000, y: 2000, lon: 151.216132713, lat: -33.868433324 },
    { x: 0, y: 2000, lon: 151.205326028, lat: -33.868276387 },
  ]);
  const point = { x: 620, y: 1460 };
  const position = { lon: 151.208726943, lat: -33.865891171 };

  test('projects a position to its UTM pixel', () => {
    expect(getDistancePx(calibration.projectPosition(position), point)).toBeLessThan(0.01);
  });

  test('unprojects a pixel to its UTM position', () => {
    expect(getDistanceM(calibration.unprojectPoint(point), position)).toBeLessThan(0.01);
  });
});
