import epsgIndex from 'epsg-index/all.json' with { type: 'json' };
import proj4 from 'proj4';
import { createBuildError, quoteText } from '../problems.js';
import {
  createEpsgProjection,
  createProjStringProjection,
  createWktProjection,
} from './projections.js';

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

// QGIS displays a system as "EPSG:4326 - WGS 84".
const EPSG_CODE_PATTERN = /^(?:EPSG\s*:?\s*)?(\d+)(?: - .*)?$/i;
const WKT_EPSG_CODE_PATTERN = /(?:ID|AUTHORITY)\["EPSG","?(\d+)"?\]\]$/;

/** WKT is resolved by its EPSG code if possible: proj4 misreads that of some, such as EPSG:2056. */
function findEpsgEntry({ text, location }) {
  const code = EPSG_CODE_PATTERN.exec(text)?.[1];
  if (code && !epsgIndex[code]) throw createBuildError(location, `unknown EPSG code ${code}`);
  return epsgIndex[code ?? WKT_EPSG_CODE_PATTERN.exec(text)?.[1]];
}

function createProjection(text, epsgEntry) {
  if (epsgEntry) return createEpsgProjection(epsgEntry);
  return text.includes('[') ? createWktProjection(text) : createProjStringProjection(text);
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
      `crs ${name} cannot be converted accurately to GPS coordinates. Export the ` +
        'points in EPSG:4326, or set the floor\'s "crs" to a supported EPSG code or to a PROJ ' +
        'string with +towgs84',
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
