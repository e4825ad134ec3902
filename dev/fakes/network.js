import { createEmitter } from './emitter.js';

export function createFakeNetworkAdapter() {
  const emitter = createEmitter();
  let state = { isConnected: true, type: 'wifi' };

  return {
    getState: async () => state,
    subscribeState: emitter.subscribe,

    setState(changes) {
      state = { ...state, ...changes };
      emitter.emit(state);
    },
  };
}
