import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getDoubleTapViewport,
  getOffsetRanges,
  panViewport,
  toImagePoint,
  zoomViewport,
} from '../geo/viewport.js';

const MAX_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

/**
 * Returns the map's gestures. `moveGesture` belongs around the markers too, so that a pan can start
 * on one; `pressGesture` belongs under them, so that a tap on a marker is not a tap on the map.
 *
 * @param {import('./useViewport.js').ViewportController} controller
 * @param {import('../geo/viewport.js').ViewportLimits} limits
 * @param {object} handlers `onTap` and `onLongPress` receive a point in image pixels.
 */
export function useMapGestures(controller, limits, { onMoveStart, onTap, onLongPress }) {
  return useMemo(() => {
    const { setViewport, animateViewport } = controller;
    const { scale, offsetX, offsetY } = controller.values;

    // A pan and a pinch both update within one frame, and `liveViewport` follows only after it.
    const getViewport = () => {
      'worklet';
      return { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
    };

    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .averageTouches(true)
      .onBegin(() => setViewport(getViewport()))
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange((event) => {
        setViewport(panViewport(getViewport(), { x: event.changeX, y: event.changeY }, limits));
      })
      .onEnd((event) => {
        const ranges = getOffsetRanges(getViewport(), scale.get(), limits);
        offsetX.set(withDecay({ velocity: event.velocityX, clamp: ranges.x }));
        offsetY.set(withDecay({ velocity: event.velocityY, clamp: ranges.y }));
      });

    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(() => scheduleOnRN(onMoveStart))
      .onChange((event) => {
        const focalPoint = { x: event.focalX, y: event.focalY };
        setViewport(zoomViewport(getViewport(), focalPoint, event.scaleChange, limits));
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
  }, [controller, limits, onMoveStart, onTap, onLongPress]);
}
