import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { calibrateFloor } from './calibrateFloor.js';
import { writeFloorImages, writeThumbnail } from './output/images.js';
import { createManifest } from './output/manifest.js';
import { assertReplaceable, writeDirectoryAtomically } from './output/outputDirectory.js';
import { getDownloadBytes, MANIFEST_PATH, REPORT_PATH } from './output/packageLayout.js';
import { renderReport } from './report/renderReport.js';
import { readMapSource } from './source/readMapSource.js';

/**
 * @typedef {object} MapBuild
 * @property {ReturnType<typeof createManifest>} manifest The package's map.json.
 * @property {import('./calibrateFloor.js').CalibratedFloor[]} floors
 */

/**
 * Builds a map package. On any error, `outputDirectory` is left as it was.
 *
 * @param {string} sourceDirectory
 * @param {string} outputDirectory Absent, empty or an earlier package.
 * @param {object} [options]
 * @param {(floorId: string, completedRatio: number) => void} [options.onProgress]
 * @returns {Promise<MapBuild>}
 * @throws {import('./problems.js').MapBuildError}
 */
export async function buildMapPackage(sourceDirectory, outputDirectory, { onProgress } = {}) {
  await assertReplaceable(outputDirectory);
  const source = await readMapSource(sourceDirectory);
  const floors = source.floors.map(calibrateFloor);

  return writeDirectoryAtomically(outputDirectory, async (packageDirectory) => {
    for (const floor of floors) {
      await writeFloorImages(floor, packageDirectory, (ratio) => onProgress?.(floor.id, ratio));
    }
    await writeThumbnail(floors[0], packageDirectory);

    const fileBytes = await getDownloadBytes(floors, packageDirectory);
    const build = { manifest: createManifest({ ...source, floors }, fileBytes), floors };
    await writeFile(path.join(packageDirectory, MANIFEST_PATH), JSON.stringify(build.manifest));
    await writeFile(path.join(packageDirectory, REPORT_PATH), renderReport(build));
    return build;
  });
}
