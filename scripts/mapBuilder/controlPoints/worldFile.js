import { createBuildError, quoteText } from '../problems.js';
import { parseDecimal } from './numbers.js';

const PARAMETER_COUNT = 6;
// More than the corners, because a transform that is affine in the file's CRS curves in any other.
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function parseParameters(text, fileName) {
  const parameters = text.split(/\r\n|\r|\n/).flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    const value = parseDecimal(line);
    if (Number.isFinite(value)) return [value];
    throw createBuildError(
      { fileName, lines: [lineIndex + 1] },
      `${quoteText(line)} is not a valid number`,
    );
  });
  if (parameters.length !== PARAMETER_COUNT) {
    throw createBuildError(
      { fileName },
      `a world file has ${PARAMETER_COUNT} numbers, one on each line; found ${parameters.length}`,
    );
  }
  return parameters;
}

/**
 * Parses an ESRI world file, and samples its transform on a grid that spans the image.
 *
 * @param {string} text
 * @param {string} fileName
 * @param {{ widthPx: number, heightPx: number }} image
 * @returns {import('./readControlPoints.js').ParsedPoints}
 */
export function parseWorldFile(text, fileName, { widthPx, heightPx }) {
  const [eastPerColumn, northPerColumn, eastPerRow, northPerRow, originEast, originNorth] =
    parseParameters(text, fileName);

  function createPoint(x, y) {
    // The origin of a world file is the centre of the first pixel, which is (0.5, 0.5) here.
    const column = x - 0.5;
    const row = y - 0.5;
    const coordinates = [
      originEast + eastPerColumn * column + eastPerRow * row,
      originNorth + northPerColumn * column + northPerRow * row,
    ];
    return { x, y, coordinates, location: { fileName } };
  }

  return {
    points: SAMPLE_FRACTIONS.flatMap((yFraction) =>
      SAMPLE_FRACTIONS.map((xFraction) => createPoint(xFraction * widthPx, yFraction * heightPx)),
    ),
  };
}
