import epsgIndex from 'epsg-index/all.json' with { type: 'json' };
import proj4 from 'proj4';
import { createBuildError, quoteText } from '../problems.js';

/**
 * @typedef {object} CrsDeclaration
 * @property {string} text An EPSG code, a PROJ string or WKT.
 * @property {import('../problems.js').SourceLocation} location
 *
 * @typedef {object} Crs A coordinate reference system.
 * @property {string} name
 * @property {boolean} isGeographic Whether its coordinates are angles, rather than lengths.
 * @property {number[] | undefined} areaOfUse North, west, south and east bounds, in degrees.
 * @property {(coordinates: number[]) => { lat: number, lon: number }} getPosition NaN if undefined.
 */

const EPSG_CODE_PATTERN = /^(?:EPSG\s*:?\s*)?(\d+)$/i;
const WKT_EPSG_CODE_PATTERN = /(?:ID|AUTHORITY)\["EPSG","?(\d+)"?\]\]$/;
const WKT_GEOGRAPHIC_CODE_PATTERN = /GEOGCS\[.*?UNIT\[[^\]]*\]\],AUTHORITY\["EPSG","(\d+)"\]/;
const DATUM_SHIFT_PATTERN = /\+(towgs84|nadgrids)=\S+/;
const KNOWN_DATUM_PATTERN = /\+(towgs84=|nadgrids=@null|datum=|ellps=(GRS80|WGS84))/;

/**
 * Prefers proj4's own datum shift to that of epsg-index, which names grid files that proj4 lacks
 * (EPSG:27700), or is off by up to 170 m (EPSG:28992).
 */
function getProjString(epsgEntry) {
  const geographicCode = WKT_GEOGRAPHIC_CODE_PATTERN.exec(epsgEntry.wkt)?.[1];
  const datumShift = proj4.Proj(`+proj=longlat +datum=EPSG_${geographicCode}`).datum_params;
  if (!datumShift) return epsgEntry.proj4;
  return `${epsgEntry.proj4.replace(DATUM_SHIFT_PATTERN, '')} +towgs84=${datumShift.join(',')}`;
}

/** WKT is resolved by its EPSG code if possible: proj4 misreads that of some, such as EPSG:2056. */
function findEpsgEntry({ text, location }) {
  const code = EPSG_CODE_PATTERN.exec(text)?.[1];
  if (code && !epsgIndex[code]) throw createBuildError(location, `unknown EPSG code ${code}`);
  return epsgIndex[code ?? WKT_EPSG_CODE_PATTERN.exec(text)?.[1]];
}

function createProjection(text, epsgEntry) {
  try {
    if (!epsgEntry) return proj4.Proj(text);
    const projString = getProjString(epsgEntry);
    return KNOWN_DATUM_PATTERN.test(projString) ? proj4.Proj(projString) : null;
  } catch {
    return null;
  }
}

/**
 * @param {CrsDeclaration} declaration
 * @returns {Crs}
 */
export function resolveCrs(declaration) {
  const epsgEntry = findEpsgEntry(declaration);
  const name = epsgEntry
    ? `EPSG:${epsgEntry.code} (${epsgEntry.name})`
    : quoteText(declaration.text);
  const projection = createProjection(declaration.text, epsgEntry);
  if (!projection) {
    throw createBuildError(
      declaration.location,
      `crs ${name} cannot be converted to GPS coordinates. Give a supported EPSG code, such as ` +
        '"EPSG:3857", or a PROJ string as the floor\'s "crs"',
    );
  }

  function getPosition(coordinates) {
    // The axes of a PROJ string can point west and south. Those of WKT can be in the order
    // latitude, longitude, which no control-point file follows.
    const shouldEnforceAxis = Boolean(epsgEntry) || declaration.text.startsWith('+');
    try {
      const [lon, lat] = proj4(projection, 'WGS84').forward(coordinates, shouldEnforceAxis);
      return { lat, lon };
    } catch {
      return { lat: NaN, lon: NaN };
    }
  }

  return {
    name,
    isGeographic: projection.names.includes('longlat'),
    areaOfUse: epsgEntry?.bbox,
    getPosition,
  };
}
