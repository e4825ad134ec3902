import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useStoreState } from '../../hooks/useStoreState.js';
import { Banner } from '../Banner.js';

const TEXTS_BY_PROBLEM = {
  denied: { title: 'Location is off', message: 'Turn it on to share.' },
  servicesOff: { title: 'Location is off', message: 'Turn on your phone’s location services.' },
  approximate: { title: 'Precise location is off', message: 'Turn it on to appear on the map.' },
};

/** Renders nothing unless a location setting prevents sharing. */
export function LocationBanner({ style }) {
  const { system } = useServices().device;
  const problem = useStoreState('location', (state) => state.problem);
  const openSettings = useAsyncAction(() =>
    problem === 'servicesOff' ? system.openLocationSettings() : system.openSettings(),
  );
  if (!problem) {
    return null;
  }

  return (
    <Banner
      actionLabel="Settings"
      icon={MapPinOff}
      onAction={openSettings.run}
      style={style}
      {...TEXTS_BY_PROBLEM[problem]}
    />
  );
}
