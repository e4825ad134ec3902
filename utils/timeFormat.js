import { formatCount } from './countFormat.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './timeUnits.js';

const MAX_CURRENT_AGE_MS = 30 * SECOND_MS;
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

function getStartOfDayMs(timeMs) {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Formats the local time of day as "18:05" or "6:05 PM". */
export function formatClockTime(timeMs, uses24HourClock) {
  const date = new Date(timeMs);
  const hours = date.getHours();
  const minutes = padTwoDigits(date.getMinutes());
  if (uses24HourClock) {
    return `${padTwoDigits(hours)}:${minutes}`;
  }
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats an age as "now", "4 min ago", "15:04", "Yesterday 15:04", "Mon 15:04" or "3 Jan 15:04". */
export function formatAge(timestampMs, nowMs, uses24HourClock) {
  const ageMs = nowMs - timestampMs;
  // A time well in the future means that the clock was set back, so the true age is unknown.
  if (Math.abs(ageMs) < MAX_CURRENT_AGE_MS) {
    return 'now';
  }
  if (ageMs > 0 && ageMs < HOUR_MS) {
    return `${Math.max(1, Math.floor(ageMs / MINUTE_MS))} min ago`;
  }

  const clockTime = formatClockTime(timestampMs, uses24HourClock);
  // Rounded, because a daylight-saving day has 23 or 25 hours.
  const dayCount = Math.round((getStartOfDayMs(nowMs) - getStartOfDayMs(timestampMs)) / DAY_MS);
  if (dayCount === 0) {
    return clockTime;
  }
  if (dayCount === 1) {
    return `Yesterday ${clockTime}`;
  }
  const date = new Date(timestampMs);
  if (dayCount < WEEKDAY_NAMES.length) {
    return `${WEEKDAY_NAMES[date.getDay()]} ${clockTime}`;
  }
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${clockTime}`;
}

/**
 * Formats a countdown as hours and minutes ("1:42"). It rounds to the nearest minute, so that a
 * second of clock error does not turn an hour into "1:01", and reads "0:00" only at the end.
 */
export function formatRemainingTime(remainingMs) {
  const minuteCount = remainingMs > 0 ? Math.max(1, Math.round(remainingMs / MINUTE_MS)) : 0;
  return `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`;
}

/** Formats a wait as "45 seconds", "12 minutes" or "3 hours", rounded up. */
export function formatWaitTime(seconds) {
  if (seconds < 60) {
    return formatCount(Math.ceil(seconds), 'second');
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}
