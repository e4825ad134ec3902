import getPort from 'get-port';
import { createControlApi } from './controlApi.js';
import { startProxy } from './proxy.js';
import { createServerProcess } from './serverProcess.js';
import { startSmsInbox } from './smsInbox.js';

/**
 * Starts the SMS inbox, the real server and the proxy, for `npm run dev` and the end-to-end tests.
 * @param {object} options
 * @param {string} options.binaryPath
 * @param {string} options.dataDirectory
 * @param {string[]} [options.mapPackageDirectories] Imported into the catalog.
 * @param {string} [options.staticDirectory] A web export for the proxy to serve.
 * @param {number} [options.preferredPort] The proxy's port, if it is free.
 * @param {string} [options.lanAddress] Opens the proxy to the local network, under this address.
 */
export async function startStack({
  binaryPath,
  dataDirectory,
  mapPackageDirectories = [],
  staticDirectory,
  preferredPort,
  lanAddress,
}) {
  const port = await getPort({ port: preferredPort });
  const smsInbox = await startSmsInbox();
  const server = await createServerProcess({
    binaryPath,
    dataDirectory,
    publicUrl: `http://${lanAddress ?? '127.0.0.1'}:${port}`,
    smtpUrl: smsInbox.url,
  });
  const controlApi = createControlApi({ smsInbox });
  const proxy = await startProxy({
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port,
    apiUrl: server.apiUrl,
    relayUrl: server.relayUrl,
    controlRouter: controlApi.router,
    staticDirectory,
  });

  async function stop() {
    await controlApi.stop();
    proxy.stop();
    await server.stop();
    await smsInbox.stop();
  }

  try {
    await server.start();
    for (const packageDirectory of mapPackageDirectories) {
      await server.importMap(packageDirectory);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: `http://127.0.0.1:${port}`, server, smsInbox, stop };
}
