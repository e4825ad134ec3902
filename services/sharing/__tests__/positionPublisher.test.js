import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { createVenueMap, getPositionAtPixel } from '../../../testing/venueMaps.js';
import { MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const HTTP_PUBLISH_ROUTE = 'POST /groups/:groupId/positions';

let app;
beforeEach(async () => {
  app = await createGroupFixture({ venueMap: createVenueMap() });
});

function listSendingIntervalsMs() {
  const timesMs = app.server.listRequests('publish').map(({ timeMs }) => timeMs);
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

test('sends the first fix at once, with its time, session and map', async () => {
  await app.startSharing();

  await app.emitFix({ x: 300, y: 500, accuracyM: 12 });

  expect(app.listSentPositions()).toEqual([
    {
      ...getPositionAtPixel(300, 500),
      groupId: app.groupId,
      sessionId: app.getServerSession().id,
      accuracyM: 12,
      floorLevel: null,
      mapId: 'larkfield',
      ts: new Date().toISOString(),
    },
  ]);
});

test('sends only to the group that is shared with', async () => {
  await app.services.groups.createGroup('Work');
  await app.startSharing();

  await app.emitFix();

  expect(app.listSentPositions().map(({ groupId }) => groupId)).toEqual([app.groupId]);
});

describe('rate', () => {
  beforeEach(() => app.startSharing());

  test('is every 10 s while moving', async () => {
    for (let second = 0; second <= 30; second += 1) {
      await app.emitFix({ x: 300 + second });
    }

    expect(listSendingIntervalsMs()).toEqual([10_000, 10_000, 10_000]);
  });

  test('is every second fix when fixes come just under 5 s apart and no timer runs', async () => {
    await app.setForeground(false);

    for (let index = 0; index <= 4; index += 1) {
      await app.emitFix({ x: 300 + index * 10, delayMs: 4950 });
    }

    expect(listSendingIntervalsMs()).toEqual([9900, 9900]);
  });

  test('does not count 5 m or less as moving', async () => {
    await app.emitFix({ x: 300 });

    await app.emitFix({ x: 304.9, delayMs: 30 * SECOND_MS });

    expect(app.listSentPositions()).toHaveLength(1);
  });

  test('is at least every 60 s when stationary, driven by fixes alone', async () => {
    await app.setForeground(false);

    for (let index = 0; index <= 24; index += 1) {
      await app.emitFix({ delayMs: 5 * SECOND_MS });
    }

    expect(app.listSentPositions()).toHaveLength(3);
  });

  test('a resent fix keeps its own time', async () => {
    await app.emitFix();
    const expectedTimestamp = new Date().toISOString();

    await advanceTime(MINUTE_MS);

    expect(app.listSentPositions().map(({ ts }) => ts)).toEqual([
      expectedTimestamp,
      expectedTimestamp,
    ]);
  });

  test('a fresh fix at the same position refreshes the time', async () => {
    await app.emitFix();
    await advanceTime(50 * SECOND_MS);
    await app.emitFix();
    const expectedTimestamp = new Date().toISOString();

    await advanceTime(9 * SECOND_MS);

    expect(app.listSentPositions().at(-1).ts).toBe(expectedTimestamp);
  });

  test('a batch sends only its newest fix, with the time of that fix', async () => {
    const startMs = Date.now();
    const fixes = [5, 25, 15].map((second) => ({
      ...getPositionAtPixel(second * 10, 400),
      accuracyM: 5,
      floorLevel: null,
      timestampMs: startMs + second * SECOND_MS,
    }));
    advanceTimeWithoutTimers(30 * SECOND_MS);

    await app.services.handleBackgroundFixes(fixes);

    expect(app.listSentPositions()).toMatchObject([
      { lon: fixes[1].lon, ts: new Date(fixes[1].timestampMs).toISOString() },
    ]);
  });
});

describe('filter', () => {
  test.each([
    [100, 1],
    [100.1, 0],
    [Infinity, 0],
  ])('a fix with %d m accuracy is sent %d times', async (accuracyM, expectedCount) => {
    await app.startSharing();

    await app.emitFix({ accuracyM });

    expect(app.listSentPositions()).toHaveLength(expectedCount);
  });

  test('a cached fix from before the share is not sent', async () => {
    await app.startSharing();

    await app.emitFix({ timestampMs: Date.now() - SECOND_MS });

    expect(app.listSentPositions()).toEqual([]);
  });

  test('the last fix of an earlier share is not sent', async () => {
    await app.startSharing();
    await app.emitFix();
    await app.stopSharing();
    await advanceTime(SECOND_MS);

    await app.startSharing();
    await app.sendServerEvent('position:request');

    expect(app.listSentPositions()).toHaveLength(1);
  });

  test('nothing is resent after the permission is revoked', async () => {
    await app.startSharing();
    await app.emitFix();

    app.device.location.setPermissions({ foreground: 'denied' });
    await advanceTime(2 * MINUTE_MS);

    expect(app.listSentPositions()).toHaveLength(1);
  });
});

describe('without a socket', () => {
  beforeEach(() => app.startSharing());

  test('nothing is queued: reconnection sends the current position only', async () => {
    await app.setOnline(false);
    for (const x of [300, 400, 500]) {
      await app.emitFix({ x, delayMs: 10 * SECOND_MS });
    }

    await app.setOnline(true);
    await advanceTime(SECOND_MS);

    expect(app.listSentPositions()).toMatchObject([getPositionAtPixel(500, 400)]);
  });

  test('the background task publishes over HTTP', async () => {
    await app.setForeground(false);
    app.server.closeConnections();

    await app.emitFix();

    expect(app.server.listRequests(HTTP_PUBLISH_ROUTE)).toHaveLength(1);
  });

  test('the background task falls back to HTTP when the socket turns out to be dead', async () => {
    await app.setForeground(false);

    await app.emitFix({ delayMs: 5 * MINUTE_MS });

    expect(app.server.listRequests(HTTP_PUBLISH_ROUTE)).toHaveLength(1);
  });

  test('a refusal over HTTP ends the share', async () => {
    await app.killApp();
    app.server.failNextRequest(HTTP_PUBLISH_ROUTE, { code: 'share_session_inactive' });

    await app.emitFix();

    expect(app.getShare()).toBeUndefined();
  });

  test('the background task returns within 15 s when traffic is dropped', async () => {
    await app.killApp();
    app.server.setNetworkMode('stalled');
    const handleReturn = jest.fn();

    app.emitFix().then(handleReturn);
    await advanceTime(14 * SECOND_MS);

    expect(handleReturn).toHaveBeenCalled();
  });
});

describe('position:request', () => {
  beforeEach(async () => {
    await app.startSharing();
    await app.emitFix();
    await advanceTime(2 * SECOND_MS);
  });

  test('is answered at once with the latest fix', async () => {
    await app.sendServerEvent('position:request');

    const [firstMessage, answer] = app.listSentPositions();
    expect(answer).toEqual(firstMessage);
  });

  test('is answered at most once in 5 s, and a later requester is not forgotten', async () => {
    await app.sendServerEvent('position:request');
    await advanceTime(SECOND_MS);
    await app.sendServerEvent('position:request');
    await app.sendServerEvent('position:request');

    await advanceTime(20 * SECOND_MS);

    expect(listSendingIntervalsMs()).toEqual([2000, 5000]);
  });
});
