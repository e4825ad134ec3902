import { loadVenueMap } from '../dev/venueMaps.js';
import {
  getMarker,
  pressButton,
  readInviteCode,
  submitDisplayName,
  submitInviteCode,
  submitNewGroup,
  submitShareOption,
  verifyPhoneNumber,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { measureMarkerErrorPx } from './support/markerError.js';

// The row "Big Wheel base" of dev/maps/larkfield/points.csv.
const POSITION = { lat: 52.0841701, lon: -1.4106036 };
const EXPECTED_POINT = { x: 3516, y: 2645 };

test('two new users join a group, and one sees the other in the right spot', async ({
  openPhone,
  stack,
}) => {
  const alex = await openPhone();
  const noor = await openPhone({ position: POSITION });

  await test.step('both sign in', async () => {
    await verifyPhoneNumber(alex, stack.smsInbox);
    await submitDisplayName(alex.page, 'Alex Sample');
    await verifyPhoneNumber(noor, stack.smsInbox);
    await submitDisplayName(noor.page, 'Noor Sample');
  });

  await test.step('Alex creates a group, and Noor joins it', async () => {
    await submitNewGroup(alex.page, 'Larkfield crew');
    await submitInviteCode(noor.page, await readInviteCode(alex.page));
  });

  await test.step('Alex installs the map from the catalog', async () => {
    await pressButton(alex.page, 'Browse catalog');
    await alex.page.getByRole('searchbox').fill('larkfield');
    await pressButton(alex.page, 'Install: Larkfield Festival');
    await pressButton(alex.page, 'Use this map');
  });

  await test.step('Noor shares', () => submitShareOption(noor.page, '1 h'));

  await expect(getMarker(alex.page, 'Noor Sample').getByText('now')).toBeVisible();
  const [floor] = (await loadVenueMap(stack.url, 'larkfield')).floors;
  const target = { userId: await noor.getUserId(), floor, point: EXPECTED_POINT };
  expect(await measureMarkerErrorPx(alex.page, target)).toBeLessThanOrEqual(3);
});
