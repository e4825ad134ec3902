import { listGridPoints } from '../../../geo/imageBounds.js';
import { createLocalPlane, getCenterPosition } from '../../../geo/localPlane.js';
import { getScaleBar } from '../../../geo/scaleBar.js';

const MIN_CELLS_PER_SIDE = 12;
const SEGMENTS_PER_CELL = 6;
const EXTENT_SAMPLES_PER_SIDE = 12;
// The extent is sampled inside the image, so the grid needs a margin to reach the edges.
const MARGIN_CELL_COUNT = 3;

function getRange(values) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Lists the multiples of `spacingM / stepsPerCell` that cover `range` and its margin. */
function listSteps({ min, max }, spacingM, stepsPerCell) {
  const firstCell = Math.floor(min / spacingM) - MARGIN_CELL_COUNT;
  const lastCell = Math.ceil(max / spacingM) + MARGIN_CELL_COUNT;
  return Array.from(
    { length: (lastCell - firstCell) * stepsPerCell + 1 },
    (_, index) => (firstCell + index / stepsPerCell) * spacingM,
  );
}

/**
 * Projects a north-aligned grid of squares on the ground onto a floor's image.
 *
 * @param {import('../calibrateFloor.js').CalibratedFloor} floor
 * @returns {{ spacingM: number, lines: import('../../../geo/points.js').Point[][] }}
 */
export function createMetricGrid(floor) {
  const { calibration } = floor;
  const plane = createLocalPlane(getCenterPosition(floor.controlPoints));
  const offsets = listGridPoints(floor, EXTENT_SAMPLES_PER_SIDE).map((point) =>
    plane.getOffset(calibration.unprojectPoint(point)),
  );
  const eastRange = getRange(offsets.map(({ eastM }) => eastM));
  const northRange = getRange(offsets.map(({ northM }) => northM));
  const extentM = Math.max(eastRange.max - eastRange.min, northRange.max - northRange.min);
  const spacingM = getScaleBar(1, extentM / MIN_CELLS_PER_SIDE).distanceM;

  const listLines = (range) => listSteps(range, spacingM, 1);
  const listVertices = (range) => listSteps(range, spacingM, SEGMENTS_PER_CELL);
  const projectOffset = (eastM, northM) =>
    calibration.projectPosition(plane.getPosition({ eastM, northM }));
  const northwardLines = listLines(eastRange).map((eastM) =>
    listVertices(northRange).map((northM) => projectOffset(eastM, northM)),
  );
  const eastwardLines = listLines(northRange).map((northM) =>
    listVertices(eastRange).map((eastM) => projectOffset(eastM, northM)),
  );
  return { spacingM, lines: [...northwardLines, ...eastwardLines] };
}
