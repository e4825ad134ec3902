import { AppState } from 'react-native';
import { createAppStateAdapter } from '../appState.js';

function recordTransitions([initialState, ...nextStates]) {
  const transitions = [];
  AppState.currentState = initialState;
  createAppStateAdapter().subscribeForeground((isForeground) => transitions.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  nextStates.forEach((state) => emitState(state));
  return transitions;
}

test('a system dialog over the app is no transition', () => {
  expect(recordTransitions(['active', 'inactive', 'active'])).toEqual([]);
});

test('leaving the app and returning are one transition each', () => {
  const states = ['active', 'inactive', 'background', 'inactive', 'active'];

  expect(recordTransitions(states)).toEqual([false, true]);
});

test('a launch for the location task starts in the background', () => {
  AppState.currentState = 'background';

  expect(createAppStateAdapter().isForeground()).toBe(false);
});
