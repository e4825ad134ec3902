import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';
import { SIGN_IN_CODE } from '../../testing/server/index.js';

let server;
let device;

beforeEach(async () => {
  ({ server } = setUpServer());
  ({ device } = await renderApp(server));
  await enterText('Phone number', '7700900123');
  await pressButton('Send code');
});

test('signs in when the sixth digit is entered', async () => {
  await enterText('Verification code', SIGN_IN_CODE);
  expect(screen.getByRole('header', { name: 'Groups' })).toBeOnTheScreen();
});

test('reads the code from pasted text', async () => {
  await enterText('Verification code', 'Your code is 123 456.');
  expect(screen.getByRole('header', { name: 'Groups' })).toBeOnTheScreen();
});

test('clears a wrong code and says so', async () => {
  await enterText('Verification code', '000000');
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  expect(screen.getByRole('alert')).toHaveTextContent('That code didn’t match. Try again.');
});

test('explains the limits of a code after a second refusal', async () => {
  await enterText('Verification code', '000000');
  await enterText('Verification code', '111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/10 minutes and 5 tries/);
});

test('plays the error haptic for a wrong code', async () => {
  await enterText('Verification code', '000000');
  expect(device.haptics.getPlayedFeedback()).toEqual(['error']);
});

test('keeps the code for another attempt after a timeout', async () => {
  server.holdNextResponse('POST /auth/verify');
  await enterText('Verification code', SIGN_IN_CODE);
  await advanceTime(15_000);
  await pressButton('Try again');
  expect(screen.getByRole('header', { name: 'Groups' })).toBeOnTheScreen();
});

test('counts down before a code can be resent', async () => {
  await advanceTime(6000);
  expect(screen.getByRole('button', { name: 'Resend code in 0:24' })).toBeDisabled();
});

test('resends the code after the countdown', async () => {
  await advanceTime(30_000);
  await pressButton('Resend code');
  expect(server.listRequests('POST /auth/request-code')).toHaveLength(2);
  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
});

test('counts down the wait time of a refused resend', async () => {
  await advanceTime(30_000);
  server.failNextRequest('POST /auth/request-code', {
    code: 'rate_limited',
    retryAfterSeconds: 600,
  });
  await pressButton('Resend code');
  expect(screen.getByRole('button', { name: 'Resend code in 10:00' })).toBeDisabled();
});

test('returns to the entered number', async () => {
  await pressButton('Change number');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('7700 900123');
});
