import { createSnapshotScheduler } from '../viewportSnapshots.js';

const FRAME_DURATION_MS = 20;

/** Pans at `pointsPerSecond` for `durationMs`, and returns the offsets of the snapshots. */
function panView({ pointsPerSecond, durationMs }) {
  jest.useFakeTimers();
  const offsets = [];
  const { pushViewport } = createSnapshotScheduler(({ offsetX }) => offsets.push(offsetX), {
    width: 400,
    height: 800,
  });
  for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_DURATION_MS) {
    pushViewport({ scale: 1, offsetX: (pointsPerSecond * timeMs) / 1000, offsetY: 0 });
    jest.advanceTimersByTime(FRAME_DURATION_MS);
  }
  return offsets;
}

test('a slow pan has two snapshots a second', () => {
  expect(panView({ pointsPerSecond: 100, durationMs: 1000 })).toEqual([48, 98]);
});

test('a fast pan has one snapshot in 5 s', () => {
  expect(panView({ pointsPerSecond: 500, durationMs: 6000 })).toEqual([2490]);
});

test('the last viewport is a snapshot 200 ms after the view stops', () => {
  const offsets = panView({ pointsPerSecond: 500, durationMs: 1000 });

  jest.advanceTimersByTime(200);

  expect(offsets).toEqual([490]);
});
