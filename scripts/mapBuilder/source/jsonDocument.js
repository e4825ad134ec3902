import { parse, printParseErrorCode, visit } from 'jsonc-parser';
import { z } from 'zod';
import { createBuildError, MapBuildError, quoteText } from '../problems.js';

/**
 * @typedef {object} JsonDocument
 * @property {unknown} value
 * @property {(fieldPath: Array<string | number>) => import('../problems.js').SourceLocation} getLocation
 *   For an absent field, the line is that of the nearest enclosing one.
 */

const MAX_NESTING_DEPTH = 32;
const PARSE_OPTIONS = { allowTrailingComma: true };

/** Turns a code such as `CommaExpected` into "comma expected". */
function describeSyntaxError(errorCode) {
  return printParseErrorCode(errorCode)
    .replace(/\B[A-Z]/g, ' $&')
    .toLowerCase();
}

/** Validates the syntax of `text`, and returns the line of each property, object and array. */
function getLinesByField(text, fileName) {
  const linesByField = new Map();
  const createError = (lineIndex, message) =>
    createBuildError({ fileName, lines: [lineIndex + 1] }, message);

  function visitContainer(_offset, _length, lineIndex, _columnIndex, getPath) {
    const fieldPath = getPath();
    if (fieldPath.length >= MAX_NESTING_DEPTH) {
      throw createError(lineIndex, `JSON is nested deeper than ${MAX_NESTING_DEPTH} levels`);
    }
    linesByField.set(JSON.stringify(fieldPath), lineIndex + 1);
  }

  function visitProperty(key, _offset, _length, lineIndex, _columnIndex, getParentPath) {
    const field = JSON.stringify([...getParentPath(), key]);
    if (linesByField.has(field)) {
      const message = `duplicate key ${quoteText(key)}, first used on line ${linesByField.get(field)}`;
      throw createError(lineIndex, message);
    }
    linesByField.set(field, lineIndex + 1);
  }

  function visitError(errorCode, offset, length, lineIndex, columnIndex) {
    const token = length > 0 ? quoteText(text.slice(offset, offset + length)) : 'the end';
    throw createError(
      lineIndex,
      `invalid JSON at ${token} (column ${columnIndex + 1}): ${describeSyntaxError(errorCode)}`,
    );
  }

  const visitor = {
    onObjectBegin: visitContainer,
    onArrayBegin: visitContainer,
    onObjectProperty: visitProperty,
    onError: visitError,
  };
  visit(text, visitor, PARSE_OPTIONS);
  return linesByField;
}

/**
 * Parses JSON, in which comments and trailing commas are allowed.
 *
 * @returns {JsonDocument}
 */
export function parseJsonDocument(text, fileName) {
  const linesByField = getLinesByField(text, fileName);

  function findLine(fieldPath) {
    const line = linesByField.get(JSON.stringify(fieldPath));
    return line ?? (fieldPath.length > 0 ? findLine(fieldPath.slice(0, -1)) : 1);
  }

  return {
    value: parse(text, [], PARSE_OPTIONS),
    getLocation: (fieldPath) => ({
      fileName,
      lines: [findLine(fieldPath)],
      field: z.core.toDotPath(fieldPath),
    }),
  };
}

/**
 * Returns the part of `document` at `parentPath`, with locations that still refer to the whole.
 *
 * @param {JsonDocument} document
 * @param {Array<string | number>} parentPath
 * @returns {JsonDocument}
 */
export function selectField({ value, getLocation }, parentPath) {
  return {
    value: parentPath.reduce((parent, key) => parent[key], value),
    getLocation: (fieldPath) => getLocation([...parentPath, ...fieldPath]),
  };
}

function getIssueMessage(issue) {
  return issue.input === undefined ? 'this required field is missing' : undefined;
}

function listIssuePaths(issue) {
  if (issue.code !== 'unrecognized_keys') return [issue.path];
  return issue.keys.map((key) => [...issue.path, key]);
}

/**
 * Returns the document's value as `schema` parses it, or throws with the location of every issue.
 *
 * @template {z.ZodType} Schema
 * @param {JsonDocument} document
 * @param {Schema} schema
 * @returns {z.output<Schema>}
 */
export function validateDocument({ value, getLocation }, schema) {
  const result = schema.safeParse(value, { error: getIssueMessage });
  if (result.success) return result.data;
  throw new MapBuildError(
    result.error.issues.flatMap((issue) =>
      listIssuePaths(issue).map((fieldPath) => ({
        location: getLocation(fieldPath),
        message: issue.message,
      })),
    ),
  );
}
