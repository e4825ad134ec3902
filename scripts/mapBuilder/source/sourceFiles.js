import { readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { decode } from 'whatwg-encoding';
import { formatFileSize } from '../../../utils/unitFormat.js';
import { createBuildError, quoteText } from '../problems.js';

/** @typedef {{ fileName: string, filePath: string, sizeBytes: number }} SourceFile */

function assertInsideDirectory(filePath, directory, location, fileName) {
  const relativePath = path.relative(directory, filePath);
  if (relativePath.split(path.sep)[0] === '..' || path.isAbsolute(relativePath)) {
    throw createBuildError(location, `path ${quoteText(fileName)} leaves the source directory`);
  }
}

/**
 * Finds a regular file in the source directory. Neither `..` nor a symbolic link may lead outside.
 *
 * @param {string} sourceDirectory
 * @param {string} fileName Relative to `sourceDirectory`, with either kind of slash.
 * @param {import('../problems.js').SourceLocation} location Where `fileName` is written.
 * @returns {Promise<SourceFile>}
 */
export async function findSourceFile(sourceDirectory, fileName, location) {
  const namedPath = path.resolve(sourceDirectory, fileName.replaceAll('\\', '/'));
  assertInsideDirectory(namedPath, sourceDirectory, location, fileName);

  const stats = await stat(namedPath).catch((error) => {
    const cause = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw createBuildError(location, `file ${quoteText(fileName)} ${cause}`);
  });
  const filePath = await realpath(namedPath);
  assertInsideDirectory(filePath, await realpath(sourceDirectory), location, fileName);
  if (!stats.isFile()) {
    throw createBuildError(location, `${quoteText(fileName)} is not a regular file`);
  }
  return { fileName, filePath, sizeBytes: stats.size };
}

/**
 * @param {SourceFile} file In UTF-8, or in the encoding of its byte order mark.
 * @param {number} maxBytes
 */
export async function readTextFile({ fileName, filePath, sizeBytes }, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw createBuildError(
      { fileName },
      `the file has ${formatFileSize(sizeBytes)}; the limit is ${formatFileSize(maxBytes)}`,
    );
  }
  return decode(await readFile(filePath), 'UTF-8');
}
