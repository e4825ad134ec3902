import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../styles/motion.js';

/** Returns a shared value that glides, or else jumps, to `point` whenever its coordinates change. */
export function useAnimatedPoint({ x, y }, isAnimated = true) {
  const animatedPoint = useSharedValue({ x, y });
  const targetRef = useRef({ x, y });

  useEffect(() => {
    if (targetRef.current.x === x && targetRef.current.y === y) return;
    targetRef.current = { x, y };
    const timing = { duration: durations.markerMovement };
    animatedPoint.set(isAnimated ? withTiming({ x, y }, timing) : { x, y });
  }, [animatedPoint, isAnimated, x, y]);

  return animatedPoint;
}
