import { getAreaPosition, getPointPosition, loadVenueMap } from '../dev/venueMaps.js';
import {
  getButton,
  getMapTitle,
  getMarker,
  getMemberRow,
  pressButton,
  readInviteCode,
  submitDisplayName,
  submitInviteCode,
  submitNewGroup,
  submitShareOption,
  verifyPhoneNumber,
} from './support/actions.js';
import { measureMarkerErrorPx } from './support/markerError.js';
import { OPEN_AIR_MAP_DIRECTORY } from './support/paths.js';
import { expect, test } from './support/phonePair.js';
import { createTouchscreen } from './support/touch.js';

const MINUTE_TIMEOUT_OPTIONS = { timeout: 75_000 };

test('1. a correct code leads to the name prompt, then to the empty group list', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone();

  await verifyPhoneNumber(phone, stack.smsInbox);
  await expect(phone.page.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
  await submitDisplayName(phone.page, 'Alex Sample');

  await expect(phone.page.getByText('No groups yet')).toBeVisible();
});

test('2. a new group opens its map, and has an 8-character code', async ({ openPhone }) => {
  const { page } = await openPhone({ displayName: 'Alex Sample' });

  await submitNewGroup(page, 'Ski');

  await expect(getMapTitle(page)).toContainText('Ski');
  expect(await readInviteCode(page)).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
});

test('3. after a second phone enters the code, both list 2 members', async ({ openPhone }) => {
  const alex = await openPhone({ displayName: 'Alex Sample' });
  const noor = await openPhone({ displayName: 'Noor Sample' });
  await submitNewGroup(alex.page, 'Ski');

  await submitInviteCode(noor.page, await readInviteCode(alex.page));

  for (const { page } of [alex, noor]) {
    await pressButton(page, '2 members');
    await expect(page.getByTestId(/^member-row-/)).toHaveCount(2);
  }
});

test('4. a wrong code shows "Invite not found", and creates no membership', async ({
  addMember,
  openPhone,
}) => {
  const creator = await addMember('Alex Sample');
  const group = await creator.createGroup('Ski');
  const { page } = await openPhone({ displayName: 'Noor Sample' });

  await submitInviteCode(page, 'ZZZZ2222');

  await expect(page.getByText('Invite not found')).toBeVisible();
  expect((await creator.getGroup(group.id)).members).toHaveLength(1);
  await pressButton(page, 'Back');
  await expect(page.getByText('No groups yet')).toBeVisible();
});

test('5. a 1 h share counts down, and the other phone labels the marker "now"', async ({
  openSharingPair,
}) => {
  test.slow();
  const { alex, noor } = await openSharingPair({ optionLabel: '1 h' });
  const ageLabel = getMarker(alex.page, 'Noor Sample').getByText('now', { exact: true });
  await expect(ageLabel).toBeVisible();
  await expect(getMapTitle(noor.page)).toContainText('1:00 left');

  await pressButton(noor.page, 'Back');

  await expect(getButton(noor.page, /^Ski,/)).toContainText('0:59 left', MINUTE_TIMEOUT_OPTIONS);
});

test('6. when the timer ends, sending stops and both phones say so', async ({
  openSharingPair,
}) => {
  test.slow();
  const { alex, noor, venueMap } = await openSharingPair({ optionLabel: '1 min' });

  await expect(noor.page.getByText('Sharing with Ski ended')).toBeVisible(MINUTE_TIMEOUT_OPTIONS);
  await expect(getMarker(alex.page, 'Noor Sample')).toContainText('Not sharing');

  const publishCount = noor.listRelayEvents('publish').length;
  await noor.callDevice('location.emitFix', getAreaPosition(venueMap, venueMap.areas[1]));
  await pressButton(noor.page, 'Back');
  await expect.poll(() => noor.callDevice('location.getSubscriptionCount')).toBe(0);
  expect(noor.listRelayEvents('publish')).toHaveLength(publishCount);
});

test('7. a position shared with one group never reaches another group', async ({
  openPhone,
  openPhonePair,
}) => {
  const { alex, noor, venueMap } = await openPhonePair();
  const ben = await openPhone({ displayName: 'Ben Example' });
  const otherGroup = await noor.callService('groups.createGroup', 'Work');
  await submitInviteCode(ben.page, otherGroup.inviteCode);
  await pressButton(ben.page, '2 members');

  await noor.setPosition(getAreaPosition(venueMap, venueMap.areas[0]));
  await submitShareOption(noor.page, '1 h');
  await expect(getMarker(alex.page, 'Noor Sample')).toBeVisible();

  // The relay keeps order, so a leaked position would have reached Ben before the new name.
  await noor.callService('groups.renameGroup', otherGroup.id, 'Office');
  await expect(getMapTitle(ben.page)).toContainText('Office');
  expect(ben.listRelayEvents('position')).toEqual([]);
  expect(alex.listRelayEvents('position')).not.toEqual([]);
  await expect(getMemberRow(ben.page, 'Noor Sample')).toContainText('Not sharing');
});

test('8. a position at a control point is drawn within 3 px of it', async ({ openPhonePair }) => {
  const { alex, noor, venueMap } = await openPhonePair();
  const [{ lat, lon, x, y }] = venueMap.controlPoints;

  await noor.setPosition({ lat, lon });
  await submitShareOption(noor.page, '1 h');

  await expect(getMarker(alex.page, 'Noor Sample')).toBeVisible();
  const target = { userId: await noor.getUserId(), floor: venueMap.floors[0], point: { x, y } };
  expect(await measureMarkerErrorPx(alex.page, target)).toBeLessThanOrEqual(3);
});

test('9. an arrival names the friend and the area, once in 15 minutes', async ({
  openPhonePair,
  publishMap,
}) => {
  await publishMap(OPEN_AIR_MAP_DIRECTORY);
  const { alex, noor, venueMap } = await openPhonePair({ mapId: 'open-air' });
  const insidePosition = getPointPosition(venueMap, { x: 450, y: 275 });
  const outsidePosition = getPointPosition(venueMap, { x: 450, y: 900 });
  async function emitTwoFixes(position) {
    await noor.callDevice('location.emitFix', position);
    await noor.callDevice('location.emitFix', position);
  }
  await submitShareOption(noor.page, '1 h');
  await expect(getMapTitle(noor.page)).toContainText('Waiting for GPS');

  await emitTwoFixes(outsidePosition);
  await emitTwoFixes(insidePosition);
  await expect(alex.page.getByText('Noor Sample arrived at Stage')).toBeVisible();

  await emitTwoFixes(outsidePosition);
  await emitTwoFixes(insidePosition);
  // The relay keeps order, so a second notice would have reached Alex before the end of the share.
  await pressButton(noor.page, 'Share');
  await pressButton(noor.page, 'Stop');
  await expect(getMarker(alex.page, 'Noor Sample')).toContainText('Not sharing');
  expect(alex.listRelayEvents('notification')).toHaveLength(1);
});

test('10. a meeting pin reaches the other phone within 5 s, and clears on both', async ({
  openPhonePair,
}) => {
  const { alex, noor } = await openPhonePair();
  const touchscreen = await createTouchscreen(alex.page);
  const { x, y, width, height } = await alex.page.getByTestId('map-clear-area').boundingBox();

  await touchscreen.longPress({ x: x + width / 2, y: y + height / 2 });
  await pressButton(alex.page, 'Save');
  await expect(getMarker(noor.page, 'Meeting point')).toBeVisible({ timeout: 5000 });
  await expect(getMarker(alex.page, 'Meeting point')).toBeVisible();

  await pressButton(alex.page, 'Set meeting point');
  await pressButton(alex.page, 'Clear');
  await expect(getButton(alex.page, 'Set meeting point')).toBeVisible();
  await expect(getMarker(alex.page, 'Meeting point')).toBeHidden();
  await expect(getMarker(noor.page, 'Meeting point')).toBeHidden();
});

test('11. a friend’s map is suggested, and installing it shows the friend', async ({
  openPhone,
  stack,
}) => {
  const venueMap = await loadVenueMap(stack.url, 'larkhorn');
  const position = getAreaPosition(venueMap, venueMap.areas[0]);
  const noor = await openPhone({ displayName: 'Noor Sample', position });
  // On Wi-Fi the map would install by itself.
  const alex = await openPhone({ displayName: 'Alex Sample', network: 'cellular' });
  await submitNewGroup(noor.page, 'Ski');
  await submitInviteCode(alex.page, await readInviteCode(noor.page));

  await pressButton(noor.page, 'Browse catalog');
  await pressButton(noor.page, `Install: ${venueMap.name}`);
  await pressButton(noor.page, 'Use this map');
  await submitShareOption(noor.page, '1 h');
  await expect(alex.page.getByRole('heading', { name: venueMap.name })).toBeVisible();
  await pressButton(alex.page, 'Install');

  await expect(getMarker(alex.page, 'Noor Sample')).toBeVisible();
});

test('12. with location denied, Share shows the banner and starts no session', async ({
  addMember,
  openPhone,
}) => {
  const creator = await addMember('Alex Sample');
  const group = await creator.createGroup('Ski');
  const phone = await openPhone({ displayName: 'Noor Sample' });
  await phone.callDevice('location.setPermissionResponse', { foreground: 'denied' });
  await submitInviteCode(phone.page, group.inviteCode);

  await submitShareOption(phone.page, '1 h');

  await expect(phone.page.getByText('Location is off')).toBeVisible();
  await pressButton(phone.page, 'Settings');
  await expect.poll(() => phone.callDevice('system.getSettingsOpenCount')).toBe(1);
  const { members } = await creator.getGroup(group.id);
  expect(members.map(({ shareSession }) => shareSession)).toEqual([null, null]);
});
