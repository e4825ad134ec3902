import { createBuildError } from '../problems.js';
import { resolveCrs } from './crs.js';

// National grids and UTM zones are commonly used somewhat beyond their official bounds.
const AREA_OF_USE_MARGIN_DEGREES = 10;
const SET_CRS_ADVICE =
  'set the floor\'s "crs" in map.json to the system of these coordinates, such as "EPSG:3857"';

function isInDegreeRange([lon, lat]) {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

function isNearArea({ lat, lon }, [north, west, south, east]) {
  const margin = AREA_OF_USE_MARGIN_DEGREES;
  const width = west <= east ? east - west : east - west + 360;
  const degreesFromWest = (lon - (west - margin) + 720) % 360;
  return lat >= south - margin && lat <= north + margin && degreesFromWest <= width + 2 * margin;
}

function describeInvalidDegrees([lon, lat], areOtherPointsValid, crs) {
  if (isInDegreeRange([lat, lon])) {
    return `latitude ${lat} is out of range (-90 to 90); latitude and longitude may be swapped`;
  }
  if (areOtherPointsValid) {
    return (
      `latitude ${lat}, longitude ${lon} is out of range for degrees (±90, ±180); ` +
      'look for a missing decimal point'
    );
  }
  const expectation = crs ? `crs ${crs.name} declares degrees` : 'degrees are expected';
  return `${expectation}, but (${lon}, ${lat}) looks like metres; ${SET_CRS_ADVICE}`;
}

function assertDegrees(points, crs) {
  const invalidPoints = points.filter(({ coordinates }) => !isInDegreeRange(coordinates));
  if (invalidPoints.length === 0) return;
  const [{ coordinates, location }] = invalidPoints;
  const areOtherPointsValid = invalidPoints.length <= points.length / 2;
  throw createBuildError(location, describeInvalidDegrees(coordinates, areOtherPointsValid, crs));
}

function assertLengths(points, crs) {
  if (points.length === 0 || points.some(({ coordinates }) => !isInDegreeRange(coordinates)))
    return;
  const [{ coordinates, location }] = points;
  throw createBuildError(
    location,
    `crs ${crs.name} is a projection, but (${coordinates.join(', ')}) looks like degrees; ` +
      'set the floor\'s "crs" in map.json to "EPSG:4326"',
  );
}

function getValidPosition({ coordinates, location }, crs) {
  const position = crs.getPosition(coordinates);
  const isDefined = isInDegreeRange([position.lon, position.lat]);
  if (!isDefined || (crs.areaOfUse && !isNearArea(position, crs.areaOfUse))) {
    throw createBuildError(
      location,
      `(${coordinates.join(', ')}) is outside the area of crs ${crs.name}; ${SET_CRS_ADVICE}`,
    );
  }
  return position;
}

/**
 * Replaces each point's `coordinates` with `lat` and `lon` in WGS 84 degrees.
 *
 * @param {import('./readControlPoints.js').ParsedPoint[]} points
 * @param {import('./crs.js').CrsDeclaration} [crsDeclaration] Without one, the CRS is WGS 84.
 */
export function convertToPositions(points, crsDeclaration) {
  const crs = crsDeclaration ? resolveCrs(crsDeclaration) : null;
  if (!crs || crs.isGeographic) {
    assertDegrees(points, crs);
  } else {
    assertLengths(points, crs);
  }
  return points.map((point) => {
    const { coordinates, ...otherFields } = point;
    const [lon, lat] = coordinates;
    return { ...otherFields, ...(crs ? getValidPosition(point, crs) : { lat, lon }) };
  });
}
