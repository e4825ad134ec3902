import { createStore } from 'zustand/vanilla';
import { selectOwnFloorLevel } from './selectors.js';
import { watchValue } from './watchValue.js';

function readPositions(stores, { groupId, ownUserId, mapId }) {
  const friendPositions = stores.positions.getState().positionsByGroupId[groupId];
  const { ownFix } = stores.location.getState();
  const floorLevel = selectOwnFloorLevel(ownFix, stores.floors.getState().ownLevelsByMapId, mapId);
  const ownPosition = ownFix && { ...ownFix, floorLevel };
  return {
    getPosition: (userId) =>
      userId === ownUserId ? ownPosition : (friendPositions?.[userId] ?? null),
  };
}

/**
 * The positions that a group's map shows. The state of `store` has `getPosition(userId)`: a friend's
 * latest message, the user's own fix on their floor, or null.
 *
 * Between `pause` and `resume` the store keeps its state, so that positions which arrive during a
 * gesture are rendered together instead of each in a frame of its own.
 *
 * @param {{ groupId: string, ownUserId: string, mapId: string | null }} ids
 */
export function createPositionFeed(stores, ids) {
  const liveStore = createStore(() => readPositions(stores, ids));
  const store = createStore(liveStore.getState);
  let isPaused = false;

  function updateStore() {
    liveStore.setState(readPositions(stores, ids));
    if (!isPaused) store.setState(liveStore.getState());
  }

  return {
    store,
    /** Follows the app's stores until the returned function is called. */
    start() {
      const unsubscribers = [stores.positions, stores.location, stores.floors].map((source) =>
        source.subscribe(updateStore),
      );
      updateStore();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    /** Reports each new position of `userId`, also during a pause. Returns its unsubscriber. */
    watchPosition: (userId, onPosition) =>
      watchValue([liveStore], () => liveStore.getState().getPosition(userId), onPosition),
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      updateStore();
    },
  };
}
