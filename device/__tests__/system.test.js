import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Linking as NativeLinking, Platform } from 'react-native';
import { createSystemAdapter } from '../system.js';

jest.mock('expo-linking');
jest.mock('expo-splash-screen');

beforeEach(() => jest.clearAllMocks());

test('holds the splash screen from its creation', () => {
  createSystemAdapter();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSystemAdapter().openLocationSettings();

  expect(NativeLinking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test('opens the app’s settings in place of the location switch on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createSystemAdapter().openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
