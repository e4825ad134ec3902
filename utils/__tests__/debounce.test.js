import { createDebouncer } from '../debounce.js';

function setUpDebouncer() {
  jest.useFakeTimers();
  const values = [];
  const debouncer = createDebouncer((value) => values.push(value), {
    delayMs: 100,
    maxDelayMs: 500,
  });
  return { values, ...debouncer };
}

test('only the last value of a burst is passed on', () => {
  const { values, pushValue } = setUpDebouncer();

  pushValue('first');
  pushValue('last');
  jest.runAllTimers();

  expect(values).toEqual(['last']);
});

test('a continuous stream is passed on at the maximum delay', () => {
  const { values, pushValue } = setUpDebouncer();

  for (let timeMs = 0; timeMs < 1000; timeMs += 50) {
    pushValue(timeMs);
    jest.advanceTimersByTime(50);
  }

  expect(values).toEqual([450, 950]);
});

test('flush passes a waiting value on once', () => {
  const { values, pushValue, flush } = setUpDebouncer();

  pushValue('waiting');
  flush();
  flush();
  jest.runAllTimers();

  expect(values).toEqual(['waiting']);
});
