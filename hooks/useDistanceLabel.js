import { getDistanceM } from '../geo/distance.js';
import { formatDistance } from '../utils/unitFormat.js';
import { useStoreState } from './useStoreState.js';

/**
 * Formats the distance to `position` from the user, or from `fallbackOrigin` while their own
 * position is unknown. Null if either end is missing.
 */
export function useDistanceLabel(position, fallbackOrigin = null) {
  return useStoreState('location', ({ ownFix }) => {
    const origin = ownFix ?? fallbackOrigin;
    return origin && position ? formatDistance(getDistanceM(origin, position)) : null;
  });
}
