import { screen } from '@testing-library/react-native';
import { openGroupMap, queryButton } from '../../../testing/groupMap.js';
import { advanceTime, finishTransitions, pressButton } from '../../../testing/renderApp.js';
import { MINUTE_MS } from '../../../utils/timeUnits.js';

async function openMemberRow({ id }) {
  await pressButton('2 members');
  return screen.getByTestId(`member-row-${id}`);
}

async function openRemoveDialog() {
  await pressButton('2 members');
  await pressButton('Actions for Maya Demo');
  await pressButton('Remove Maya Demo');
  await finishTransitions();
}

test('a row has the name, sharing state, age, area and distance', async () => {
  const { friend, moveUserTo } = await openGroupMap();
  await moveUserTo(150, 310);
  await friend.moveTo(150, 150);

  expect(await openMemberRow(friend)).toHaveAccessibleName(
    'Maya Demo, Sharing · now, Stage, 160 m',
  );
});

test('the list works without a map', async () => {
  const { friend, moveUserTo } = await openGroupMap({ venueMap: null });
  await moveUserTo(150, 310);
  await friend.moveTo(150, 150);

  expect(await openMemberRow(friend)).toHaveAccessibleName('Maya Demo, Sharing · now, 160 m');
});

test('a sharer who has not been heard from has no position yet', async () => {
  const { friend } = await openGroupMap();

  expect(await openMemberRow(friend)).toHaveAccessibleName('Maya Demo, No position yet');
});

test('a friend who stopped keeps their last area and its age', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(150, 150);
  await friend.stopSharing();
  await advanceTime(MINUTE_MS);

  expect(await openMemberRow(friend)).toHaveAccessibleName(
    'Maya Demo, Not sharing · 1 min ago, Stage',
  );
});

test("the user's own row has their sharing status", async () => {
  const { user } = await openGroupMap();

  expect(await openMemberRow(user)).toHaveAccessibleName('Alex Sample (you), Not sharing');
});

test('only the creator is offered Remove', async () => {
  await openGroupMap({ isUserCreator: false });

  await pressButton('2 members');

  expect(queryButton(/^Actions for/)).toBeNull();
});

test('the confirmation of a removal says that the invite changes', async () => {
  await openGroupMap();

  await openRemoveDialog();

  expect(screen.getByText(/The invite code changes/)).toBeOnTheScreen();
});

test('a removed member leaves the list and the map', async () => {
  const { friend } = await openGroupMap();
  await friend.moveTo(150, 150);
  await openRemoveDialog();

  await pressButton('Remove member');
  await finishTransitions();

  expect(screen.getByRole('header', { name: '1 member' })).toBeOnTheScreen();
  expect(screen.queryByTestId(`marker-${friend.id}`, { includeHiddenElements: true })).toBeNull();
});

test('a failed removal shows the error and can be tried again', async () => {
  const { server } = await openGroupMap();
  await openRemoveDialog();
  server.failNextRequest('DELETE /groups/:groupId/members/:userId', { code: 'internal_error' });

  await pressButton('Remove member');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(queryButton('Remove member')).toBeEnabled();
});
