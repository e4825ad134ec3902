import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  performAction,
  pressButton,
  pullToRefresh,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';

let server;
let user;
let friend;

beforeEach(() => {
  ({ server, user, friend } = setUpServer());
});

function getGroupCards() {
  return screen.getAllByRole('button', { name: /\d members?,/ });
}

test('offers to create or join when there are no groups', async () => {
  await renderApp(server, { user });
  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create group' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Join group' })).toBeEnabled();
});

test('shows placeholders while the groups load', async () => {
  server.holdNextResponse('GET /groups');
  await renderApp(server, { user });
  expect(screen.getByRole('progressbar', { name: 'Loading groups' })).toBeOnTheScreen();
});

test('recovers from a failed load with "Try again"', async () => {
  await renderApp(server, { user });
  server.failNextRequest('GET /groups', { code: 'internal_error' });
  await pullToRefresh('group-list');
  await pressButton('Try again');
  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});

test('keeps the groups and shows the error of a failed refresh', async () => {
  server.addGroup({ members: [user] });
  await renderApp(server, { user });
  server.failNextRequest('GET /groups', { code: 'internal_error' });
  await pullToRefresh('group-list');
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  expect(getGroupCards()).toHaveLength(1);
});

test('shows the name, sharing status and member count of a group', async () => {
  server.addGroup({ name: 'Ski', members: [user, friend] });
  await renderApp(server, { user });
  expect(getGroupCards()[0]).toHaveTextContent(/Ski.*Off.*2 members/);
});

test('moves a shared group to the top', async () => {
  server.addGroup({ name: 'Ski', members: [user] });
  const group = server.addGroup({ name: 'Expo', members: [user] });
  const { sharing } = await renderApp(server, { user });
  await performAction(() => sharing.startSharing(group.id, 'oneHour'));
  expect(getGroupCards()[0]).toHaveTextContent(/^Expo/);
});

test('counts down the remaining time of a share', async () => {
  const group = server.addGroup({ members: [user] });
  const { sharing } = await renderApp(server, { user });
  await performAction(() => sharing.startSharing(group.id, 'oneHour'));
  expect(screen.getByText('1:00 left')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(screen.getByText('0:59 left')).toBeOnTheScreen();
});

test('shows a share that runs on another device', async () => {
  server.startShare(server.addGroup({ members: [user] }).id, user.id);
  await renderApp(server, { user });
  expect(screen.getByText('Your other phone is sending your position.')).toBeOnTheScreen();
});

test('shows a share as off at once when it is stopped offline', async () => {
  const group = server.addGroup({ members: [user] });
  const { sharing } = await renderApp(server, { user });
  await performAction(() => sharing.startSharing(group.id, 'oneHour'));
  await performAction(() => server.setNetworkMode('down'));
  await performAction(() => sharing.stopSharing(group.id));
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('keeps a share off when it is stopped twice offline', async () => {
  const group = server.addGroup({ members: [user] });
  const { sharing } = await renderApp(server, { user });
  await performAction(() => sharing.startSharing(group.id, 'oneHour'));
  await performAction(() => server.setNetworkMode('down'));
  await performAction(() => sharing.stopSharing(group.id));
  await performAction(() => sharing.stopSharing(group.id));
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('says that another device keeps sharing while its stop cannot be sent', async () => {
  const group = server.addGroup({ members: [user] });
  server.startShare(group.id, user.id);
  const { sharing } = await renderApp(server, { user });
  await performAction(() => server.setNetworkMode('down'));
  await performAction(() => sharing.stopSharing(group.id));
  expect(screen.getByText(/Your other phone keeps sharing/)).toBeOnTheScreen();
});

test('shows a share as off when its stop is confirmed without the relay', async () => {
  const group = server.addGroup({ members: [user] });
  const { sharing } = await renderApp(server, { user });
  await performAction(() => sharing.startSharing(group.id, 'oneHour'));
  await performAction(server.closeConnections);
  await performAction(() => sharing.stopSharing(group.id));
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('keeps the groups under the offline banner', async () => {
  server.addGroup({ members: [user] });
  await renderApp(server, { user });
  await performAction(() => server.setNetworkMode('down'));
  await advanceTime(5000);
  expect(screen.getByRole('alert')).toHaveTextContent('Offline – positions may be old');
  expect(getGroupCards()).toHaveLength(1);
});
