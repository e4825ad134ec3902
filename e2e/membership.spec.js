import {
  getButton,
  getMapTitle,
  getMarker,
  pressButton,
  submitDisplayName,
  submitInviteCode,
  verifyPhoneNumber,
} from './support/actions.js';
import { expect, test } from './support/phonePair.js';

async function removeMember(page, displayName) {
  await pressButton(page, /^\d+ members$/);
  await pressButton(page, `Actions for ${displayName}`);
  await pressButton(page, `Remove ${displayName}`);
  await pressButton(page, 'Remove member');
}

test('an invite link opened while signed out survives a restart and the sign-in', async ({
  addMember,
  openPhone,
  stack,
}) => {
  const creator = await addMember('Alex Sample');
  const group = await creator.createGroup('Ski');
  const phone = await openPhone();

  await phone.launchApp({ link: group.inviteUrl });
  await expect(getButton(phone.page, 'Send code')).toBeVisible();
  await phone.launchApp();
  await verifyPhoneNumber(phone, stack.smsInbox);
  await submitDisplayName(phone.page, 'Noor Sample');

  await expect(getMapTitle(phone.page)).toContainText('Ski');
});

test('scanning the invite QR code joins the group', async ({ addMember, openPhone }) => {
  const creator = await addMember('Alex Sample');
  const group = await creator.createGroup('Ski');
  const phone = await openPhone({ displayName: 'Noor Sample' });

  await pressButton(phone.page, 'Join group');
  await pressButton(phone.page, 'Scan QR');
  await expect.poll(() => phone.callDevice('camera.isScanning')).toBe(true);
  await phone.callDevice('camera.emitScan', group.inviteUrl);

  await expect(getMapTitle(phone.page)).toContainText('Ski');
});

test('a removed member stops sharing and loses the group', async ({ openSharingPair }) => {
  const { alex, noor } = await openSharingPair();

  await removeMember(alex.page, 'Noor Sample');

  await expect(noor.page.getByText('You’re no longer in Ski')).toBeVisible();
  await expect(noor.page.getByText('No groups yet')).toBeVisible();
  await expect.poll(() => noor.callDevice('location.getSubscriptionCount')).toBe(0);
});

test('a removed member cannot rejoin with the old invite', async ({ openPhonePair }) => {
  const { alex, noor, group } = await openPhonePair();
  await removeMember(alex.page, 'Noor Sample');

  await submitInviteCode(noor.page, group.inviteCode);

  await expect(noor.page.getByText('Invite not found')).toBeVisible();
});

test('a member removed while offline loses the group on reconnecting', async ({
  openSharingPair,
}) => {
  const { alex, noor, group } = await openSharingPair();

  await noor.setNetwork('none');
  await alex.callService('groups.removeMember', group.id, await noor.getUserId());
  await noor.setNetwork('cellular');

  await expect(noor.page.getByText('No groups yet')).toBeVisible();
});

test('when the creator deletes their account, the group passes to the other member', async ({
  openPhonePair,
}) => {
  const { alex, noor } = await openPhonePair();

  await pressButton(alex.page, 'Back');
  await pressButton(alex.page, 'Account');
  await pressButton(alex.page, 'Delete my account');
  await pressButton(alex.page.getByRole('alertdialog'), 'Delete my account');

  await expect(getButton(alex.page, 'Send code')).toBeVisible();
  await expect(getButton(noor.page, '1 member')).toBeVisible();
  await pressButton(noor.page, 'Group settings');
  await expect(getButton(noor.page, 'Regenerate invite')).toBeVisible();
});

test('signing out ends the share', async ({ openSharingPair }) => {
  const { alex, noor } = await openSharingPair();

  await pressButton(noor.page, 'Back');
  await pressButton(noor.page, 'Account');
  await pressButton(noor.page, 'Sign out');
  await pressButton(noor.page.getByRole('alertdialog'), 'Sign out');

  await expect(getMarker(alex.page, 'Noor Sample')).toContainText('Not sharing');
});
