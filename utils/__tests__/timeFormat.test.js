import { formatAge, formatClockTime, formatRemainingTime, formatWaitTime } from '../timeFormat.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../timeUnits.js';

const SATURDAY_AFTERNOON_MS = new Date(2027, 5, 12, 16, 4).getTime();

test.each([
  [-2 * SECOND_MS, 'now'],
  [30 * SECOND_MS - 1, 'now'],
  [30 * SECOND_MS, '1 min ago'],
  [2 * MINUTE_MS - 1, '1 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '15:04'],
  [17 * HOUR_MS, 'Yesterday 23:04'],
  [3 * DAY_MS, 'Wed 16:04'],
  [7 * DAY_MS, '5 Jun 16:04'],
])('an age of %d ms reads %j', (ageMs, expectedLabel) => {
  expect(formatAge(SATURDAY_AFTERNOON_MS - ageMs, SATURDAY_AFTERNOON_MS, true)).toBe(expectedLabel);
});

test('a position does not read "now" because the clock was set back', () => {
  expect(formatAge(SATURDAY_AFTERNOON_MS, SATURDAY_AFTERNOON_MS - HOUR_MS, true)).toBe('16:04');
});

test.each([
  [0, true, '00:05'],
  [0, false, '12:05 AM'],
  [12, false, '12:05 PM'],
  [18, false, '6:05 PM'],
])('hour %d with uses24HourClock %s reads %j', (hour, uses24HourClock, expectedText) => {
  const timeMs = new Date(2027, 5, 12, hour, 5).getTime();

  expect(formatClockTime(timeMs, uses24HourClock)).toBe(expectedText);
});

test.each([
  [HOUR_MS + 2 * SECOND_MS, '1:00'],
  [HOUR_MS - 2 * SECOND_MS, '1:00'],
  [102 * MINUTE_MS, '1:42'],
  [SECOND_MS, '0:01'],
  [-SECOND_MS, '0:00'],
])('%d ms remaining reads %j', (remainingMs, expectedText) => {
  expect(formatRemainingTime(remainingMs)).toBe(expectedText);
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3600, '1 hour'],
])('a wait of %d s reads %j', (seconds, expectedText) => {
  expect(formatWaitTime(seconds)).toBe(expectedText);
});
