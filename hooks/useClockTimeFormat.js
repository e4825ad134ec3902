import { formatClockTime } from '../utils/timeFormat.js';
import { useServices } from './useServices.js';

/** Returns a function that formats a server time as the time of day, in the phone's format. */
export function useClockTimeFormat() {
  const { system } = useServices().device;
  return (timeMs) => formatClockTime(timeMs, system.uses24HourClock());
}
