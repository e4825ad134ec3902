import { statSync } from 'node:fs';
import { readControlPoints } from '../controlPoints/readControlPoints.js';
import { assertNoProblems, createBuildError } from '../problems.js';
import { validateAreas } from './areas.js';
import { readImageHeader } from './floorImage.js';
import { parseJsonDocument, selectField, validateDocument } from './jsonDocument.js';
import { mapSchema } from './mapSchema.js';
import { findSourceFile, readTextFile } from './sourceFiles.js';

/**
 * @typedef {object} SourceFloor
 * @property {string} id
 * @property {string} label
 * @property {number} level
 * @property {import('./sourceFiles.js').SourceFile} imageFile
 * @property {number} widthPx
 * @property {number} heightPx
 * @property {import('../controlPoints/readControlPoints.js').SourcePoint[]} controlPoints
 * @property {import('../problems.js').SourceLocation} controlPointsLocation
 * @property {boolean} isWorldFile Whether `controlPoints` are sampled from a world file.
 * @property {Array<{ id: string, name: string, polygon: number[][] }>} areas
 *
 * @typedef {object} MapSource
 * @property {string} id
 * @property {string} name
 * @property {string} placeName
 * @property {string | null} attribution
 * @property {SourceFloor[]} floors
 */

const MAP_FILE_NAME = 'map.json';
const MAX_MAP_FILE_BYTES = 4e6;

/** Ignores case, because floor ids name directories, and many file systems do. */
function findDuplicates(entries, description, { getLocation }) {
  const firstPathsByKey = new Map();
  return entries.flatMap(({ value, fieldPath }) => {
    const key = String(value).toLowerCase();
    if (!firstPathsByKey.has(key)) {
      firstPathsByKey.set(key, fieldPath);
      return [];
    }
    const { field } = getLocation(firstPathsByKey.get(key));
    const message = `duplicate ${description} ${JSON.stringify(value)}, also used by ${field}`;
    return [{ location: getLocation(fieldPath), message }];
  });
}

function assertUniqueKeys(floors, document) {
  const listFloorValues = (key) =>
    floors.map((floor, index) => ({ value: floor[key], fieldPath: ['floors', index, key] }));
  const areaIds = floors.flatMap(({ areas }, floorIndex) =>
    areas.map((area, areaIndex) => ({
      value: area.id,
      fieldPath: ['floors', floorIndex, 'areas', areaIndex, 'id'],
    })),
  );
  assertNoProblems([
    ...findDuplicates(listFloorValues('id'), 'floor id', document),
    ...findDuplicates(listFloorValues('level'), 'level', document),
    ...findDuplicates(areaIds, 'area id', document),
  ]);
}

/** @returns {Promise<SourceFloor>} */
async function readFloor(floor, floorDocument, sourceDirectory) {
  const { getLocation } = floorDocument;
  const imageFile = await findSourceFile(sourceDirectory, floor.image, getLocation(['image']));
  const image = await readImageHeader(imageFile);
  return {
    id: floor.id,
    label: floor.label,
    level: floor.level,
    imageFile,
    widthPx: image.widthPx,
    heightPx: image.heightPx,
    ...(await readControlPoints(floor, { floorDocument, image, sourceDirectory })),
    areas: validateAreas(floor.areas, image, (index) => getLocation(['areas', index, 'polygon'])),
  };
}

/**
 * Reads and validates a map source: its map.json, image headers and control-point files.
 *
 * @param {string} sourceDirectory
 * @returns {Promise<MapSource>}
 */
export async function readMapSource(sourceDirectory) {
  if (!statSync(sourceDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw createBuildError(
      { fileName: sourceDirectory },
      `no such directory; SOURCE_DIRECTORY must be the directory that contains ${MAP_FILE_NAME}`,
    );
  }
  const file = await findSourceFile(sourceDirectory, MAP_FILE_NAME, { fileName: sourceDirectory });
  const document = parseJsonDocument(await readTextFile(file, MAX_MAP_FILE_BYTES), MAP_FILE_NAME);
  const map = validateDocument(document, mapSchema);
  assertUniqueKeys(map.floors, document);

  const floors = [];
  for (const [index, floor] of map.floors.entries()) {
    floors.push(await readFloor(floor, selectField(document, ['floors', index]), sourceDirectory));
  }
  return { ...map, floors };
}
