import { AppState } from 'react-native';

// iOS reports 'inactive' while a system dialog or Control Centre covers the visible app.
function isForegroundState(state) {
  return state !== 'background';
}

export function createAppStateAdapter() {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    subscribeForeground(listener) {
      let isForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        if (isForegroundState(state) !== isForeground) {
          isForeground = isForegroundState(state);
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
