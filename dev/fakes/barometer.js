import { createEmitter } from './emitter.js';

export function createFakeBarometerAdapter() {
  const emitter = createEmitter();

  return {
    subscribePressure: emitter.subscribe,

    emitPressure: (pressureHpa) => emitter.emit({ pressureHpa }),
    getSubscriptionCount: emitter.getListenerCount,
  };
}
