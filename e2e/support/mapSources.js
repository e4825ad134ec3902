import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Copies a map source into `parentDirectory` with `changes` to its manifest, and resolves to the
 * copy. An import creates a new version only if the package differs.
 */
export async function writeRevisedSource(sourceDirectory, parentDirectory, changes) {
  const outputDirectory = path.join(parentDirectory, path.basename(sourceDirectory));
  const manifestPath = path.join(outputDirectory, 'map.json');
  await cp(sourceDirectory, outputDirectory, { recursive: true });
  const manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
  await writeFile(manifestPath, JSON.stringify({ ...manifest, ...changes }));
  return outputDirectory;
}
