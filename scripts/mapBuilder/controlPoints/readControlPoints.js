import path from 'node:path';
import { MAX_POINT_COUNT } from '../../../geo/calibration.js';
import { getDistancePx } from '../../../geo/points.js';
import { assertNoProblems, createBuildError, quoteText } from '../problems.js';
import { selectField, validateDocument } from '../source/jsonDocument.js';
import { inlinePointsSchema } from '../source/mapSchema.js';
import { findSourceFile, readTextFile } from '../source/sourceFiles.js';
import { parseAnnotation } from './annotation.js';
import { parseCsvPoints } from './csvPoints.js';
import { convertToPositions } from './positions.js';
import { parseQgisPoints } from './qgisPoints.js';
import { parseWorldFile } from './worldFile.js';

/**
 * @typedef {import('../problems.js').SourceLocation} SourceLocation
 *
 * @typedef {object} ParsedPoint A control point as its file gives it.
 * @property {number} x
 * @property {number} y
 * @property {[number, number]} coordinates Longitude and latitude, or easting and northing.
 * @property {string} [label]
 * @property {SourceLocation} location
 *
 * @typedef {object} ParsedPoints The result of every `parse…` function in this directory.
 * @property {ParsedPoint[]} points
 * @property {import('./crs.js').CrsDeclaration} [crs] The CRS that the file declares.
 *
 * @typedef {Omit<ParsedPoint, 'coordinates'> & { lat: number, lon: number, isChecked: boolean }} SourcePoint
 */

const MAX_FILE_BYTES = 1e6;
const CHECKED_POINT_TOLERANCE_PX = 1;

const FILE_FORMATS = [
  { extensionPattern: /^\.(csv|tsv|txt)$/i, parseText: parseCsvPoints },
  { extensionPattern: /^\.(json|jsonld)$/i, parseText: parseAnnotation },
  { extensionPattern: /^\.points$/i, parseText: parseQgisPoints, isGisFormat: true },
  {
    extensionPattern: /^\.(wld|[a-z]{2,4}w)$/i,
    parseText: parseWorldFile,
    isGisFormat: true,
    isWorldFile: true,
  },
];

function assertPointCount(pointCount, location) {
  if (pointCount > MAX_POINT_COUNT) {
    const message = `${pointCount} control points; the limit is ${MAX_POINT_COUNT} a floor`;
    throw createBuildError(location, message);
  }
}

function readInlinePoints(document) {
  const location = document.getLocation([]);
  assertPointCount(document.value.length, location);
  const points = validateDocument(document, inlinePointsSchema).map(
    ({ lat, lon, ...point }, index) => ({
      ...point,
      coordinates: [lon, lat],
      location: document.getLocation([index]),
    }),
  );
  return { points, location };
}

async function readPointsFile(fileName, fieldLocation, { image, sourceDirectory }) {
  const file = await findSourceFile(sourceDirectory, fileName, fieldLocation);
  const extension = path.extname(fileName);
  const format = FILE_FORMATS.find(({ extensionPattern }) => extensionPattern.test(extension));
  if (!format) {
    throw createBuildError(
      fieldLocation,
      `unknown file extension in ${quoteText(fileName)}; use .csv, .points (QGIS), ` +
        '.json (Georeference Annotation) or a world file (.pgw, .jgw, .wld)',
    );
  }
  if (format.isGisFormat && image.hasExifRotation) {
    throw createBuildError(
      { fileName },
      'the image has an EXIF rotation, which GIS software ignores, so the pixels in this file ' +
        'are ambiguous. Export the image as PNG, and georeference that',
    );
  }
  const text = await readTextFile(file, MAX_FILE_BYTES);
  const { points, crs } = format.parseText(text, fileName, image);
  assertPointCount(points.length, { fileName });
  return { points, crs, location: { fileName }, isWorldFile: format.isWorldFile };
}

function markCheckedPoints(points, checkedPixels, { getLocation }) {
  const isAtPixel = (point, [x, y]) => getDistancePx(point, { x, y }) <= CHECKED_POINT_TOLERANCE_PX;
  assertNoProblems(
    checkedPixels.flatMap((pixel, index) => {
      if (points.some((point) => isAtPixel(point, pixel))) return [];
      const message = `no control point is at pixel (${pixel.join(', ')})`;
      return [{ location: getLocation(['checkedPoints', index]), message }];
    }),
  );
  return points.map((point) => ({
    ...point,
    isChecked: checkedPixels.some((pixel) => isAtPixel(point, pixel)),
  }));
}

/**
 * Reads a floor's control points, inline or from a file, and converts them to WGS 84 degrees.
 *
 * @param {{ controlPoints: string | unknown[], crs: string | null, checkedPoints: number[][] }} floor
 * @param {object} context
 * @param {import('../source/jsonDocument.js').JsonDocument} context.floorDocument
 * @param {{ widthPx: number, heightPx: number, hasExifRotation: boolean }} context.image
 * @param {string} context.sourceDirectory
 * @returns {Promise<{ controlPoints: SourcePoint[], controlPointsLocation: SourceLocation, isWorldFile: boolean }>}
 */
export async function readControlPoints(floor, context) {
  const { floorDocument } = context;
  const fieldDocument = selectField(floorDocument, ['controlPoints']);
  const parsed = Array.isArray(floor.controlPoints)
    ? readInlinePoints(fieldDocument)
    : await readPointsFile(floor.controlPoints, fieldDocument.getLocation([]), context);

  const crs = floor.crs
    ? { text: floor.crs, location: floorDocument.getLocation(['crs']) }
    : parsed.crs;
  const points = convertToPositions(parsed.points, crs);
  return {
    controlPoints: markCheckedPoints(points, floor.checkedPoints, floorDocument),
    controlPointsLocation: parsed.location,
    isWorldFile: parsed.isWorldFile ?? false,
  };
}
