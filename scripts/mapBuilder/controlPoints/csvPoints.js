import { createBuildError, quoteText } from '../problems.js';
import { parseDegrees, parseGroupedDecimal } from './numbers.js';
import { parseNumberCell, parseTable } from './table.js';

const POSITION_QUALIFIERS = ['gps', 'wgs84', 'decimal', 'deg', 'dd'];

/** Lists each of the `names` with each of the `qualifiers` before it and after it. */
function qualifyNames(names, qualifiers) {
  return qualifiers.flatMap((word) => names.flatMap((name) => [word + name, name + word]));
}

function listPixelAliases(axis) {
  return [
    ...qualifyNames([axis], ['pixel', 'pixels', 'pix', 'px', 'image', 'img', 'source']),
    `p${axis}`,
    axis,
    ...qualifyNames([axis], ['coordinate', 'coord', 'position', 'pos']),
  ];
}

function listPositionAliases(...names) {
  return [...names, ...qualifyNames(names, POSITION_QUALIFIERS)];
}

const CSV_FORMAT = {
  columnAliases: {
    x: [...listPixelAliases('x'), 'col', 'column'],
    y: [...listPixelAliases('y'), 'row'],
    lat: listPositionAliases('lat', 'latitude'),
    lon: listPositionAliases('lon', 'lng', 'long', 'longitude'),
    position: listPositionAliases(
      'latlon',
      'latlng',
      'latlong',
      'coordinates',
      'coords',
      'gps',
      'position',
    ),
    easting: ['easting', 'east', 'mapx'],
    northing: ['northing', 'north', 'mapy'],
    label: ['label', 'name', 'landmark', 'description'],
  },
  requiredColumnSets: [
    ['x', 'y', 'lat', 'lon'],
    ['x', 'y', 'easting', 'northing'],
    ['x', 'y', 'position'],
  ],
};

function hasColumns({ cells }, ...columns) {
  return columns.every((column) => column in cells);
}

/** Splits a cell such as "51.7493, -0.2946", as online maps copy it, into `lat` and `lon`. */
function expandPositionCell(row) {
  if (hasColumns(row, 'lat', 'lon') || hasColumns(row, 'easting', 'northing')) return row;
  const { cells, location } = row;
  const positionText = cells.position.replace(/^\((.*)\)$/, '$1');
  const parts = [';', ', ', ',', ' ']
    .map((separator) => positionText.split(separator))
    .find(({ length }) => length === 2);
  if (!parts?.every((part) => /[.,°]/.test(part))) {
    throw createBuildError(
      { ...location, field: 'column position' },
      `${quoteText(cells.position)} is not a latitude and longitude such as "51.7493, -0.2946"`,
    );
  }
  return { location, cells: { ...cells, lat: parts[0].trim(), lon: parts[1].trim() } };
}

/**
 * Pixels and eastings cannot always show the separator ("1,234"), but degrees have no thousands,
 * and a thousands separator is followed by exactly three digits.
 */
function findDecimalSeparator(rows) {
  const separators = rows.flatMap(({ cells: { lat, lon, easting, northing, x, y } }) => [
    ...[lat, lon].map((text) => text?.match(/[.,]/)),
    ...[easting, northing, x, y].map((text) => text?.match(/[.,](?!\d{3}$)(?=\d+$)/)),
  ]);
  return separators.find(Boolean)?.[0] ?? '.';
}

function parseCoordinates(row, parseLength) {
  if (hasColumns(row, 'lat', 'lon')) {
    return [
      parseNumberCell(row, 'lon', (text) => parseDegrees(text, 'EW')),
      parseNumberCell(row, 'lat', (text) => parseDegrees(text, 'NS')),
    ];
  }
  return ['easting', 'northing'].map((column) => parseNumberCell(row, column, parseLength));
}

/**
 * Parses a spreadsheet of control points, saved with commas, semicolons or tabs.
 *
 * @returns {import('./readControlPoints.js').ParsedPoints}
 */
export function parseCsvPoints(text, fileName) {
  const rows = parseTable(text, fileName, CSV_FORMAT).map(expandPositionCell);
  const decimalSeparator = findDecimalSeparator(rows);
  const parseLength = (cellText) => parseGroupedDecimal(cellText, decimalSeparator);
  const parsePixels = (cellText) => parseLength(cellText.replace(/px$/i, ''));
  return {
    points: rows.map((row) => ({
      x: parseNumberCell(row, 'x', parsePixels),
      y: parseNumberCell(row, 'y', parsePixels),
      coordinates: parseCoordinates(row, parseLength),
      label: row.cells.label,
      location: row.location,
    })),
  };
}
