import { createGroupFixture } from '../../testing/groupFixture.js';

const ARRIVAL = { text: 'Ben arrived at Stage', displayName: 'Ben', areaName: 'Stage' };

let app;
beforeEach(async () => {
  app = await createGroupFixture();
});

test('an arrival is a banner in the foreground', async () => {
  await app.sendServerEvent('notification', ARRIVAL);

  expect(app.getState('notices').notices).toMatchObject([{ ...ARRIVAL, kind: 'arrival' }]);
});

test('an arrival is a system notification for its group in the background', async () => {
  await app.startSharing();
  await app.setForeground(false);

  await app.sendServerEvent('notification', ARRIVAL);

  expect(app.device.notifications.getShownNotifications()).toMatchObject([
    { text: ARRIVAL.text, groupId: app.groupId },
  ]);
  expect(app.listNoticeTexts()).toEqual([]);
});

test('an arrival replaces the earlier one of the same friend only', async () => {
  await app.sendServerEvent('notification', { userId: 'ben', text: 'Ben arrived at Stage' });
  await app.sendServerEvent('notification', { userId: 'cleo', text: 'Cleo arrived at Stage' });

  await app.sendServerEvent('notification', { userId: 'ben', text: 'Ben arrived at Bar' });

  expect(app.listNoticeTexts()).toEqual(['Cleo arrived at Stage', 'Ben arrived at Bar']);
});

test('a banner can be dismissed', async () => {
  await app.sendServerEvent('notification', ARRIVAL);

  app.services.notices.dismissNotice(app.getState('notices').notices[0].id);

  expect(app.listNoticeTexts()).toEqual([]);
});
