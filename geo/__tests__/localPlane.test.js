import { createLocalPlane, getCenterPosition } from '../localPlane.js';

// echo 8.7 47.3 | gdaltransform -s_srs '+proj=longlat +R=6371008.8' \
//   -t_srs '+proj=aeqd +lat_0=47.05 +lon_0=8.3 +R=6371008.8'
describe('createLocalPlane', () => {
  const plane = createLocalPlane({ lat: 47.05, lon: 8.3 });

  test('gives the offset that gdaltransform gives', () => {
    expect(plane.getOffset({ lat: 47.3, lon: 8.7 })).toEqual({
      eastM: expect.closeTo(30163.1715, 3),
      northM: expect.closeTo(27875.9411, 3),
    });
  });

  test('converts that offset back to the position', () => {
    expect(plane.getPosition({ eastM: 30163.1715, northM: 27875.9411 })).toEqual({
      lat: expect.closeTo(47.3, 8),
      lon: expect.closeTo(8.7, 8),
    });
  });
});

test('getCenterPosition averages across the 180th meridian', () => {
  const positions = [179, -177].map((lon) => ({ lat: 0, lon }));

  expect(getCenterPosition(positions)).toEqual({ lat: 0, lon: expect.closeTo(-179, 8) });
});
