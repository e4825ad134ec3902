import { advanceTime, createGroupFixture } from '../../testing/groupFixture.js';
import { flushPromises } from '../../testing/testServices.js';
import { SECOND_MS } from '../../utils/timeUnits.js';

let app;
let groups;
beforeEach(async () => {
  app = await createGroupFixture();
  groups = app.services.groups;
});

const listGroupNames = () =>
  Object.values(app.getState('groups').groupsById).map(({ name }) => name);

/** Runs `runAction` between the server's answer to a list request and its arrival. */
async function runDuringLoad(runAction) {
  const releaseResponse = app.server.holdNextResponse('GET /groups');
  const loading = groups.loadGroups();
  await flushPromises();
  await runAction();
  await flushPromises();
  releaseResponse();
  await loading;
}

test('the groups load on sign-in', () => {
  expect(app.getState('groups').loadStatus).toBe('loaded');
  expect(listGroupNames()).toEqual(['Ski']);
});

test('a failed load keeps the known groups', async () => {
  await app.setOnline(false);

  await expect(groups.loadGroups()).rejects.toMatchObject({ code: 'network_unavailable' });

  expect(app.getState('groups').loadStatus).toBe('failed');
  expect(listGroupNames()).toEqual(['Ski']);
});

test('a load that fails on connecting is retried', async () => {
  await app.setOnline(false);
  app.server.updateGroup(app.groupId, { name: 'Surf' });
  app.server.failNextRequest('GET /groups', { code: 'database_unavailable' });
  await app.setOnline(true);

  await advanceTime(10 * SECOND_MS);

  expect(listGroupNames()).toEqual(['Surf']);
});

test('a created group has a trimmed name and is listed', async () => {
  await groups.createGroup('  Work ');

  expect(listGroupNames()).toEqual(['Ski', 'Work']);
});

test('joining a group that one is in returns it', async () => {
  await expect(groups.joinGroup(app.getGroup().inviteCode)).resolves.toMatchObject({
    id: app.groupId,
  });
});

test('an unknown invite is refused', async () => {
  await expect(groups.joinGroup('ZZZZZZZZ')).rejects.toMatchObject({ code: 'invite_not_found' });
});

test('a group that was joined on another device appears', async () => {
  app.server.addGroup({ name: 'Work', members: [app.friend, app.user] });
  await flushPromises();

  expect(listGroupNames()).toEqual(['Ski', 'Work']);
});

test('an update from the relay keeps the own arrivals switch', async () => {
  await groups.setArrivalsOn(app.groupId, false);

  app.server.updateGroup(app.groupId, { name: 'Surf' });
  await flushPromises();

  expect(app.getGroup()).toMatchObject({ name: 'Surf', arrivalsOn: false });
});

test('removing a member shows the regenerated invite, also without a socket', async () => {
  app.server.closeConnections();

  await groups.removeMember(app.groupId, app.friend.id);

  expect(app.getGroup().inviteCode).toBe(app.server.groups.get(app.groupId).inviteCode);
});

test('leaving removes the group without a notice', async () => {
  await groups.leaveGroup(app.groupId);
  await flushPromises();

  expect(listGroupNames()).toEqual([]);
  expect(app.listNoticeTexts()).toEqual([]);
});

test('being removed shows a notice', async () => {
  app.server.removeMember(app.groupId, app.user.id);
  await flushPromises();

  expect(app.listNoticeTexts()).toEqual(['You’re no longer in Ski']);
});

describe('a slow list response', () => {
  test('does not undo a newer update', async () => {
    await runDuringLoad(() => app.server.updateGroup(app.groupId, { name: 'Surf' }));

    expect(listGroupNames()).toEqual(['Surf']);
  });

  test('does not undo the arrivals switch', async () => {
    await runDuringLoad(() => groups.setArrivalsOn(app.groupId, false));

    expect(app.getGroup().arrivalsOn).toBe(false);
  });

  test('does not drop a group that was created meanwhile', async () => {
    await runDuringLoad(() => groups.createGroup('Work'));

    expect(listGroupNames()).toEqual(['Ski', 'Work']);
  });

  test('does not restore a group that the user was removed from meanwhile', async () => {
    await runDuringLoad(() => app.server.removeMember(app.groupId, app.user.id));

    expect(listGroupNames()).toEqual([]);
  });
});
