import { getAreaPosition, loadVenueMap } from '../../dev/venueMaps.js';
import { getMarker, openGroup, submitShareOption } from './actions.js';
import { test as baseTest, expect } from './fixtures.js';

export { expect };

export const test = baseTest.extend({
  /**
   * Opens the map of the group "Ski" on two phones: `alex`, its creator, and `noor`. Both install
   * the group's map by themselves, because they are on Wi-Fi.
   */
  async openPhonePair({ openPhone, stack }, provide) {
    await provide(async ({ mapId = 'larkhorn', alexOptions, noorOptions } = {}) => {
      const [alex, noor] = await Promise.all([
        openPhone({ displayName: 'Alex Sample', ...alexOptions }),
        openPhone({ displayName: 'Noor Sample', ...noorOptions }),
      ]);
      const group = await alex.callService('groups.createGroup', 'Ski');
      await alex.callService('groups.setGroupMap', group.id, mapId);
      await noor.callService('groups.joinGroup', group.inviteCode);

      for (const { page } of [alex, noor]) {
        await openGroup(page, group);
        await expect(page.getByTestId('map-image')).toBeVisible();
      }
      return { alex, noor, group, venueMap: await loadVenueMap(stack.url, mapId) };
    });
  },

  /** Like `openPhonePair`, and Noor shares from the map's first area, where Alex sees the marker. */
  async openSharingPair({ openPhonePair }, provide) {
    await provide(async ({ optionLabel = '1 h', ...options } = {}) => {
      const pair = await openPhonePair(options);
      const { alex, noor, venueMap } = pair;
      const { lat, lon } = getAreaPosition(venueMap, venueMap.areas[0]);
      await noor.setPosition({ lat, lon });
      await submitShareOption(noor.page, optionLabel);
      await expect(getMarker(alex.page, 'Noor Sample')).toBeVisible();
      return pair;
    });
  },
});
