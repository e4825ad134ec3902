import { z } from 'zod';
import { MAX_POINT_COUNT } from '../../../geo/calibration.js';
import { isValidName } from '../../../utils/nameRules.js';
import { quoteText } from '../problems.js';

const MAX_FLOOR_COUNT = 32;
const MAX_AREAS_PER_FLOOR = 500;
const MAX_MAP_NAME_LENGTH = 80;
const MAX_LABEL_LENGTH = 40;
const MAX_ATTRIBUTION_LENGTH = 500;
const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/;
const QUOTED_NUMBER_PATTERN = /^\s*[+-]?\d+(\.\d+)?\s*$/;

function unquoteNumber(value) {
  return typeof value === 'string' && QUOTED_NUMBER_PATTERN.test(value) ? Number(value) : value;
}

function quoteInteger(value) {
  return Number.isInteger(value) ? String(value) : value;
}

/** An unknown field is an error, since it is usually a misspelled optional one. */
function createRecordSchema(shape) {
  const unknownFieldMessage = `unknown field; the fields here are ${Object.keys(shape).join(', ')}`;
  return z.strictObject(shape, {
    error: (issue) => (issue.code === 'unrecognized_keys' ? unknownFieldMessage : undefined),
  });
}

/** An absent field, null and "" all give `defaultValue`. */
function createOptionalSchema(schema, defaultValue) {
  return z.preprocess(
    (value) => (value === null || value === '' ? undefined : value),
    schema.default(defaultValue),
  );
}

const textSchema = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .regex(/^\P{Cc}*$/u, 'must not contain a line break or another control character')
  .regex(/^[^\uFFFD]*$/, 'contains bytes that are not UTF-8; save map.json as UTF-8');

function createNameSchema(maxLength) {
  const message = `is longer than ${maxLength} characters or 1,024 bytes`;
  return z
    .preprocess(quoteInteger, textSchema.normalize())
    .pipe(z.custom((text) => isValidName(text, maxLength), message));
}

const idSchema = z.preprocess(
  quoteInteger,
  z
    .string()
    .trim()
    .regex(ID_PATTERN, {
      error: ({ input }) =>
        `${quoteText(input)} is not a valid id: use 1 to 64 ASCII letters, digits, "-" or "_", ` +
        'starting with a letter or digit',
    }),
);

export const numberSchema = z.preprocess(unquoteNumber, z.number());

const pixelSchema = z.tuple([numberSchema, numberSchema], 'must be a pixel, written as [x, y]');

const areaSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_LABEL_LENGTH),
  polygon: z.array(pixelSchema),
});

export const inlinePointsSchema = z.array(
  z.object({
    x: numberSchema,
    y: numberSchema,
    lat: numberSchema,
    lon: numberSchema,
    label: createOptionalSchema(z.string(), ''),
  }),
);

const floorSchema = createRecordSchema({
  id: idSchema,
  label: createNameSchema(MAX_LABEL_LENGTH),
  level: z.preprocess(unquoteNumber, z.int32()),
  image: textSchema,
  // A union would hide which point is invalid, so `inlinePointsSchema` is applied separately.
  controlPoints: z.union(
    [textSchema, z.array(z.unknown())],
    'must be a file name or an array of { x, y, lat, lon }',
  ),
  crs: createOptionalSchema(z.preprocess(quoteInteger, textSchema), null),
  checkedPoints: createOptionalSchema(z.array(pixelSchema).max(MAX_POINT_COUNT), []),
  areas: createOptionalSchema(
    z.array(areaSchema).max(MAX_AREAS_PER_FLOOR, `has more than ${MAX_AREAS_PER_FLOOR} areas`),
    [],
  ),
});

/** The map.json of a map source. */
export const mapSchema = createRecordSchema({
  id: idSchema,
  name: createNameSchema(MAX_MAP_NAME_LENGTH),
  placeName: createNameSchema(MAX_MAP_NAME_LENGTH),
  attribution: createOptionalSchema(createNameSchema(MAX_ATTRIBUTION_LENGTH), null),
  floors: z
    .array(floorSchema)
    .min(1, 'must have at least 1 floor')
    .max(MAX_FLOOR_COUNT, `has more than ${MAX_FLOOR_COUNT} floors`),
});
