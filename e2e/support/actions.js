// What a user does and sees on the app's screens, by role and text.

import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** The marker whose accessible name includes `name`. */
export function getMarker(page, name) {
  return page.getByTestId(/^marker-/).and(page.getByRole('button', { name }));
}

/** The group's name and the user's sharing status, at the top of the group map. */
export function getMapTitle(page) {
  return page.getByTestId('map-title');
}

export function getMemberRow(page, displayName) {
  return page.getByTestId(/^member-row-/).filter({ hasText: displayName });
}

export function getOfflineBanner(page) {
  return page.getByRole('alert').filter({ hasText: 'Offline – positions may be old' });
}

export async function requestCode({ page, phoneNumber }) {
  await fillField(page, 'Phone number', phoneNumber);
  await pressButton(page, 'Send code');
}

export async function verifyPhoneNumber({ page, phoneNumber }, smsInbox) {
  await requestCode({ page, phoneNumber });
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await fillField(page, 'Verification code', smsInbox.getLatestCode(phoneNumber));
}

export async function submitDisplayName(page, displayName) {
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Continue');
}

export async function submitNewGroup(page, groupName) {
  await pressButton(page, 'Create group');
  await fillField(page, 'Group name', groupName);
  await pressButton(page, 'Create group');
}

export async function submitInviteCode(page, inviteCode) {
  await pressButton(page, 'Join group');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join group');
}

/** Starts and ends on the group map. */
export async function readInviteCode(page) {
  await pressButton(page, 'Group settings');
  const displayedCode = await page.getByTestId('invite-code').innerText();
  await pressButton(page, 'Back');
  return displayedCode.replace(/\W/g, '');
}

export function openGroup(page, group) {
  return page.getByRole('button', { name: `${group.name},` }).click();
}

export async function submitShareOption(page, optionLabel) {
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: `${optionLabel},` }).click();
  await pressButton(page, /^Share until/);
}

/** Creates a group as the user of `phone`, and lets the API members `friends` join it. */
export async function createGroup(phone, { name, mapId, friends = [] }) {
  const group = await phone.callService('groups.createGroup', name);
  if (mapId) {
    await phone.callService('groups.setGroupMap', group.id, mapId);
  }
  for (const friend of friends) {
    await friend.joinGroup(group.inviteCode);
  }
  await phone.callService('groups.loadGroups');
  return group;
}
