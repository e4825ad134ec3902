import { fitCalibration } from '../../geo/calibration.js';
import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { removeEntry, setEntry } from '../../stores/entries.js';
import { AppError } from '../../utils/appError.js';
import { logFailure } from '../../utils/asyncTasks.js';
import { downloadMapFiles } from './downloadMapFiles.js';
import { createMapStorage } from './mapStorage.js';

const MIN_PROGRESS_STEP_RATIO = 0.01;

/** Fits each floor that came without a calibration, and checks that every calibration loads. */
function calibrateMap(venueMap) {
  function calibrateFloor(floor) {
    const controlPoints = venueMap.controlPoints.filter(({ floorId }) => floorId === floor.id);
    return { ...floor, calibration: floor.calibration ?? fitCalibration(controlPoints).solution };
  }

  try {
    const floors = venueMap.floors.map(calibrateFloor);
    floors.forEach(getFloorCalibration);
    return { ...venueMap, floors };
  } catch (error) {
    throw new AppError('map_invalid', `Map ${venueMap.id} has no calibration: ${error.message}`);
  }
}

/** Installs, updates and removes maps. A map is either completely installed or not at all. */
export function createMapInstaller({ device: { fileStorage }, stores, api }) {
  const storage = createMapStorage(fileStorage);
  const jobsByMapId = new Map();

  const getInstalledVersion = (mapId) => stores.maps.getState().installedMapsById[mapId]?.version;
  const getDownload = (mapId) => stores.maps.getState().downloadsById[mapId];
  const removeDownload = (mapId) => removeEntry(stores.maps, 'downloadsById', mapId);

  function updateDownload(mapId, changes) {
    setEntry(stores.maps, 'downloadsById', mapId, { ...getDownload(mapId), ...changes });
  }

  function reportProgress(mapId, bytes) {
    const { receivedBytes, totalBytes } = getDownload(mapId) ?? {};
    if (bytes - receivedBytes >= totalBytes * MIN_PROGRESS_STEP_RATIO) {
      updateDownload(mapId, { receivedBytes: Math.min(bytes, totalBytes) });
    }
  }

  function removeUnusedFiles(mapId, downloadingVersion) {
    const keptVersions = [getInstalledVersion(mapId), downloadingVersion];
    return logFailure('Removing map files', storage.removeOtherVersions(mapId, keptVersions));
  }

  async function loadInstalledMaps() {
    const venueMaps = (await logFailure('Loading the installed maps', storage.loadMaps())) ?? [];
    const installedMapsById = Object.fromEntries(venueMaps.map((map) => [map.id, map]));
    stores.maps.setState({ installedMapsById });
  }

  async function downloadMap(mapId, signal) {
    const venueMap = calibrateMap(await api.getMap(mapId, signal));
    updateDownload(mapId, { totalBytes: venueMap.fileBytes });
    await removeUnusedFiles(mapId, venueMap.version);
    const onProgress = (bytes) => reportProgress(mapId, bytes);
    await downloadMapFiles({ fileStorage, api }, venueMap, { onProgress, signal });
    await storage.saveRecord(venueMap);
    return venueMap;
  }

  async function runInstall(mapId, signal) {
    try {
      setEntry(stores.maps, 'installedMapsById', mapId, await downloadMap(mapId, signal));
    } catch (error) {
      if (signal.aborted) {
        removeDownload(mapId);
      } else {
        updateDownload(mapId, { status: 'failed', error });
      }
      // The finished files stay, for a retry to reuse.
      return false;
    }
    await removeUnusedFiles(mapId);
    removeDownload(mapId);
    return true;
  }

  /** Resolves to whether the map was installed; a failure is in the store's `downloadsById`. */
  function installMap(mapId) {
    if (!jobsByMapId.has(mapId)) {
      const controller = new AbortController();
      const result = runInstall(mapId, controller.signal).finally(() => jobsByMapId.delete(mapId));
      jobsByMapId.set(mapId, { controller, result });
      updateDownload(mapId, {
        status: 'downloading',
        receivedBytes: 0,
        totalBytes: 0,
        error: null,
      });
    }
    return jobsByMapId.get(mapId).result;
  }

  /** Ends a running download and keeps its finished files. */
  async function pauseInstall(mapId) {
    const job = jobsByMapId.get(mapId);
    job?.controller.abort();
    await job?.result;
  }

  /** Ends a running or failed download and frees its files. An installed version stays. */
  async function cancelInstall(mapId) {
    await pauseInstall(mapId);
    await removeUnusedFiles(mapId);
    removeDownload(mapId);
  }

  async function removeMap(mapId) {
    await cancelInstall(mapId);
    await storage.removeAllVersions(mapId);
    removeEntry(stores.maps, 'installedMapsById', mapId);
  }

  return { loadInstalledMaps, installMap, pauseInstall, cancelInstall, removeMap };
}
