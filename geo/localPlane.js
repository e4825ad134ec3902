/**
 * @typedef {{ lat: number, lon: number }} Position WGS 84 degrees.
 * @typedef {{ eastM: number, northM: number }} Offset Metres from an origin, in its local plane.
 */

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

function convertToUnitVector({ lat, lon }) {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  const cosLat = Math.cos(latRadians);
  return [cosLat * Math.cos(lonRadians), cosLat * Math.sin(lonRadians), Math.sin(latRadians)];
}

function convertToPosition([x, y, z]) {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

function getDotProduct(vectorA, vectorB) {
  return vectorA[0] * vectorB[0] + vectorA[1] * vectorB[1] + vectorA[2] * vectorB[2];
}

/**
 * Returns the mean of `positions` on the sphere, which is also correct across the 180th meridian.
 *
 * @param {Position[]} positions
 * @returns {Position}
 */
export function getCenterPosition(positions) {
  const vectors = positions.map(convertToUnitVector);
  return convertToPosition(
    [0, 1, 2].map((axis) => vectors.reduce((sum, vector) => sum + vector[axis], 0)),
  );
}

/**
 * Creates the azimuthal equidistant plane around `origin`. It preserves the distance and bearing
 * from `origin` to every position on Earth, so a distant position never has a small offset.
 *
 * @param {Position} origin
 * @returns {{ getOffset(position: Position): Offset, getPosition(offset: Offset): Position }}
 */
export function createLocalPlane(origin) {
  const upAxis = convertToUnitVector(origin);
  const eastAxis = convertToUnitVector({ lat: 0, lon: origin.lon + 90 });
  const northAxis = convertToUnitVector({ lat: origin.lat + 90, lon: origin.lon });

  function getOffset(position) {
    const vector = convertToUnitVector(position);
    const east = getDotProduct(vector, eastAxis);
    const north = getDotProduct(vector, northAxis);
    const centralAngle = Math.atan2(Math.hypot(east, north), getDotProduct(vector, upAxis));
    const distanceM = centralAngle * EARTH_RADIUS_M;
    const bearing = Math.atan2(east, north);
    return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
  }

  function getPosition({ eastM, northM }) {
    const centralAngle = Math.hypot(eastM, northM) / EARTH_RADIUS_M;
    const bearing = Math.atan2(eastM, northM);
    const east = Math.sin(centralAngle) * Math.sin(bearing);
    const north = Math.sin(centralAngle) * Math.cos(bearing);
    const up = Math.cos(centralAngle);
    return convertToPosition(
      [0, 1, 2].map((axis) => east * eastAxis[axis] + north * northAxis[axis] + up * upAxis[axis]),
    );
  }

  return { getOffset, getPosition };
}
