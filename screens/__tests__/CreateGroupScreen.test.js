import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, setUpServer } from '../../testing/renderApp.js';

let server;
let user;
let device;

beforeEach(async () => {
  ({ server, user } = setUpServer());
  ({ device } = await renderApp(server, { user }));
  await pressButton('Create group');
});

async function submitName(name) {
  await enterText('Group name', name);
  await pressButton('Create group');
}

test('opens the map of the new group', async () => {
  await submitName('Ski');
  expect(screen.getByText('Pick a map for this group')).toBeOnTheScreen();
});

test('invites the creator to share the code', async () => {
  await submitName('Ski');
  await pressButton('Invite');
  const [{ inviteUrl }] = server.groups.values();
  expect(device.system.getSharedMessages()).toEqual([expect.stringContaining(inviteUrl)]);
});

test('goes back from the new group to a list that has it', async () => {
  await submitName('Ski');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Ski, 1 member, Not sharing' })).toBeOnTheScreen();
});

test('creates one group after a double tap', async () => {
  server.holdNextResponse('POST /groups');
  await submitName('Ski');
  await pressButton('Create group');
  expect(server.groups.size).toBe(1);
});

test('refuses a name of 41 characters', async () => {
  await submitName('a'.repeat(41));
  expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer.');
  expect(server.groups.size).toBe(0);
});

test('explains the group limit and keeps the typed name', async () => {
  server.failNextRequest('POST /groups', { code: 'group_limit_reached' });
  await submitName('Ski');
  expect(screen.getByRole('alert')).toHaveTextContent(/already in 20 groups/);
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Ski');
});
