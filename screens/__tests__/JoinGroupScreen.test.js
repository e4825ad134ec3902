import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  enterText,
  finishTransitions,
  performAction,
  pressButton,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';

const JOIN_REQUEST = 'POST /groups/join';
let server;
let user;
let friend;
let group;
let device;

beforeEach(async () => {
  ({ server, user, friend } = setUpServer());
  group = server.addGroup({ members: [friend] });
  ({ device } = await renderApp(server, { user }));
  await pressButton('Join group');
});

async function submitCode(text) {
  await enterText('Invite code', text);
  await pressButton('Join group');
}

function scanCode(text) {
  return performAction(() => device.camera.emitScan(text));
}

test('joins with a code typed in lower case with dashes', async () => {
  await submitCode([...group.inviteCode.toLowerCase()].join('-'));
  expect(screen.getByText('2 members')).toBeOnTheScreen();
});

test('plays the success haptic on joining', async () => {
  await submitCode(group.inviteCode);
  expect(device.haptics.getPlayedFeedback()).toEqual(['success']);
});

test('replaces a pasted link with its code', async () => {
  await enterText('Invite code', 'https://hereabouts.test/join/K7MP4XRD');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MP 4XRD');
});

test('keeps an unknown code in the field and says "Invite not found"', async () => {
  await submitCode('ZZZZ2222');
  expect(screen.getByText('Invite not found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ZZZZ 2222');
});

test('refuses an impossible code without using a join attempt', async () => {
  await submitCode('WRONG000');
  expect(screen.getByText('Invite not found')).toBeOnTheScreen();
  expect(server.listRequests(JOIN_REQUEST)).toEqual([]);
});

test('says when the group is full', async () => {
  server.failNextRequest(JOIN_REQUEST, { code: 'group_full' });
  await submitCode(group.inviteCode);
  expect(screen.getByText('Group is full')).toBeOnTheScreen();
});

test('hides the scan button to make room for the keyboard', async () => {
  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  const endCoordinates = { screenX: 0, screenY: 400, width: 390, height: 300 };
  await performAction(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(screen.queryByRole('button', { name: 'Scan QR' })).toBeNull();
  await performAction(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
});

test('joins with a scanned invite', async () => {
  await pressButton('Scan QR');
  await scanCode(group.inviteUrl);
  expect(screen.getByText('2 members')).toBeOnTheScreen();
});

test('makes one attempt for an invite that the camera reports repeatedly', async () => {
  await pressButton('Scan QR');
  await scanCode('hereabouts://join/ZZZZ2222');
  await scanCode('hereabouts://join/ZZZZ2222');
  expect(server.listRequests(JOIN_REQUEST)).toHaveLength(1);
});

test('says when a scanned code is not an invite', async () => {
  await pressButton('Scan QR');
  await scanCode('https://example.com/menu');
  expect(screen.getByRole('alert')).toHaveTextContent('That QR code isn’t a Hereabouts invite.');
});

test('releases the camera when the scanner closes', async () => {
  await pressButton('Scan QR');
  await pressButton('Type the code instead');
  await finishTransitions();
  expect(device.camera.isScanning()).toBe(false);
});

test('falls back to typing when the camera is denied', async () => {
  device.camera.setPermissionResponse(false);
  await pressButton('Scan QR');
  expect(screen.getByRole('alert')).toHaveTextContent(/Camera is off/);
  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
});
