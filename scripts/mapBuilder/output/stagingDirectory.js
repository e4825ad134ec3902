import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

const TERMINATION_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

/** Repeats the removal, because libvips cannot be cancelled and may still be adding tiles. */
function removeDirectory(directory) {
  while (existsSync(directory)) {
    try {
      rmSync(directory, { recursive: true, force: true });
    } catch (error) {
      if (error.code !== 'ENOTEMPTY') throw error;
    }
  }
}

/**
 * Runs `task` with a new directory in `parentDirectory`. The directory is removed when `task`
 * settles, and also when a signal terminates the process.
 *
 * @template Result
 * @param {string} parentDirectory
 * @param {(stagingDirectory: string) => Promise<Result>} task
 * @returns {Promise<Result>}
 */
export async function runWithStagingDirectory(parentDirectory, task) {
  const stagingDirectory = mkdtempSync(path.join(parentDirectory, '.map-build-'));

  function releaseDirectory() {
    removeDirectory(stagingDirectory);
    for (const signalName of TERMINATION_SIGNALS) process.off(signalName, handleSignal);
  }

  function handleSignal(signalName) {
    releaseDirectory();
    // The signal's default action is immediate, whereas process.exit waits for libvips.
    process.kill(process.pid, signalName);
  }

  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, handleSignal);
  try {
    return await task(stagingDirectory);
  } finally {
    releaseDirectory();
  }
}
