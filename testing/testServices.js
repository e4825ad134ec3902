import { createFakeDevice } from '../dev/fakes/index.js';
import { createServices } from '../services/index.js';
import { SERVER_URL, SIGN_IN_CODE } from './server/index.js';

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');
const createdServices = [];

afterEach(async () => {
  createdServices.splice(0).forEach((services) => services.stop());
  await flushPromises();
});

/** Lets the app and the test server finish everything that waits for no timer. */
export function flushPromises() {
  return new Promise((resolve) => setRealImmediate(resolve));
}

/** Fakes `Date` and the timers. `process.nextTick` stays real, because socket.io-client needs it. */
export function installFakeClock(now = new Date(2027, 5, 12, 16, 0)) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Creates the real services on a fake device and `server`, without starting them. */
export function createTestServices(server, { device = createFakeDevice(), config } = {}) {
  // The fake file storage downloads with the global fetch.
  globalThis.fetch = server.fetchImage;
  const services = createServices(device, { serverUrl: SERVER_URL, ...config }, server);
  device.location.setBackgroundHandler(services.handleBackgroundFixes);
  createdServices.push(services);
  return services;
}

/**
 * Starts the services; with `user`, signed in and connected, with the groups loaded. They are
 * stopped after the test. The fakes are in `services.device`.
 */
export async function startTestServices(server, { user, ...options } = {}) {
  const services = createTestServices(server, options);
  await services.start();
  if (user) {
    await services.auth.verifyCode(user.phoneNumber, SIGN_IN_CODE);
  }
  await flushPromises();
  return services;
}
