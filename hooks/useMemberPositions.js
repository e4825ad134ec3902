import { useStore } from 'zustand';
import { useDeepEqual } from './useDeepEqual.js';

/**
 * Returns `selector(getPosition)`, where `getPosition(userId)` is a member's latest position or
 * null. It re-renders only when that result is no longer deeply equal.
 *
 * @param {import('../stores/mapItems.js').MapScene} scene
 */
export function useMemberPositions({ positionFeed }, selector) {
  return useStore(
    positionFeed.store,
    useDeepEqual((state) => selector(state.getPosition)),
  );
}
