import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { App } from '../../App.js';
import { createDevice } from '../../device/index.js';
import { defineLocationTask } from '../../device/locationTask.js';
import { createServices } from '../../services/index.js';
import { createDevConfig } from '../config.js';
import { SAMPLE_POSITION } from '../sampleData.js';
import { createPositionSwitch } from './positionSwitch.js';

// On a phone, loopback is the phone. The proxy is on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
const { port } = new URL(process.env.EXPO_PUBLIC_SERVER_URL);

const device = createDevice();
const { location, selectFix, setSimulated } = createPositionSwitch(
  device.location,
  SAMPLE_POSITION,
);
const services = createServices(
  { ...device, location },
  createDevConfig(`http://${hostname}:${port}`),
);

defineLocationTask((fixes) => services.handleBackgroundFixes(fixes.map(selectFix)));
registerDevMenuItems([
  {
    name: 'Simulate a position at the festival',
    callback: () => setSimulated(true),
    shouldCollapse: true,
  },
  { name: 'Use the real position', callback: () => setSimulated(false), shouldCollapse: true },
]);
registerRootComponent(() => <App services={services} />);
