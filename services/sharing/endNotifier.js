import { logFailure } from '../../utils/asyncTasks.js';
import { getNoticeKey } from '../notices.js';
import { isShareExpired } from './sharingRules.js';

const PHRASES_BY_REASON = { ended: 'ended', replaced: 'moved to your other device' };

const getNotificationId = (groupId) => getNoticeKey({ kind: 'shareEnded', groupId });

/** Tells the user exactly once that a share has ended, even if the app was killed before. */
export function createEndNotifier({ device, stores, clock, notices }) {
  let lastScheduleChange = Promise.resolve();

  // Changes run in call order, or a quick Stop could be overtaken by the scheduling before it.
  function changeSchedule(applyChange) {
    lastScheduleChange = logFailure(
      'Scheduling the end notification',
      lastScheduleChange.then(applyChange),
    );
    return lastScheduleChange;
  }

  function getNoticeText(groupId, reason) {
    const groupName = stores.groups.getState().groupsById[groupId]?.name ?? 'your group';
    return `Sharing with ${groupName} ${PHRASES_BY_REASON[reason]}`;
  }

  function cancelEndNotice(groupId) {
    return changeSchedule(() =>
      device.notifications.cancelNotification(getNotificationId(groupId)),
    );
  }

  function scheduleEndNotice(groupId, { endsAtMs }) {
    if (endsAtMs === null) {
      return cancelEndNotice(groupId);
    }
    const notification = {
      id: getNotificationId(groupId),
      text: getNoticeText(groupId, 'ended'),
      groupId,
      triggerAtMs: clock.toDeviceTimeMs(endsAtMs),
    };
    return changeSchedule(() => device.notifications.scheduleNotification(notification));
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

  async function announceEnd(groupId, share, reason) {
    const notice = { kind: 'shareEnded', groupId, text: getNoticeText(groupId, reason) };
    if (!(await wasShownBySystem(groupId, share))) {
      await cancelEndNotice(groupId);
      await notices.showNotice(notice);
    }
  }

  return { scheduleEndNotice, cancelEndNotice, announceEnd };
}
