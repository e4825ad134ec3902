import { createAppStateAdapter } from './appState.js';
import { createBarometerAdapter } from './barometer.js';
import { createCameraAdapter } from './camera.js';
import { createFileStorageAdapter } from './fileStorage.js';
import { createHapticsAdapter } from './haptics.js';
import { createKeyValueStorageAdapter } from './keyValueStorage.js';
import { createLocationAdapter } from './location.js';
import { createNetworkAdapter } from './network.js';
import { createNotificationAdapter } from './notifications.js';
import { createPushGateway } from './pushGateway.js';
import { createSecureStorageAdapter } from './secureStorage.js';
import { createSystemAdapter } from './system.js';

/** @typedef {ReturnType<typeof createDevice>} Device */

/** Creates the adapters through which the services and screens reach the phone. */
export function createDevice() {
  return {
    appState: createAppStateAdapter(),
    barometer: createBarometerAdapter(),
    camera: createCameraAdapter(),
    fileStorage: createFileStorageAdapter(),
    haptics: createHapticsAdapter(),
    keyValueStorage: createKeyValueStorageAdapter(),
    location: createLocationAdapter(),
    network: createNetworkAdapter(),
    notifications: createNotificationAdapter(),
    pushGateway: createPushGateway(),
    secureStorage: createSecureStorageAdapter(),
    system: createSystemAdapter(),
  };
}
