import { formatAge } from '../utils/timeFormat.js';
import { useCurrentTime } from './useCurrentTime.js';
import { useServices } from './useServices.js';

/** The age of `timestampMs` for use in a sentence: "just now", "4 min ago", or null without one. */
export function useAgeLabel(timestampMs) {
  const uses24HourClock = useServices().device.system.uses24HourClock();
  const ageLabel = useCurrentTime((nowMs) =>
    timestampMs === null ? null : formatAge(timestampMs, nowMs, uses24HourClock),
  );
  return ageLabel === 'now' ? 'just now' : ageLabel;
}
