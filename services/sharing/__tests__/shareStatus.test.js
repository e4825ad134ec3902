import { advanceTime, createGroupFixture } from '../../../testing/groupFixture.js';
import { MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

let app;
beforeEach(async () => {
  app = await createGroupFixture();
});

test('is waitingForGps until the first fix', async () => {
  await app.startSharing();

  expect(app.getShare().status).toBe('waitingForGps');
});

test('is active with a good fix', async () => {
  await app.startSharing();
  await app.emitFix();

  expect(app.getShare().status).toBe('active');
});

test('returns to waitingForGps after a minute without a fix', async () => {
  await app.startSharing();
  await app.emitFix();

  await advanceTime(MINUTE_MS + SECOND_MS);

  expect(app.getShare().status).toBe('waitingForGps');
});

test('is weakSignal while fixes are worse than 100 m', async () => {
  await app.startSharing();
  await app.emitFix({ accuracyM: 101 });

  expect(app.getShare().status).toBe('weakSignal');
});

test('is reconnecting without a connection', async () => {
  await app.startSharing();
  await app.emitFix();

  await app.setOnline(false);

  expect(app.getShare().status).toBe('reconnecting');
});

test('is foregroundOnly without the background permission', async () => {
  app.device.location.setPermissions({ background: 'denied' });
  await app.startSharing();
  await app.emitFix();

  expect(app.getShare().status).toBe('foregroundOnly');
});

test('is foregroundOnly when the background task fails to start', async () => {
  jest.spyOn(app.device.location, 'startBackgroundUpdates').mockRejectedValue(new Error('Refused'));
  await app.startSharing();
  await app.emitFix();

  expect(app.getShare().status).toBe('foregroundOnly');
});

test('is locationOff soon after location services are switched off', async () => {
  await app.startSharing();
  await app.emitFix();

  app.device.location.setPermissions({ areServicesEnabled: false });
  await advanceTime(5 * SECOND_MS);

  expect(app.getShare().status).toBe('locationOff');
});

test('is not restored as active after a restart', async () => {
  await app.startSharing();
  await app.emitFix();

  await app.restartApp();

  expect(app.getShare().status).toBe('waitingForGps');
});
