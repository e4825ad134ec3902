import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useServices } from '../hooks/useServices.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { fonts } from '../styles/typography.js';

const FONT_SOURCES = { [fonts.bold]: Montserrat_700Bold, [fonts.semiBold]: Montserrat_600SemiBold };

/** Starts the services, and holds the splash screen until the fonts and the session are loaded. */
export function StartupGate({ children }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startError, setStartError] = useState(null);
  const isSessionLoaded = useStoreState('session', (state) => state.status !== 'loading');
  // After `fontError` the system font is used.
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    services.start().catch(setStartError);
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.device.system.hideSplashScreen();
    }
  }, [isReady, services]);

  if (startError) {
    throw startError;
  }
  return isReady ? children : null;
}
