import { spawn } from 'node:child_process';
import { DEV_DIRECTORY, EXPO_CLI_PATH } from './paths.js';
import { runCommand } from './processes.js';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Starts Metro for the browser preview and for development builds. It takes over the terminal. */
export function spawnExpo({ port, serverUrl }) {
  const args = [EXPO_CLI_PATH, 'start', DEV_DIRECTORY, '--dev-client', '--port', String(port)];
  return spawn(process.execPath, args, {
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: 'inherit',
  });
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
