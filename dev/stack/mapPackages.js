import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILDER_PATH, CACHE_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './paths.js';
import { runCommand } from './processes.js';

const SAMPLE_MAPS_DIRECTORY = path.join(DEV_DIRECTORY, 'maps');
const BUILD_INPUT_DIRECTORIES = [
  SAMPLE_MAPS_DIRECTORY,
  path.join(ROOT_DIRECTORY, 'scripts'),
  path.join(ROOT_DIRECTORY, 'geo'),
  path.join(ROOT_DIRECTORY, 'utils'),
];

function isBuildInput(entry) {
  return entry.isFile() && !entry.parentPath.includes('__tests__');
}

async function hashDirectories(directories) {
  const hash = createHash('sha256');
  for (const directory of directories) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    for (const entry of entries.filter(isBuildInput)) {
      hash.update(entry.name).update(await readFile(path.join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex');
}

/** Runs the program behind `npm run map:build`. */
export function buildMapPackage(sourceDirectory, packageDirectory) {
  return runCommand(process.execPath, [BUILDER_PATH, sourceDirectory, packageDirectory]);
}

/**
 * Builds each map in dev/maps, and resolves to the package directories. They are reused until a
 * sample map or the builder changes.
 */
export async function buildSampleMapPackages() {
  const inputHash = await hashDirectories(BUILD_INPUT_DIRECTORIES);
  const names = await readdir(SAMPLE_MAPS_DIRECTORY);
  const mapNames = names.filter((name) =>
    existsSync(path.join(SAMPLE_MAPS_DIRECTORY, name, 'map.json')),
  );

  return Promise.all(
    mapNames.map(async (name) => {
      const packageDirectory = path.join(CACHE_DIRECTORY, 'maps', inputHash, name);
      if (!existsSync(packageDirectory)) {
        await buildMapPackage(path.join(SAMPLE_MAPS_DIRECTORY, name), packageDirectory);
      }
      return packageDirectory;
    }),
  );
}
