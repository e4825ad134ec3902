import { useEffect, useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { durations } from '../styles/motion.js';
import { createDebouncer } from '../utils/debounce.js';

const SNAPSHOT_TIMING = { delayMs: 60, maxDelayMs: 400 };
const MOVE_TIMING = { duration: durations.recenter, easing: Easing.out(Easing.cubic) };

/**
 * The viewport lives on the UI thread. React sees only a snapshot, taken when it comes to rest and a
 * few times a second while it moves, so no frame of a gesture waits for a render.
 *
 * @typedef {object} ViewportController
 * @property {import('react-native-reanimated').DerivedValue<Viewport>} liveViewport
 * @property {import('zustand').StoreApi<Viewport>} snapshotStore
 * @property {Record<keyof Viewport, import('react-native-reanimated').SharedValue<number>>} values
 * @property {(viewport: Viewport) => void} setViewport A worklet. It also stops any animation.
 * @property {(viewport: Viewport) => void} animateViewport A worklet.
 *
 * @typedef {import('../geo/viewport.js').Viewport} Viewport
 */

/**
 * @param {Viewport} initialViewport
 * @returns {ViewportController}
 */
export function useViewport(initialViewport) {
  const scale = useSharedValue(initialViewport.scale);
  const offsetX = useSharedValue(initialViewport.offsetX);
  const offsetY = useSharedValue(initialViewport.offsetY);
  const liveViewport = useDerivedValue(() => ({
    scale: scale.get(),
    offsetX: offsetX.get(),
    offsetY: offsetY.get(),
  }));

  const [snapshotStore] = useState(() => createStore(() => initialViewport));
  const [{ pushValue, cancel }] = useState(() =>
    createDebouncer((viewport) => snapshotStore.setState(viewport), SNAPSHOT_TIMING),
  );
  useEffect(() => cancel, [cancel]);
  useAnimatedReaction(
    () => liveViewport.get(),
    (viewport, previousViewport) => {
      if (previousViewport) scheduleOnRN(pushValue, viewport);
    },
  );

  return useMemo(() => {
    const setViewport = (viewport) => {
      'worklet';
      scale.set(viewport.scale);
      offsetX.set(viewport.offsetX);
      offsetY.set(viewport.offsetY);
    };
    const animateViewport = (viewport) => {
      'worklet';
      scale.set(withTiming(viewport.scale, MOVE_TIMING));
      offsetX.set(withTiming(viewport.offsetX, MOVE_TIMING));
      offsetY.set(withTiming(viewport.offsetY, MOVE_TIMING));
    };
    const values = { scale, offsetX, offsetY };
    return { liveViewport, snapshotStore, values, setViewport, animateViewport };
  }, [liveViewport, snapshotStore, scale, offsetX, offsetY]);
}
