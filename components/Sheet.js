import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomPadding } from '../hooks/useBottomPadding.js';
import { colors } from '../styles/colors.js';
import { durations } from '../styles/motion.js';
import { radii, spacing } from '../styles/spacing.js';
import { ModalOverlay } from './ModalOverlay.js';
import { SheetHandle } from './SheetHandle.js';

/** Covers the handle and the header, so that the content below them can scroll. */
const DRAG_AREA_HEIGHT = 84;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * A bottom sheet, closed by a downward swipe, the scrim or the back button. It takes the height of
 * its content, up to the screen's; a scrollable child needs `flexShrink: 1`. Children set their own
 * horizontal padding. Render it last in the root of a screen.
 */
export function Sheet({ isVisible, onClose, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  useEffect(() => {
    if (isVisible) {
      dragOffset.set(0);
    }
  }, [isVisible, dragOffset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .hitSlop({ top: 0, height: DRAG_AREA_HEIGHT })
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: durations.sheet }));
      }
    });

  return (
    <ModalOverlay isVisible={isVisible} onClose={onClose} variant="sheet">
      <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
        <GestureDetector gesture={dragGesture}>
          <Animated.View role="dialog" style={[styles.sheet, { paddingBottom }, dragStyle]}>
            <SheetHandle />
            {children}
          </Animated.View>
        </GestureDetector>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
});
