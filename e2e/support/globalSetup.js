import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportPreview } from '../../dev/stack/expo.js';
import { buildSampleMapPackages } from '../../dev/stack/mapPackages.js';
import { buildServerBinary } from '../../dev/stack/serverBinary.js';

/** Builds what every test's stack needs, and passes the paths to the workers in the environment. */
export default async function buildStackInputs() {
  const staticDirectory = await mkdtemp(path.join(tmpdir(), 'hereabouts-preview-'));
  const [binaryPath, mapPackageDirectories] = await Promise.all([
    buildServerBinary(),
    buildSampleMapPackages(),
    exportPreview(staticDirectory),
  ]);
  process.env.E2E_STACK_INPUTS = JSON.stringify({
    binaryPath,
    mapPackageDirectories,
    staticDirectory,
  });

  return () => rm(staticDirectory, { recursive: true, force: true });
}
