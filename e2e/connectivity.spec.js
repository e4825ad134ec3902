import { getAreaPosition } from '../dev/venueMaps.js';
import {
  getButton,
  getMarker,
  getOfflineBanner,
  openGroup,
  pressButton,
} from './support/actions.js';
import { expect, test } from './support/phonePair.js';

// Longer than the reconnection backoff plus the sending interval.
const RECONNECTION_TIMEOUT_OPTIONS = { timeout: 45_000 };

test('started offline, the app shows its group, map, meeting point and own position', async ({
  openPhonePair,
}) => {
  const { alex, group, venueMap } = await openPhonePair();
  await alex.setPermissions({ foreground: 'granted' });
  await alex.setPosition(getAreaPosition(venueMap, venueMap.areas[1]));
  await pressButton(alex.page, 'Set meeting point');
  await alex.page.getByRole('radio', { name: venueMap.areas[0].name }).click();
  await pressButton(alex.page, 'Save');
  await expect(getButton(alex.page, 'Set meeting point')).toBeVisible();

  await alex.setNetwork('none');
  await alex.launchApp();
  await openGroup(alex.page, group);

  await expect(getOfflineBanner(alex.page)).toBeVisible();
  await expect(alex.page.getByTestId('map-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    venueMap.floors[0].widthPx,
  );
  await expect(getMarker(alex.page, 'Meeting point')).toBeVisible();
  await expect(alex.page.getByTestId('own-position')).toBeVisible();
});

test('offline, the catalog lists installed maps only', async ({ openPhone }) => {
  const phone = await openPhone({ displayName: 'Alex Sample' });
  await phone.callService('maps.installMap', 'larkhorn');

  await phone.setNetwork('none');
  await pressButton(phone.page, 'Catalog');

  await expect(getButton(phone.page, /^Remove: /)).toHaveCount(1);
  await expect(getButton(phone.page, /^Install: /)).toHaveCount(0);
});

test('a share continues after the server is killed and restarted', async ({
  openSharingPair,
  stack,
}) => {
  const { alex, noor, venueMap } = await openSharingPair();
  const nextArea = venueMap.areas[1];

  await stack.server.stop('SIGKILL');
  await expect(getOfflineBanner(alex.page)).toBeVisible();
  await expect(getMarker(alex.page, 'Noor Sample')).toBeVisible();
  await noor.setPosition(getAreaPosition(venueMap, nextArea));
  await stack.server.start();

  await expect(getButton(alex.page, new RegExp(`^Noor Sample, ${nextArea.name}`))).toBeVisible(
    RECONNECTION_TIMEOUT_OPTIONS,
  );
  await expect(getOfflineBanner(alex.page)).toBeHidden();
});

test('silently lost traffic shows the offline banner, until the network recovers', async ({
  openPhonePair,
}) => {
  test.slow();
  const { alex } = await openPhonePair();

  await alex.setNetwork('stalled');
  await expect(getOfflineBanner(alex.page)).toBeVisible({ timeout: 90_000 });

  await alex.setNetwork('wifi');
  await expect(getOfflineBanner(alex.page)).toBeHidden(RECONNECTION_TIMEOUT_OPTIONS);
});

test('a Stop made offline survives a restart, and reaches the group later', async ({
  openSharingPair,
}) => {
  const { alex, noor } = await openSharingPair();

  await noor.setNetwork('none');
  await pressButton(noor.page, 'Share');
  await pressButton(noor.page, 'Stop');
  await expect(getButton(noor.page, 'Stop')).toBeHidden();
  await noor.launchApp();
  await expect(getButton(noor.page, 'Ski, 2 members, Not sharing')).toBeVisible();
  await noor.setNetwork('wifi');

  await expect(getMarker(alex.page, 'Noor Sample')).toContainText('Not sharing');
});
