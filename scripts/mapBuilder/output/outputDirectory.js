import { existsSync, renameSync } from 'node:fs';
import { mkdir, readdir, readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { createBuildError, quoteText } from '../problems.js';
import { isPackagePath, MANIFEST_PATH } from './packageLayout.js';
import { runWithStagingDirectory } from './stagingDirectory.js';

const FILE_MANAGER_FILE_NAMES = ['.DS_Store', 'Thumbs.db', 'desktop.ini'];

/** Yields the relative path of every file below `directory`, without following symbolic links. */
async function* walkFiles(directory, prefix = '') {
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    if (entry.isDirectory()) {
      yield* walkFiles(path.join(directory, entry.name), `${prefix}${entry.name}/`);
    } else if (!FILE_MANAGER_FILE_NAMES.includes(entry.name)) {
      yield prefix + entry.name;
    }
  }
}

async function hasPackageManifest(directory) {
  try {
    const manifest = JSON.parse(await readFile(path.join(directory, MANIFEST_PATH), 'utf8'));
    return Number.isInteger(manifest.formatVersion) && Array.isArray(manifest.floors);
  } catch {
    return false;
  }
}

/** Throws unless `outputDirectory` is absent, is empty, or holds only an earlier map package. */
export async function assertReplaceable(outputDirectory) {
  if (!existsSync(outputDirectory)) return;
  const location = { fileName: outputDirectory };
  if (!(await stat(outputDirectory)).isDirectory()) {
    throw createBuildError(location, 'OUTPUT_DIRECTORY exists and is not a directory');
  }
  const isPackage = await hasPackageManifest(outputDirectory);
  for await (const relativePath of walkFiles(outputDirectory)) {
    if (!isPackage || !isPackagePath(relativePath)) {
      throw createBuildError(
        location,
        `OUTPUT_DIRECTORY contains ${quoteText(relativePath)}, which is not part of an earlier ` +
          'map package and would be lost. Name a new or empty directory',
      );
    }
  }
}

/** A rename cannot replace a directory that has files, so the previous version moves away first. */
function replaceDirectory(targetDirectory, newDirectory, backupDirectory) {
  const hasPreviousVersion = existsSync(targetDirectory);
  if (hasPreviousVersion) renameSync(targetDirectory, backupDirectory);
  try {
    renameSync(newDirectory, targetDirectory);
  } catch (error) {
    if (hasPreviousVersion) renameSync(backupDirectory, targetDirectory);
    throw error;
  }
}

/**
 * Lets `writeContents` fill a staging directory, which replaces `outputDirectory` on success.
 *
 * @template Result
 * @param {string} outputDirectory
 * @param {(directory: string) => Promise<Result>} writeContents
 * @returns {Promise<Result>}
 */
export async function writeDirectoryAtomically(outputDirectory, writeContents) {
  const targetDirectory = existsSync(outputDirectory)
    ? await realpath(outputDirectory)
    : path.resolve(outputDirectory);
  // A sibling of the target is on the same file system, which a rename requires.
  const parentDirectory = path.dirname(targetDirectory);
  await mkdir(parentDirectory, { recursive: true });
  return runWithStagingDirectory(parentDirectory, async (stagingDirectory) => {
    const newDirectory = path.join(stagingDirectory, 'new');
    await mkdir(newDirectory);
    const result = await writeContents(newDirectory);
    await assertReplaceable(targetDirectory);
    replaceDirectory(targetDirectory, newDirectory, path.join(stagingDirectory, 'previous'));
    return result;
  });
}
