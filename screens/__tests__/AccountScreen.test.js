import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, setUpServer } from '../../testing/renderApp.js';

let server;
let user;

beforeEach(async () => {
  ({ server, user } = setUpServer());
  await renderApp(server, { user });
  await pressButton('Account');
});

test('shows the phone number', () => {
  expect(screen.getByText('+44 7700 900123')).toBeOnTheScreen();
});

test('changes the name', async () => {
  await pressButton('Edit name: Alex Sample');
  await enterText('Your name', 'Sasha');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit name: Sasha' })).toBeOnTheScreen();
});

test('signs out after confirmation', async () => {
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});

test('asks before deleting the account', async () => {
  await pressButton('Delete my account');
  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  expect(server.users.has(user.id)).toBe(true);
});

test('deletes the account after confirmation', async () => {
  await pressButton('Delete my account');
  await pressButton('Delete my account');
  expect(server.users.has(user.id)).toBe(false);
  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});

test('stays signed in and shows the error when the deletion fails', async () => {
  server.failNextRequest('DELETE /me', { code: 'internal_error' });
  await pressButton('Delete my account');
  await pressButton('Delete my account');
  expect(screen.getByRole('alert')).toHaveTextContent(/Try again/);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});
