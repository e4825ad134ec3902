import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../testing/groupFixture.js';
import { formatAge, formatRemainingTime } from '../../utils/timeFormat.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/timeUnits.js';

describe.each([
  ['behind', 5 * MINUTE_MS],
  ['ahead', -5 * MINUTE_MS],
])('with the device clock 5 minutes %s', (_direction, serverOffsetMs) => {
  let app;
  beforeEach(async () => {
    app = await createGroupFixture({
      beforeStart: ({ server }) => server.setClockOffset(serverOffsetMs),
    });
    await app.startSharing('oneHour');
  });

  test('a friend’s fresh position reads "now"', async () => {
    await app.sendFriendPosition();

    expect(formatAge(app.getFriendPosition().timestampMs, app.services.clock.getTimeMs())).toBe(
      'now',
    );
  });

  test('the own position reads "now" to friends', async () => {
    await app.emitFix();

    expect(formatAge(Date.parse(app.listSentPositions()[0].ts), app.server.getTimeMs())).toBe(
      'now',
    );
  });

  test('the timer shows a full hour on the device and on the server', () => {
    const endsAtMs = Date.parse(app.getServerSession().endsAt);

    expect(formatRemainingTime(endsAtMs - app.services.clock.getTimeMs())).toBe('1:00');
    expect(formatRemainingTime(endsAtMs - app.server.getTimeMs())).toBe('1:00');
  });

  test('the end notification is scheduled in device time', () => {
    expect(app.device.notifications.getScheduledNotifications()).toMatchObject([
      { triggerAtMs: Date.now() + HOUR_MS },
    ]);
  });
});

test('a correct device clock is not disturbed by a slow response', async () => {
  const app = await createGroupFixture();
  const releaseResponse = app.server.holdNextResponse('GET /groups');
  const loading = app.services.groups.loadGroups();
  await advanceTime(12 * SECOND_MS);

  releaseResponse();
  await loading;

  expect(app.services.clock.getTimeMs()).toBe(Date.now());
});

test('a request that was suspended for an hour corrects the clock to within a second', async () => {
  const { clock } = (await createGroupFixture()).services;
  const dateMs = Date.now() + 5 * SECOND_MS;

  clock.recordServerDate({ dateMs, sentAtMs: Date.now() - HOUR_MS, receivedAtMs: Date.now() });

  expect(Math.abs(clock.getTimeMs() - dateMs)).toBeLessThan(SECOND_MS);
});

describe('a share started offline, after the device clock was set 5 hours forward,', () => {
  let app;
  beforeEach(async () => {
    app = await createGroupFixture();
    await app.setOnline(false);
    advanceTimeWithoutTimers(5 * HOUR_MS);
    app.server.setClockOffset(-5 * HOUR_MS);
    await app.startSharing('oneHour');
  });

  test('lasts one hour', async () => {
    await app.setOnline(true);

    const endsAtMs = Date.parse(app.getServerSession().endsAt);
    expect(formatRemainingTime(endsAtMs - app.server.getTimeMs())).toBe('1:00');
  });

  test('sends its next fix', async () => {
    await app.setOnline(true);

    await app.emitFix();

    expect(app.listSentPositions()).toHaveLength(1);
  });

  test('does not send an old fix as a current one', async () => {
    await app.emitFix();
    await advanceTime(10 * MINUTE_MS);

    await app.setOnline(true);
    await advanceTime(SECOND_MS);

    const minCurrentMs = app.server.getTimeMs() - MINUTE_MS;
    expect(app.listSentPositions().filter(({ ts }) => Date.parse(ts) > minCurrentMs)).toEqual([]);
  });
});

test('the offset is known after a restart without a network', async () => {
  const app = await createGroupFixture({
    beforeStart: ({ server }) => server.setClockOffset(HOUR_MS),
  });
  await app.setOnline(false);

  await app.restartApp();

  expect(Math.abs(app.services.clock.getTimeMs() - app.server.getTimeMs())).toBeLessThan(SECOND_MS);
});

describe('when the device clock is set forward during a share', () => {
  let app;
  beforeEach(async () => {
    app = await createGroupFixture();
    await app.startSharing('oneHour');
    await app.setForeground(false);
    advanceTimeWithoutTimers(30 * MINUTE_MS);
    app.server.setClockOffset(-30 * MINUTE_MS);
    await app.setForeground(true);
  });

  test('the timer is right on returning to the app', () => {
    expect(formatRemainingTime(app.getShare().endsAtMs - app.services.clock.getTimeMs())).toBe(
      '1:00',
    );
  });

  test('the end notification moves, so that it does not announce the end early', () => {
    const [{ triggerAtMs }] = app.device.notifications.getScheduledNotifications();

    expect(formatRemainingTime(triggerAtMs - Date.now())).toBe('1:00');
  });
});
