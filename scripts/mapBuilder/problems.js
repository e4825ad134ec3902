/**
 * @typedef {{ fileName: string, lines?: number[], field?: string }} SourceLocation
 * @typedef {{ location: SourceLocation, message: string }} Problem An error or a warning.
 */

const MAX_LISTED_PROBLEM_COUNT = 20;
const MAX_QUOTED_LENGTH = 60;
const listFormat = new Intl.ListFormat('en-GB');

/** Quotes input for a message: shortened, on one line and with control characters escaped. */
export function quoteText(text) {
  const isTooLong = text.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTooLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

/** Formats `values` as "a, b and c". */
export function formatList(values) {
  return listFormat.format(values.map(String));
}

/**
 * @param {SourceLocation[]} locations At least one, all in the same file.
 * @returns {SourceLocation}
 */
export function mergeLocations(locations) {
  const lines = new Set(locations.flatMap((location) => location.lines ?? []));
  return {
    fileName: locations[0].fileName,
    lines: [...lines].sort((lineA, lineB) => lineA - lineB),
    field: formatList(locations.map(({ field }) => field).filter(Boolean)),
  };
}

/** @param {Problem} problem Formatted as "map.json, line 7, floors[0].image: MESSAGE". */
export function formatProblem({ location: { fileName, lines = [], field }, message }) {
  const lineText = lines.length > 0 && `line${lines.length > 1 ? 's' : ''} ${formatList(lines)}`;
  return `${[fileName, lineText, field].filter(Boolean).join(', ')}: ${message}`;
}

/** A mistake in the builder's input, as opposed to a defect of the builder. */
export class MapBuildError extends Error {
  /** @param {Problem[]} problems Each becomes one line of `message`. */
  constructor(problems) {
    const messageLines = problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(formatProblem);
    if (problems.length > messageLines.length) {
      messageLines.push(`${problems.length - messageLines.length} more errors are not listed`);
    }
    super(messageLines.join('\n'));
    this.name = 'MapBuildError';
  }
}

/**
 * @param {SourceLocation} location
 * @param {string} message
 */
export function createBuildError(location, message) {
  return new MapBuildError([{ location, message }]);
}

/** @param {Problem[]} problems */
export function assertNoProblems(problems) {
  if (problems.length > 0) throw new MapBuildError(problems);
}
