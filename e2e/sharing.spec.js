import { getAreaPosition } from '../dev/venueMaps.js';
import {
  getButton,
  getMapTitle,
  getMarker,
  getMemberRow,
  openGroup,
  pressButton,
} from './support/actions.js';
import { expect, test } from './support/phonePair.js';

const FIVE_MINUTES_MS = 5 * 60_000;

test('a running share resumes after the app is killed and reopened', async ({
  openSharingPair,
}) => {
  const { alex, noor, venueMap } = await openSharingPair();
  const nextArea = venueMap.areas[1];

  await noor.launchApp();
  await noor.setPosition(getAreaPosition(venueMap, nextArea));

  await expect(getButton(noor.page, /^Ski,/)).toContainText('left');
  await expect(getButton(alex.page, new RegExp(`^Noor Sample, ${nextArea.name}`))).toBeVisible({
    timeout: 30_000,
  });
});

test('a reopened app shows a stationary friend without waiting for the next heartbeat', async ({
  openSharingPair,
}) => {
  const { alex, group } = await openSharingPair();

  await alex.launchApp();
  await openGroup(alex.page, group);

  await expect(getMarker(alex.page, 'Noor Sample').getByText('now')).toBeVisible();
});

test('with clocks 5 minutes behind and ahead, the label and the timer are right', async ({
  openSharingPair,
}) => {
  const { alex, noor } = await openSharingPair({
    alexOptions: { clockOffsetMs: FIVE_MINUTES_MS },
    noorOptions: { clockOffsetMs: -FIVE_MINUTES_MS },
  });

  await expect(getMarker(alex.page, 'Noor Sample').getByText('now')).toBeVisible();
  await expect(getMapTitle(noor.page)).toContainText('1:00 left');
});

test('a phone in the background keeps sending, and reports its arrival', async ({
  openSharingPair,
}) => {
  const permissions = { foreground: 'granted', background: 'granted' };
  const { alex, noor, venueMap } = await openSharingPair({ noorOptions: { permissions } });
  const nextArea = venueMap.areas[1];

  await noor.callDevice('appState.setForeground', false);
  await noor.setPosition(getAreaPosition(venueMap, nextArea));

  await expect(alex.page.getByText(`Noor Sample arrived at ${nextArea.name}`)).toBeVisible();
  await expect(getButton(alex.page, new RegExp(`^Noor Sample, ${nextArea.name}`))).toBeVisible();
});

test('a pressure drop moves a friend one floor up', async ({ openSharingPair }) => {
  const { alex, noor } = await openSharingPair({
    mapId: 'larkby-expo',
    noorOptions: { pressureHpa: 1000 },
  });
  const friendRow = getMemberRow(alex.page, 'Noor Sample');
  await pressButton(alex.page, '2 members');
  await pressButton(noor.page, /on this floor/);
  await expect(friendRow).toContainText('Ground');
  await noor.callDevice('barometer.emitPressure', 1000);

  await noor.setConditions({ pressureHpa: 999.5 });

  await expect(friendRow).toContainText('Floor 1', { timeout: 30_000 });
});
