import { subscribeForegroundEntry } from '../storeEvents.js';
import { createPermissionService } from './permissions.js';
import { createLocationTracker } from './tracker.js';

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

  async function handleFixes(deviceFixes) {
    const newFixes = selectNewFixes(deviceFixes);
    const fixes = newFixes.map(toServerFix);
    if (fixes.length > 0) {
      lastDeviceTimestampMs = newFixes.at(-1).timestampMs;
      stores.location.setState({ ownFix: fixes.at(-1) });
    }
    await onFixes(fixes);
  }

  /** Keeps `ownFix` current, without a prompt, until the returned function is called. */
  function watchOwnPosition() {
    const addWatchers = (count) =>
      stores.location.setState(({ watcherCount }) => ({ watcherCount: watcherCount + count }));
    addWatchers(1);
    permissions.refreshPermissions();
    return () => addWatchers(-1);
  }

  function createSubscriptions() {
    return [
      subscribeForegroundEntry(stores, permissions.refreshPermissions),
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
