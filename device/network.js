import NetInfo from '@react-native-community/netinfo';

const KNOWN_TYPES = ['wifi', 'cellular', 'none'];

function toNetworkState({ isConnected, type }) {
  return {
    // NetInfo reports null until it knows, which is no reason to hold requests back.
    isConnected: isConnected !== false,
    type: KNOWN_TYPES.includes(type) ? type : 'other',
  };
}

export function createNetworkAdapter() {
  // By default NetInfo polls a Google server. The app contacts only its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `fetch` would return the cached state, which misses changes made while the app was suspended.
    getState: async () => toNetworkState(await NetInfo.refresh()),
    subscribeState: (listener) =>
      NetInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
