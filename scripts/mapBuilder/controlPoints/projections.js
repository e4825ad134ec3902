/**
 * Selects the coordinate systems that proj4 converts to within a few metres. A regional datum
 * generally needs a correction grid or another shift in each region, and proj4 has neither.
 */
import proj4 from 'proj4';

// That of WGS 84 and GRS 80, the ellipsoids of satellite-based datums.
const SATELLITE_SEMI_MAJOR_AXIS_M = 6_378_137;

// National systems on a regional datum for which one shift serves the whole country.
const NATIONAL_EPSG_CODES = {
  austria: [31254, 31255, 31256, 31257, 31258, 31259, 31287],
  belgium: [31370],
  germany: [31466, 31467, 31468, 31469],
  greatBritain: [4277, 27700],
  hongKong: [2326],
  hungary: [23700],
  ireland: [29902, 29903],
  luxembourg: [2169],
  netherlands: [28992],
  switzerland: [2056, 21781],
};

// The IG05 datums are on GRS 80, but 78 m from WGS 84, and neither library has their shift.
const MISSING_SHIFT_PATTERN = /DATUM\["IG05/;
const WKT_DATUM_PATTERN =
  /(DATUM|ENSEMBLE)\["(D_)?(WGS.1984|World.Geodetic.System.1984|NAD.?(19)?83|North.American.(Datum.)?1983|ETRS|European.Terrestrial)/;
const WKT_METHOD_NAMES = ['longlat', 'tmerc', 'lcc', 'aea', 'laea'];
const WKT_GEOGRAPHIC_CODE_PATTERN = /GEOGCS\[.*?UNIT\[[^\]]*\]\],AUTHORITY\["EPSG","(\d+)"\]/;
const DATUM_SHIFT_PATTERN = /\+(towgs84|nadgrids)=("[^"]*"|\S+)/;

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

function parseProjection(definition) {
  try {
    return proj4.Proj(definition);
  } catch {
    return null;
  }
}

function isSatelliteBased(projection) {
  // Equidistant Cylindrical is spherical in GDAL and ellipsoidal in proj4, which is 24 km apart.
  return projection?.a === SATELLITE_SEMI_MAJOR_AXIS_M && !projection.names.includes('eqc');
}

/** Returns the proj4 projection of an entry of epsg-index, or null if it would be inaccurate. */
export function createEpsgProjection(epsgEntry) {
  if (!epsgEntry.proj4 || MISSING_SHIFT_PATTERN.test(epsgEntry.wkt)) return null;
  const projection = parseProjection(getProjString(epsgEntry));
  const isNational = Object.values(NATIONAL_EPSG_CODES).flat().includes(Number(epsgEntry.code));
  return isNational || isSatelliteBased(projection) ? projection : null;
}

/** Returns the proj4 projection of a PROJ string, or null if its datum shift is unknown. */
export function createProjStringProjection(projString) {
  const projection = parseProjection(projString);
  return projString.includes('+towgs84=') || isSatelliteBased(projection) ? projection : null;
}

/** Returns the proj4 projection of WKT without an EPSG code, or null if proj4 may misread it. */
export function createWktProjection(wkt) {
  const projection = parseProjection(wkt);
  const hasSupportedMethod = projection?.names.some((name) => WKT_METHOD_NAMES.includes(name));
  return hasSupportedMethod && WKT_DATUM_PATTERN.test(wkt) ? projection : null;
}
