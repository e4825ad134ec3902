import { removeEntry, setEntry } from '../../stores/entries.js';
import { isRefusal } from '../../utils/appError.js';
import { MINUTE_MS } from '../../utils/timeUnits.js';

const MAX_AUTOMATIC_INSTALL_BYTES = 50_000_000;
const SUMMARY_RETRY_INTERVAL_MS = MINUTE_MS;

function toMapSummary({ id, name, placeName, version, fileBytes, floors, thumbnailUrl }) {
  return { id, name, placeName, version, fileBytes, floorCount: floors.length, thumbnailUrl };
}

/** Learns which maps groups and friends use, and installs the small ones on Wi-Fi. */
export function createMapPickup({ stores, api, relay, installer }) {
  const nextRequestTimesByMapId = new Map();
  const automaticInstallIds = new Set();

  const isOnWifi = () => stores.connection.getState().networkType === 'wifi';

  function isInstallDue({ id, version, fileBytes }) {
    const { installedMapsById, downloadsById } = stores.maps.getState();
    const { attemptedVersionsByMapId, isDeclinedByMapId } = stores.mapPickup.getState();
    return (
      fileBytes < MAX_AUTOMATIC_INSTALL_BYTES &&
      version > (installedMapsById[id]?.version ?? 0) &&
      version > (attemptedVersionsByMapId[id] ?? 0) &&
      downloadsById[id]?.status !== 'downloading' &&
      !isDeclinedByMapId[id]
    );
  }

  async function installAutomatically({ id, version }) {
    setEntry(stores.mapPickup, 'attemptedVersionsByMapId', id, version);
    automaticInstallIds.add(id);
    await installer.installMap(id);
    automaticInstallIds.delete(id);
  }

  function listUsedMaps() {
    const { summariesById } = stores.maps.getState();
    const friendMapIds = Object.values(stores.positions.getState().positionsByGroupId)
      .flatMap(Object.values)
      .map(({ mapId }) => mapId);
    return [
      ...Object.values(stores.groups.getState().groupsById).flatMap(({ map }) => map ?? []),
      ...Object.values(summariesById).filter(({ id }) => friendMapIds.includes(id)),
    ];
  }

  function installDueMaps() {
    if (!isOnWifi() || !stores.connection.getState().isRelayConnected) {
      return;
    }
    for (const summary of listUsedMaps()) {
      if (isInstallDue(summary)) {
        installAutomatically(summary);
      }
    }
  }

  // A download that the user did not ask for must not go on over mobile data.
  function postponeInstalls() {
    for (const mapId of automaticInstallIds) {
      automaticInstallIds.delete(mapId);
      removeEntry(stores.mapPickup, 'attemptedVersionsByMapId', mapId);
      installer.pauseInstall(mapId);
    }
  }

  async function loadSummary(mapId) {
    if (Date.now() < nextRequestTimesByMapId.get(mapId)) {
      return;
    }
    nextRequestTimesByMapId.set(mapId, Infinity);
    try {
      setEntry(stores.maps, 'summariesById', mapId, toMapSummary(await api.getMap(mapId)));
    } catch (error) {
      if (!isRefusal(error)) {
        nextRequestTimesByMapId.set(mapId, Date.now() + SUMMARY_RETRY_INTERVAL_MS);
      }
    }
  }

  // A group's own map already comes with its summary.
  async function handlePosition({ groupId, mapId }) {
    if (mapId && stores.groups.getState().groupsById[groupId]?.map?.id !== mapId) {
      await loadSummary(mapId);
      installDueMaps();
    }
  }

  /** Records the user's own decision about a map, which overrides automatic installs. */
  function setDeclined(mapId, isDeclined) {
    automaticInstallIds.delete(mapId);
    setEntry(stores.mapPickup, 'isDeclinedByMapId', mapId, isDeclined);
  }

  function createSubscriptions() {
    return [
      relay.subscribeEvent('position', handlePosition),
      stores.groups.subscribe(installDueMaps),
      stores.connection.subscribe(() => (isOnWifi() ? installDueMaps() : postponeInstalls())),
    ];
  }

  return { createSubscriptions, setDeclined };
}
