import { getFilePath } from './mapFiles.js';
import { createMapInstaller } from './mapInstaller.js';
import { createMapPickup } from './mapPickup.js';

/** The maps on this device: those that the user installs, and those picked up from friends. */
export function createMapService(dependencies) {
  const installer = createMapInstaller(dependencies);
  const pickup = createMapPickup({ ...dependencies, installer });

  return {
    createSubscriptions: pickup.createSubscriptions,
    loadInstalledMaps: installer.loadInstalledMaps,
    installMap(mapId) {
      pickup.setDeclined(mapId, false);
      return installer.installMap(mapId);
    },
    cancelInstall(mapId) {
      pickup.setDeclined(mapId, true);
      return installer.cancelInstall(mapId);
    },
    removeMap(mapId) {
      pickup.setDeclined(mapId, true);
      return installer.removeMap(mapId);
    },
    getFileUri(venueMap, url) {
      return dependencies.device.fileStorage.getFileUri(getFilePath(venueMap, url));
    },
  };
}
