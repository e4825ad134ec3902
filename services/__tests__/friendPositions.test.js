import { advanceTime, createGroupFixture } from '../../testing/groupFixture.js';
import { flushPromises } from '../../testing/testServices.js';
import { getPositionAtPixel } from '../../testing/venueMaps.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/timeUnits.js';

let app;
beforeEach(async () => {
  app = await createGroupFixture();
  await app.sendFriendPosition({ x: 10, y: 20 });
});

test('a newer message replaces the position', async () => {
  await advanceTime(SECOND_MS);

  await app.sendFriendPosition({ x: 30, y: 40 });

  expect(app.getFriendPosition()).toMatchObject({
    ...getPositionAtPixel(30, 40),
    timestampMs: Date.now(),
  });
});

test('an older message never replaces a newer one', async () => {
  await app.sendFriendPosition({ x: 30, y: 40, ts: new Date(Date.now() - 1).toISOString() });

  expect(app.getFriendPosition()).toMatchObject(getPositionAtPixel(10, 20));
});

test('a resent message notifies no subscriber', async () => {
  const listener = jest.fn();
  app.services.stores.positions.subscribe(listener);

  await app.sendFriendPosition({ x: 10, y: 20 });

  expect(listener).not.toHaveBeenCalled();
});

test('a resent fix can change the floor', async () => {
  await app.sendFriendPosition({ x: 10, y: 20, floorLevel: 2 });

  expect(app.getFriendPosition().floorLevel).toBe(2);
});

test('the last position stays while offline', async () => {
  await app.setOnline(false);
  await advanceTime(MINUTE_MS);

  expect(app.getFriendPosition()).toBeDefined();
});

test('a position that arrives before the response to a join is kept', async () => {
  const { id, inviteCode } = app.server.addGroup({ members: [app.friend] });
  app.server.holdNextResponse('GET /groups');
  const releaseResponse = app.server.holdNextResponse('POST /groups/join');
  const joining = app.services.groups.joinGroup(inviteCode);
  await flushPromises();

  app.server.sendPosition(id, app.friend.id, getPositionAtPixel(1, 2));
  await flushPromises();
  releaseResponse();
  await joining;

  expect(app.getState('positions').positionsByGroupId[id]).toHaveProperty(app.friend.id);
});

test.each(['friend', 'user'])(
  'the position is removed when the %s leaves the group',
  async (role) => {
    app.server.removeMember(app.groupId, app[role].id);
    await flushPromises();

    expect(app.getFriendPosition()).toBeUndefined();
  },
);

test('no position, own or a friend’s, is written to storage', async () => {
  await app.startSharing();
  await app.emitFix();

  const { keyValueStorage, secureStorage } = app.device;
  expect(JSON.stringify([keyValueStorage.getEntries(), secureStorage.getEntries()])).not.toContain(
    '51.49',
  );
});
