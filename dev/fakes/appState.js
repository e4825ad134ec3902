import { createEmitter } from './emitter.js';

export function createFakeAppStateAdapter() {
  const emitter = createEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribeForeground: emitter.subscribe,

    setForeground(nextIsForeground) {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        emitter.emit(isForeground);
      }
    },
  };
}
