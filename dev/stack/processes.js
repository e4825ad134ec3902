import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths.js';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the command's standard output. A failure's message holds its standard error. */
export async function runCommand(command, args, environment = {}) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function isProcessRunning(childProcess) {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

export async function stopProcess(childProcess, signal = 'SIGTERM') {
  if (isProcessRunning(childProcess)) {
    childProcess.kill(signal);
    await once(childProcess, 'exit');
  }
}
