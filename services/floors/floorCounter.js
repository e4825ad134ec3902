import { HOUR_MS, SECOND_MS } from '../../utils/timeUnits.js';

const HPA_PER_FLOOR = 0.45;
// Over half a floor, so that standing on a landing does not alternate between two floors.
const MIN_STEP_HPA = 0.7 * HPA_PER_FLOOR;
// Faster than weather, and far slower than stairs.
const MAX_DRIFT_HPA_PER_MS = 4 / HOUR_MS;
const MAX_READING_GAP_MS = 45 * SECOND_MS;

/**
 * Counts the floors climbed from air pressure. The baseline, the pressure of the current floor,
 * follows the readings at the speed of weather, so only a quick change builds up to a step.
 */
export function createFloorCounter() {
  let baselineHpa = null;
  let lastReadingAtMs = -Infinity;
  let floorCount = 0;

  /** Returns the floors climbed since the counter was created; negative for a descent. */
  function addReading(pressureHpa, timeMs) {
    const elapsedMs = Math.abs(timeMs - lastReadingAtMs);
    lastReadingAtMs = timeMs;
    // Across a gap, weather and stairs cannot be told apart.
    if (elapsedMs > MAX_READING_GAP_MS) {
      baselineHpa = pressureHpa;
      return floorCount;
    }

    const maxDriftHpa = MAX_DRIFT_HPA_PER_MS * elapsedMs;
    baselineHpa += Math.max(-maxDriftHpa, Math.min(maxDriftHpa, pressureHpa - baselineHpa));

    const dropHpa = baselineHpa - pressureHpa;
    if (Math.abs(dropHpa) >= MIN_STEP_HPA) {
      const stepCount = Math.round(dropHpa / HPA_PER_FLOOR);
      floorCount += stepCount;
      baselineHpa -= stepCount * HPA_PER_FLOOR;
    }
    return floorCount;
  }

  return { addReading };
}
