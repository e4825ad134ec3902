import { HOUR_MS } from '../../utils/timeUnits.js';

const DURATIONS = [
  { id: 'oneHour', label: '1 h', durationMs: HOUR_MS },
  { id: 'threeHours', label: '3 h', durationMs: 3 * HOUR_MS },
];

/** Returns 23:59 local time, or midnight during the day's last minute: never a further day. */
function getEndOfDayMs(nowMs) {
  const lastMinuteMs = new Date(nowMs).setHours(23, 59, 0, 0);
  return lastMinuteMs > nowMs ? lastMinuteMs : new Date(nowMs).setHours(24, 0, 0, 0);
}

/** @returns {Array<{ id: string, label: string, endsAtMs: number | null }>} */
export function listShareOptions(nowMs, extraDurations = []) {
  const toOption = ({ id, label, durationMs }) => ({ id, label, endsAtMs: nowMs + durationMs });
  return [
    ...DURATIONS.map(toOption),
    { id: 'endOfDay', label: 'Until end of day', endsAtMs: getEndOfDayMs(nowMs) },
    { id: 'untilStopped', label: 'Until I stop', endsAtMs: null },
    ...extraDurations.map(toOption),
  ];
}
