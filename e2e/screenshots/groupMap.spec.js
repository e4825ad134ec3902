import { MINUTE_MS } from '../../utils/timeUnits.js';
import { getOfflineBanner, pressButton } from '../support/actions.js';
import { expect, test } from '../support/mapGroup.js';
import { captureScreen } from './capture.js';
import { UNUSUAL_DISPLAY_NAMES, UNUSUAL_GROUP_NAMES } from './unusualNames.js';

const CROSSROADS = { x: 2843, y: 3035 };
const OWN_POINT = { x: 2680, y: 3496, accuracyM: 30 };

function createAgeFields(minuteCount) {
  return { ts: new Date(Date.now() - minuteCount * MINUTE_MS).toISOString() };
}

function setMeetingPin({ phone, group, venueMap }, point, label) {
  return phone.callService('meetingPoints.saveMeetingPoint', {
    groupId: group.id,
    mapId: venueMap.id,
    mapVersion: venueMap.version,
    floorId: venueMap.floors[0].id,
    areaId: null,
    label,
    ...point,
  });
}

test('festival map', async ({ openMapGroup }) => {
  const context = await openMapGroup({
    mapId: 'larkfield',
    ownPoint: OWN_POINT,
    friends: [
      { name: 'Maya Demo', point: { x: 2388, y: 2730 } },
      { name: 'Ben Example', point: { x: 2420, y: 2700 } },
      { name: 'Cleo Test', point: { x: 2350, y: 2690 } },
      { name: 'Noor Sample', point: { x: 3330, y: 3828 } },
      { name: 'Theo Demo', point: { x: 2980, y: 4432 }, fields: createAgeFields(4) },
      { name: 'Ivy Example', point: { x: 2150, y: 4088 }, fields: createAgeFields(25) },
      { name: 'Remy Test', point: { x: -2900, y: 3100 } },
    ],
  });
  const { phone, page, group } = context;
  await phone.callService('sharing.startSharing', group.id, 'threeHours');
  await setMeetingPin(context, CROSSROADS, 'At the crossroads');
  await expect(page.getByTestId('map-title')).toContainText('Sharing');
  await captureScreen(phone, 'map');

  await pressButton(page, '8 members');
  await pressButton(page, 'Actions for Cleo Test');
  await captureScreen(phone, 'map-members');

  await pressButton(page, 'Remove Cleo Test');
  await captureScreen(phone, 'map-remove-member');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Noor Sample/);
  await captureScreen(phone, 'map-selected-member');

  await pressButton(page, 'Close details');
  await pressButton(page, '8 members');
  await pressButton(page, /^At the crossroads/);
  await captureScreen(phone, 'map-selected-meeting-point');

  await pressButton(page, 'Close details');
  await pressButton(page, 'Set meeting point');
  await captureScreen(phone, 'map-meeting-editor');

  await page.getByRole('radio', { name: 'Big Wheel' }).click();
  await page.getByRole('textbox').fill('Under the wheel');
  await captureScreen(phone, 'map-meeting-editor-area');

  await phone.setNetwork('none');
  await pressButton(page, 'Save');
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(phone, 'map-meeting-editor-failed');

  await pressButton(page, 'Close');
  await captureScreen(phone, 'map-meeting-editor-discard');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Show my position');
  await pressButton(page, 'Show everyone');
  await captureScreen(phone, 'map-offline');
});

test('map with floors', async ({ openMapGroup }) => {
  const { phone, page } = await openMapGroup({
    mapId: 'larkby-expo',
    groupName: 'Expo team',
    ownPoint: { x: 1400, y: 1500, accuracyM: 6 },
    friends: [
      { name: 'Noor Sample', floorId: 'floor-1', point: { x: 840, y: 1050 } },
      {
        name: 'Cleo Test',
        floorId: 'floor-1',
        point: { x: 650, y: 2300 },
        fields: createAgeFields(2),
      },
      { name: 'Remy Test', floorId: 'floor-1', point: { x: 1680, y: 2850 } },
      { name: 'Maya Demo', floorId: 'ground', point: { x: 900, y: 900 } },
      { name: 'Ben Example', floorId: 'floor-2', point: { x: 900, y: 900 } },
      { name: 'Theo Demo', point: { x: 1800, y: 700 }, fields: { floorLevel: null } },
      { name: 'Ivy Example' },
    ],
  });
  await captureScreen(phone, 'map-floors');

  await pressButton(page, /on this floor/);
  await page.getByRole('tab', { name: /^Ground/ }).click();
  await captureScreen(phone, 'map-floors-other-floor');

  await pressButton(page, '8 members');
  await captureScreen(phone, 'map-floors-members');
});

test('map with unusual names on one spot', async ({ openMapGroup }) => {
  const names = [...Object.values(UNUSUAL_DISPLAY_NAMES), 'Maya Demo'];
  const context = await openMapGroup({
    mapId: 'larkfield',
    groupName: UNUSUAL_GROUP_NAMES.long,
    ownPoint: OWN_POINT,
    friends: names.map((name, index) => ({
      name,
      point: { x: 2200 + (index % 2) * 1100, y: 2300 + index * 480 },
    })),
  });
  const { phone, page, group, friends } = context;
  await setMeetingPin(context, CROSSROADS, 'Between the big oak and the noodle stall');
  await friends[4].stopSharing(group.id);
  await captureScreen(phone, 'map-unusual-names');

  await friends[4].startSharing(group.id);
  await Promise.all(friends.map((friend) => friend.moveTo(CROSSROADS)));
  await captureScreen(phone, 'map-cluster');

  await pressButton(page, /^Meeting point/);
  await captureScreen(phone, 'map-cluster-members');

  await pressButton(page, 'Close');
  await phone.callService('maps.installMap', 'larkhorn');
  await phone.callService('groups.setGroupMap', group.id, 'larkhorn');
  await captureScreen(phone, 'map-meeting-point-on-other-map');
});

test('map with 50 members', async ({ openMapGroup }) => {
  const firstNames = ['Maya', 'Ben', 'Cleo', 'Noor', 'Theo', 'Ivy', 'Remy'];
  const lastNames = ['Demo', 'Example', 'Test', 'Sample', 'Mock', 'Fixture', 'Trial'];
  const friends = Array.from({ length: 49 }, (_, index) => {
    const [radius, angle] = [330 * Math.sqrt(index + 1), 2.4 * index];
    return {
      name: `${firstNames[index % 7]} ${lastNames[Math.floor(index / 7)]}`,
      point: { x: 2730 + radius * Math.cos(angle), y: 3480 + 1.2 * radius * Math.sin(angle) },
    };
  });
  const { phone, page } = await openMapGroup({ mapId: 'larkfield', ownPoint: OWN_POINT, friends });
  await captureScreen(phone, 'map-50-members');

  await pressButton(page, 'Show my position');
  await captureScreen(phone, 'map-50-members-zoomed');

  await pressButton(page, '50 members');
  await captureScreen(phone, 'map-50-members-list');
});

test('map of a new group', async ({ openMapGroup }) => {
  const { phone, page } = await openMapGroup({
    mapId: 'larkhorn',
    groupName: 'Ski week',
    friends: [],
  });
  await captureScreen(phone, 'map-alone');

  await pressButton(page, 'Set meeting point');
  await captureScreen(phone, 'map-meeting-editor-empty');
});
