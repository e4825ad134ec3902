import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createLocationAdapter, LOCATION_TASK_NAME, toFix } from '../location.js';
import { defineLocationTask } from '../locationTask.js';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.mock('../../utils/logger.js');

const NATIVE_LOCATION = {
  coords: { latitude: 52.1, longitude: -1.4, accuracy: 12 },
  timestamp: 1000.4,
};
const FIX = { lat: 52.1, lon: -1.4, accuracyM: 12, floorLevel: null, timestampMs: 1000 };
const INDICATOR = { title: 'Sharing with Ski', body: 'Until 18:00' };

const adapter = createLocationAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
});

describe('permissions', () => {
  test('combines both permissions and the state of location services', async () => {
    expect(await adapter.getPermissions()).toEqual({
      foreground: 'granted',
      background: 'denied',
      canAskBackground: false,
      isPrecise: true,
      areServicesEnabled: true,
    });
  });

  test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
    'detects approximate location from %j',
    async (details) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

      expect(await adapter.getPermissions()).toMatchObject({ isPrecise: false });
    },
  );

  test('a foreground request does not ask for the background permission', async () => {
    await adapter.requestForegroundPermission();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('toFix', () => {
  test.each([null, 0, -1])('treats the accuracy %p as unknown', (accuracy) => {
    const fix = toFix({ ...NATIVE_LOCATION, coords: { ...NATIVE_LOCATION.coords, accuracy } });

    expect(fix.accuracyM).toBe(Infinity);
  });
});

describe('watchPosition', () => {
  test('sets no distance filter and opens no system dialog', async () => {
    await adapter.watchPosition(jest.fn(), jest.fn());

    const [options] = Location.watchPositionAsync.mock.lastCall;
    expect(options).toEqual({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 5000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('reports each location as a fix', async () => {
    const onFix = jest.fn();
    await adapter.watchPosition(onFix, jest.fn());

    const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;
    emitLocation(NATIVE_LOCATION);

    expect(onFix).toHaveBeenCalledWith(FIX);
  });

  test('resolves to a function that removes the subscription', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const stopWatching = await adapter.watchPosition(jest.fn(), jest.fn());
    stopWatching();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('background updates', () => {
  test('never pause, have no distance filter and show the system indicator', async () => {
    await adapter.startBackgroundUpdates(INDICATOR);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: INDICATOR.title, notificationBody: INDICATOR.body },
    });
  });

  test('are stopped when started', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await adapter.stopBackgroundUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
  });

  test('are not stopped when not started, which would throw', async () => {
    await adapter.stopBackgroundUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('location task', () => {
  function runTask(handleFixes, event) {
    defineLocationTask(handleFixes);
    const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
    expect(taskName).toBe(LOCATION_TASK_NAME);
    return executeTask(event);
  }

  test('stays pending until the handler has processed the batch', async () => {
    const handledFixes = [];
    async function handleFixes(fixes) {
      await new Promise((resolve) => setTimeout(resolve));
      handledFixes.push(...fixes);
    }

    await runTask(handleFixes, { data: { locations: [NATIVE_LOCATION, NATIVE_LOCATION] } });

    expect(handledFixes).toEqual([FIX, FIX]);
  });

  test('does not call the handler for an error event', async () => {
    const handleFixes = jest.fn();

    await runTask(handleFixes, { data: null, error: { code: 0, message: 'Location unknown' } });

    expect(handleFixes).not.toHaveBeenCalled();
  });
});
