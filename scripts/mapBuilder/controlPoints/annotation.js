import { z } from 'zod';
import { createBuildError } from '../problems.js';
import { parseJsonDocument, selectField, validateDocument } from '../source/jsonDocument.js';
import { numberSchema } from '../source/mapSchema.js';
import { formatSize } from '../valueFormat.js';

// Scaling an image rounds each side to whole pixels.
const MAX_SCALING_ERROR_PX = 2;

const pairSchema = z.tuple([numberSchema, numberSchema]).rest(numberSchema);

const featureSchema = z.object({
  // Drafts of the specification name the field pixelCoords.
  properties: z
    .object({ resourceCoords: pairSchema.optional(), pixelCoords: pairSchema.optional() })
    .refine((value) => value.resourceCoords ?? value.pixelCoords, 'resourceCoords is missing'),
  geometry: z.object({ coordinates: pairSchema }),
});

const sizeSchema = z.object({ width: numberSchema, height: numberSchema });

const annotationSchema = z.object({
  // The target is an image, or a part of its `source`. Its size is optional.
  target: z
    .union([z.object({ source: sizeSchema }).transform(({ source }) => source), sizeSchema])
    .catch(null),
  body: z.object({ features: z.array(featureSchema) }),
});

function selectAnnotation(document) {
  const { items, body } = document.value ?? {};
  if (body) return document;
  if (!Array.isArray(items)) {
    throw createBuildError(
      document.getLocation([]),
      'the file is not a Georeference Annotation: it has neither "body" nor "items"',
    );
  }
  if (items.length !== 1) {
    throw createBuildError(
      document.getLocation(['items']),
      `the page has ${items.length} annotations; keep exactly the one for this floor`,
    );
  }
  return selectField(document, ['items', 0]);
}

/** IIIF servers deliver an image in any size, so it can be a scaled copy of the annotated one. */
function getImageScale({ width, height }, image, location) {
  const scale = Math.max(image.widthPx, image.heightPx) / Math.max(width, height);
  const errorPx = Math.hypot(width * scale - image.widthPx, height * scale - image.heightPx);
  if (!(scale > 0 && errorPx <= MAX_SCALING_ERROR_PX)) {
    throw createBuildError(
      location,
      `the annotation is for an image of ${formatSize({ widthPx: width, heightPx: height })}, ` +
        `and the floor's image (${formatSize(image)}) is not a scaled copy of it`,
    );
  }
  return { x: image.widthPx / width, y: image.heightPx / height };
}

/**
 * Parses a IIIF Georeference Annotation, or an AnnotationPage with one, as Allmaps exports it.
 *
 * @param {string} text
 * @param {string} fileName
 * @param {{ widthPx: number, heightPx: number }} image
 * @returns {import('./readControlPoints.js').ParsedPoints}
 */
export function parseAnnotation(text, fileName, image) {
  const document = selectAnnotation(parseJsonDocument(text, fileName));
  const { target, body } = validateDocument(document, annotationSchema);
  const scale = target
    ? getImageScale(target, image, document.getLocation(['target']))
    : { x: 1, y: 1 };
  return {
    points: body.features.map(({ properties, geometry }, index) => {
      const [x, y] = properties.resourceCoords ?? properties.pixelCoords;
      return {
        x: x * scale.x,
        y: y * scale.y,
        coordinates: geometry.coordinates.slice(0, 2),
        location: document.getLocation(['body', 'features', index]),
      };
    }),
  };
}
