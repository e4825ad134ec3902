import { MINUTE_MS } from '../../utils/timeUnits.js';
import { subscribeForegroundEntry } from '../storeEvents.js';
import { createPermissionService } from './permissions.js';
import { createLocationTracker } from './tracker.js';

const MAX_OWN_FIX_AGE_MS = 5 * MINUTE_MS;

/**
 * Turns the device's location updates into one ordered stream of fixes in server time.
 *
 * @param {object} dependencies
 * @param {(fixes: import('../../stores/index.js').Fix[]) => Promise<void>} dependencies.onFixes
 */
export function createLocationService({ device, stores, clock, onFixes }) {
  const permissions = createPermissionService({ device, stores });
  const tracker = createLocationTracker({
    device,
    stores,
    onFix: (fix) => handleFixes([fix]),
    refreshPermissions: permissions.refreshPermissions,
  });
  let lastDeviceTimestampMs = -Infinity;

  function selectNewFixes(deviceFixes) {
    // The last fix lies in the future after the device's clock was set back.
    const minTimestampMs = lastDeviceTimestampMs > Date.now() ? -Infinity : lastDeviceTimestampMs;
    return deviceFixes
      .filter((fix) => fix.timestampMs > minTimestampMs)
      .sort((first, second) => first.timestampMs - second.timestampMs);
  }

  function toServerFix(fix) {
    return { ...fix, timestampMs: clock.toServerTimeMs(Math.min(fix.timestampMs, Date.now())) };
  }

  // The own position is drawn without an age. It is not checked on a timer, because a stationary
  // phone can go without a new fix for long.
  function storeOwnFix(fix) {
    const isRecent = fix && clock.getTimeMs() - fix.timestampMs <= MAX_OWN_FIX_AGE_MS;
    stores.location.setState({ ownFix: isRecent ? fix : null });
  }

  /** Updates what may have changed while no location subscription was running. */
  function refreshLocationState() {
    storeOwnFix(stores.location.getState().ownFix);
    permissions.refreshPermissions();
  }

  async function handleFixes(deviceFixes) {
    const newFixes = selectNewFixes(deviceFixes);
    const fixes = newFixes.map(toServerFix);
    if (fixes.length > 0) {
      lastDeviceTimestampMs = newFixes.at(-1).timestampMs;
      storeOwnFix(fixes.at(-1));
    }
    await onFixes(fixes);
  }

  /** Keeps `ownFix` current, without a prompt, until the returned function is called. */
  function watchOwnPosition() {
    const addWatchers = (count) =>
      stores.location.setState(({ watcherCount }) => ({ watcherCount: watcherCount + count }));
    addWatchers(1);
    refreshLocationState();
    return () => addWatchers(-1);
  }

  function createSubscriptions() {
    return [
      subscribeForegroundEntry(stores, refreshLocationState),
      ...tracker.createSubscriptions(),
    ];
  }

  return {
    ...permissions,
    createSubscriptions,
    handleFixes,
    watchOwnPosition,
    updateSubscription: tracker.updateSubscription,
  };
}
