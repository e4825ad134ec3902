import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking as NativeLinking, Platform, Share } from 'react-native';

/** Holds the splash screen from now until `hideSplashScreen` is called. */
export function createSystemAdapter() {
  SplashScreen.preventAutoHideAsync();

  return {
    openSettings: () => Linking.openSettings(),
    /** Opens the switch for location services. iOS has no public link to it. */
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? NativeLinking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    async shareText({ message }) {
      await Share.share({ message });
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    getRegionCode: () => getLocales()[0].regionCode,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hideAsync(),
  };
}
