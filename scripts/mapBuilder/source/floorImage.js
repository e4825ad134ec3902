import { createReadStream } from 'node:fs';
import path from 'node:path';
import { text as readStreamText } from 'node:stream/consumers';
import sharp from 'sharp';
import { createBuildError } from '../problems.js';
import { formatSize } from '../valueFormat.js';

export const MAX_IMAGE_SIDE_PX = 16_384;

const IMAGE_FORMATS = ['png', 'jpeg', 'webp'];
const PDF_SIGNATURE = '%PDF-';
const PDF_RENDER_SIDE_PX = 8000;

function quoteShellArgument(text) {
  return /^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", "'\\''")}'`;
}

/** The suffix keeps pdftoppm from overwriting a PNG beside the PDF, or a PDF that is named .png. */
function getPageImageStem(pdfPath) {
  const { dir, name } = path.parse(pdfPath);
  return path.join(dir, `${name}-page1`);
}

async function assertNotPdf({ fileName, filePath }) {
  const stream = createReadStream(filePath, { end: PDF_SIGNATURE.length - 1 });
  if ((await readStreamText(stream)) !== PDF_SIGNATURE) return;
  const fileArguments = [filePath, getPageImageStem(filePath)].map(quoteShellArgument).join(' ');
  throw createBuildError(
    { fileName },
    'the file is a PDF. Convert it with Poppler, then set "image" to ' +
      `"${getPageImageStem(fileName)}.png": ` +
      `pdftoppm -png -singlefile -cropbox -scale-to ${PDF_RENDER_SIDE_PX} ${fileArguments}`,
  );
}

/**
 * Validates a floor image from its header, without decoding it.
 *
 * @param {import('./sourceFiles.js').SourceFile} file
 * @returns {Promise<{ widthPx: number, heightPx: number, hasExifRotation: boolean }>} The size is
 *   that of the image as displayed, after EXIF rotation.
 */
export async function readImageHeader(file) {
  const { fileName, filePath } = file;
  await assertNotPdf(file);
  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!IMAGE_FORMATS.includes(metadata?.format)) {
    const cause = metadata ? `has the format ${metadata.format}` : 'is not a readable image';
    throw createBuildError({ fileName }, `the file ${cause}; export it as PNG, JPEG or WebP`);
  }

  const size = { widthPx: metadata.autoOrient.width, heightPx: metadata.autoOrient.height };
  if (Math.max(size.widthPx, size.heightPx) > MAX_IMAGE_SIDE_PX) {
    throw createBuildError(
      { fileName },
      `the image has ${formatSize(size)}; the limit is ${MAX_IMAGE_SIDE_PX} px a side`,
    );
  }
  return { ...size, hasExifRotation: metadata.orientation > 1 };
}
