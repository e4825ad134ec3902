import { screen } from '@testing-library/react-native';
import { openGroupMap, performMapAction, queryButton } from '../../../testing/groupMap.js';
import { advanceTime, pressButton } from '../../../testing/renderApp.js';
import { createVenueMap } from '../../../testing/venueMaps.js';
import { MINUTE_MS } from '../../../utils/timeUnits.js';

const PIN = {
  mapId: 'larkfield',
  mapVersion: 2,
  floorId: 'floor-0',
  areaId: null,
  x: 400,
  y: 400,
  label: 'Oak',
};

async function openMapWithPin({ otherNames, ...fields } = {}) {
  const context = await openGroupMap({ venueMap: createVenueMap({ version: 2 }), otherNames });
  const { server, group, friend } = context;
  await performMapAction(() => server.setMeetingPoint(group.id, friend.id, { ...PIN, ...fields }));
  return context;
}

test('the meeting point shows who set it, when, and how far away it is', async () => {
  const { moveUserTo } = await openMapWithPin();
  await advanceTime(MINUTE_MS);
  await moveUserTo(400, 520);

  await pressButton('Meeting point: Oak');

  expect(screen.getByTestId('meeting-point-summary')).toHaveAccessibleName(
    'Oak, Set by Maya · 1 min ago, 120 m',
  );
});

test('a meeting point that a friend clears disappears', async () => {
  const { server, group } = await openMapWithPin();
  await pressButton('Meeting point: Oak');

  await performMapAction(() => server.clearMeetingPoint(group.id));

  expect(screen.queryByText('Oak')).toBeNull();
});

test.each([
  [{ mapId: 'larkhorn' }, /^Oak, .*Set on another map/],
  [{ mapVersion: 1 }, /^Oak, .*before the map changed/],
  [{ mapVersion: 3 }, /^Oak, .*Update the map/],
])('a pin with %j is listed with the reason, and not drawn', async (fields, expectedName) => {
  await openMapWithPin(fields);

  expect(screen.getByTestId('meeting-point-summary')).toHaveAccessibleName(expectedName);
  expect(queryButton(/^Meeting point/)).toBeNull();
});

test('with five members on the meeting point, one press lists every name', async () => {
  const otherNames = ['Ben Example', '山田 さくら', 'ليلى', '🦊'];
  const { friends } = await openMapWithPin({ otherNames });
  for (const friend of friends) await friend.moveTo(PIN.x, PIN.y);

  await pressButton(/^Meeting point: Oak, Maya Demo/);

  for (const name of ['Oak', 'Maya Demo', ...otherNames]) {
    expect(queryButton(new RegExp(`^${name},`))).toBeOnTheScreen();
  }
});
