import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const END_TEXT = 'Sharing with Ski ended';

let app;
beforeEach(async () => {
  app = await createGroupFixture();
  await app.startSharing('oneHour');
});

function listAllNoticeTexts() {
  return [...app.listNoticeTexts(), ...app.listNotificationTexts()];
}

describe('without timers', () => {
  describe.each([
    ['is in the background', () => app.setForeground(false)],
    ['was killed', () => app.killApp()],
  ])('when the app %s, a fix after the end', (_name, leaveApp) => {
    beforeEach(async () => {
      await leaveApp();
      await app.emitFix({ delayMs: HOUR_MS });
    });

    test('is not sent', () => {
      expect(app.listSentPositions()).toEqual([]);
    });

    test('stops the background task', () => {
      expect(app.device.location.getSubscriptionCount()).toBe(0);
    });
  });

  test('a fix from before the end that is delivered after it is not sent', async () => {
    await app.emitFix({ timestampMs: Date.now() + MINUTE_MS, delayMs: HOUR_MS });

    expect(app.listSentPositions()).toEqual([]);
  });

  test('a position request after the end is not answered', async () => {
    await app.emitFix();
    advanceTimeWithoutTimers(HOUR_MS);

    await app.sendServerEvent('position:request');

    expect(app.listSentPositions()).toHaveLength(1);
  });
});

test('the share ends on time without any fix', async () => {
  advanceTimeWithoutTimers(HOUR_MS - 2 * SECOND_MS);
  await advanceTime(SECOND_MS);
  expect(app.getShare()).toBeDefined();

  await advanceTime(SECOND_MS);

  expect(app.getShare()).toBeUndefined();
});

describe('the end notice', () => {
  test('is scheduled ahead', () => {
    expect(app.device.notifications.getScheduledNotifications()).toMatchObject([
      { text: END_TEXT, groupId: app.groupId, triggerAtMs: Date.now() + HOUR_MS },
    ]);
  });

  test('moves with a changed end', async () => {
    await app.startSharing('threeHours');

    expect(app.device.notifications.getScheduledNotifications()).toMatchObject([
      { triggerAtMs: Date.now() + 3 * HOUR_MS },
    ]);
  });

  test('follows a renamed group', async () => {
    await app.services.groups.renameGroup(app.groupId, 'Surf');

    expect(app.device.notifications.getScheduledNotifications()).toMatchObject([
      { text: 'Sharing with Surf ended' },
    ]);
  });

  test.each([
    ['Stop', () => app.stopSharing()],
    ['a change to no end', () => app.startSharing('untilStopped')],
    ['leaving', () => app.services.groups.leaveGroup(app.groupId)],
    ['sign-out', () => app.services.auth.signOut()],
  ])('is cancelled by %s', async (_name, runAction) => {
    await runAction();

    expect(app.device.notifications.getScheduledNotifications()).toEqual([]);
    expect(listAllNoticeTexts()).toEqual([]);
  });

  test('is one banner in the foreground, where the system hides the notification', async () => {
    advanceTimeWithoutTimers(HOUR_MS);
    app.device.notifications.deliverDueNotifications();

    await advanceTime(SECOND_MS);

    expect(app.listNoticeTexts()).toEqual([END_TEXT]);
  });

  test('appears once when the server reports the end first', async () => {
    advanceTimeWithoutTimers(HOUR_MS - SECOND_MS);
    app.server.stopShare(app.groupId, app.user.id, 'expired');

    await advanceTime(5 * SECOND_MS);
    app.device.notifications.deliverDueNotifications();

    expect(listAllNoticeTexts()).toEqual([END_TEXT]);
  });

  test('does not wait for a late system notification in the background', async () => {
    await app.setForeground(false);

    await app.emitFix({ delayMs: HOUR_MS });

    expect(app.listNotificationTexts()).toEqual([END_TEXT]);
    expect(app.device.notifications.getScheduledNotifications()).toEqual([]);
  });

  test('is not repeated after the system has shown it in the background', async () => {
    const showNotification = jest.spyOn(app.device.notifications, 'showNotification');
    await app.setForeground(false);
    advanceTimeWithoutTimers(HOUR_MS);
    app.device.notifications.deliverDueNotifications();

    await app.emitFix();

    expect(showNotification).not.toHaveBeenCalled();
  });

  test('appears once when the app was killed and is opened later', async () => {
    await app.killApp();
    advanceTimeWithoutTimers(2 * HOUR_MS);
    app.device.notifications.deliverDueNotifications();

    await app.openApp();

    expect(listAllNoticeTexts()).toEqual([END_TEXT]);
  });

  test('is a banner on reopening when notifications are not allowed', async () => {
    app.device.notifications.setPermissionResponse(false);
    await app.startSharing('oneHour');
    await app.killApp();
    advanceTimeWithoutTimers(2 * HOUR_MS);
    app.device.notifications.deliverDueNotifications();

    await app.openApp();

    expect(app.listNoticeTexts()).toEqual([END_TEXT]);
  });
});
