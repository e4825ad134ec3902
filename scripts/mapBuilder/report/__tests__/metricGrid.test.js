import { fitCalibration } from '../../../../geo/calibration.js';
import { createControlPointGrid, IMAGE_SIZE } from '../../../../testing/mapSources.js';
import { createMetricGrid } from '../metricGrid.js';

const controlPoints = createControlPointGrid();
const floor = { ...IMAGE_SIZE, controlPoints, calibration: fitCalibration(controlPoints) };

test('spaces the lines by a round distance on the ground', () => {
  const { spacingM, lines } = createMetricGrid(floor);

  expect(spacingM).toBe(20);
  expect(lines[1][0].x - lines[0][0].x).toBeCloseTo(20, 1);
});

test('extends past every edge of the image', () => {
  const points = createMetricGrid(floor).lines.flat();

  expect(points.some(({ x, y }) => x < 0 && y < 0)).toBe(true);
  expect(points.some(({ x, y }) => x > floor.widthPx && y > floor.heightPx)).toBe(true);
});
