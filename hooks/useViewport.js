import { useCallback, useEffect, useMemo, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { createSnapshotScheduler } from '../stores/viewportSnapshots.js';
import { durations } from '../styles/motion.js';

/**
 * @typedef {import('../geo/viewport.js').Viewport} Viewport
 *
 * @typedef {object} ViewportController
 * @property {import('react-native-reanimated').SharedValue<Viewport>} liveViewport
 * @property {import('zustand').StoreApi<Viewport>} snapshotStore
 * @property {(viewport: Viewport) => void} animateViewport A worklet.
 * @property {() => void} handleTouchDown Postpones a pending snapshot.
 */

const MOVE_TIMING = { duration: durations.recenter, easing: Easing.out(Easing.cubic) };

function useSnapshotStore(liveViewport, initialViewport, positionFeed) {
  const [snapshotStore] = useState(() => createStore(() => initialViewport));
  const { width, height } = useSafeAreaFrame();
  const scheduler = useMemo(
    () =>
      createSnapshotScheduler(
        (viewport) => {
          snapshotStore.setState(viewport);
          positionFeed.resume();
        },
        { width, height },
      ),
    [snapshotStore, positionFeed, width, height],
  );
  useEffect(() => scheduler.flush, [scheduler]);

  const handleMove = useCallback(
    (viewport) => {
      positionFeed.pause();
      scheduler.pushViewport(viewport);
    },
    [scheduler, positionFeed],
  );
  useAnimatedReaction(
    () => liveViewport.get(),
    (viewport) => scheduleOnRN(handleMove, viewport),
  );
  return { snapshotStore, handleTouchDown: scheduler.handleTouchDown };
}

/**
 * The viewport lives on the UI thread. React sees only a snapshot, taken when it comes to rest and
 * at intervals while it moves, so no frame of a gesture waits for a render.
 *
 * @param {Viewport} initialViewport
 * @param {{ pause: Function, resume: Function }} positionFeed Paused from each move to its snapshot.
 * @returns {ViewportController}
 */
export function useViewport(initialViewport, positionFeed) {
  const liveViewport = useSharedValue(initialViewport);
  const { snapshotStore, handleTouchDown } = useSnapshotStore(
    liveViewport,
    initialViewport,
    positionFeed,
  );

  return useMemo(() => {
    const animateViewport = (viewport) => {
      'worklet';
      liveViewport.set(withTiming(viewport, MOVE_TIMING));
    };
    return { liveViewport, snapshotStore, animateViewport, handleTouchDown };
  }, [liveViewport, snapshotStore, handleTouchDown]);
}
