import { screen } from '@testing-library/react-native';
import {
  enterText,
  openGroup,
  performAction,
  pressButton,
  pullToRefresh,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';
import { SIGN_IN_CODE } from '../../testing/server/index.js';

let server;
let user;
let friend;

beforeEach(() => {
  ({ server, user, friend } = setUpServer());
});

function expectGroupMap(group) {
  expect(screen.getByRole('button', { name: 'Group settings' })).toBeOnTheScreen();
  expect(screen.getByText(group.name)).toBeOnTheScreen();
}

function expectGroupList() {
  expect(screen.getByRole('header', { name: 'Groups' })).toBeOnTheScreen();
}

describe('an invite link', () => {
  test('joins the group and opens its map', async () => {
    const group = server.addGroup({ members: [friend] });
    const { device } = await renderApp(server, { user });
    await performAction(() => device.system.emitUrl(group.inviteUrl));
    expectGroupMap(group);
  });

  test('is followed after a new user has signed in and entered a name', async () => {
    const group = server.addGroup({ members: [friend] });
    const { device } = await renderApp(server);
    await performAction(() => device.system.emitUrl(group.inviteUrl));
    await enterText('Phone number', '7700900999');
    await pressButton('Send code');
    await enterText('Verification code', SIGN_IN_CODE);
    await enterText('Your name', 'Noor');
    await pressButton('Continue');
    expectGroupMap(group);
  });

  test('with an unknown code shows "Invite not found"', async () => {
    const { device } = await renderApp(server, { user });
    await performAction(() => device.system.emitUrl('hereabouts://join/ZZZZ2222'));
    expect(screen.getByText('Invite not found')).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  test('opens its group in place of another one', async () => {
    const skiGroup = server.addGroup({ name: 'Ski', members: [user] });
    const expoGroup = server.addGroup({ name: 'Expo', members: [user] });
    const { device } = await renderApp(server, { user });
    await openGroup(skiGroup);
    await performAction(() => device.notifications.emitResponse({ groupId: expoGroup.id }));
    expectGroupMap(expoGroup);
    await pressButton('Back');
    expectGroupList();
  });

  test('of a group that the user has left changes nothing', async () => {
    const { device } = await renderApp(server, { user });
    await performAction(() => device.notifications.emitResponse({ groupId: 'unknown' }));
    expectGroupList();
  });
});

test('returns to the list when the user is removed from the open group', async () => {
  const group = server.addGroup({ members: [friend, user] });
  await renderApp(server, { user });
  await openGroup(group);
  await pressButton('Group settings');
  await performAction(() => server.removeMember(group.id, user.id));
  expectGroupList();
});

test('returns to sign-in when the token is refused', async () => {
  await renderApp(server, { user });
  server.revokeTokens();
  await pullToRefresh('group-list');
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});
