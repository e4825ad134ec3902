import { getMarker, getMemberRow, openGroup, pressButton } from './support/actions.js';
import { writeRevisedSource } from './support/mapSources.js';
import { OPEN_AIR_MAP_DIRECTORY } from './support/paths.js';
import { expect, test } from './support/phonePair.js';

test('a new map version installs by itself, and hides a pin of the old one', async ({
  openPhonePair,
  publishMap,
  temporaryDirectory,
}) => {
  await publishMap(OPEN_AIR_MAP_DIRECTORY);
  const { alex, noor, group } = await openPhonePair({ mapId: 'open-air' });
  await pressButton(noor.page, 'Set meeting point');
  await noor.page.getByRole('radio', { name: 'Drop a pin' }).click();
  await pressButton(noor.page, 'Save');
  await expect(getMarker(alex.page, 'Meeting point')).toBeVisible();

  await publishMap(
    await writeRevisedSource(OPEN_AIR_MAP_DIRECTORY, temporaryDirectory, { name: 'Open Air 2' }),
  );
  await alex.launchApp();
  await openGroup(alex.page, group);

  await expect(alex.page.getByLabel('Map of Open Air 2')).toBeVisible();
  await expect(alex.page.getByTestId('meeting-point-summary')).toContainText('the map changed');
  await expect(getMarker(alex.page, 'Meeting point')).toBeHidden();
});

test('a group carries on after its map is removed from the catalog', async ({
  openSharingPair,
  stack,
}) => {
  const { alex, group, venueMap } = await openSharingPair();

  await stack.server.removeMap(venueMap.id);
  await alex.launchApp();
  await openGroup(alex.page, group);
  await pressButton(alex.page, '2 members');

  await expect(getMemberRow(alex.page, 'Noor Sample')).toContainText('Sharing · now');
});
