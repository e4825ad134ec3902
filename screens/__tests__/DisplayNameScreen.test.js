import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, setUpServer } from '../../testing/renderApp.js';

let server;
let newUser;

beforeEach(async () => {
  ({ server } = setUpServer());
  newUser = server.addUser();
  await renderApp(server, { user: newUser });
});

async function submitName(name) {
  await enterText('Your name', name);
  await pressButton('Continue');
}

test('saves the trimmed name and opens the group list', async () => {
  await submitName('  Noor ');
  expect(newUser.displayName).toBe('Noor');
  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});

test('counts an emoji sequence as one character', async () => {
  await enterText('Your name', '👩‍👩‍👧');
  expect(screen.getByText('1/30')).toBeOnTheScreen();
});

test.each([
  ['blank', '   ', 'Enter a name.'],
  ['too long', 'a'.repeat(31), 'Use 30 characters or fewer.'],
  ['unprintable', 'A\u0007B', 'Use only letters, numbers, symbols and emoji.'],
])('refuses a name that is %s', async (_description, name, expectedMessage) => {
  await submitName(name);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(newUser.displayName).toBeNull();
});

test('keeps the typed name after a failed request', async () => {
  server.failNextRequest('PATCH /me', { code: 'internal_error' });
  await submitName('Noor');
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor');
});

test('signs out with the back button', async () => {
  await pressButton('Back');
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});
