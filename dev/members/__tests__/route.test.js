import { getDistanceM, offsetPosition } from '../../../geo/distance.js';
import { createRoute } from '../route.js';

const ORIGIN = { lat: 52, lon: -1 };
const DESTINATION = offsetPosition(ORIGIN, { eastM: 0, northM: 100 });

const route = createRoute([ORIGIN, DESTINATION]);

test('advances at 2 m/s', () => {
  expect(getDistanceM(ORIGIN, route.getProgress(10_000).position)).toBeCloseTo(20, 1);
});

test('pauses at a waypoint', () => {
  expect(route.getProgress(60_000).reachedWaypoint).toBe(DESTINATION);
});

test('repeats after its duration', () => {
  expect(getDistanceM(ORIGIN, route.getProgress(route.durationMs + 10_000).position)).toBeCloseTo(
    20,
    1,
  );
});
