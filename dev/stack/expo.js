import { spawn } from 'node:child_process';
import { DEV_DIRECTORY, EXPO_CLI_PATH } from './paths.js';
import { runCommand } from './processes.js';
import { waitForUrl } from './waitForUrl.js';

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Without a terminal nobody can open the debugger, which Expo would otherwise download.
  ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
};

/** Starts Metro for the browser preview and for development builds. It takes over the terminal. */
export function spawnExpo({ port, serverUrl }) {
  const args = [EXPO_CLI_PATH, 'start', DEV_DIRECTORY, '--dev-client', '--port', String(port)];
  return spawn(process.execPath, args, {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'inherit',
  });
}

/** Resolves when Metro has bundled the preview, which it does only on request. */
export async function waitForPreview(previewUrl, expoProcess) {
  await waitForUrl(previewUrl, expoProcess);
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  // Metro reports a syntax error itself, and bundles again after the fix.
  await (await fetch(previewUrl + bundlePath)).arrayBuffer();
}

export function runExpo(args, environment) {
  return runCommand(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...EXPO_ENVIRONMENT,
    ...environment,
  });
}

/** Writes a production-mode export of the browser preview, whose server is its own origin. */
export function exportPreview(outputDirectory) {
  return runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, DEV_DIRECTORY], {
    EXPO_PUBLIC_SERVER_URL: '',
  });
}
