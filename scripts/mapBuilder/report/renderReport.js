import Mustache from 'mustache';
import { getInteriorPoint } from '../../../geo/polygons.js';
import { formatFileSize } from '../../../utils/unitFormat.js';
import { getFloorLayout } from '../output/packageLayout.js';
import { formatProblem } from '../problems.js';
import {
  formatCount,
  formatMeters,
  formatMissingEstimate,
  formatPercentage,
  formatPixels,
  formatPoint,
  formatPosition,
  formatSize,
} from '../valueFormat.js';
import { createMetricGrid } from './metricGrid.js';
import { REPORT_STYLES } from './styles.js';
import { PAGE_TEMPLATE, PARTIAL_TEMPLATES } from './templates.js';

// A shorter arrow, as a ratio of the image width, is hidden by its point at every zoom.
const MIN_ARROW_RATIO = 0.002;

function getWorldMapUrl({ lat, lon }) {
  return `https://www.openstreetmap.org/?mlat=${lat.toFixed(6)}&mlon=${lon.toFixed(6)}&zoom=18`;
}

function formatSvgPoints(points) {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** Markers are placed in percent of the image, so that they keep their size at every zoom. */
function getAnchor({ x, y }, { widthPx, heightPx }) {
  return {
    left: `${((100 * x) / widthPx).toFixed(3)}%`,
    top: `${((100 * y) / heightPx).toFixed(3)}%`,
  };
}

function createErrorView({ errorM, errorPx, affineErrorM, affineErrorPx }) {
  return {
    meters: formatMeters(errorM),
    pixels: formatPixels(errorPx),
    affineMeters: formatMeters(affineErrorM),
    affinePixels: formatPixels(affineErrorPx),
  };
}

/** Returns a view of each control point, the one with the largest error first. */
function createPointViews(floor) {
  const getErrorM = (index) => floor.pointErrors[index]?.errorM ?? 0;
  const indexes = [...floor.controlPoints.keys()].sort(
    (indexA, indexB) => getErrorM(indexB) - getErrorM(indexA),
  );
  const fullBarErrorM = Math.max(getErrorM(indexes[0]), 1);

  return indexes.map((index) => {
    const point = floor.controlPoints[index];
    const error = floor.pointErrors[index] ?? null;
    const hasArrow = error?.errorPx >= MIN_ARROW_RATIO * floor.widthPx;
    return {
      number: index + 1,
      pointLabel: point.label ?? '',
      line: point.location.lines?.[0] ?? '',
      pixel: formatPoint(point),
      position: formatPosition(point),
      worldMapUrl: getWorldMapUrl(point),
      anchor: getAnchor(point, floor),
      predictedAnchor: hasArrow && getAnchor(error.predictedPoint, floor),
      error: error && createErrorView(error),
      barWidth: formatPercentage(getErrorM(index) / fullBarErrorM),
      isOutlier: floor.outlierIndexes.includes(index),
      isChecked: point.isChecked,
    };
  });
}

function createFloorView(floor) {
  const grid = createMetricGrid(floor);
  const points = floor.isWorldFile ? [] : createPointViews(floor);
  return {
    floorId: floor.id,
    floorLabel: floor.label,
    level: floor.level,
    widthPx: floor.widthPx,
    heightPx: floor.heightPx,
    size: formatSize(floor),
    imageUrl: getFloorLayout(floor).imageUrl,
    pointsFileName: floor.controlPointsLocation.fileName,
    expectedError: floor.expectedError && createErrorView(floor.expectedError),
    missingEstimate: !floor.expectedError && formatMissingEstimate(floor),
    coverage: formatPercentage(floor.coverageRatio),
    warnings: floor.warnings.map(formatProblem),
    points,
    worstPoint: points[0],
    areaCount: formatCount(floor.areas.length, 'area'),
    areas: floor.areas.map(({ name, polygon }) => ({
      name,
      vertices: formatSvgPoints(polygon.map(([x, y]) => ({ x, y }))),
      anchor: getAnchor(getInteriorPoint(polygon), floor),
    })),
    gridSpacingM: grid.spacingM,
    gridLines: grid.lines.map(formatSvgPoints),
    folds: floor.foldedPoints.map((point) => getAnchor(point, floor)),
  };
}

/**
 * Renders report.html: a page without scripts that loads only the package's own images.
 *
 * @param {import('../buildMapPackage.js').MapBuild} build
 */
export function renderReport({ manifest, floors }) {
  const center = { lat: manifest.centerLat, lon: manifest.centerLon };
  const view = {
    styles: REPORT_STYLES,
    mapName: manifest.name,
    placeName: manifest.placeName,
    attribution: manifest.attribution,
    thumbnailUrl: manifest.thumbnailUrl,
    floorCount: formatCount(floors.length, 'floor'),
    fileSize: formatFileSize(manifest.fileBytes),
    center: formatPosition(center),
    centerUrl: getWorldMapUrl(center),
    floors: floors.map(createFloorView),
  };
  return Mustache.render(PAGE_TEMPLATE, view, PARTIAL_TEMPLATES);
}
