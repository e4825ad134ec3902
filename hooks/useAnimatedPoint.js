import { useEffect, useEffectEvent, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { placeOnFloor } from '../geo/floorPlacement.js';
import { durations } from '../styles/motion.js';

/**
 * Returns a shared value that glides, or else jumps, to `point` whenever its coordinates change.
 *
 * @param {import('../components/map/VenueMapView.js').FloorView} floorView
 * @param {{ userId?: string, isAnimated?: boolean }} options During a gesture, when no new `point`
 *   is rendered, the value follows the positions of `userId`.
 */
export function useAnimatedPoint({ scene, floor }, point, { userId, isAnimated = true }) {
  const { positionFeed, venueMap } = scene;
  const animatedPoint = useSharedValue({ x: point.x, y: point.y });
  const targetRef = useRef(point);

  const setTarget = useEffectEvent(({ x, y }) => {
    if (targetRef.current.x === x && targetRef.current.y === y) return;
    targetRef.current = { x, y };
    const timing = { duration: durations.markerMovement };
    animatedPoint.set(isAnimated ? withTiming({ x, y }, timing) : { x, y });
  });

  useEffect(() => setTarget({ x: point.x, y: point.y }), [point.x, point.y]);
  useEffect(
    () =>
      positionFeed.watchPosition(userId, (position) => {
        const placement = position && placeOnFloor(venueMap, floor, position);
        if (placement?.isOnMap) setTarget(placement.point);
      }),
    [positionFeed, userId, venueMap, floor],
  );

  return animatedPoint;
}
