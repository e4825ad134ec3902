import * as Location from 'expo-location';

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM Infinity when the system gives none.
 * @property {number | null} floorLevel
 * @property {number} timestampMs On the device's clock.
 */

export const LOCATION_TASK_NAME = 'hereabouts-location';

// The services apply the sending rate. A distance filter would silence a stationary phone.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 5000,
};

/**
 * @param {Location.LocationObject} location
 * @returns {Fix}
 */
export function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports an invalid fix as a negative accuracy, and Android an unknown accuracy as 0.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : Infinity,
    // expo-location reports no floor.
    floorLevel: null,
    timestampMs: Math.round(timestamp),
  };
}

async function getPermissions() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: foreground.status,
    background: background.status,
    canAskBackground: background.canAskAgain,
    // Approximate location also has the status 'granted'.
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    areServicesEnabled,
  };
}

export function createLocationAdapter() {
  return {
    getPermissions,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermissions();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getPermissions();
    },
    /** Delivers fixes while the app is in the foreground, and resolves to a stop function. */
    async watchPosition(onFix, onError) {
      const subscription = await Location.watchPositionAsync(
        // Android's dialog asks for network location, and declining it would also refuse GPS.
        { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
        (location) => onFix(toFix(location)),
        (reason) => onError(new Error(reason)),
      );
      return () => subscription.remove();
    },
    /**
     * Delivers fixes to the location task. Android shows `title` and `body` meanwhile, and rejects
     * a call from the background. A second call only updates the texts.
     */
    async startBackgroundUpdates({ title, body }) {
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    },
    async stopBackgroundUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
