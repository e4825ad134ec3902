import { screen, within } from '@testing-library/react-native';
import { isPointInRect } from '../../../geo/rects.js';
import { colors } from '../../../styles/colors.js';
import {
  CLEAR_RECT,
  getScreenPoint,
  openGroupMap,
  queryButton,
  settleMap,
} from '../../../testing/groupMap.js';
import { advanceTime, pressButton } from '../../../testing/renderApp.js';
import { MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

test('a marker reads as name, area and age', async () => {
  const { friend } = await openGroupMap();

  await friend.moveTo(150, 150);

  expect(queryButton('Maya Demo, Stage, now')).toBeOnTheScreen();
});

test('a marker shows initials, first name and age', async () => {
  const { friend } = await openGroupMap();

  await friend.moveTo(400, 400);

  expect(screen.getByTestId(`marker-${friend.id}`)).toHaveTextContent('MDMayanow');
});

test('the age advances without a new position', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(400, 400);

  await advanceTime(30 * SECOND_MS);

  expect(queryButton('Maya Demo, 1 min ago')).toBeOnTheScreen();
});

test.each([
  [0, 'now', colors.sharingActive],
  [4, '4 min ago', colors.textMuted],
  [6, '6 min ago', colors.staleText],
])('a position %d minutes old is styled by its age', async (minuteCount, label, color) => {
  const { friend } = await openGroupMap();

  await friend.moveTo(400, 400, {
    ts: new Date(Date.now() - minuteCount * MINUTE_MS).toISOString(),
  });

  expect(screen.getByText(label)).toHaveStyle({ color });
});

test('a friend who stops is marked as not sharing', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(400, 400);

  await friend.stopSharing();

  expect(screen.getByTestId(`marker-${friend.id}`)).toHaveTextContent(/Not sharing/);
});

test('a position in the 5% margin is a marker', async () => {
  const { friend } = await openGroupMap();

  await friend.moveTo(-45, 500);

  expect(screen.getByTestId(`marker-${friend.id}`)).toBeOnTheScreen();
});

test('a position beyond the margin is an edge arrow with distance and age', async () => {
  const { friend, moveUserTo } = await openGroupMap();
  await moveUserTo(500, 500);

  await friend.moveTo(-60, 500);

  expect(queryButton('Maya Demo, Off map, 560 m, now')).toHaveTextContent('MDMaya560 m ·now');
  expect(screen.queryByTestId(`marker-${friend.id}`, { includeHiddenElements: true })).toBeNull();
});

test('pressing the arrow of a friend outside the view goes to them', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(100, 500);
  await friend.moveTo(950, 500);

  await pressButton(/^Maya Demo, \d+ m, now$/);
  await settleMap();

  expect(isPointInRect(getScreenPoint(950, 500), CLEAR_RECT)).toBe(true);
  expect(screen.queryByTestId(`edge-arrow-${friend.id}`)).toBeNull();
});

test('pressing a marker shows its accuracy halo and details', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(150, 150);

  await pressButton('Maya Demo, Stage, now');

  expect(screen.getByTestId('accuracy-halo')).toBeOnTheScreen();
  expect(screen.getByTestId('selected-member')).toHaveAccessibleName(
    'Maya Demo, Sharing · now, Stage',
  );
});

test('a cluster shows the oldest age of its members', async () => {
  const { friends } = await openGroupMap({ otherNames: ['Ben Example'] });

  await friends[0].moveTo(400, 400);
  await friends[1].moveTo(402, 400, { ts: new Date(Date.now() - 3 * MINUTE_MS).toISOString() });

  const cluster = within(queryButton('Maya Demo, Ben Example, 3 min ago'));
  expect(cluster.getByText('+1')).toBeOnTheScreen();
});

test("the user's own position has a halo, also without sharing", async () => {
  const { moveUserTo } = await openGroupMap();

  await moveUserTo(650, 650);

  expect(screen.getByLabelText('Your position, Bar')).toBeOnTheScreen();
  expect(screen.getByTestId('accuracy-halo')).toBeOnTheScreen();
});

test('the user is an edge arrow while away from the venue', async () => {
  const { user, moveUserTo } = await openGroupMap();

  await moveUserTo(500, 3500);

  expect(screen.getByTestId(`edge-arrow-${user.id}`)).toHaveTextContent('ASYou3 km');
});
