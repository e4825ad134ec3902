import { join } from 'node:path';
import { fitCalibration } from '../../../geo/calibration.js';
import { getNorthAngle, hasUniformScale } from '../../../geo/localScale.js';
import { calibrateFloor } from '../../../scripts/mapBuilder/calibrateFloor.js';
import { readMapSource } from '../../../scripts/mapBuilder/source/readMapSource.js';

async function readFloors(mapId) {
  const { floors } = await readMapSource(join(__dirname, '..', mapId));
  return floors;
}

test.each(['larkfield', 'larkhorn', 'larkby-old-town', 'larkby-expo'])(
  'sample map %s is calibrated without a warning',
  async (mapId) => {
    const floors = await readFloors(mapId);

    expect(floors.flatMap((floor) => calibrateFloor(floor).warnings)).toEqual([]);
  },
);

test.each([
  ['larkfield', true],
  ['larkby-expo', true],
  ['larkhorn', false],
])('sample map %s has a uniform scale: %s', async (mapId, expected) => {
  const [floor] = await readFloors(mapId);

  expect(hasUniformScale(fitCalibration(floor.controlPoints), floor)).toBe(expected);
});

test('north points down the piste map', async () => {
  const [{ controlPoints }] = await readFloors('larkhorn');
  const calibration = fitCalibration(controlPoints);

  const northAngle = getNorthAngle(calibration, calibration.solution.origin);

  expect(Math.abs(northAngle)).toBeGreaterThan(Math.PI / 2);
});
