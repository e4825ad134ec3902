import { createEmitter } from './emitter.js';

const INITIAL_PERMISSIONS = {
  foreground: 'undetermined',
  background: 'undetermined',
  canAskBackground: true,
  isPrecise: true,
  areServicesEnabled: true,
};

/**
 * Starts as a fresh install whose user grants each permission when asked. As on a phone, only an
 * undetermined permission prompts, and background updates cannot start from the background.
 */
export function createFakeLocationAdapter({ appState }) {
  const fixEmitter = createEmitter();
  const errorEmitter = createEmitter();
  const permissionEmitter = createEmitter();
  let permissions = INITIAL_PERMISSIONS;
  let permissionResponse = { foreground: 'granted', background: 'granted' };
  let backgroundHandler = null;
  let backgroundIndicator = null;

  function setPermissions(changes) {
    permissions = { ...permissions, ...changes };
    permissionEmitter.emit(permissions);
  }

  function assertForegroundPermission() {
    if (permissions.foreground !== 'granted') {
      throw new Error(`The foreground location permission is ${permissions.foreground}`);
    }
  }

  return {
    getPermissions: async () => permissions,
    async requestForegroundPermission() {
      if (permissions.foreground === 'undetermined') {
        const { foreground, isPrecise = permissions.isPrecise } = permissionResponse;
        setPermissions({ foreground, isPrecise });
      }
      return permissions;
    },
    async requestBackgroundPermission() {
      if (permissions.foreground === 'granted' && permissions.background === 'undetermined') {
        setPermissions({ background: permissionResponse.background, canAskBackground: false });
      }
      return permissions;
    },
    async watchPosition(onFix, onError) {
      assertForegroundPermission();
      const unsubscribeFix = fixEmitter.subscribe(onFix);
      const unsubscribeError = errorEmitter.subscribe(onError);
      return () => {
        unsubscribeFix();
        unsubscribeError();
      };
    },
    async startBackgroundUpdates({ title, body }) {
      assertForegroundPermission();
      if (!appState.isForeground()) {
        throw new Error('Background updates cannot start while the app is in the background');
      }
      backgroundIndicator = { title, body };
    },
    async stopBackgroundUpdates() {
      backgroundIndicator = null;
    },

    setPermissions,
    subscribePermissions: permissionEmitter.subscribe,
    setPermissionResponse(changes) {
      permissionResponse = { ...permissionResponse, ...changes };
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    async emitFix(fields) {
      const defaults = { lat: 0, lon: 0, accuracyM: 5, floorLevel: null, timestampMs: Date.now() };
      const fix = { ...defaults, ...fields };
      await Promise.all([fixEmitter.emit(fix), backgroundIndicator && backgroundHandler?.([fix])]);
    },
    emitError: errorEmitter.emit,
    getBackgroundIndicator: () => backgroundIndicator,
    getSubscriptionCount: () => fixEmitter.getListenerCount() + (backgroundIndicator ? 1 : 0),
  };
}
