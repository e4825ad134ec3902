import { Barometer } from 'expo-sensors';
import { createBarometerAdapter } from '../barometer.js';

jest.mock('expo-sensors', () => ({
  Barometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

test('asks for one reading a second', () => {
  createBarometerAdapter().subscribePressure(jest.fn());

  expect(Barometer.setUpdateInterval).toHaveBeenCalledWith(1000);
});

test('reports the pressure in hectopascals', () => {
  const listener = jest.fn();
  createBarometerAdapter().subscribePressure(listener);

  const [emitMeasurement] = Barometer.addListener.mock.lastCall;
  emitMeasurement({ pressure: 1012.5, timestamp: 1 });

  expect(listener).toHaveBeenCalledWith({ pressureHpa: 1012.5 });
});
