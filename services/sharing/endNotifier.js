import { logFailure } from '../../utils/asyncTasks.js';
import { isShareExpired } from './sharingRules.js';

const getNotificationId = (groupId) => `share-ended-${groupId}`;

/** Tells the user exactly once that a share has ended, even if the app was killed before. */
export function createEndNotifier({ device, stores, clock, notices }) {
  function getNoticeText(groupId) {
    const groupName = stores.groups.getState().groupsById[groupId]?.name ?? 'your group';
    return `Sharing with ${groupName} ended`;
  }

  function cancelEndNotice(groupId) {
    return logFailure(
      'Cancelling the end notification',
      device.notifications.cancelNotification(getNotificationId(groupId)),
    );
  }

  function scheduleEndNotice(groupId, { endsAtMs }) {
    if (endsAtMs === null) {
      return cancelEndNotice(groupId);
    }
    return logFailure(
      'Scheduling the end notification',
      device.notifications.scheduleNotification({
        id: getNotificationId(groupId),
        text: getNoticeText(groupId),
        groupId,
        triggerAtMs: clock.toDeviceTimeMs(endsAtMs),
      }),
    );
  }

  // The system hides a notification that is due in the foreground, and can deliver one late.
  async function wasShownBySystem(groupId, share) {
    const { isForeground, foregroundSinceMs } = stores.lifecycle.getState();
    const hasEndedInForeground = isForeground && foregroundSinceMs <= share.endsAtMs;
    const isDue = share.hasEndNotification && isShareExpired(share, clock.getTimeMs());
    if (!isDue || hasEndedInForeground) {
      return false;
    }
    const isScheduled = await logFailure(
      'Reading the scheduled notifications',
      device.notifications.isNotificationScheduled(getNotificationId(groupId)),
    );
    return isScheduled === false;
  }

  async function announceEnd(groupId, share) {
    const notice = { kind: 'shareEnded', groupId, text: getNoticeText(groupId) };
    if (!(await wasShownBySystem(groupId, share))) {
      await cancelEndNotice(groupId);
      await notices.showNotice(notice, getNotificationId(groupId));
    }
  }

  return { scheduleEndNotice, cancelEndNotice, announceEnd };
}
