import { advanceTime, createGroupFixture } from '../../testing/groupFixture.js';
import { flushPromises } from '../../testing/testServices.js';
import { createVenueMap } from '../../testing/venueMaps.js';
import { SECOND_MS } from '../../utils/timeUnits.js';

const PIN = { mapId: 'larkfield', mapVersion: 1, floorId: 'floor-0', x: 10, y: 20 };

let app;
beforeEach(async () => {
  app = await createGroupFixture({ venueMap: createVenueMap() });
});

function saveMeetingPoint(fields) {
  return app.services.meetingPoints.saveMeetingPoint({ groupId: app.groupId, ...PIN, ...fields });
}

async function setFriendMeetingPoint(fields) {
  await advanceTime(SECOND_MS);
  app.server.setMeetingPoint(app.groupId, app.friend.id, { ...PIN, ...fields });
  await flushPromises();
}

test.each([
  [' Gate ', 'Gate'],
  ['  ', null],
])('the label %j is saved as %j', async (label, expectedLabel) => {
  await saveMeetingPoint({ label });

  expect(app.getGroup().meetingPoint).toMatchObject({ ...PIN, label: expectedLabel });
});

test('the latest write wins', async () => {
  await saveMeetingPoint({ label: 'Gate' });

  await setFriendMeetingPoint({ label: 'Lake' });

  expect(app.getGroup().meetingPoint).toMatchObject({ label: 'Lake', setBy: app.friend.id });
});

test('an event with an older revision is ignored', async () => {
  await saveMeetingPoint({ label: 'Gate' });

  await app.sendServerEvent('meeting:clear', { revision: app.getGroup().revision - 1 });

  expect(app.getGroup().meetingPoint.label).toBe('Gate');
});

test('clearing removes the meeting point', async () => {
  await saveMeetingPoint();

  await app.services.meetingPoints.clearMeetingPoint(app.groupId);

  expect(app.getGroup().meetingPoint).toBeNull();
});

test('a save fails while offline, and is not sent later', async () => {
  await app.setOnline(false);

  await expect(saveMeetingPoint()).rejects.toMatchObject({ code: 'network_unavailable' });
  await app.setOnline(true);

  expect(app.server.listRequests('meeting:set')).toEqual([]);
});

describe('the banner', () => {
  test.each([
    [{ label: 'Lake' }, 'Ben set the meeting point: Lake'],
    [{ areaId: 'stage' }, 'Ben set the meeting point: Stage'],
    [{}, 'Ben set the meeting point'],
  ])('for %j reads %j', async (fields, expectedText) => {
    await setFriendMeetingPoint(fields);

    expect(app.listNoticeTexts()).toEqual([expectedText]);
  });

  test('for a cleared point replaces the one that announced it', async () => {
    await setFriendMeetingPoint();

    app.server.clearMeetingPoint(app.groupId);
    await flushPromises();

    expect(app.listNoticeTexts()).toEqual(['The meeting point in Ski was cleared']);
  });

  test('is not shown for own changes', async () => {
    await saveMeetingPoint();
    await app.services.meetingPoints.clearMeetingPoint(app.groupId);

    expect(app.listNoticeTexts()).toEqual([]);
  });

  test('shows on reconnection for a change that was missed', async () => {
    await app.setOnline(false);
    await setFriendMeetingPoint({ label: 'Lake' });

    await app.setOnline(true);

    expect(app.listNoticeTexts()).toEqual(['Ben set the meeting point: Lake']);
  });

  test('is not repeated after a restart', async () => {
    await setFriendMeetingPoint();

    await app.restartApp();

    expect(app.listNoticeTexts()).toEqual([]);
  });
});
