import { screen } from '@testing-library/react-native';
import {
  enterText,
  openGroup,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';
import { formatInviteCode } from '../../utils/inviteCode.js';

let server;
let user;
let friend;
let group;
let device;

beforeEach(() => {
  ({ server, user, friend } = setUpServer());
});

async function openSettings(members) {
  group = server.addGroup({ name: 'Ski', members });
  ({ device } = await renderApp(server, { user }));
  await openGroup(group);
  await pressButton('Group settings');
}

describe('for a member', () => {
  beforeEach(() => openSettings([friend, user]));

  test('shows the invite as a code and a QR code', () => {
    expect(screen.getByText(formatInviteCode(group.inviteCode))).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Invite QR code' })).toBeOnTheScreen();
  });

  test('hides the actions of the creator', () => {
    expect(screen.queryByRole('button', { name: /Rename|Regenerate/ })).toBeNull();
  });

  test('copies the code', async () => {
    await pressButton('Copy code');
    expect(device.system.getClipboardText()).toBe(group.inviteCode);
    expect(screen.getByText('Code copied.')).toBeOnTheScreen();
  });

  test('passes the link to the system share sheet', async () => {
    await pressButton('Share link');
    expect(device.system.getSharedMessages()).toEqual([expect.stringContaining(group.inviteUrl)]);
  });

  test('turns arrival notifications off', async () => {
    await pressControl('switch', 'Arrival notifications');
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('restores the switch when the request fails', async () => {
    server.failNextRequest('PATCH /groups/:groupId/members/:userId', { code: 'internal_error' });
    await pressControl('switch', 'Arrival notifications');
    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  });

  test('leaves the group after confirmation', async () => {
    await pressButton('Leave group');
    await pressButton('Leave group');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  test('stays in the group after cancelling', async () => {
    await pressButton('Leave group');
    await pressButton('Cancel');
    expect(server.getMember(group.id, user.id)).toBeDefined();
  });
});

describe('for the creator', () => {
  beforeEach(() => openSettings([user, friend]));

  test('renames the group', async () => {
    await pressButton('Rename group');
    await enterText('Group name', 'Ski week');
    await pressButton('Save');
    expect(screen.getByText('Ski week')).toBeOnTheScreen();
  });

  test('keeps the typed name when the sheet is dismissed', async () => {
    await pressButton('Rename group');
    await enterText('Group name', 'Ski week');
    await pressButton('Close');
    await pressButton('Rename group');
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Ski week');
  });

  test('shows the new code after regenerating the invite', async () => {
    const previousCode = group.inviteCode;
    await pressButton('Regenerate invite');
    await pressButton('Regenerate invite');
    expect(group.inviteCode).not.toBe(previousCode);
    expect(screen.getByText(formatInviteCode(group.inviteCode))).toBeOnTheScreen();
  });

  test('warns that leaving passes the group on', async () => {
    await pressButton('Leave group');
    expect(screen.getByText(/passes to its longest-standing member/)).toBeOnTheScreen();
  });
});

test('warns the only member that leaving deletes the group', async () => {
  await openSettings([user]);
  await pressButton('Leave group');
  expect(screen.getByText(/the group will be deleted/)).toBeOnTheScreen();
});
