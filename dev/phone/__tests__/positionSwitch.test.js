import { createFakeDevice } from '../../fakes/index.js';
import { createPositionSwitch } from '../positionSwitch.js';

const REAL_POSITION = { lat: 48.1, lon: 11.6 };
const SIMULATED_POSITION = { lat: 52.1, lon: -1.4 };

jest.useFakeTimers();

async function startWatching({ isSimulated }) {
  const { location } = createFakeDevice();
  await location.requestForegroundPermission();
  const positionSwitch = createPositionSwitch(location, SIMULATED_POSITION);
  positionSwitch.setSimulated(isSimulated);
  const onFix = jest.fn();
  const stopWatching = await positionSwitch.location.watchPosition(onFix, jest.fn());
  return { location, onFix, stopWatching };
}

test.each([
  [false, REAL_POSITION],
  [true, SIMULATED_POSITION],
])('with isSimulated %p, a real fix is reported at %j', async (isSimulated, expectedPosition) => {
  const { location, onFix } = await startWatching({ isSimulated });

  await location.emitFix(REAL_POSITION);

  expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining(expectedPosition));
});

test('reports the simulated position without any real fix', async () => {
  const { onFix } = await startWatching({ isSimulated: true });

  jest.advanceTimersByTime(5000);

  expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining(SIMULATED_POSITION));
});

test('reports nothing after the watch has stopped', async () => {
  const { onFix, stopWatching } = await startWatching({ isSimulated: true });

  stopWatching();
  jest.advanceTimersByTime(5000);

  expect(onFix).not.toHaveBeenCalled();
});
