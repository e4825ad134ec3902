import axios from 'axios';
import { getFloorCalibration } from '../geo/mapPlacement.js';
import { getInteriorPoint } from '../geo/polygons.js';

export async function loadVenueMap(serverUrl, mapId) {
  const { data } = await axios.get(`${serverUrl}/maps/${mapId}`);
  return data;
}

/** Loads the maps on the first page of the catalog. */
export async function loadCatalogMaps(serverUrl) {
  const { data } = await axios.get(`${serverUrl}/catalog`);
  return Promise.all(data.map(({ id }) => loadVenueMap(serverUrl, id)));
}

/** Returns the position and floor of someone who stands on the image pixel `point`. */
export function getPointPosition(venueMap, point, floorId = venueMap.floors[0].id) {
  const floor = venueMap.floors.find(({ id }) => id === floorId);
  return { ...getFloorCalibration(floor).unprojectPoint(point), floorLevel: floor.level };
}

/** Returns the position and floor of someone who stands well inside `area`. */
export function getAreaPosition(venueMap, area) {
  return getPointPosition(venueMap, getInteriorPoint(area.polygon), area.floorId);
}
