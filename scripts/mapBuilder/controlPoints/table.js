import { parse } from 'csv-parse/sync';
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
// Text that is copied from a web page can contain these invisible characters.
const DIRECTION_MARK_PATTERN = /\p{Bidi_Control}/gu;

/** Turns "Pixel_X (px)" into "pixelx". */
function normalizeHeaderName(text) {
  return text.toLowerCase().replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z0-9]/g, '');
}

function hasUnpairedQuote(lineText) {
  return lineText.split('"').length % 2 === 0;
}

function parseRecords(text, fileName, options) {
  try {
    return parse(text, {
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record: (values, { lines }) => ({
        values: values.map((value) => value.replace(DIRECTION_MARK_PATTERN, '').trim()),
        location: { fileName, lines: [lines] },
      }),
      ...options,
    });
  } catch (error) {
    // The relaxed options leave no other syntax error. csv-parse reports this one at the last line.
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    const line = text.split('\n').findLastIndex(hasUnpairedQuote) + 1;
    throw createBuildError({ fileName, lines: [line] }, 'a double quote is not closed');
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

function isComment({ values, location }, { columnIndexes }) {
  if (!COMMENT_PATTERN.test(values[0])) return false;
  if (columnIndexes.label === 0 && Object.values(columnIndexes).every((index) => values[index])) {
    throw createBuildError(
      location,
      `${quoteText(values[0])} can be a label or start a comment; remove the "#" or the row`,
    );
  }
  return true;
}

function isDataRecord(record, header) {
  const isRepeatedHeader = record.values.map(normalizeHeaderName).join() === header.names.join();
  return record.values.some(Boolean) && !isRepeatedHeader && !isComment(record, header);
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

function describeInvalidNumber(text) {
  if (text === '') return 'the value is missing';
  const advice = text.includes('\uFFFD') ? '; save the file as UTF-8' : '';
  return `${quoteText(text)} is not a valid number${advice}`;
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
  throw createBuildError({ ...location, field: `column ${column}` }, describeInvalidNumber(text));
}
