import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { runCommand, stopProcess, trackProcess } from './processes.js';
import { waitForUrl } from './waitForUrl.js';

// These secrets are public, so they protect nothing. A deployment generates its own.
export const TOKEN_SECRET = 'development-token-secret-0123456789abcdef';
const PHONE_HASH_SECRET = 'development-phone-hash-secret-0123456789abcdef';

const FIXED_ENVIRONMENT = {
  HEREABOUTS_TOKEN_SECRET: TOKEN_SECRET,
  HEREABOUTS_PHONE_HASH_SECRET: PHONE_HASH_SECRET,
  HEREABOUTS_SMS_FROM: 'hereabouts@example.com',
  HEREABOUTS_SMS_RECIPIENT_TEMPLATE: '{digits}@sms.example.com',
  HEREABOUTS_MAX_CODE_REQUESTS_PER_IP_PER_HOUR: '100000',
  HEREABOUTS_MAX_SMS_PER_DAY: '100000',
};

/** Configures the real server on free loopback ports, which it keeps across `stop` and `start`. */
export async function createServerProcess({ binaryPath, dataDirectory, publicUrl, smtpUrl }) {
  const httpAddress = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const relayAddress = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  const environment = {
    ...FIXED_ENVIRONMENT,
    HEREABOUTS_DATA_DIRECTORY: dataDirectory,
    HEREABOUTS_HTTP_ADDRESS: httpAddress,
    HEREABOUTS_RELAY_ADDRESS: relayAddress,
    HEREABOUTS_PUBLIC_URL: publicUrl,
    HEREABOUTS_SMTP_URL: smtpUrl,
    HEREABOUTS_LOG_LEVEL: process.env.HEREABOUTS_LOG_LEVEL ?? 'warn',
  };
  let childProcess = null;

  return {
    apiUrl: `http://${httpAddress}`,
    relayUrl: `http://${relayAddress}`,
    async start() {
      childProcess = spawn(binaryPath, ['serve'], {
        env: { ...process.env, ...environment },
        stdio: ['ignore', 'inherit', 'inherit'],
      });
      await once(trackProcess(childProcess), 'spawn');
      await waitForUrl(`http://${httpAddress}/health`, childProcess);
    },
    async stop(signal) {
      if (childProcess) {
        await stopProcess(childProcess, signal);
      }
    },
    getPid: () => childProcess.pid,
    importMap: (packageDirectory) =>
      runCommand(binaryPath, ['catalog', 'import', packageDirectory], environment),
    removeMap: (mapId) => runCommand(binaryPath, ['catalog', 'remove', mapId], environment),
  };
}
