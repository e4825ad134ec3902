import { logFailure } from '../utils/asyncTasks.js';

// Banners show one after another, so a longer queue would announce old events.
const MAX_NOTICE_COUNT = 5;

/** Shows a notice as a banner in the foreground, and as a system notification in the background. */
export function createNoticeService({ device, stores, relay }) {
  let lastNoticeId = 0;

  async function showNotice(notice, notificationId) {
    if (stores.lifecycle.getState().isForeground) {
      lastNoticeId += 1;
      stores.notices.setState(({ notices }) => ({
        notices: [...notices, { ...notice, id: String(lastNoticeId) }].slice(-MAX_NOTICE_COUNT),
      }));
      return;
    }
    const { text, groupId } = notice;
    await logFailure(
      'Showing a notification',
      device.notifications.showNotification({ id: notificationId, text, groupId }),
    );
  }

  function dismissNotice(id) {
    stores.notices.setState(({ notices }) => ({
      notices: notices.filter((notice) => notice.id !== id),
    }));
  }

  /** Resolves to whether the system shows this app's notifications. */
  async function requestPermission() {
    const request = device.notifications.requestPermission();
    return (await logFailure('Requesting the notification permission', request)) ?? false;
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('notification', (arrival) =>
        showNotice({ ...arrival, kind: 'arrival' }),
      ),
    ];
  }

  return { createSubscriptions, showNotice, dismissNotice, requestPermission };
}
