import { logFailure } from '../utils/asyncTasks.js';

// Banners show one after another, so a longer queue would announce old events.
const MAX_NOTICE_COUNT = 5;

/** Identifies what a notice is about. A newer notice replaces an older one with the same key. */
export function getNoticeKey({ kind, groupId, userId }) {
  return `${kind}-${userId ?? groupId}`;
}

/** Shows a notice as a banner in the foreground, and as a system notification in the background. */
export function createNoticeService({ device, stores, relay }) {
  let lastNoticeId = 0;

  function showBanner(notice) {
    lastNoticeId += 1;
    const otherNotices = stores.notices
      .getState()
      .notices.filter((other) => getNoticeKey(other) !== getNoticeKey(notice));
    const notices = [...otherNotices, { ...notice, id: String(lastNoticeId) }];
    stores.notices.setState({ notices: notices.slice(-MAX_NOTICE_COUNT) });
  }

  async function showNotice(notice) {
    if (stores.lifecycle.getState().isForeground) {
      showBanner(notice);
      return;
    }
    const { text, groupId } = notice;
    await logFailure(
      'Showing a notification',
      device.notifications.showNotification({ id: getNoticeKey(notice), text, groupId }),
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
