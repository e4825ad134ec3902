import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';
import { useStoreState } from '../hooks/useStoreState.js';
import { hasShares } from '../stores/selectors.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Illustration } from './Illustration.js';
import { Screen } from './Screen.js';
import { ScrollContent } from './ScrollContent.js';

export function CrashFallback({ onRestart }) {
  const { system } = useServices().device;
  const isSharing = useStoreState('sharing', hasShares);

  // The splash screen is still visible after an error during startup.
  useEffect(() => {
    system.hideSplashScreen();
  }, [system]);

  return (
    <Screen footer={<Button icon={RefreshCw} label="Restart" onPress={onRestart} />}>
      <ScrollContent>
        <EmptyState
          illustration={<Illustration name="noMap" />}
          message={
            isSharing
              ? 'You’re still sharing your location. Restart to see your timer, or to stop.'
              : 'Your groups and maps are safe. Restart to get back to them.'
          }
          title="Something went wrong"
        />
      </ScrollContent>
    </Screen>
  );
}
