import { fillField, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';
import { UNUSUAL_DISPLAY_NAMES } from './unusualNames.js';

test('account', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const { page } = phone;
  await pressButton(page, 'Account');
  await captureScreen(phone, 'account');

  await pressButton(page, /^Edit name/);
  await fillField(page, 'Your name', UNUSUAL_DISPLAY_NAMES.long);
  await captureScreen(phone, 'account-edit-name');

  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'account-long-name');

  await pressButton(page, 'Sign out');
  await captureScreen(phone, 'account-sign-out');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete my account');
  await captureScreen(phone, 'account-delete');
});

test('crash screen', async ({ appErrors, openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  await phone.callService('stores.notices.setState', { notices: [{ id: '1', kind: 'invalid' }] });
  await expect(phone.page.getByRole('button', { name: 'Restart' })).toBeVisible();
  await captureScreen(phone, 'crash');
  expect(appErrors.splice(0)).toEqual([expect.stringContaining('Rendering failed')]);
});
