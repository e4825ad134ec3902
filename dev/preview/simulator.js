import { createServices } from '../../services/index.js';
import { createDevConfig } from '../config.js';
import { SAMPLE_POSITION } from '../sampleData.js';
import { loadBrowserDevice } from './browserDevice.js';
import { listSmsMessages, setLinkState } from './controlClient.js';

const SENSOR_INTERVAL_MS = 1000;

const DEFAULT_CONDITIONS = {
  /** The fields of the next fixes, or null for no GPS signal. */
  position: { ...SAMPLE_POSITION, accuracyM: 10 },
  pressureHpa: 1013,
  network: 'wifi',
  isCameraAllowed: true,
};

const NETWORKS = {
  wifi: { linkState: 'up', state: { isConnected: true, type: 'wifi' } },
  cellular: { linkState: 'up', state: { isConnected: true, type: 'cellular' } },
  stalled: { linkState: 'stalled', state: { isConnected: true } },
  none: { linkState: 'down', state: { isConnected: false, type: 'none' } },
};

/**
 * Creates the app's services on a simulated phone. The page's query sets `phone`, an id with its
 * own storage and safe-area insets, and `link`, the URL that launched the app.
 */
export async function startSimulator() {
  const query = new URLSearchParams(window.location.search);
  const phoneId = query.get('phone') ?? '1';
  const namespace = `hereabouts-phone-${phoneId}`;
  const conditionsKey = `${namespace}/conditions`;
  const device = await loadBrowserDevice(namespace);
  let conditions = { ...DEFAULT_CONDITIONS, ...JSON.parse(localStorage.getItem(conditionsKey)) };

  async function applyConditions() {
    const { linkState, state } = NETWORKS[conditions.network];
    const serverUrl = await setLinkState(phoneId, linkState);
    const { isConnected, type } = await device.network.getState();
    if (state.isConnected !== isConnected || (state.type ?? type) !== type) {
      device.network.setState(state);
    }
    device.camera.setPermissionResponse(conditions.isCameraAllowed);
    return serverUrl;
  }

  async function emitSensorReadings() {
    const { foreground, areServicesEnabled } = await device.location.getPermissions();
    device.notifications.deliverDueNotifications();
    device.barometer.emitPressure(conditions.pressureHpa);
    if (conditions.position && foreground === 'granted' && areServicesEnabled) {
      await device.location.emitFix(conditions.position);
    }
  }

  document.documentElement.classList.toggle('has-insets', query.has('phone'));
  device.system.setInitialUrl(query.get('link'));
  const services = createServices(device, createDevConfig(await applyConditions()));
  device.location.setBackgroundHandler(services.handleBackgroundFixes);
  setInterval(emitSensorReadings, SENSOR_INTERVAL_MS);

  return {
    device,
    services,
    getConditions: () => conditions,
    async setConditions(changes) {
      conditions = { ...conditions, ...changes };
      localStorage.setItem(conditionsKey, JSON.stringify(conditions));
      await applyConditions();
    },
    /** As in the system's settings: the app is in the background during the change. */
    changePermissions(changes) {
      device.appState.setForeground(false);
      device.location.setPermissions(changes);
      device.appState.setForeground(true);
    },
    /** Signs in with the code that the server really sent, without the sign-in screens. */
    async signIn(phoneNumber) {
      await services.start();
      await services.auth.requestCode(phoneNumber);
      const messages = await listSmsMessages();
      const { code } = messages.find((message) => message.phoneNumber === phoneNumber);
      await services.auth.verifyCode(phoneNumber, code);
    },
  };
}
