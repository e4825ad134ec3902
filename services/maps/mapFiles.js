import { formatTileUrl, listTiles } from '../../geo/tilePyramid.js';

// A map's files are in maps/{mapId}/{version}/. Paths are relative, because the location of the
// app's directory changes with every update on iOS.
export const MAPS_DIRECTORY = 'maps';
export const RECORD_FILE_NAME = 'map.json';

export function getMapDirectory(mapId) {
  return `${MAPS_DIRECTORY}/${mapId}`;
}

export function getVersionDirectory({ id, version }) {
  return `${getMapDirectory(id)}/${version}`;
}

/** Flattens a URL path to one name, so that one directory listing shows every file of a map. */
export function getFileName(url) {
  return url.replace(/[^\w.-]/g, '~');
}

export function getFilePath(venueMap, url) {
  return `${getVersionDirectory(venueMap)}/${getFileName(url)}`;
}

/** Lists the URL of every image that `venueMap` needs offline. */
export function listFileUrls(venueMap) {
  const floorUrls = venueMap.floors.flatMap((floor) => [
    floor.imageUrl,
    ...listTiles(floor).map((tile) => formatTileUrl(floor.tiles.urlTemplate, tile)),
  ]);
  return [...new Set([venueMap.thumbnailUrl, ...floorUrls].filter(Boolean))];
}
