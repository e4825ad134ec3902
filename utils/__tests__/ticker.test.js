import { createFakeDevice } from '../../dev/fakes/index.js';
import { createTicker } from '../ticker.js';

let appState;
let ticker;

beforeEach(() => {
  jest.useFakeTimers();
  ({ appState } = createFakeDevice());
  ticker = createTicker(appState, 1000);
});

afterEach(() => jest.useRealTimers());

test('calls a listener once per interval', () => {
  const listener = jest.fn();
  ticker.subscribe(listener);
  jest.advanceTimersByTime(3000);
  expect(listener).toHaveBeenCalledTimes(3);
});

test('uses one timer for all listeners', () => {
  ticker.subscribe(jest.fn());
  ticker.subscribe(jest.fn());
  expect(jest.getTimerCount()).toBe(1);
});

test('has no timer after the last listener unsubscribes', () => {
  const unsubscribe = ticker.subscribe(jest.fn());
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('has no timer in the background', () => {
  ticker.subscribe(jest.fn());
  appState.setForeground(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('calls the listeners at once on returning to the foreground', () => {
  const listener = jest.fn();
  ticker.subscribe(listener);
  appState.setForeground(false);
  appState.setForeground(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
