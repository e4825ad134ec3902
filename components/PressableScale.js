import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations, PRESSED_OPACITY, PRESSED_SCALE } from '../styles/motion.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A `Pressable` that shrinks and dims while pressed. Its default role is "button". */
export function PressableScale({ style, ...pressableProps }) {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function animatePress(targetProgress) {
    pressProgress.set(withTiming(targetProgress, { duration: durations.press }));
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
