import { setTimeout } from 'node:timers/promises';
import { isProcessRunning } from './processes.js';

const POLL_INTERVAL_MS = 25;

async function isUrlAvailable(url) {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Resolves when `childProcess` serves `url`, and rejects if it exits first. */
export async function waitForUrl(url, childProcess) {
  while (!(await isUrlAvailable(url))) {
    if (!isProcessRunning(childProcess)) {
      throw new Error(`"${childProcess.spawnargs.join(' ')}" exited before it served ${url}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
