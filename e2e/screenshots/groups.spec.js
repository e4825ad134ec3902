import { getAreaPosition, loadVenueMap } from '../../dev/venueMaps.js';
import {
  createGroup,
  fillField,
  openGroup,
  pressButton,
  submitInviteCode,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';
import { UNUSUAL_DISPLAY_NAMES, UNUSUAL_GROUP_NAMES } from './unusualNames.js';

const FRIEND_NAMES = ['Maya Demo', 'Ben Example', 'Cleo Test', 'Noor Sample', 'Theo Demo'];

test('group list without groups', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  await expect(phone.page.getByText('No groups yet')).toBeVisible();
  await captureScreen(phone, 'groups-empty');

  await phone.setNetwork('stalled');
  await phone.launchApp();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading groups' })).toBeVisible();
  await captureScreen(phone, 'groups-loading');

  await phone.setNetwork('none');
  await expect(phone.page.getByText('Couldn’t load your groups')).toBeVisible();
  await captureScreen(phone, 'groups-failed');
});

test('group list', async ({ addMember, openPhone, stack }) => {
  const venueMap = await loadVenueMap(stack.url, 'larkfield');
  const phone = await openPhone({
    displayName: 'Alex Sample',
    permissions: { foreground: 'granted', background: 'granted' },
    position: getAreaPosition(venueMap, venueMap.areas[0]),
  });
  const friends = await Promise.all(FRIEND_NAMES.map(addMember));
  await createGroup(phone, { name: 'City break', mapId: 'larkby-old-town', friends: [friends[4]] });
  await createGroup(phone, { name: 'Expo team', mapId: 'larkby-expo', friends: friends.slice(2) });
  await createGroup(phone, { name: 'Ski week', mapId: 'larkhorn', friends: friends.slice(1) });
  const group = await createGroup(phone, { name: 'Larkfield crew', mapId: 'larkfield', friends });
  await phone.callService('sharing.startSharing', group.id, 'threeHours');
  await expect(phone.page.getByRole('button', { name: 'Sharing · 3:00 left' })).toBeVisible();
  await captureScreen(phone, 'groups');

  await friends[3].startSharing(group.id);
  await friends[3].reportArrival(group.id, { mapId: 'larkfield', areaId: venueMap.areas[0].id });
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'groups-arrival-notice');

  await phone.setNetwork('none');
  await expect(phone.page.getByRole('alert')).toHaveText(['Offline – positions may be old']);
  await captureScreen(phone, 'groups-offline');
});

test('group list with 20 groups and unusual names', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ displayName: UNUSUAL_DISPLAY_NAMES.emoji });
  const { cjk, arabic, long } = UNUSUAL_DISPLAY_NAMES;
  const friends = await Promise.all([cjk, arabic, long].map(addMember));
  for (let tripNumber = 1; tripNumber <= 15; tripNumber += 1) {
    await createGroup(phone, { name: `Trip ${tripNumber}` });
  }
  for (const name of Object.values(UNUSUAL_GROUP_NAMES).reverse()) {
    await createGroup(phone, { name, friends });
  }
  const group = await createGroup(phone, { name: 'W'.repeat(40), friends });
  await phone.callService('sharing.startSharing', group.id, 'untilStopped');
  await captureScreen(phone, 'groups-unusual-names');

  await pressButton(phone.page, 'Create group');
  await fillField(phone.page, 'Group name', 'Trip 16');
  await pressButton(phone.page, 'Create group');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'create-group-limit');
});

test('create group', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  await pressButton(phone.page, 'Create group');
  await captureScreen(phone, 'create-group');

  await fillField(phone.page, 'Group name', 'Camping trip');
  await pressButton(phone.page, 'Create group');
  await expect(phone.page.getByText('Just you so far')).toBeVisible();
  await captureScreen(phone, 'create-group-success');
});

test('join group', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const { page } = phone;
  await pressButton(page, 'Join group');
  await captureScreen(phone, 'join');

  await pressButton(page, 'Scan QR');
  await captureScreen(phone, 'join-scanner');

  await phone.callDevice('camera.emitScan', 'https://example.com/menu');
  await captureScreen(phone, 'join-scanner-foreign-code');

  await phone.callDevice('camera.emitScan', 'hereabouts://join/K7MP4XRB');
  await expect(page.getByText('Invite not found')).toBeVisible();
  await captureScreen(phone, 'join-not-found');

  await page.getByRole('textbox', { name: 'Invite code' }).clear();
  await phone.setConditions({ isCameraAllowed: false });
  await pressButton(page, 'Scan QR');
  await captureScreen(phone, 'join-camera-denied');
});

test('joining a full group', async ({ addMember, openPhone }) => {
  const creator = await addMember('Maya Demo');
  const { inviteCode } = await creator.createGroup('Larkfield crew');
  for (let memberNumber = 2; memberNumber <= 50; memberNumber += 1) {
    const member = await addMember(`Member ${memberNumber}`);
    await member.joinGroup(inviteCode);
  }
  const phone = await openPhone({ displayName: 'Alex Sample' });
  await submitInviteCode(phone.page, inviteCode);
  await expect(phone.page.getByText('Group is full')).toBeVisible();
  await captureScreen(phone, 'join-group-full');
});

test('group settings of the creator', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const { page } = phone;
  const friends = [await addMember('Maya Demo')];
  const group = await createGroup(phone, { name: 'Larkfield crew', mapId: 'larkfield', friends });
  await openGroup(page, group);
  await pressButton(page, 'Group settings');
  await captureScreen(phone, 'settings');

  await pressButton(page, 'Rename group');
  await captureScreen(phone, 'settings-rename');

  await pressButton(page, 'Close');
  await pressButton(page, 'Regenerate invite');
  await captureScreen(phone, 'settings-regenerate');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Leave group');
  await captureScreen(phone, 'settings-leave');

  await phone.setNetwork('none');
  await pressButton(page, 'Leave group');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'settings-leave-offline');
});

test('group settings of a member', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const creator = await addMember(UNUSUAL_DISPLAY_NAMES.long);
  const group = await creator.createGroup(UNUSUAL_GROUP_NAMES.long);
  await phone.callDevice('system.emitUrl', group.inviteUrl);
  await pressButton(phone.page, 'Group settings');
  await pressButton(phone.page, 'Copy code');
  await captureScreen(phone, 'settings-member');

  await creator.sendRequest('DELETE', `/groups/${group.id}/members/${await phone.getUserId()}`);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'groups-removed-notice');
});
