import { CsvError, parse } from 'csv-parse/sync';
import { findMinimum } from '../../../geo/statistics.js';
import { createBuildError, formatList, quoteText } from '../problems.js';

/**
 * @typedef {Record<string, string[]>} ColumnAliases The accepted header names of each column, in
 *   lower case without punctuation, the most specific first.
 * @typedef {{ cells: Record<string, string>, location: import('../problems.js').SourceLocation }} Row
 */

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const MAX_LINE_COUNT = 10_000;
// Neither a label such as "#1" nor a spreadsheet error such as "#N/A" starts a comment.
const COMMENT_PATTERN = /^#(?!\d|[A-Z/0]{2,}[!?]?$)/;

/** Turns "Pixel_X (px)" into "pixelx". */
function normalizeHeaderName(text) {
  return text.toLowerCase().replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z0-9]/g, '');
}

function parseRecords(text, fileName, options) {
  try {
    return parse(text, {
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record: (values, { lines }) => ({
        values: values.map((value) => value.trim()),
        location: { fileName, lines: [lines] },
      }),
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createBuildError({ fileName, lines: [error.lines] }, `invalid CSV: ${error.message}`);
  }
}

function getColumnIndexes(headerNames, columnAliases) {
  const entries = Object.entries(columnAliases).map(([column, aliases]) => [
    column,
    headerNames.indexOf(aliases.find((alias) => headerNames.includes(alias))),
  ]);
  return Object.fromEntries(entries.filter(([, index]) => index >= 0));
}

/** Returns the record, and its delimiter, that names the most known columns; null if none does. */
function findHeader(text, fileName, columnAliases) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, to_line: MAX_HEADER_LINE, skip_records_with_error: true };
    return parseRecords(text, fileName, options).map(({ values, location }) => {
      const names = values.map(normalizeHeaderName);
      const columnIndexes = getColumnIndexes(names, columnAliases);
      return { delimiter, location, names, columnIndexes, columns: Object.keys(columnIndexes) };
    });
  });
  const headers = candidates.filter(({ columns }) => columns.length > 0);
  return findMinimum(headers, ({ columns }) => -columns.length);
}

function assertValidHeader({ columns, columnIndexes, names, location }, requiredColumnSets) {
  const missingColumns = findMinimum(
    requiredColumnSets.map((columnSet) => columnSet.filter((column) => !columns.includes(column))),
    ({ length }) => length,
  );
  if (missingColumns.length > 0) {
    const expectedColumns = requiredColumnSets[0].filter((column) => !columns.includes(column));
    throw createBuildError(location, `the header has no column for ${formatList(expectedColumns)}`);
  }
  for (const index of Object.values(columnIndexes)) {
    if (names.lastIndexOf(names[index]) !== index) {
      throw createBuildError(location, `the header has two columns named "${names[index]}"`);
    }
  }
}

function isDataRecord({ values }, header) {
  const isRepeatedHeader = values.map(normalizeHeaderName).join() === header.names.join();
  return values.some(Boolean) && !isRepeatedHeader && !COMMENT_PATTERN.test(values[0]);
}

function createRow({ values, location }, { names, columnIndexes, delimiter }) {
  if (values.slice(names.length).some(Boolean)) {
    throw createBuildError(
      location,
      `the row has ${values.length} values and the header ${names.length}; ` +
        `put a value that contains ${quoteText(delimiter)} in double quotes`,
    );
  }
  const cells = Object.entries(columnIndexes).map(([column, index]) => [
    column,
    values[index] ?? '',
  ]);
  return { cells: Object.fromEntries(cells), location };
}

/**
 * Parses delimited text with a header row. It skips anything above the header, empty rows and
 * comment rows, and ignores unknown columns.
 *
 * @param {string} text
 * @param {string} fileName
 * @param {object} format
 * @param {ColumnAliases} format.columnAliases
 * @param {string[][]} format.requiredColumnSets The header must have one; errors name the first.
 * @returns {Row[]}
 */
export function parseTable(text, fileName, { columnAliases, requiredColumnSets }) {
  const lines = text.split(/\r{0,2}\n|\r/);
  if (lines.length > MAX_LINE_COUNT) {
    throw createBuildError({ fileName }, `the file has more than ${MAX_LINE_COUNT} lines`);
  }
  const unixText = lines.join('\n');
  const header = findHeader(unixText, fileName, columnAliases);
  if (!header) {
    throw createBuildError(
      { fileName },
      `no header row was found; expected one such as "${requiredColumnSets[0].join(',')}"`,
    );
  }
  assertValidHeader(header, requiredColumnSets);
  const options = { delimiter: header.delimiter, from_line: header.location.lines[0] + 1 };
  return parseRecords(unixText, fileName, options)
    .filter((record) => isDataRecord(record, header))
    .map((record) => createRow(record, header));
}

/**
 * @param {Row} row
 * @param {string} column
 * @param {(text: string) => number} parseText Returns NaN for invalid text.
 */
export function parseNumberCell({ cells, location }, column, parseText) {
  const text = cells[column];
  const value = parseText(text);
  if (Number.isFinite(value)) return value;
  throw createBuildError(
    { ...location, field: `column ${column}` },
    text === '' ? 'the value is missing' : `${quoteText(text)} is not a valid number`,
  );
}
