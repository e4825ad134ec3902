import path from 'node:path';
import { formatFileSize } from '../../utils/unitFormat.js';
import { REPORT_PATH } from './output/packageLayout.js';
import { formatProblem } from './problems.js';
import {
  formatCount,
  formatMeters,
  formatMissingEstimate,
  formatPixels,
  formatPosition,
  formatSize,
} from './valueFormat.js';

const LOG_STEP_PERCENT = 25;

/**
 * Returns an `onProgress` callback. It rewrites one line on a terminal, and appends a line per
 * `LOG_STEP_PERCENT` to any other stream.
 *
 * @param {NodeJS.WriteStream} stream
 */
export function createProgressPrinter(stream) {
  const stepPercent = stream.isTTY ? 1 : LOG_STEP_PERCENT;
  let previousText;
  return function printProgress(floorId, completedRatio) {
    const percent = Math.floor((completedRatio * 100) / stepPercent) * stepPercent;
    const text = `Writing the images of floor "${floorId}": ${percent}%`;
    if (text === previousText) return;
    previousText = text;
    stream.write(stream.isTTY && percent < 100 ? `${text}\r` : `${text}\n`);
  };
}

function formatExpectedError({ errorM, errorPx, affineErrorM, affineErrorPx }) {
  return (
    `Expected error: ${formatMeters(errorM)} (${formatPixels(errorPx)}); ` +
    `affine fit alone: ${formatMeters(affineErrorM)} (${formatPixels(affineErrorPx)})`
  );
}

function formatFloorSummary(floor) {
  const contents = [
    formatSize(floor),
    floor.isWorldFile ? 'world file' : formatCount(floor.controlPoints.length, 'control point'),
    formatCount(floor.areas.length, 'area'),
  ];
  return [
    `Floor "${floor.id}": ${contents.join(', ')}`,
    floor.expectedError ? formatExpectedError(floor.expectedError) : formatMissingEstimate(floor),
    ...floor.warnings.map((warning) => `Warning: ${formatProblem(warning)}`),
  ].join('\n  ');
}

/**
 * @param {import('./buildMapPackage.js').MapBuild} build
 * @param {string} outputDirectory
 */
export function formatBuildSummary({ manifest, floors }, outputDirectory) {
  const center = formatPosition({ lat: manifest.centerLat, lon: manifest.centerLon });
  return [
    '',
    ...floors.map(formatFloorSummary),
    '',
    `Built "${manifest.name}", centred on ${center} (${formatFileSize(manifest.fileBytes)})`,
    `  Package: ${outputDirectory}`,
    `  Report:  ${path.join(outputDirectory, REPORT_PATH)}`,
  ].join('\n');
}
