import { createFakeDevice } from '../../dev/fakes/index.js';
import { createGroupFixture } from '../../testing/groupFixture.js';
import { createTestServer } from '../../testing/server/index.js';
import { flushPromises, startTestServices } from '../../testing/testServices.js';

let server;
let device;
beforeEach(() => {
  server = createTestServer();
  device = createFakeDevice();
});

const getPendingInviteCode = (services) => services.stores.links.getState().pendingInviteCode;

test('the link that launched the app is pending', async () => {
  device.system.setInitialUrl('https://hereabouts.test/join/K7MP4XRD');

  const services = await startTestServices(server, { device });

  expect(getPendingInviteCode(services)).toBe('K7MP4XRD');
});

test('a link survives a restart during sign-in, and the sign-in', async () => {
  const firstServices = await startTestServices(server, { device });
  device.system.emitUrl('hereabouts://join/K7MP4XRD');
  await flushPromises();
  firstServices.stop();

  const services = await startTestServices(server, { device, user: server.addUser() });

  expect(getPendingInviteCode(services)).toBe('K7MP4XRD');
});

test('a cleared launch link does not return with a second start', async () => {
  device.system.setInitialUrl('hereabouts://join/K7MP4XRD');
  const services = await startTestServices(server, { device });

  services.links.clearPendingInvite();
  await services.start();

  expect(getPendingInviteCode(services)).toBeNull();
});

describe('after leaving the group whose link launched the app', () => {
  let app;
  let inviteUrl;
  beforeEach(async () => {
    app = await createGroupFixture();
    inviteUrl = app.getGroup().inviteUrl;
    app.device.system.setInitialUrl(inviteUrl);
    await app.restartApp();
    app.services.links.clearPendingInvite();
    await app.services.groups.leaveGroup(app.groupId);
  });

  test('a restart that reports the same launch link does not rejoin', async () => {
    await app.restartApp();

    expect(getPendingInviteCode(app.services)).toBeNull();
  });

  test('opening the link again rejoins', () => {
    app.device.system.emitUrl(inviteUrl);

    expect(getPendingInviteCode(app.services)).not.toBeNull();
  });
});

test('a URL without an invite is ignored', async () => {
  const services = await startTestServices(server, { device });

  device.system.emitUrl('hereabouts://settings');

  expect(getPendingInviteCode(services)).toBeNull();
});

test('a tapped notification makes its group pending', async () => {
  const services = await startTestServices(server, { device, user: server.addUser() });

  device.notifications.emitResponse({ groupId: 'group-1' });

  expect(services.stores.links.getState().pendingGroupId).toBe('group-1');
});
