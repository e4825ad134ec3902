import { hasShares } from '../../stores/selectors.js';
import { AppError } from '../../utils/appError.js';
import { hasElapsed, SECOND_MS } from '../../utils/timeUnits.js';
import {
  repeatWhile,
  subscribeForegroundEntry,
  subscribeNetworkAvailable,
} from '../storeEvents.js';
import { createArrivalReporter } from './arrivalReporter.js';
import { createLocalShares } from './localShares.js';
import { createPositionPublisher } from './positionPublisher.js';
import { createSessionSync } from './sessionSync.js';
import { listShareOptions } from './shareOptions.js';

const CHECK_INTERVAL_MS = SECOND_MS;
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Starts and stops shares, and drives everything that a running share does over time. */
export function createSharingService(dependencies) {
  const { config, stores, persistence, clock, relay, location, notices } = dependencies;
  const shares = createLocalShares(dependencies);
  const syncSessions = createSessionSync({ ...dependencies, shares });
  const publisher = createPositionPublisher({ ...dependencies, shares });
  const arrivalReporter = createArrivalReporter({ ...dependencies, shares });
  const stopCountsByGroupId = new Map();
  let polledAtMs = -Infinity;

  const getShareOptions = (nowMs) => listShareOptions(nowMs, config.extraShareDurations);

  // No event reports that location was switched off, or that a failing server has recovered.
  async function pollIfDue() {
    if (hasElapsed(POLL_INTERVAL_MS, polledAtMs, clock.getTimeMs())) {
      polledAtMs = clock.getTimeMs();
      await Promise.all([location.refreshPermissions(), syncSessions()]);
    }
  }

  /** Does whatever is due. It compares times only, so a timer and a fix can both drive it. */
  async function checkShares() {
    const ending = shares.endExpiredShares();
    shares.updateStatuses();
    await Promise.all([ending, publisher.publishDuePositions(), pollIfDue()]);
  }

  async function handleFixes(fixes) {
    publisher.recordFixes(fixes);
    await Promise.all([checkShares(), arrivalReporter.reportArrivals(fixes)]);
  }

  async function startSharing(groupId, optionId) {
    const initialStopCount = stopCountsByGroupId.get(groupId);
    await location.requestForegroundPermission();
    const { problem } = stores.location.getState();
    if (problem) {
      throw new AppError('location_unavailable', `Cannot share with location problem "${problem}"`);
    }
    const hasEndNotification = await notices.requestPermission();
    if (stopCountsByGroupId.get(groupId) !== initialStopCount) {
      return;
    }

    const option = getShareOptions(clock.getTimeMs()).find(({ id }) => id === optionId);
    if (!option) {
      throw new AppError('invalid_request', `Unknown optionId "${optionId}"`);
    }
    if (!stores.groups.getState().groupsById[groupId]) {
      throw new AppError('not_found', `Unknown groupId "${groupId}"`);
    }
    await shares.startShare(groupId, { optionId, endsAtMs: option.endsAtMs, hasEndNotification });
    await Promise.all([persistence.waitForWrites(), location.updateSubscription()]);

    const syncing = syncSessions();
    if (!stores.connection.getState().isOffline) {
      await syncing;
    }
  }

  /** Stops sending at once. The server is told now, or whenever it can next be reached. */
  async function stopSharing(groupId) {
    stopCountsByGroupId.set(groupId, (stopCountsByGroupId.get(groupId) ?? 0) + 1);
    const cancelling = shares.stopShare(groupId);
    syncSessions();
    await Promise.all([cancelling, persistence.waitForWrites(), location.updateSubscription()]);
  }

  function isTimerRequired() {
    const { isRunning, isForeground } = stores.lifecycle.getState();
    const state = stores.sharing.getState();
    const hasPendingStops = Object.keys(state.pendingStopsByGroupId).length > 0;
    return (isRunning && hasShares(state)) || (isForeground && hasPendingStops);
  }

  function createSubscriptions() {
    return [
      ...shares.createSubscriptions(),
      ...publisher.createSubscriptions(),
      relay.subscribeEvent('connect', syncSessions),
      subscribeNetworkAvailable(stores, syncSessions),
      clock.subscribeCorrection(syncSessions),
      subscribeForegroundEntry(stores, checkShares),
      repeatWhile(
        [stores.lifecycle, stores.sharing],
        isTimerRequired,
        checkShares,
        CHECK_INTERVAL_MS,
      ),
    ];
  }

  return {
    createSubscriptions,
    handleFixes,
    getShareOptions,
    startSharing,
    stopSharing,
  };
}
