import { recordRelayEvents } from './relayEvents.js';

/** Wraps a page that runs the app on a simulated phone (dev/preview/simulator.js). */
export function createPhone({ page, url, phoneNumber }) {
  const waitForSimulator = () => page.waitForFunction(() => Boolean(window.simulator));

  /** Calls the function at a dotted path of `window.simulator`, and resolves to its result. */
  function callSimulator(functionPath, ...args) {
    return page.evaluate(
      ([keys, values]) => keys.reduce((parent, key) => parent[key], window.simulator)(...values),
      [functionPath.split('.'), args],
    );
  }

  const callService = (functionPath, ...args) => callSimulator(`services.${functionPath}`, ...args);
  const setConditions = (changes) => callSimulator('setConditions', changes);

  return {
    page,
    phoneNumber,
    /** For example `callService('groups.createGroup', 'Ski')`. */
    callService,
    /** For example `callDevice('system.emitUrl', url)`. */
    callDevice: (functionPath, ...args) => callSimulator(`device.${functionPath}`, ...args),
    getStoreState: (storeName) => callService(`stores.${storeName}.getState`),
    getUserId: async () => (await callService('stores.session.getState')).user.id,
    listRelayEvents: recordRelayEvents(page),

    /** Starts the app, or kills and restarts it. `link` is a URL that launches it. */
    async launchApp({ link } = {}) {
      await page.goto(link ? `${url}&${new URLSearchParams({ link })}` : url);
      await waitForSimulator();
    },
    /** Signs in without the sign-in screens. */
    async signIn(displayName) {
      await callSimulator('signIn', phoneNumber);
      await callService('auth.updateDisplayName', displayName);
    },

    setConditions,
    /** `{ lat, lon, accuracyM?, floorLevel? }` for a fix every second, or null for none. */
    setPosition: (position) => setConditions({ position }),
    /** @param {'wifi' | 'cellular' | 'stalled' | 'none'} network */
    setNetwork: (network) => setConditions({ network }),
    /** For example `{ foreground: 'denied' }` or `{ isPrecise: false }`. */
    setPermissions: (changes) => callSimulator('changePermissions', changes),
  };
}
