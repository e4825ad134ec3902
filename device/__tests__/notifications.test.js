import * as Notifications from 'expo-notifications';
import { createNotificationAdapter } from '../notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'share-ended', text: 'Sharing with Ski ended', groupId: 'ski' };
const CONTENT = { body: NOTIFICATION.text, sound: true, data: { groupId: 'ski' } };
const RESPONSE = { notification: { request: { content: CONTENT } } };

let adapter;

beforeEach(() => {
  jest.clearAllMocks();
  adapter = createNotificationAdapter();
});

test('leaves foreground notices to the app’s own banner', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
  });
});

test('creates the channel before it asks for permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await adapter.requestPermission();

  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(requestCallOrder);
});

test('shows a notification at once, on the channel that it created', async () => {
  await adapter.showNotification(NOTIFICATION);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'share-ended',
    content: CONTENT,
    trigger: { channelId },
  });
});

test('schedules a notification with a date trigger', async () => {
  await adapter.scheduleNotification({ ...NOTIFICATION, triggerAtMs: 5000 });

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({
    identifier: 'share-ended',
    trigger: { type: 'date', date: 5000 },
  });
});

test('finds a scheduled notification by its id', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'share-ended' },
  ]);

  expect(await adapter.isNotificationScheduled('share-ended')).toBe(true);
  expect(await adapter.isNotificationScheduled('other')).toBe(false);
});

test('cancelling all notifications also removes the delivered ones', async () => {
  await adapter.cancelAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports the group of a tapped notification', () => {
  const listener = jest.fn();
  adapter.subscribeResponse(listener);

  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([[{ groupId: 'ski' }]]);
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();

  adapter.subscribeResponse(listener);

  expect(listener.mock.calls).toEqual([[{ groupId: 'ski' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
