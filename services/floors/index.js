import { setEntry } from '../../stores/entries.js';
import { hasShares } from '../../stores/selectors.js';
import { watchValue } from '../../stores/watchValue.js';
import { createFloorCounter } from './floorCounter.js';

function findNearestLevel(floors, targetLevel) {
  const getDistance = (level) => Math.abs(level - targetLevel);
  return floors
    .map(({ level }) => level)
    .reduce((nearest, level) => (getDistance(level) < getDistance(nearest) ? level : nearest));
}

/** Keeps the user's own floor: their manual choice, moved up and down by the barometer. */
export function createFloorService({ device, stores }) {
  let unsubscribePressure = null;

  function storeLevel(mapId, level) {
    if (stores.floors.getState().ownLevelsByMapId[mapId] !== level) {
      setEntry(stores.floors, 'ownLevelsByMapId', mapId, level);
    }
  }

  /** Returns the map of the last manual choice while the floor on it is shown or sent, or null. */
  function getTrackedMap() {
    const { isRunning, isForeground } = stores.lifecycle.getState();
    const isSent = isRunning && hasShares(stores.sharing.getState());
    const isShown = isForeground && stores.location.getState().watcherCount > 0;
    const { lastChosenMapId } = stores.floors.getState();
    const venueMap = stores.maps.getState().installedMapsById[lastChosenMapId];
    return (isSent || isShown) && venueMap?.floors.length > 1 ? venueMap : null;
  }

  function restartBarometer() {
    unsubscribePressure?.();
    unsubscribePressure = null;
    const venueMap = getTrackedMap();
    if (!venueMap) {
      return;
    }
    const initialLevel = stores.floors.getState().ownLevelsByMapId[venueMap.id];
    const counter = createFloorCounter();
    unsubscribePressure = device.barometer.subscribePressure(({ pressureHpa }) => {
      const floorCount = counter.addReading(pressureHpa, Date.now());
      storeLevel(venueMap.id, findNearestLevel(venueMap.floors, initialLevel + floorCount));
    });
  }

  function setOwnFloor(mapId, level) {
    storeLevel(mapId, level);
    stores.floors.setState({ lastChosenMapId: mapId });
    restartBarometer();
  }

  function createSubscriptions() {
    const { floors, lifecycle, location, maps, sharing } = stores;
    const sourceStores = [floors, lifecycle, location, maps, sharing];
    return [watchValue(sourceStores, getTrackedMap, restartBarometer)];
  }

  return { createSubscriptions, setOwnFloor };
}
