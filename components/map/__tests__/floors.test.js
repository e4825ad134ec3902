import { screen } from '@testing-library/react-native';
import { openGroupMap, queryButton, settleMap } from '../../../testing/groupMap.js';
import { finishTransitions, pressButton, pressControl } from '../../../testing/renderApp.js';
import { createVenueMap } from '../../../testing/venueMaps.js';

function openBuilding() {
  return openGroupMap({
    venueMap: createVenueMap({ levels: [0, 1, 2] }),
    otherNames: ['Ben Example'],
  });
}

function listFloorLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('the switcher counts the members on each floor', async () => {
  const { friends } = await openBuilding();

  await friends[0].moveTo(300, 300, { floorLevel: 2 });
  await friends[1].moveTo(800, 800, { floorLevel: 2 });

  expect(listFloorLabels()).toEqual([
    'Level 2, 2 members',
    'Level 1, 0 members',
    'Ground, 0 members',
  ]);
});

test('the map opens on the floor that the group is on', async () => {
  const { friend } = await openBuilding();

  await friend.moveTo(300, 300, { floorLevel: 1 });

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Level 1/);
});

test('a friend on another floor is not drawn', async () => {
  const { friend } = await openBuilding();
  await friend.moveTo(300, 300, { floorLevel: 1 });

  await pressControl('tab', /^Ground/);

  expect(queryButton(/Maya Demo/)).toBeNull();
});

test('a friend who takes the stairs leaves the floor', async () => {
  const { friend } = await openBuilding();
  await friend.moveTo(300, 300, { floorLevel: 0 });

  await friend.moveTo(300, 300, { floorLevel: 1 });

  expect(queryButton(/Maya Demo/)).toBeNull();
});

test('the row of a friend on another floor names it, and goes there', async () => {
  const { friend } = await openBuilding();
  await friend.moveTo(300, 300, { floorLevel: 2 });
  await pressControl('tab', /^Ground/);

  await pressButton('3 members');
  await pressButton('Maya Demo, Sharing · now, Level 2');
  await finishTransitions();
  await settleMap();

  expect(queryButton('Maya Demo, now')).toBeOnTheScreen();
});

test('a friend without a floor is drawn as "Floor unknown"', async () => {
  const { friend } = await openBuilding();

  await friend.moveTo(300, 300, { floorLevel: null });

  expect(queryButton('Maya Demo, Floor unknown, now')).toHaveTextContent(/Floor unknown/);
});

test('a one-floor map ignores the floor level', async () => {
  const { friend } = await openGroupMap();

  await friend.moveTo(300, 300, { floorLevel: 7 });

  expect(queryButton('Maya Demo, now')).toBeOnTheScreen();
});

test('a one-floor map has no floor controls', async () => {
  await openGroupMap();

  expect(screen.queryByRole('tab')).toBeNull();
  expect(queryButton(/on this floor/)).toBeNull();
});

test('"I\'m on this floor" sets the user\'s floor', async () => {
  const { moveUserTo } = await openBuilding();
  await moveUserTo(500, 500);
  await pressControl('tab', /^Level 1/);

  await pressButton(/on this floor/);

  expect(listFloorLabels()).toContain('Level 1, 1 member, your floor');
});

test("looking at another floor leaves the user's floor as it is", async () => {
  const { services } = await openBuilding();
  await pressButton(/on this floor/);

  await pressControl('tab', /^Level 2/);

  expect(services.stores.floors.getState().ownLevelsByMapId).toEqual({ larkfield: 0 });
});
