import { getAreaPosition, loadVenueMap } from '../../dev/venueMaps.js';
import { createGroup, openGroup, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from './capture.js';
import { UNUSUAL_GROUP_NAMES } from './unusualNames.js';

test('share sheet', async ({ addMember, openPhone, stack }) => {
  const venueMap = await loadVenueMap(stack.url, 'larkfield');
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const { page } = phone;
  const friends = [await addMember('Maya Demo')];
  await phone.callService('maps.installMap', 'larkfield');
  const group = await createGroup(phone, { name: 'Larkfield crew', mapId: 'larkfield', friends });
  await openGroup(page, group);
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: '3 h' }).click();
  await captureScreen(phone, 'share-sheet');

  await pressButton(page, /^Share until/);
  await pressButton(page, 'Share');
  await captureScreen(phone, 'share-sheet-waiting-for-gps');

  await phone.setPosition(getAreaPosition(venueMap, venueMap.areas[0]));
  await expect(page.getByRole('dialog')).not.toContainText('Waiting for GPS');
  await captureScreen(phone, 'share-sheet-foreground-only');

  await pressButton(page, 'Allow background location');
  await expect(page.getByRole('dialog')).toContainText('Sharing until');
  await captureScreen(phone, 'share-sheet-active');
});

test('sharing problems', async ({ addMember, openPhone }) => {
  const phone = await openPhone({
    displayName: 'Alex Sample',
    permissions: { foreground: 'denied' },
  });
  const { page } = phone;
  const friends = [await addMember('Maya Demo')];
  await openGroup(page, await createGroup(phone, { name: UNUSUAL_GROUP_NAMES.long, friends }));
  await pressButton(page, 'Share');
  await pressButton(page, /^Share until/);
  await expect(page.getByRole('alert')).toContainText('Location is off');
  await captureScreen(phone, 'share-location-off');

  await phone.setPermissions({ foreground: 'granted', isPrecise: false });
  await expect(page.getByRole('alert')).toContainText('Precise location is off');
  await captureScreen(phone, 'share-approximate-location');

  await phone.setPermissions({ isPrecise: true });
  await phone.setNetwork('none');
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: 'Until I stop' }).click();
  await pressButton(page, 'Share until I stop');
  await expect(page.getByRole('dialog')).toContainText('Friends can’t see you yet');
  await captureScreen(phone, 'share-sheet-offline');
});
