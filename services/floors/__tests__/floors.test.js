import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { createVenueMap } from '../../../testing/venueMaps.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const MAP_ID = 'larkfield';

let app;
let pressureHpa;
beforeEach(async () => {
  app = await createGroupFixture({ venueMap: createVenueMap({ levels: [-1, 0, 1, 2, 3] }) });
  await app.startSharing('untilStopped');
  pressureHpa = 1013;
});

const getOwnLevel = () => app.getState('floors').ownLevelsByMapId[MAP_ID];

/** Changes the pressure evenly, with one reading a second. */
function changePressure(changeHpa, durationMs) {
  const readingCount = durationMs / SECOND_MS;
  app.device.barometer.emitPressure(pressureHpa);
  for (let index = 0; index < readingCount; index += 1) {
    advanceTimeWithoutTimers(SECOND_MS);
    pressureHpa += changeHpa / readingCount;
    app.device.barometer.emitPressure(pressureHpa);
  }
}

test('before a manual choice the floor is unknown and the barometer is off', async () => {
  await app.emitFix();

  expect(app.listSentPositions()).toMatchObject([{ floorLevel: null }]);
  expect(app.device.barometer.getSubscriptionCount()).toBe(0);
});

describe('after a manual choice', () => {
  beforeEach(() => app.services.floors.setOwnFloor(MAP_ID, 0));

  test('that floor is sent', async () => {
    await app.emitFix();

    expect(app.listSentPositions()).toMatchObject([{ floorLevel: 0 }]);
  });

  test('the barometer overrides it', async () => {
    changePressure(-0.5, 30 * SECOND_MS);
    await app.emitFix();

    expect(app.listSentPositions()).toMatchObject([{ floorLevel: 1 }]);
  });

  test('a floor in the fix overrides the barometer', async () => {
    changePressure(-0.5, 30 * SECOND_MS);
    await app.emitFix({ floorLevel: 3 });

    expect(app.listSentPositions()).toMatchObject([{ floorLevel: 3 }]);
  });

  test('a change of floor is sent within 10 s without any movement', async () => {
    await app.emitFix();

    app.services.floors.setOwnFloor(MAP_ID, 2);
    await advanceTime(10 * SECOND_MS);

    expect(app.listSentPositions().at(-1).floorLevel).toBe(2);
  });

  test.each([
    ['falling weather pressure', -2, 3 * HOUR_MS, 0],
    ['rising weather pressure', 2, 3 * HOUR_MS, 0],
    ['stairs up', -0.5, 30 * SECOND_MS, 1],
    ['stairs down', 0.5, 30 * SECOND_MS, -1],
    ['slow stairs', -0.45, 90 * SECOND_MS, 1],
    ['half a flight', -0.23, 10 * SECOND_MS, 0],
    ['a lift', -1.35, 6 * SECOND_MS, 3],
    ['a climb beyond the top floor', -4.5, MINUTE_MS, 3],
  ])('%s (%d hPa in %d ms) ends on level %d', (_name, changeHpa, durationMs, expectedLevel) => {
    changePressure(changeHpa, durationMs);

    expect(getOwnLevel()).toBe(expectedLevel);
  });

  test('repeated trips up and down accumulate no error', () => {
    for (let tripIndex = 0; tripIndex < 10; tripIndex += 1) {
      changePressure(-1, MINUTE_MS);
      changePressure(0.05, 5 * MINUTE_MS);
      changePressure(1, 10 * SECOND_MS);
      changePressure(0.05, 5 * MINUTE_MS);
    }

    expect(getOwnLevel()).toBe(0);
  });

  test('a change across a gap in the readings is not counted', () => {
    changePressure(0, 5 * SECOND_MS);
    advanceTimeWithoutTimers(10 * MINUTE_MS);
    pressureHpa -= 1;

    changePressure(0, 5 * SECOND_MS);

    expect(getOwnLevel()).toBe(0);
  });

  test('a new manual choice restarts the count', () => {
    changePressure(-0.9, 30 * SECOND_MS);

    app.services.floors.setOwnFloor(MAP_ID, 1);
    changePressure(0, 5 * SECOND_MS);

    expect(getOwnLevel()).toBe(1);
  });

  test('the floor survives a restart', async () => {
    changePressure(-0.5, 30 * SECOND_MS);

    await app.restartApp();

    expect(getOwnLevel()).toBe(1);
  });

  test('the barometer stops with the last share', async () => {
    await app.stopSharing();

    expect(app.device.barometer.getSubscriptionCount()).toBe(0);
  });
});
