import { createStores } from '../index.js';
import { createPositionFeed } from '../positionFeed.js';

const POSITION = { lat: 51.5, lon: -0.1, accuracyM: 5, floorLevel: null, timestampMs: 0 };

function startFeed() {
  const stores = createStores();
  const feed = createPositionFeed(stores, { groupId: 'ski', ownUserId: 'alex', mapId: 'expo' });
  feed.start();
  return {
    stores,
    feed,
    getPosition: (userId) => feed.store.getState().getPosition(userId),
    receivePosition: (groupId) =>
      stores.positions.setState({ positionsByGroupId: { [groupId]: { maya: POSITION } } }),
  };
}

test("a friend's position is passed on at once", () => {
  const { getPosition, receivePosition } = startFeed();

  receivePosition('ski');

  expect(getPosition('maya')).toBe(POSITION);
});

test('a position shared with another group is not', () => {
  const { getPosition, receivePosition } = startFeed();

  receivePosition('work');

  expect(getPosition('maya')).toBeNull();
});

test('a position that arrives during a pause is passed on when it ends', () => {
  const { feed, getPosition, receivePosition } = startFeed();

  feed.pause();
  receivePosition('ski');
  expect(getPosition('maya')).toBeNull();

  feed.resume();
  expect(getPosition('maya')).toBe(POSITION);
});

test("the user's own fix has their floor on this map", () => {
  const { stores, getPosition } = startFeed();

  stores.location.setState({ ownFix: POSITION });
  stores.floors.setState({ ownLevelsByMapId: { expo: 2, mall: 5 } });

  expect(getPosition('alex')).toEqual({ ...POSITION, floorLevel: 2 });
});

test('a watcher receives a position during a pause', () => {
  const { feed, receivePosition } = startFeed();
  const onPosition = jest.fn();
  feed.watchPosition('maya', onPosition);

  feed.pause();
  receivePosition('ski');

  expect(onPosition).toHaveBeenCalledWith(POSITION, null);
});
