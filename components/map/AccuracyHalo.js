import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getPixelsPerMeter } from '../../geo/localScale.js';
import { getFloorCalibration } from '../../geo/mapPlacement.js';
import { toScreenPoint } from '../../geo/viewport.js';
import { useAnimatedPoint } from '../../hooks/useAnimatedPoint.js';

// The circle is laid out once at this radius and scaled, so that a pinch causes no layout.
const LAYOUT_RADIUS = 48;
// The outline is scaled too, and beyond this radius it would be a band.
const MAX_OUTLINED_RADIUS = 3 * LAYOUT_RADIUS;

/** A circle of `position.accuracyM` around `point`, true to the map's scale at every zoom. */
export function AccuracyHalo({ floorView, userId, position, point, color }) {
  const { floor, controller } = floorView;
  const { liveViewport, snapshotStore } = controller;
  const radiusPx = position.accuracyM * getPixelsPerMeter(getFloorCalibration(floor), position);
  const borderWidth = useStore(snapshotStore, ({ scale }) =>
    radiusPx * scale > MAX_OUTLINED_RADIUS ? 0 : 1,
  );
  const animatedPoint = useAnimatedPoint(floorView, point, { userId });
  const haloStyle = useAnimatedStyle(() => {
    const viewport = liveViewport.get();
    const { x, y } = toScreenPoint(animatedPoint.get(), viewport);
    const scale = (radiusPx * viewport.scale) / LAYOUT_RADIUS;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View
      style={[styles.halo, { borderWidth, borderColor: color }, haloStyle]}
      testID="accuracy-halo"
    >
      <View style={[styles.fill, { backgroundColor: color }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -LAYOUT_RADIUS,
    top: -LAYOUT_RADIUS,
    width: 2 * LAYOUT_RADIUS,
    height: 2 * LAYOUT_RADIUS,
    // Unless it clips, iOS draws the border as a bitmap, which blurs when scaled.
    overflow: 'hidden',
    borderRadius: LAYOUT_RADIUS,
    pointerEvents: 'none',
  },
  fill: { flex: 1, borderRadius: LAYOUT_RADIUS, opacity: 0.24 },
});
