import { getDistanceM } from '../../geo/distance.js';

const SPEED_M_PER_MS = 2 / 1000;
const PAUSE_MS = 20_000;

/**
 * Creates an endless route through `waypoints`, with a pause at each of them.
 * @template {{ lat: number, lon: number }} Waypoint
 * @param {Waypoint[]} waypoints
 */
export function createRoute(waypoints) {
  const segments = waypoints.map((origin, index) => {
    const destination = waypoints[(index + 1) % waypoints.length];
    return { origin, destination, travelMs: getDistanceM(origin, destination) / SPEED_M_PER_MS };
  });
  const durationMs = segments.reduce((sum, { travelMs }) => sum + travelMs + PAUSE_MS, 0);

  return {
    durationMs,
    /** Returns the position after `elapsedMs` and, during a pause, the waypoint of that pause. */
    getProgress(elapsedMs) {
      let remainingMs = elapsedMs % durationMs;
      let index = 0;
      while (index < segments.length - 1 && remainingMs >= segments[index].travelMs + PAUSE_MS) {
        remainingMs -= segments[index].travelMs + PAUSE_MS;
        index += 1;
      }
      const { origin, destination, travelMs } = segments[index];
      const fraction = Math.min(remainingMs / travelMs, 1);
      return {
        position: {
          lat: origin.lat + (destination.lat - origin.lat) * fraction,
          lon: origin.lon + (destination.lon - origin.lon) * fraction,
        },
        reachedWaypoint: fraction === 1 ? destination : null,
      };
    },
  };
}
