import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../styles/motion.js';

/** Returns a shared value that glides to `point` whenever its coordinates change. */
export function useAnimatedPoint({ x, y }) {
  const animatedPoint = useSharedValue({ x, y });
  const targetRef = useRef({ x, y });

  useEffect(() => {
    if (targetRef.current.x === x && targetRef.current.y === y) return;
    targetRef.current = { x, y };
    animatedPoint.set(withTiming({ x, y }, { duration: durations.markerMovement }));
  }, [animatedPoint, x, y]);

  return animatedPoint;
}
