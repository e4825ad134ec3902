import { fitCalibration } from '../geo/calibration.js';
import { offsetPosition } from '../geo/distance.js';
import { MAP_FILE_BYTES } from './server/httpTransport.js';

const TOP_LEFT_POSITION = { lat: 51.5, lon: -0.1 };
const FLOOR_SIZE_PX = 1000;
const CONTROL_PIXELS = [
  { x: 100, y: 100 },
  { x: 900, y: 100 },
  { x: 900, y: 900 },
  { x: 100, y: 900 },
];

/** Returns the position at a pixel of a test map, which is north-up at 1 px to the metre. */
export function getPositionAtPixel(x, y) {
  return offsetPosition(TOP_LEFT_POSITION, { eastM: x, northM: -y });
}

/** Returns the polygon of an axis-aligned square. */
export function createSquare(left, top, size) {
  return [
    [left, top],
    [left + size, top],
    [left + size, top + size],
    [left, top + size],
  ];
}

/**
 * Creates a VenueMap of 1000 by 1000 px with one floor, `floor-{level}`, for each of `levels`. The
 * first floor has the areas "Stage" (100 to 200 px on both axes) and "Bar" (600 to 700 px).
 */
export function createVenueMap({ id = 'larkfield', version = 1, levels = [0], ...fields } = {}) {
  const baseUrl = `/img/${id}/${version}`;
  const points = CONTROL_PIXELS.map(({ x, y }) => ({ x, y, ...getPositionAtPixel(x, y) }));
  const floors = levels.map((level) => ({
    id: `floor-${level}`,
    label: level === 0 ? 'Ground' : `Level ${level}`,
    level,
    imageUrl: `${baseUrl}/floors/floor-${level}/image.webp`,
    widthPx: FLOOR_SIZE_PX,
    heightPx: FLOOR_SIZE_PX,
    calibration: fitCalibration(points).solution,
  }));
  return {
    id,
    name: 'Larkfield Festival',
    placeName: 'Larkfield Park',
    attribution: null,
    centerLat: TOP_LEFT_POSITION.lat,
    centerLon: TOP_LEFT_POSITION.lon,
    version,
    fileBytes: (floors.length + 1) * MAP_FILE_BYTES,
    thumbnailUrl: `${baseUrl}/thumbnail.webp`,
    floors,
    controlPoints: floors.flatMap((floor) =>
      points.map((point) => ({ ...point, floorId: floor.id })),
    ),
    areas: [
      { id: 'stage', floorId: floors[0].id, name: 'Stage', polygon: createSquare(100, 100, 100) },
      { id: 'bar', floorId: floors[0].id, name: 'Bar', polygon: createSquare(600, 600, 100) },
    ],
    ...fields,
  };
}
