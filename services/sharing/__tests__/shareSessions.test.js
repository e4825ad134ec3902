import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const START_ROUTE = 'PUT /groups/:groupId/share';
const STOP_ROUTE = 'DELETE /groups/:groupId/share';

let app;
beforeEach(async () => {
  app = await createGroupFixture();
});

async function expectSendingStopped() {
  const sentCount = app.listSentPositions().length;
  await app.emitFix({ x: 900, delayMs: MINUTE_MS });
  expect(app.listSentPositions()).toHaveLength(sentCount);
  expect(app.getShare()).toBeUndefined();
  expect(app.device.location.getSubscriptionCount()).toBe(0);
}

describe('starting', () => {
  test('creates a session that ends after the chosen duration', async () => {
    await app.startSharing('threeHours');

    expect(Date.parse(app.getServerSession().endsAt)).toBe(Date.now() + 3 * HOUR_MS);
  });

  test('a running share can be changed, and goes on in the new session', async () => {
    await app.startSharing('oneHour');
    await app.emitFix();

    await app.startSharing('untilStopped');
    await advanceTime(SECOND_MS);

    expect(app.getServerSession().endsAt).toBeNull();
    expect(app.listSentPositions().at(-1).sessionId).toBe(app.getServerSession().id);
    expect(app.listNoticeTexts()).toEqual([]);
  });

  test('a double tap leaves one share, which matches the session on the server', async () => {
    await Promise.all([app.startSharing(), app.startSharing()]);

    expect(app.getShare().sessionId).toBe(app.getServerSession().id);
  });

  test('a change during the request wins over the first choice', async () => {
    const releaseResponse = app.server.holdNextResponse(START_ROUTE);
    app.startSharing('untilStopped');
    await flushPromises();

    const changing = app.startSharing('oneHour');
    await flushPromises();
    releaseResponse();
    await changing;

    expect(Date.parse(app.getServerSession().endsAt)).toBe(Date.now() + HOUR_MS);
  });

  test('asks for the notification permission, which nothing has asked for before', async () => {
    expect(app.device.notifications.getPermissionRequestCount()).toBe(0);

    await app.startSharing();

    expect(app.device.notifications.getPermissionRequestCount()).toBe(1);
  });

  test('a start that the server refuses ends the share and says so', async () => {
    app.server.failNextRequest(START_ROUTE, { code: 'invalid_request' });

    await app.startSharing();

    expect(app.listNoticeTexts()).toEqual(['Sharing with Ski ended']);
    await expectSendingStopped();
  });

  test('a start is retried after a server failure', async () => {
    app.server.failNextRequest(START_ROUTE, { code: 'database_unavailable' });
    await app.startSharing();

    await advanceTime(5 * SECOND_MS);

    expect(app.getShare().sessionId).toBe(app.getServerSession().id);
  });
});

describe('starting offline', () => {
  beforeEach(() => app.setOnline(false));

  test('is pending', async () => {
    await app.startSharing();
    await app.emitFix();

    expect(app.getShare().status).toBe('pending');
  });

  test('begins on reconnection, with the end that was chosen', async () => {
    const expectedEndMs = Date.now() + HOUR_MS;
    await app.startSharing();
    await advanceTime(MINUTE_MS);

    await app.setOnline(true);

    expect(Date.parse(app.getServerSession().endsAt)).toBe(expectedEndMs);
  });

  test('is confirmed before the background task of a killed app returns', async () => {
    await app.startSharing();
    await app.killApp();
    await app.setOnline(true);
    setTimeout(app.server.holdNextResponse(START_ROUTE), 3 * SECOND_MS);

    const sessionIdOnReturn = app.emitFix().then(() => app.getShare().sessionId);
    await flushPromises();
    await advanceTime(3 * SECOND_MS);

    expect(await sessionIdOnReturn).toBe(app.getServerSession().id);
  });

  test('can be cancelled, and then never begins', async () => {
    await app.startSharing();

    await app.stopSharing();
    await app.setOnline(true);

    expect(app.server.listRequests(START_ROUTE)).toEqual([]);
  });

  test('never begins when its end passes before reconnection', async () => {
    await app.startSharing();

    advanceTimeWithoutTimers(2 * HOUR_MS);
    await app.setOnline(true);

    expect(app.server.listRequests(START_ROUTE)).toEqual([]);
  });
});

describe('stopping', () => {
  test('ends the session and the sending', async () => {
    await app.startSharing();

    await app.stopSharing();

    expect(app.getServerSession()).toBeNull();
    await expectSendingStopped();
  });

  test('takes effect at once while offline', async () => {
    await app.startSharing();
    await app.setOnline(false);

    await app.stopSharing();

    await expectSendingStopped();
  });

  test('offline reaches the server after a restart', async () => {
    await app.startSharing();
    await app.setOnline(false);
    await app.stopSharing();

    await app.restartApp();
    await app.setOnline(true);

    expect(app.getServerSession()).toBeNull();
  });

  test('offline reaches the server when the network returns in the background', async () => {
    await app.startSharing();
    await app.setOnline(false);
    await app.stopSharing();
    await app.setForeground(false);

    await app.setOnline(true);

    expect(app.getServerSession()).toBeNull();
  });

  test('offline does not end a newer share of another device', async () => {
    await app.startSharing();
    await app.setOnline(false);
    await app.stopSharing();
    const newerSession = app.server.startShare(app.groupId, app.user.id);

    await app.setOnline(true);

    expect(app.getServerSession()).toBe(newerSession);
  });

  test('a pending share does not end a newer share of another device', async () => {
    await app.setOnline(false);
    await app.startSharing();
    await app.stopSharing();
    await advanceTime(MINUTE_MS);
    const newerSession = app.server.startShare(app.groupId, app.user.id);

    await app.setOnline(true);

    expect(app.getServerSession()).toBe(newerSession);
  });

  test('a pending share that expired does not end a newer share of another device', async () => {
    await app.setOnline(false);
    await app.startSharing('oneHour');
    await app.killApp();
    advanceTimeWithoutTimers(30 * MINUTE_MS);
    const newerSession = app.server.startShare(app.groupId, app.user.id);
    advanceTimeWithoutTimers(HOUR_MS);

    await app.setOnline(true);
    await app.openApp();

    expect(app.getServerSession()).toBe(newerSession);
  });

  test('offline does not end a newer share of this device', async () => {
    await app.startSharing();
    await app.setOnline(false);
    await app.stopSharing();
    await app.startSharing('untilStopped');

    await app.setOnline(true);

    expect(app.getServerSession()).toMatchObject({ id: app.getShare().sessionId, endsAt: null });
  });

  test('during the start request ends the session that the request creates', async () => {
    const releaseResponse = app.server.holdNextResponse(START_ROUTE);
    app.startSharing('untilStopped');
    await flushPromises();

    await app.stopSharing();
    releaseResponse();
    await flushPromises();

    expect(app.getServerSession()).toBeNull();
    await expectSendingStopped();
  });

  test('wins over a change that is still waiting for a permission', async () => {
    await app.startSharing('oneHour');

    await Promise.all([app.startSharing('untilStopped'), app.stopSharing()]);

    await expectSendingStopped();
  });

  test('ends a session whose start response was lost', async () => {
    app.server.holdNextResponse(START_ROUTE);
    app.startSharing('untilStopped');
    await flushPromises();

    await app.stopSharing();
    await advanceTime(15 * SECOND_MS);

    expect(app.getServerSession()).toBeNull();
  });

  test('is retried after a server failure', async () => {
    await app.startSharing();
    app.server.failNextRequest(STOP_ROUTE, { code: 'database_unavailable' });
    await app.stopSharing();

    await advanceTime(5 * SECOND_MS);

    expect(app.getServerSession()).toBeNull();
  });

  test('a share that was shortened offline and has ended is stopped on the server', async () => {
    await app.startSharing('untilStopped');
    await app.setOnline(false);
    await app.startSharing('oneHour');

    advanceTimeWithoutTimers(2 * HOUR_MS);
    await app.setOnline(true);

    expect(app.getServerSession()).toBeNull();
  });
});

describe('after the app is killed', () => {
  beforeEach(async () => {
    await app.startSharing();
    await app.killApp();
  });

  test('the share resumes when the app is opened', async () => {
    await app.openApp();
    await app.emitFix();

    expect(app.getShare().status).toBe('active');
    expect(app.listSentPositions()).toHaveLength(1);
  });

  test('the share can be stopped', async () => {
    await app.openApp();

    await app.stopSharing();

    expect(app.getServerSession()).toBeNull();
    await expectSendingStopped();
  });

  test('the background task sends without the app being opened', async () => {
    await app.emitFix();

    expect(app.listSentPositions()).toHaveLength(1);
  });
});

describe('with a second device', () => {
  test('this device does not send for a share that the other started', async () => {
    app.server.startShare(app.groupId, app.user.id);
    app.services.location.watchOwnPosition();
    await flushPromises();

    await app.emitFix();
    await app.sendServerEvent('position:request');

    expect(app.listSentPositions()).toEqual([]);
  });

  test('a takeover is not announced as the end of sharing', async () => {
    await app.startSharing();
    await advanceTime(SECOND_MS);

    app.server.startShare(app.groupId, app.user.id);
    await flushPromises();

    expect(app.listNoticeTexts()).toEqual(['Sharing with Ski moved to your other device']);
  });

  test('this device can stop a share that the other started', async () => {
    app.server.startShare(app.groupId, app.user.id);

    await app.stopSharing();

    expect(app.getServerSession()).toBeNull();
  });
});

describe('sending stops', () => {
  beforeEach(() => app.startSharing());

  test('when another device takes the share over', async () => {
    await advanceTime(MINUTE_MS);
    app.server.startShare(app.groupId, app.user.id);
    await flushPromises();

    await expectSendingStopped();
  });

  test('on leaving the group', async () => {
    await app.services.groups.leaveGroup(app.groupId);

    await expectSendingStopped();
  });

  test('on an attempt to leave that fails', async () => {
    app.server.failNextRequest('DELETE /groups/:groupId/members/:userId', {
      code: 'internal_error',
    });

    await expect(app.services.groups.leaveGroup(app.groupId)).rejects.toThrow();

    await expectSendingStopped();
  });

  test('on removal from the group', async () => {
    app.server.removeMember(app.groupId, app.user.id);
    await flushPromises();

    await expectSendingStopped();
  });

  test('on sign-out', async () => {
    await app.services.auth.signOut();

    await expectSendingStopped();
  });

  test.each(['share_session_inactive', 'not_found'])(
    'on a publish refused with %s',
    async (code) => {
      app.server.failNextRequest('publish', { code });
      await app.emitFix();

      await expectSendingStopped();
    },
  );
});

test('a rate-limited publish does not end the share', async () => {
  await app.startSharing();
  app.server.failNextRequest('publish', { code: 'rate_limited' });

  await app.emitFix();

  expect(app.getShare().status).toBe('active');
});

test('a late refusal for a replaced session does not end the new one', async () => {
  await app.startSharing();
  app.server.failNextRequest('publish', { code: 'share_session_inactive' });
  const releaseResponse = app.server.holdNextResponse('publish');
  app.emitFix();
  await flushPromises();

  await app.startSharing('threeHours');
  releaseResponse();
  await flushPromises();

  expect(app.getShare().optionId).toBe('threeHours');
});
