import { getPointPosition, loadVenueMap } from '../../dev/venueMaps.js';
import { createGroup, openGroup } from './actions.js';
import { test as baseTest, expect } from './fixtures.js';

export { expect };

const DEFAULT_ACCURACY_M = 10;

/**
 * @typedef {object} FriendOptions
 * @property {string} name
 * @property {{ x: number, y: number }} [point] In image pixels. Without it, no position is sent.
 * @property {string} [floorId]
 * @property {object} [fields] Overrides of the position message.
 */

export const test = baseTest.extend({
  /**
   * Opens the map of a new group whose `friends` share their positions. Each returned friend is an
   * API member with `moveTo(point, fields)`.
   */
  async openMapGroup({ addMember, openPhone, stack }, provide) {
    await provide(async ({ mapId, groupName = 'Larkfield crew', ownPoint, friends: options }) => {
      const venueMap = await loadVenueMap(stack.url, mapId);
      const phone = await openPhone({
        displayName: 'Alex Sample',
        ...(ownPoint && {
          permissions: { foreground: 'granted', background: 'granted' },
          position: {
            ...getPointPosition(venueMap, ownPoint),
            floorLevel: null,
            accuracyM: ownPoint.accuracyM ?? DEFAULT_ACCURACY_M,
          },
        }),
      });
      await phone.callService('maps.installMap', mapId);

      const members = [];
      for (const { name } of options) members.push(await addMember(name));
      const group = await createGroup(phone, { name: groupName, mapId, friends: members });

      const friends = members.map((member, index) => ({
        ...member,
        moveTo: (point, fields) =>
          member.publishPosition(group.id, {
            ...getPointPosition(venueMap, point, options[index].floorId),
            mapId,
            ...fields,
          }),
      }));
      for (const [index, { point, fields }] of options.entries()) {
        await friends[index].startSharing(group.id);
        if (point) await friends[index].moveTo(point, fields);
      }

      await openGroup(phone.page, group);
      await expect(phone.page.getByTestId('map-image')).toBeVisible();
      return { phone, page: phone.page, group, venueMap, friends };
    });
  },
});
