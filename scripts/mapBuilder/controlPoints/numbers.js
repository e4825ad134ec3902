/** Parsers for numbers as people type them. Each returns NaN for text that it does not accept. */

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_PATTERNS_BY_DECIMAL_SEPARATOR = {
  '.': /^[+-]?[1-9]\d{0,2}([,\s'’])\d{3}(\1\d{3})*(\.\d+)?$/,
  ',': /^[+-]?[1-9]\d{0,2}([.\s'’])\d{3}(\1\d{3})*(,\d+)?$/,
};
const FULLWIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const HEMISPHERE_PATTERN = /^[NSEW]|[NSEW]$/i;
const SEXAGESIMAL_PATTERN = /^([+-]?)(\d+)[°º] ?([\d.,]+)['′’](?: ?([\d.,]+)(?:["″”]|'')?)?$/;

function normalizeNumberText(text) {
  return text
    .replace(FULLWIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .trim()
    .replace(/^[−–]/, '-');
}

/** Parses a number with a decimal point or comma, and without thousands separators. */
export function parseDecimal(text) {
  const numberText = normalizeNumberText(text);
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText.replace(',', '.')) : NaN;
}

/**
 * Parses a number that may have thousands separators.
 *
 * @param {string} text
 * @param {'.' | ','} decimalSeparator That of the file, which decides the value of "1,234".
 */
export function parseGroupedDecimal(text, decimalSeparator) {
  const numberText = normalizeNumberText(text);
  const groupSeparator =
    GROUPED_PATTERNS_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(numberText)?.[1];
  return parseDecimal(groupSeparator ? numberText.replaceAll(groupSeparator, '') : numberText);
}

function parseSignedDegrees(text) {
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (!match) return parseDecimal(text.replace(/[°º]$/, ''));
  const [, sign, ...partTexts] = match;
  const [degrees, minutes, seconds] = partTexts.map((partText) => parseDecimal(partText ?? '0'));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (sign === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Parses an angle such as `-71.0634`, `71,0634° W` or `71°03'48.2"W`.
 *
 * @param {string} text
 * @param {'NS' | 'EW'} hemispheres The letters of the positive and of the negative hemisphere.
 */
export function parseDegrees(text, hemispheres) {
  const hemisphere = HEMISPHERE_PATTERN.exec(text)?.[0].toUpperCase();
  const degrees = parseSignedDegrees(normalizeNumberText(text.replace(HEMISPHERE_PATTERN, '')));
  if (!hemisphere) return degrees;
  if (!hemispheres.includes(hemisphere) || degrees < 0) return NaN;
  return hemisphere === hemispheres[0] ? degrees : -degrees;
}
