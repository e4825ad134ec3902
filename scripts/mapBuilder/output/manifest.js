import { getCenterPosition } from '../../../geo/localPlane.js';
import { getFloorLayout, THUMBNAIL_PATH } from './packageLayout.js';

const PACKAGE_FORMAT_VERSION = 1;

function createFloorRecord(floor) {
  const { id, label, level, widthPx, heightPx, calibration } = floor;
  const layout = getFloorLayout(floor);
  return { id, label, level, widthPx, heightPx, ...layout, calibration: calibration.solution };
}

/**
 * Returns the content of a package's map.json: a VenueMap without `version`, which the server
 * assigns on import, and with `formatVersion`.
 *
 * @param {import('../source/readMapSource.js').MapSource} map With calibrated floors.
 * @param {number} fileBytes
 */
export function createManifest({ id, name, placeName, attribution, floors }, fileBytes) {
  const controlPoints = floors.flatMap((floor) =>
    floor.controlPoints.map(({ x, y, lat, lon }) => ({ floorId: floor.id, x, y, lat, lon })),
  );
  const center = getCenterPosition(controlPoints);
  return {
    formatVersion: PACKAGE_FORMAT_VERSION,
    id,
    name,
    placeName,
    attribution,
    centerLat: center.lat,
    centerLon: center.lon,
    fileBytes,
    thumbnailUrl: THUMBNAIL_PATH,
    floors: floors.map(createFloorRecord),
    controlPoints,
    areas: floors.flatMap((floor) => floor.areas.map((area) => ({ ...area, floorId: floor.id }))),
  };
}
