import { createEmitter } from './emitter.js';

export function createFakeSystemAdapter() {
  const urlEmitter = createEmitter();
  const sharedMessages = [];
  let locale = { regionCode: 'GB', uses24HourClock: true };
  let initialUrl = null;
  let clipboardText = null;
  let settingsOpenCount = 0;
  let locationSettingsOpenCount = 0;
  let isSplashScreenVisible = true;

  return {
    async openSettings() {
      settingsOpenCount += 1;
    },
    async openLocationSettings() {
      locationSettingsOpenCount += 1;
    },
    async shareText({ message }) {
      sharedMessages.push(message);
    },
    async copyText(text) {
      clipboardText = text;
    },
    getRegionCode: () => locale.regionCode,
    uses24HourClock: () => locale.uses24HourClock,
    getInitialUrl: async () => initialUrl,
    subscribeUrl: urlEmitter.subscribe,
    async hideSplashScreen() {
      isSplashScreenVisible = false;
    },

    setLocale(changes) {
      locale = { ...locale, ...changes };
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    emitUrl(url) {
      urlEmitter.emit(url);
    },
    getSettingsOpenCount: () => settingsOpenCount,
    getLocationSettingsOpenCount: () => locationSettingsOpenCount,
    getSharedMessages: () => [...sharedMessages],
    getClipboardText: () => clipboardText,
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
