import fc from 'fast-check';
import {
  createControlPoints,
  listErrorsPx,
  listSiteOffsets,
  SITE_WIDTH_M,
} from '../../testing/controlPoints.js';
import { fitCalibration, getAffineCalibration, loadCalibration } from '../calibration.js';
import { offsetPosition } from '../distance.js';
import { getDistancePx } from '../points.js';

fc.configureGlobal({ seed: 20_260_101, numRuns: 40 });

const DRAWING_WIDTH_PX = 3000;

function getUniformArbitrary(min, max) {
  return fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
}

function getPointArbitrary(maxPx) {
  const coordinate = getUniformArbitrary(-maxPx, maxPx);
  return fc.record({ x: coordinate, y: coordinate });
}

const angleArbitrary = getUniformArbitrary(0, 2 * Math.PI);
const positionArbitrary = fc.record({
  lat: getUniformArbitrary(-90, 90),
  lon: getUniformArbitrary(-180, 180),
});
const originArbitrary = fc.oneof(
  fc.constantFrom({ lat: 78.22, lon: 15.65 }, { lat: -16.8, lon: 180 }, { lat: 0, lon: 0 }),
  positionArbitrary,
);

function createMap({ origin, widthM, rotation, shear, stretch, bend, startIndex, noises }) {
  function draw({ eastM, northM }) {
    const [east, north] = [eastM / widthM, northM / widthM];
    const right = DRAWING_WIDTH_PX * (east + shear * north + bend * Math.sin(5 * north));
    const down = -DRAWING_WIDTH_PX * stretch * (north + bend * Math.cos(4 * east));
    return {
      x: right * Math.cos(rotation) - down * Math.sin(rotation),
      y: right * Math.sin(rotation) + down * Math.cos(rotation),
    };
  }

  const offsets = listSiteOffsets(noises.length + 1, startIndex).map(({ eastM, northM }) => ({
    eastM: (eastM * widthM) / SITE_WIDTH_M,
    northM: (northM * widthM) / SITE_WIDTH_M,
  }));
  const [checkPoint, ...exactPoints] = createControlPoints(draw, offsets, origin);
  const controlPoints = exactPoints.map((point, index) => ({
    ...point,
    x: point.x + noises[index].x,
    y: point.y + noises[index].y,
  }));
  return { origin, widthM, checkPoint, controlPoints };
}

function getMapArbitrary({ maxBend, maxNoisePx }) {
  return fc
    .record({
      origin: originArbitrary,
      widthM: fc.constantFrom(30, 400, 5000, 50_000),
      rotation: angleArbitrary,
      shear: getUniformArbitrary(-1, 1),
      stretch: getUniformArbitrary(0.3, 3),
      bend: getUniformArbitrary(0, maxBend),
      startIndex: fc.nat(1000),
      noises: fc.array(getPointArbitrary(maxNoisePx), { minLength: 4, maxLength: 16 }),
    })
    .map(createMap);
}

const affineMapArbitrary = getMapArbitrary({ maxBend: 0, maxNoisePx: 0 });
const drawnMapArbitrary = getMapArbitrary({ maxBend: 0.1, maxNoisePx: 60 });

test('any rotation, shear and scale is recovered, at any site size and place', () => {
  fc.assert(
    fc.property(affineMapArbitrary, ({ controlPoints, checkPoint }) => {
      const point = fitCalibration(controlPoints).projectPosition(checkPoint);

      expect(getDistancePx(point, checkPoint)).toBeLessThan(0.1);
    }),
  );
});

test('every control point of a drawn map is within 3 px', () => {
  fc.assert(
    fc.property(drawnMapArbitrary, ({ controlPoints }) => {
      const errorsPx = listErrorsPx(fitCalibration(controlPoints), controlPoints);

      expect(Math.max(...errorsPx)).toBeLessThanOrEqual(3);
    }),
  );
});

test('unprojectPoint inverts projectPosition to 0.5 px, on and around the drawing', () => {
  const pointArbitrary = getPointArbitrary(2 * DRAWING_WIDTH_PX);
  fc.assert(
    fc.property(drawnMapArbitrary, pointArbitrary, ({ controlPoints }, point) => {
      const { projectPosition, unprojectPoint } = fitCalibration(controlPoints);

      expect(getDistancePx(projectPosition(unprojectPoint(point)), point)).toBeLessThan(0.5);
    }),
  );
});

test('a distant position is projected by the affine fit alone', () => {
  fc.assert(
    fc.property(drawnMapArbitrary, angleArbitrary, ({ controlPoints, origin, widthM }, bearing) => {
      const calibration = fitCalibration(controlPoints);
      const position = offsetPosition(origin, {
        eastM: 5 * widthM * Math.sin(bearing),
        northM: 5 * widthM * Math.cos(bearing),
      });

      expect(calibration.projectPosition(position)).toEqual(
        getAffineCalibration(calibration).projectPosition(position),
      );
    }),
  );
});

test('every position on Earth has a finite pixel', () => {
  fc.assert(
    fc.property(drawnMapArbitrary, positionArbitrary, ({ controlPoints }, position) => {
      const { x, y } = fitCalibration(controlPoints).projectPosition(position);

      expect(Math.hypot(x, y)).toBeLessThan(Infinity);
    }),
  );
});

test('a solution read back from JSON gives the same pixels', () => {
  fc.assert(
    fc.property(drawnMapArbitrary, ({ controlPoints, checkPoint }) => {
      const { solution, projectPosition } = fitCalibration(controlPoints);

      const loadedCalibration = loadCalibration(JSON.parse(JSON.stringify(solution)));

      expect(loadedCalibration.projectPosition(checkPoint)).toEqual(projectPosition(checkPoint));
    }),
  );
});

test('the order of the control points does not change the pixels', () => {
  fc.assert(
    fc.property(drawnMapArbitrary, ({ controlPoints, checkPoint }) => {
      const [pointA, pointB] = [controlPoints, controlPoints.toReversed()].map((points) =>
        fitCalibration(points).projectPosition(checkPoint),
      );

      expect(getDistancePx(pointA, pointB)).toBeLessThan(0.01);
    }),
  );
});
