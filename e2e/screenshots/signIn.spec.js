import { fillField, pressButton, requestCode } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';
import { UNUSUAL_DISPLAY_NAMES } from './unusualNames.js';

test('phone number', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreen(phone, 'sign-in-empty');

  await page.getByRole('textbox', { name: 'Phone number' }).pressSequentially('7700');
  await pressButton(page, 'Send code');
  await captureScreen(phone, 'sign-in-invalid-number');

  await phone.setNetwork('stalled');
  await requestCode(phone);
  await captureScreen(phone, 'sign-in-sending');

  await phone.setNetwork('none');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(phone, 'sign-in-offline');
});

test('too many code requests', async ({ openPhone }) => {
  const phone = await openPhone();
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await requestCode(phone);
    await pressButton(phone.page, 'Change number');
  }
  await requestCode(phone);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-rate-limited');
});

test('country picker', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressButton(phone.page, /^Country code/);
  await captureScreen(phone, 'country-picker');

  await phone.page.getByRole('searchbox').fill('ger');
  await captureScreen(phone, 'country-picker-search');

  await phone.page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(phone, 'country-picker-no-results');
});

test('code and display name', async ({ openPhone, stack }) => {
  const phone = await openPhone();
  const { page } = phone;
  const codeField = page.getByRole('textbox', { name: 'Verification code' });
  await requestCode(phone);
  await codeField.fill('481');
  await captureScreen(phone, 'code-entry');

  const code = stack.smsInbox.getLatestCode(phone.phoneNumber);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'code-refused');

  await phone.setNetwork('none');
  await codeField.fill(code);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(phone, 'code-offline');

  await phone.setNetwork('wifi');
  await pressButton(page, 'Try again');
  await pressButton(page, 'Continue');
  await captureScreen(phone, 'name-missing');

  const namesByCase = { typical: 'Alex Sample', ...UNUSUAL_DISPLAY_NAMES, excess: 'W'.repeat(31) };
  for (const [caseName, displayName] of Object.entries(namesByCase)) {
    await fillField(page, 'Your name', displayName);
    await captureScreen(phone, `name-${caseName}`);
  }
});
