import { createFakeAppStateAdapter } from './appState.js';
import { createFakeBarometerAdapter } from './barometer.js';
import { createFakeCameraAdapter } from './camera.js';
import { createFakeFileStorageAdapter } from './fileStorage.js';
import { createFakeHapticsAdapter } from './haptics.js';
import { createFakeLocationAdapter } from './location.js';
import { createFakeNetworkAdapter } from './network.js';
import { createFakeNotificationAdapter } from './notifications.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeStorageAdapter } from './storage.js';
import { createFakeSystemAdapter } from './system.js';

/**
 * Creates a fake of every adapter in `device/`. Each fake lists the adapter's methods first, then,
 * after a blank line, the methods with which a test or the preview controls it.
 * @param {object} [overrides] Adapters to use instead of the fakes, by name.
 */
export function createFakeDevice(overrides = {}) {
  const appState = overrides.appState ?? createFakeAppStateAdapter();
  const notifications = overrides.notifications ?? createFakeNotificationAdapter({ appState });

  return {
    appState,
    barometer: createFakeBarometerAdapter(),
    camera: createFakeCameraAdapter(),
    fileStorage: createFakeFileStorageAdapter(),
    haptics: createFakeHapticsAdapter(),
    keyValueStorage: createFakeStorageAdapter(),
    location: createFakeLocationAdapter({ appState }),
    network: createFakeNetworkAdapter(),
    notifications,
    pushGateway: createFakePushGateway({ notifications }),
    secureStorage: createFakeStorageAdapter(),
    system: createFakeSystemAdapter(),
    ...overrides,
  };
}
