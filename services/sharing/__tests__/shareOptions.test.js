import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';
import { HOUR_MS } from '../../../utils/timeUnits.js';
import { listShareOptions } from '../shareOptions.js';

// A process has one time zone, which a Jest test cannot change.
function getEndOfDay(timeZone, now) {
  const script = `
    import { listShareOptions } from '${pathToFileURL(require.resolve('../shareOptions.js'))}';
    const option = listShareOptions(Date.parse('${now}')).find(({ id }) => id === 'endOfDay');
    process.stdout.write(new Date(option.endsAtMs).toISOString());`;
  const options = { env: { TZ: timeZone }, encoding: 'utf8' };
  return new Date(execFileSync(process.execPath, ['--input-type=module', '-e', script], options));
}

test('offers 1 h, 3 h, the end of the day and no end', () => {
  const nowMs = new Date(2027, 5, 12, 16, 18).getTime();

  expect(listShareOptions(nowMs)).toMatchObject([
    { label: '1 h', endsAtMs: nowMs + HOUR_MS },
    { label: '3 h', endsAtMs: nowMs + 3 * HOUR_MS },
    { label: 'Until end of day', endsAtMs: new Date(2027, 5, 12, 23, 59).getTime() },
    { label: 'Until I stop', endsAtMs: null },
  ]);
});

test('appends the durations that the entry point adds', () => {
  const options = listShareOptions(0, [{ id: 'oneMinute', label: '1 min', durationMs: 60_000 }]);

  expect(options.at(-1)).toEqual({ id: 'oneMinute', label: '1 min', endsAtMs: 60_000 });
});

test.each([
  ['a 23-hour day', '2027-03-28T00:30:00+01:00', '2027-03-28T23:59:00+02:00'],
  ['a 25-hour day', '2027-10-31T00:30:00+02:00', '2027-10-31T23:59:00+01:00'],
])('the end of %s is 23:59 local time', (_name, now, expectedEnd) => {
  expect(getEndOfDay('Europe/Berlin', now)).toEqual(new Date(expectedEnd));
});

test.each(['23:59:00', '23:59:40'])('at %s the day ends at midnight, not a day later', (time) => {
  expect(getEndOfDay('Europe/Berlin', `2027-06-12T${time}+02:00`)).toEqual(
    new Date('2027-06-13T00:00:00+02:00'),
  );
});
