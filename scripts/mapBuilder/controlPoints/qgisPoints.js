import { parseDecimal } from './numbers.js';
import { parseNumberCell, parseTable } from './table.js';

const CRS_LINE_PATTERN = /^#CRS:(.*)$/m;

const QGIS_FORMAT = {
  columnAliases: {
    mapX: ['mapx'],
    mapY: ['mapy'],
    // Older QGIS versions write pixelX and pixelY.
    sourceX: ['sourcex', 'pixelx'],
    sourceY: ['sourcey', 'pixely'],
    enable: ['enable'],
  },
  requiredColumnSets: [['mapX', 'mapY', 'sourceX', 'sourceY']],
};

function parseCell(row, column) {
  return parseNumberCell(row, column, parseDecimal);
}

function isRowEnabled(row) {
  return row.cells.enable === undefined || parseCell(row, 'enable') !== 0;
}

/**
 * Parses a `.points` file of the QGIS Georeferencer.
 *
 * @returns {import('./readControlPoints.js').ParsedPoints}
 */
export function parseQgisPoints(text, fileName) {
  const crsText = CRS_LINE_PATTERN.exec(text)?.[1].trim();
  const rows = parseTable(text.replace(CRS_LINE_PATTERN, ''), fileName, QGIS_FORMAT);
  return {
    points: rows.filter(isRowEnabled).map((row) => ({
      x: parseCell(row, 'sourceX'),
      // QGIS puts the image below its origin: sourceY is 0 at the top edge and negative inside.
      y: 0 - parseCell(row, 'sourceY'),
      coordinates: [parseCell(row, 'mapX'), parseCell(row, 'mapY')],
      location: row.location,
    })),
    crs: crsText ? { text: crsText, location: { fileName, field: '#CRS' } } : undefined,
  };
}
