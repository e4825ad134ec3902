import { createFakeDevice } from '../fakes/index.js';
import { createBrowserStorageAdapter, loadBrowserFileStorageAdapter } from './browserStorage.js';

function getBrowserLocale() {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    uses24HourClock: !hour12,
  };
}

/** Keeps what a phone's operating system keeps while the app is not running. */
async function persistSystemState({ location, notifications }, storageKey) {
  const { permissions, scheduledNotifications = [] } =
    JSON.parse(localStorage.getItem(storageKey)) ?? {};
  location.setPermissions(permissions);
  await Promise.all(scheduledNotifications.map(notifications.scheduleNotification));

  window.addEventListener('pagehide', async () => {
    const state = {
      permissions: await location.getPermissions(),
      scheduledNotifications: notifications.getScheduledNotifications(),
    };
    localStorage.setItem(storageKey, JSON.stringify(state));
  });
}

/** Creates fakes for which a reload of the page is a restart of the app. */
export async function loadBrowserDevice(namespace) {
  const device = createFakeDevice({
    fileStorage: await loadBrowserFileStorageAdapter(namespace),
    keyValueStorage: createBrowserStorageAdapter(`${namespace}/keyValue`),
    secureStorage: createBrowserStorageAdapter(`${namespace}/secure`),
  });
  device.system.setLocale(getBrowserLocale());
  await persistSystemState(device, `${namespace}/system`);
  return device;
}
