import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/index.js';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  setUpServer,
} from '../../testing/renderApp.js';

const CODE_REQUEST = 'POST /auth/request-code';
let server;

beforeEach(() => {
  ({ server } = setUpServer());
});

async function submitNumber(text) {
  await enterText('Phone number', text);
  await pressButton('Send code');
}

function listRequestedNumbers() {
  return server.listRequests(CODE_REQUEST).map(({ body }) => body.phoneNumber);
}

function renderInRegion(regionCode) {
  const device = createFakeDevice();
  device.system.setLocale({ regionCode });
  return renderApp(server, { device });
}

test('defaults to the region of the phone', async () => {
  await renderInRegion('DE');
  expect(screen.getByRole('button', { name: 'Country code: Germany, +49' })).toBeOnTheScreen();
});

test.each([
  ['DE', '0178 1234567', '+491781234567'],
  ['DE', '1781234567', '+491781234567'],
  ['GB', '+49 178 1234567', '+491781234567'],
  ['IT', '02 1234 5678', '+390212345678'],
])('in the region %s sends the code for %p to %s', async (regionCode, text, expectedNumber) => {
  await renderInRegion(regionCode);
  await submitNumber(text);
  expect(listRequestedNumbers()).toEqual([expectedNumber]);
});

test('uses a country found in the picker', async () => {
  await renderApp(server);
  await pressButton(/^Country code/);
  await enterText('Search countries', 'swe');
  await pressControl('radio', 'Sweden, +46');
  await submitNumber('070 123 45 67');
  expect(listRequestedNumbers()).toEqual(['+46701234567']);
});

test('says when no country matches the search', async () => {
  await renderApp(server);
  await pressButton(/^Country code/);
  await enterText('Search countries', 'Atlantis');
  expect(screen.getByText('No country found')).toBeOnTheScreen();
});

test('refuses a number that is too short, without a request', async () => {
  await renderApp(server);
  await submitNumber('7700');
  expect(screen.getByRole('alert')).toHaveTextContent('Check the number and its country code.');
  expect(listRequestedNumbers()).toEqual([]);
});

test('shows progress and ignores a second tap while sending', async () => {
  await renderApp(server);
  server.holdNextResponse(CODE_REQUEST);
  await submitNumber('7700900123');
  await pressButton('Send code');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  expect(listRequestedNumbers()).toHaveLength(1);
});

test('offers "Try again" for the same number after 15 s without a reply', async () => {
  await renderApp(server);
  server.holdNextResponse(CODE_REQUEST);
  await submitNumber('7700900123');
  await advanceTime(15_000);
  await pressButton('Try again');
  expect(screen.getByText('We sent 6 digits to +44 7700 900123')).toBeOnTheScreen();
});

test('shows the wait time of a rate limit', async () => {
  await renderApp(server);
  server.failNextRequest(CODE_REQUEST, { code: 'rate_limited', retryAfterSeconds: 720 });
  await submitNumber('7700900123');
  expect(screen.getByRole('alert')).toHaveTextContent(/12 minutes/);
});
