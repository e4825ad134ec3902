import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getRectCenter } from '../../geo/rects.js';
import { zoomViewport } from '../../geo/viewport.js';
import { useMapGestures } from '../../hooks/useMapGestures.js';
import { mapColors } from '../../styles/markers.js';

const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];
const ZOOM_FACTORS = { zoomIn: 2, zoomOut: 0.5 };

/**
 * The surface that is panned and zoomed.
 *
 * @param {object} props Other props are the handlers of `useMapGestures`.
 * @param {import('react').ReactNode} props.imageLayer Laid out in image pixels, and scaled.
 * @param {import('react').ReactNode} props.children Drawn above the image, unscaled.
 */
export function MapCanvas({ name, controller, limits, imageLayer, children, ...handlers }) {
  const { liveViewport, snapshotStore, animateViewport } = controller;
  const { moveGesture, pressGesture } = useMapGestures(controller, limits, handlers);
  const imageLayerStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveViewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  function handleZoomAction({ nativeEvent }) {
    const factor = ZOOM_FACTORS[nativeEvent.actionName];
    const focalPoint = getRectCenter(limits.clearRect);
    handlers.onMoveStart();
    animateViewport(zoomViewport(snapshotStore.getState(), focalPoint, factor, limits));
  }

  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} style={styles.canvas} testID="map-canvas">
        <GestureDetector gesture={pressGesture}>
          <View
            accessible
            accessibilityActions={ZOOM_ACTIONS}
            accessibilityLabel={`Map of ${name}`}
            accessibilityRole="image"
            onAccessibilityAction={handleZoomAction}
            style={StyleSheet.absoluteFill}
          >
            <Animated.View style={[styles.imageLayer, imageLayerStyle]} testID="map-image-layer">
              {imageLayer}
            </Animated.View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: mapColors.backdrop,
  },
  imageLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none', transformOrigin: 'left top' },
});
