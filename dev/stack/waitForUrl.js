import { setTimeout } from 'node:timers/promises';
import { isProcessRunning } from './processes.js';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

async function isUrlAvailable(url, signal) {
  try {
    const response = await fetch(url, { signal });
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}

/** Resolves when `childProcess` serves `url`, and rejects if it exits or times out first. */
export async function waitForUrl(url, childProcess) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isUrlAvailable(url, signal))) {
    if (signal.aborted) {
      throw new Error(`${url} was not available within ${TIMEOUT_MS} ms`);
    }
    if (!isProcessRunning(childProcess)) {
      throw new Error(`"${childProcess.spawnargs.join(' ')}" exited before it served ${url}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
