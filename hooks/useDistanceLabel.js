import { getDistanceM } from '../geo/distance.js';
import { formatDistance } from '../utils/unitFormat.js';
import { useStoreState } from './useStoreState.js';

/** Formats the distance to `position` from `origin`, by default the user. Null if either is unknown. */
export function useDistanceLabel(position, origin = null) {
  return useStoreState('location', ({ ownFix }) => {
    const start = origin ?? ownFix;
    return start && position ? formatDistance(getDistanceM(start, position)) : null;
  });
}
