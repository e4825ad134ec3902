import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isMarkerInView } from '../../geo/edgeArrows.js';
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
 * @param {import('../../geo/edgeArrows.js').ClearRegion | null} [props.visibleRegion] Given for a
 *   pin that is out of view: it stays hidden until it is inside that region, and does not glide.
 */
export function MapPin({ point, liveViewport, visibleRegion = null, children }) {
  const animatedPoint = useAnimatedPoint(point, visibleRegion === null);
  const positionStyle = useAnimatedStyle(() => {
    const screenPoint = toScreenPoint(animatedPoint.get(), liveViewport.get());
    if (visibleRegion && !isMarkerInView(screenPoint, visibleRegion)) return HIDDEN_STYLE;
    return { transform: [{ translateX: screenPoint.x }, { translateY: screenPoint.y }] };
  });

  return (
    <Animated.View style={[styles.pin, positionStyle]}>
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
