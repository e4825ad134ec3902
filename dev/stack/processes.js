import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths.js';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const childProcesses = new Set();
process.on('exit', () => childProcesses.forEach((childProcess) => childProcess.kill()));

/** Returns `childProcess`, and terminates it if this process exits first. */
export function trackProcess(childProcess) {
  childProcesses.add(childProcess);
  return childProcess.on('exit', () => childProcesses.delete(childProcess));
}

/** Resolves to the command's standard output. A failure's message holds its standard error. */
export async function runCommand(command, args, environment = {}) {
  const execution = promisify(execFile)(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  trackProcess(execution.child);
  return (await execution).stdout;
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

/** Calls `handler` instead of being terminated, which would skip the `exit` listeners. */
export function handleTerminationSignals(handler) {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, handler);
  }
}
