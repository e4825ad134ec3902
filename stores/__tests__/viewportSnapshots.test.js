import { createSnapshotScheduler } from '../viewportSnapshots.js';

const FRAME_DURATION_MS = 20;

/** Pans at `pointsPerSecond` for `durationMs`, and returns the snapshots' `offsets`. */
function panView({ pointsPerSecond, durationMs }) {
  jest.useFakeTimers();
  const offsets = [];
  const scheduler = createSnapshotScheduler(({ offsetX }) => offsets.push(offsetX), {
    width: 400,
    height: 800,
  });
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_DURATION_MS) {
    scheduler.pushViewport({ scale: 1, offsetX: (pointsPerSecond * timeMs) / 1000, offsetY: 0 });
    jest.advanceTimersByTime(FRAME_DURATION_MS);
  }
  return { offsets, scheduler };
}

test('a slow pan has two snapshots a second', () => {
  expect(panView({ pointsPerSecond: 100, durationMs: 1000 }).offsets).toEqual([48, 98]);
});

test('a fast pan has one snapshot in 5 s', () => {
  expect(panView({ pointsPerSecond: 500, durationMs: 6000 }).offsets).toEqual([2490]);
});

test('the last viewport is a snapshot 150 ms after the view stops', () => {
  const { offsets } = panView({ pointsPerSecond: 500, durationMs: 1000 });

  jest.advanceTimersByTime(150);

  expect(offsets).toEqual([490]);
});

test('a new touch postpones the snapshot at rest by 500 ms', () => {
  const { offsets, scheduler } = panView({ pointsPerSecond: 500, durationMs: 1000 });

  scheduler.handleTouchDown();
  jest.advanceTimersByTime(499);
  expect(offsets).toEqual([]);

  jest.advanceTimersByTime(1);
  expect(offsets).toEqual([490]);
});
