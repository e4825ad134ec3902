import { Barometer } from 'expo-sensors';

const UPDATE_INTERVAL_MS = 1000;

export function createBarometerAdapter() {
  return {
    /** Never calls `listener` on a phone without the sensor. iOS asks for permission on first use. */
    subscribePressure(listener) {
      Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Barometer.addListener(({ pressure }) =>
        listener({ pressureHpa: pressure }),
      );
      return () => subscription.remove();
    },
  };
}
