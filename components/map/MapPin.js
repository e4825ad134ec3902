import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { isMarkerInView } from '../../geo/edgeArrows.js';
import { expandRect, isPointInRect } from '../../geo/rects.js';
import { toScreenPoint } from '../../geo/viewport.js';
import { useAnimatedPoint } from '../../hooks/useAnimatedPoint.js';
import { mapColors } from '../../styles/markers.js';

// Large enough for any head and labels, because Android delivers no touch outside a parent.
const PIN_WIDTH = 360;
export const PIN_HEIGHT = 224;

/** Parked outside the screen, where it takes no touches. A constant style costs no update. */
export const HIDDEN_STYLE = { transform: [{ translateX: -10_000 }, { translateY: 0 }] };

/**
 * A box of constant size whose centre stays on the image point `point`, on the UI thread.
 *
 * @param {object} props
 * @param {string} [props.userId] The member whose position `point` is.
 * @param {import('../../geo/edgeArrows.js').ClearRegion | null} [props.visibleRegion] Given for a
 *   pin that is out of view: it stays hidden until it is inside that region, and does not glide.
 */
export function MapPin({ floorView, point, userId, visibleRegion = null, children }) {
  const { liveViewport } = floorView.controller;
  const { width, height } = useSafeAreaFrame();
  // A pin that is centred outside this rectangle has no part on the screen.
  const drawableRect = useMemo(
    () =>
      expandRect({ left: 0, top: 0, right: width, bottom: height }, PIN_WIDTH / 2, PIN_HEIGHT / 2),
    [width, height],
  );
  const isAnimated = visibleRegion === null;
  const animatedPoint = useAnimatedPoint(floorView, point, { userId, isAnimated });
  const positionStyle = useAnimatedStyle(() => {
    const screenPoint = toScreenPoint(animatedPoint.get(), liveViewport.get());
    const isVisible = visibleRegion
      ? isMarkerInView(screenPoint, visibleRegion)
      : isPointInRect(screenPoint, drawableRect);
    if (!isVisible) return HIDDEN_STYLE;
    return { transform: [{ translateX: screenPoint.x }, { translateY: screenPoint.y }] };
  });

  return (
    <Animated.View style={[styles.pin, positionStyle]} testID={userId && `pin-${userId}`}>
      <View style={styles.tipShadow} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -PIN_WIDTH / 2,
    top: -PIN_HEIGHT / 2,
    width: PIN_WIDTH,
    height: PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  tipShadow: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: mapColors.tipShadow,
    transform: [{ scaleX: 2.6 }],
  },
});
