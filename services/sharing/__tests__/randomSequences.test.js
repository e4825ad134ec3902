import fc from 'fast-check';
import {
  advanceTime,
  advanceTimeWithoutTimers,
  createGroupFixture,
} from '../../../testing/groupFixture.js';
import { flushPromises } from '../../../testing/testServices.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/timeUnits.js';

const START_ROUTE = 'PUT /groups/:groupId/share';
const STOP_ROUTE = 'DELETE /groups/:groupId/share';

async function tapShare(app, optionId) {
  await app.openApp();
  // Not awaited, because its response may be lost.
  app.startSharing(optionId);
  await flushPromises();
}

// `consent.endsAtMs` is the model: the time until which the user has agreed to share.
const ACTIONS = {
  async shareForOneHour(app, consent) {
    consent.endsAtMs = Date.now() + HOUR_MS;
    await tapShare(app, 'oneHour');
  },
  async shareUntilStopped(app, consent) {
    consent.endsAtMs = Infinity;
    await tapShare(app, 'untilStopped');
  },
  async stopSharing(app, consent) {
    await app.openApp();
    await app.stopSharing();
    consent.endsAtMs = 0;
  },
  goOffline: (app) => app.setOnline(false),
  goOnline: (app) => app.setOnline(true),
  dropTraffic: (app) => app.server.setNetworkMode('stalled'),
  loseStartResponse: (app) => app.server.holdNextResponse(START_ROUTE),
  loseStopResponse: (app) => app.server.holdNextResponse(STOP_ROUTE),
  failStart: (app) => app.server.failNextRequest(START_ROUTE, { code: 'internal_error' }),
  failStop: (app) => app.server.failNextRequest(STOP_ROUTE, { code: 'internal_error' }),
  hideApp: (app) => app.setForeground(false),
  killApp: (app) => app.killApp(),
  openApp: (app) => app.openApp(),
  runTimers: () => advanceTime(8 * SECOND_MS),
  skipTime: () => advanceTimeWithoutTimers(40 * MINUTE_MS),
};

async function expectConsentRespected(actionNames) {
  const app = await createGroupFixture();
  const consent = { endsAtMs: 0 };
  const hasConsent = () => Date.now() < consent.endsAtMs;

  for (const [index, name] of actionNames.entries()) {
    await ACTIONS[name](app, consent);
    const maxSentCount = hasConsent() ? Infinity : app.listSentPositions().length;
    app.emitFix({ x: index * 10 });
    await flushPromises();
    expect(app.listSentPositions().length).toBeLessThanOrEqual(maxSentCount);
  }

  await app.setOnline(true);
  await app.openApp();
  await advanceTime(MINUTE_MS);
  expect({ device: Boolean(app.getShare()), server: Boolean(app.getServerSession()) }).toEqual({
    device: hasConsent(),
    server: hasConsent(),
  });
  app.services.stop();
}

test('after any sequence of taps and faults, sharing matches the user’s last choice', async () => {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(actionNames, (names) => expectConsentRespected(names)),
    { seed: 1, numRuns: 100 },
  );
});
