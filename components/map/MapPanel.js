import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useBottomPadding } from '../../hooks/useBottomPadding.js';
import { colors } from '../../styles/colors.js';
import { radii, spacing } from '../../styles/spacing.js';
import { SheetHandle } from '../SheetHandle.js';

const SWIPE_AREA_HEIGHT = 72;
const MIN_SWIPE_DISTANCE = 24;

/** The surface at the bottom of the map. Its handle and first row can be swiped. */
export function MapPanel({ onSwipeUp, onSwipeDown, testID, children }) {
  const paddingBottom = useBottomPadding();
  const swipeGesture = Gesture.Pan()
    .withTestId('panel-swipe')
    .runOnJS(true)
    .hitSlop({ top: 0, height: SWIPE_AREA_HEIGHT })
    .activeOffsetY([-spacing.md, spacing.md])
    .onEnd(({ translationY }) => {
      if (translationY < -MIN_SWIPE_DISTANCE) onSwipeUp?.();
      if (translationY > MIN_SWIPE_DISTANCE) onSwipeDown?.();
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={[styles.panel, { paddingBottom }]} testID={testID}>
        <SheetHandle />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    boxShadow: `0 -1px 0 ${colors.border}`,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
