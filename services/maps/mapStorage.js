import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { createRecordFormat } from '../../stores/persistence.js';
import { logFailure } from '../../utils/asyncTasks.js';
import {
  getFileName,
  getFilePath,
  getMapDirectory,
  getVersionDirectory,
  listFileUrls,
  MAPS_DIRECTORY,
  RECORD_FILE_NAME,
} from './mapFiles.js';

const { serializeRecord, parseRecord } = createRecordFormat('venueMap');

/** Reads and writes installed maps. A version is installed once its record, written last, exists. */
export function createMapStorage(fileStorage) {
  async function listVersions(mapId) {
    const names = await fileStorage.listDirectory(getMapDirectory(mapId));
    return names.map(Number).sort((first, second) => second - first);
  }

  /** Resolves to null for an unfinished download, and rejects for a damaged map. */
  async function loadVersion(mapVersion) {
    const directory = getVersionDirectory(mapVersion);
    const fileNames = new Set(await fileStorage.listDirectory(directory));
    if (!fileNames.has(RECORD_FILE_NAME)) {
      return null;
    }
    const recordPath = getFilePath(mapVersion, RECORD_FILE_NAME);
    const venueMap = parseRecord(await fileStorage.readTextFile(recordPath));
    if (!venueMap) {
      return null;
    }
    const missingUrl = listFileUrls(venueMap).find((url) => !fileNames.has(getFileName(url)));
    if (missingUrl) {
      throw new Error(`${directory} has no file for ${missingUrl}`);
    }
    venueMap.floors.forEach(getFloorCalibration);
    return venueMap;
  }

  async function loadNewestVersion(id) {
    for (const version of await listVersions(id)) {
      const venueMap = await logFailure(`Loading map ${id}`, loadVersion({ id, version }));
      if (venueMap) {
        return venueMap;
      }
    }
    return null;
  }

  /** Loads the newest intact version of every map. */
  async function loadMaps() {
    const mapIds = await fileStorage.listDirectory(MAPS_DIRECTORY);
    const venueMaps = await Promise.all(
      mapIds.map((mapId) => logFailure(`Listing map ${mapId}`, loadNewestVersion(mapId))),
    );
    return venueMaps.filter(Boolean);
  }

  function saveRecord(venueMap) {
    const recordPath = getFilePath(venueMap, RECORD_FILE_NAME);
    return fileStorage.writeTextFile(recordPath, serializeRecord(venueMap));
  }

  async function removeOtherVersions(id, keptVersions) {
    for (const version of await listVersions(id)) {
      if (!keptVersions.includes(version)) {
        await fileStorage.removeDirectory(getVersionDirectory({ id, version }));
      }
    }
  }

  function removeAllVersions(mapId) {
    return fileStorage.removeDirectory(getMapDirectory(mapId));
  }

  return { loadMaps, saveRecord, removeOtherVersions, removeAllVersions };
}
