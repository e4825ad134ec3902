import path from 'node:path';
import { DEV_DIRECTORY } from '../../dev/stack/paths.js';
import { getAreaPosition, loadVenueMap } from '../../dev/venueMaps.js';
import { createGroup, openGroup, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { writeRevisedSource } from '../support/mapSources.js';
import { captureScreen } from './capture.js';

/** Leaves the requests for one tile unanswered, so that a download stays partly complete. */
function stallDownload(page) {
  return page.route('**/tiles/0/9_12.webp', () => {});
}

test('catalog', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  const { page } = phone;
  await phone.callService('maps.installMap', 'larkby-expo');
  await stallDownload(page);
  await pressButton(page, 'Catalog');
  await pressButton(page, 'Install: Larkfield Festival');
  await captureScreen(phone, 'catalog');

  await pressButton(page, 'Cancel download of Larkfield Festival');
  await pressButton(page, 'Remove: Larkby Expo Centre');
  await captureScreen(phone, 'catalog-remove');

  await pressButton(page, 'Cancel');
  await page.route('**/maps/larkby-old-town', (route) => route.abort());
  await pressButton(page, 'Install: Larkby Old Town');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'catalog-install-failed');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No maps found')).toBeVisible();
  await captureScreen(phone, 'catalog-no-results');

  await phone.setNetwork('stalled');
  await page.getByRole('searchbox').fill('Pistes');
  await captureScreen(phone, 'catalog-loading');

  await phone.setNetwork('none');
  await expect(page.getByText('Couldn’t load the catalog')).toBeVisible();
  await captureScreen(phone, 'catalog-failed');

  await expect(page.getByText('No installed map matches')).toBeVisible();
  await captureScreen(phone, 'catalog-offline-no-results');

  await pressButton(page, 'Clear search');
  await captureScreen(phone, 'catalog-offline');
});

test('map suggestion and chooser', async ({ addMember, openPhone, stack }) => {
  const venueMap = await loadVenueMap(stack.url, 'larkfield');
  const phone = await openPhone({ displayName: 'Alex Sample', network: 'cellular' });
  const { page } = phone;
  const friends = await Promise.all(['Maya Demo', 'Ben Example', 'Cleo Test'].map(addMember));
  const group = await createGroup(phone, { name: 'Larkfield crew', mapId: 'larkfield', friends });
  await openGroup(page, group);
  for (const [index, friend] of friends.entries()) {
    const position = getAreaPosition(venueMap, venueMap.areas[index]);
    await friend.startSharing(group.id);
    await friend.publishPosition(group.id, { ...position, mapId: 'larkfield' });
  }
  await expect(page.getByText('Maya and 2 others use this map')).toBeVisible();
  await captureScreen(phone, 'suggestion');

  await stallDownload(page);
  await pressButton(page, 'Install');
  await captureScreen(phone, 'suggestion-downloading');

  await pressButton(page, 'Cancel download of Larkfield Festival');
  await page.unrouteAll();
  await pressButton(page, 'Install');
  for (const mapId of ['larkhorn', 'larkby-expo']) {
    await phone.callService('maps.installMap', mapId);
  }
  await pressButton(page, 'Choose a map');
  await captureScreen(phone, 'chooser');

  await page.getByRole('radio', { name: 'Larkhorn Pistes' }).click();
  await captureScreen(phone, 'chooser-confirmation');
});

test('map update', async ({ addMember, openPhone, publishMap, temporaryDirectory }) => {
  const phone = await openPhone({ displayName: 'Alex Sample', network: 'cellular' });
  await phone.callService('maps.installMap', 'larkhorn');
  const sourceDirectory = path.join(DEV_DIRECTORY, 'maps', 'larkhorn');
  const changes = { attribution: 'Second edition' };
  await publishMap(await writeRevisedSource(sourceDirectory, temporaryDirectory, changes));
  const friends = [await addMember('Maya Demo')];
  const group = await createGroup(phone, { name: 'Ski week', mapId: 'larkhorn', friends });
  await openGroup(phone.page, group);
  await expect(phone.page.getByText('New map version')).toBeVisible();
  await captureScreen(phone, 'update-banner');

  await pressButton(phone.page, 'Choose a map');
  await pressButton(phone.page, 'Browse catalog');
  await pressButton(phone.page, 'Install: Larkby Expo Centre');
  await phone.page.getByRole('button', { name: 'Update: Larkhorn' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'catalog-for-group');
});
