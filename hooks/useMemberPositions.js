import { useCallback, useSyncExternalStore } from 'react';
import { createPositionGetter } from '../stores/mapItems.js';
import { useDeepEqual } from './useDeepEqual.js';
import { useServices } from './useServices.js';

const STORE_NAMES = ['positions', 'location', 'floors'];

/** React reads a snapshot several times per render, so `compute` runs only after a store changed. */
function createSnapshotGetter(stores, compute) {
  let snapshot = null;
  return function getSnapshot() {
    const states = STORE_NAMES.map((name) => stores[name].getState());
    if (!snapshot?.states.every((state, index) => state === states[index])) {
      snapshot = { states, value: compute() };
    }
    return snapshot.value;
  };
}

/**
 * Returns `selector(getPosition)`, where `getPosition(userId)` is a member's latest position or
 * null. It re-renders only when that result is no longer deeply equal.
 *
 * @param {import('../stores/mapItems.js').MapScene} scene
 */
export function useMemberPositions(scene, selector) {
  const { stores } = useServices();
  const stableSelector = useDeepEqual(selector);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = STORE_NAMES.map((name) => stores[name].subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(
    subscribe,
    createSnapshotGetter(stores, () => stableSelector(createPositionGetter(stores, scene))),
  );
}
