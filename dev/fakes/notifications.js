import { createEmitter } from './emitter.js';

/**
 * As on a phone, nothing is shown while the app is in the foreground. A scheduled notification
 * stays scheduled until `deliverDueNotifications` is called, because the system can be late.
 */
export function createFakeNotificationAdapter({ appState }) {
  const responseEmitter = createEmitter();
  const scheduledNotificationsById = new Map();
  let shownNotifications = [];
  let isPermissionGranted = true;
  let permissionRequestCount = 0;

  function showNotification(notification) {
    if (isPermissionGranted && !appState.isForeground()) {
      const others = shownNotifications.filter(({ id }) => !id || id !== notification.id);
      shownNotifications = [...others, notification];
    }
  }

  return {
    async requestPermission() {
      permissionRequestCount += 1;
      return isPermissionGranted;
    },
    showNotification: async (notification) => showNotification(notification),
    async scheduleNotification(notification) {
      scheduledNotificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      scheduledNotificationsById.delete(id);
    },
    isNotificationScheduled: async (id) => scheduledNotificationsById.has(id),
    async cancelAllNotifications() {
      scheduledNotificationsById.clear();
      shownNotifications = [];
    },
    subscribeResponse: responseEmitter.subscribe,

    setPermissionResponse(isGranted) {
      isPermissionGranted = isGranted;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    deliverDueNotifications(nowMs = Date.now()) {
      for (const { triggerAtMs, ...notification } of scheduledNotificationsById.values()) {
        if (triggerAtMs <= nowMs) {
          scheduledNotificationsById.delete(notification.id);
          showNotification(notification);
        }
      }
    },
    getShownNotifications: () => shownNotifications,
    getScheduledNotifications: () => [...scheduledNotificationsById.values()],
    emitResponse(response) {
      responseEmitter.emit(response);
    },
  };
}
