import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDoubleTapViewport, panViewport, toImagePoint, zoomViewport } from '../geo/viewport.js';

const MAX_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
const MIN_FLING_VELOCITY = 50;
const FLING_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };
// A cubic ease-out starts at three times its mean speed, and it must start at the finger's speed.
const FLING_SECONDS = FLING_TIMING.duration / 3 / 1000;

/**
 * Returns the map's gestures. `moveGesture` belongs around the markers too, so that a pan can start
 * on one; `pressGesture` belongs under them, so that a tap on a marker is not a tap on the map.
 *
 * @param {import('./useViewport.js').ViewportController} controller
 * @param {import('../geo/viewport.js').ViewportLimits} limits
 * @param {object} handlers `onTap` and `onLongPress` receive a point in image pixels.
 */
export function useMapGestures(controller, limits, { onMoveStart, onTap, onLongPress }) {
  // The pan and the pinch each report several times a frame; their sum is applied once.
  const pendingViewport = useSharedValue(null);

  return useMemo(() => {
    const { liveViewport, animateViewport, handleTouchDown } = controller;

    const getViewport = () => {
      'worklet';
      return pendingViewport.get() ?? liveViewport.get();
    };
    const applyPendingViewport = () => {
      'worklet';
      if (pendingViewport.get()) liveViewport.set(pendingViewport.get());
      pendingViewport.set(null);
    };
    const queueViewport = (viewport) => {
      'worklet';
      if (!pendingViewport.get()) globalThis.requestAnimationFrame(applyPendingViewport);
      pendingViewport.set(viewport);
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => {
        cancelAnimation(liveViewport);
        scheduleOnRN(handleTouchDown);
      })
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange((event) => {
        queueViewport(panViewport(getViewport(), { x: event.changeX, y: event.changeY }, limits));
      })
      .onEnd(({ velocityX, velocityY }) => {
        applyPendingViewport();
        if (Math.hypot(velocityX, velocityY) < MIN_FLING_VELOCITY) return;
        const translation = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        liveViewport.set(withTiming(panViewport(getViewport(), translation, limits), FLING_TIMING));
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange((event) => {
        const focalPoint = { x: event.focalX, y: event.focalY };
        queueViewport(zoomViewport(getViewport(), focalPoint, event.scaleChange, limits));
      });

    const doubleTap = Gesture.Tap()
      .withTestId('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => {
        scheduleOnRN(onMoveStart);
        animateViewport(getDoubleTapViewport(getViewport(), event, limits));
      });

    const tap = Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => scheduleOnRN(onTap, toImagePoint(event, getViewport())));

    const longPress = Gesture.LongPress()
      .withTestId('map-long-press')
      .onStart((event) => scheduleOnRN(onLongPress, toImagePoint(event, getViewport())));

    return {
      moveGesture: Gesture.Simultaneous(pan, pinch),
      pressGesture: Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap)),
    };
  }, [controller, pendingViewport, limits, onMoveStart, onTap, onLongPress]);
}
