import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'group-activity';

// In the foreground the app shows its own banner, so the system's would be a duplicate.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Android shows neither the permission prompt nor a notification before the channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Arrivals and sharing',
    description: 'When a friend arrives somewhere, and when your sharing ends.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification({ id, text, groupId }, trigger) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body: text, sound: true, data: { groupId } },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export function createNotificationAdapter() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },
    showNotification: (notification) => submitNotification(notification, {}),
    scheduleNotification: ({ triggerAtMs, ...notification }) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
      }),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async isNotificationScheduled(id) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === id);
    },
    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    /** Reports each tap on a notification once, including the tap that launched the app. */
    subscribeResponse(listener) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        const groupId = notification.request.content.data?.groupId;
        if (groupId) {
          listener({ groupId });
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
