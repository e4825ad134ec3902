import { shallow } from 'zustand/vanilla/shallow';
import { hasShares } from '../../stores/selectors.js';
import { watchValue } from '../../stores/watchValue.js';
import { createSerialTask, logFailure } from '../../utils/asyncTasks.js';
import { logger } from '../../utils/logger.js';
import { SECOND_MS } from '../../utils/timeUnits.js';
import { getIndicatorText } from './indicatorText.js';
import { canReadLocation } from './permissions.js';

const WATCH_RETRY_DELAY_MS = 5 * SECOND_MS;

// A task cannot be restarted from the background, so neither permissions that could not be read nor
// location services that are off are a reason to stop it.
function isTaskPermitted(permissions) {
  return (
    permissions === null ||
    (permissions.foreground === 'granted' && permissions.background === 'granted')
  );
}

/**
 * Holds the app's single location subscription: the background task while sharing with background
 * permission, else a foreground watch while the app is visible and needs a position, else none.
 */
export function createLocationTracker({ device, stores, onFix, refreshPermissions }) {
  // The background task outlives the process, so at first its state is unknown (undefined).
  let taskIndicatorText;
  let unsubscribeWatch = null;
  let retryTimer = null;

  function getRequirements() {
    const { isRunning, isForeground } = stores.lifecycle.getState();
    const { permissions, watcherCount } = stores.location.getState();
    const isSharing = hasShares(stores.sharing.getState());
    return {
      isRunning,
      isForeground,
      isLocationAvailable: canReadLocation(permissions),
      needsTask: isSharing && isTaskPermitted(permissions),
      needsWatch: isForeground && (isSharing || watcherCount > 0),
      ...getIndicatorText(
        stores.sharing.getState().sharesByGroupId,
        stores.groups.getState().groupsById,
        isSharing && device.system.uses24HourClock(),
      ),
    };
  }

  function stopWatch() {
    clearTimeout(retryTimer);
    unsubscribeWatch?.();
    unsubscribeWatch = null;
  }

  // On iOS a watch delivers nothing after an error, so it is replaced.
  function handleWatchError(error) {
    logger.warn('The position watch failed', error);
    stopWatch();
    retryTimer = setTimeout(updateSubscription, WATCH_RETRY_DELAY_MS);
    refreshPermissions();
  }

  async function startWatch() {
    try {
      unsubscribeWatch ??= await device.location.watchPosition(onFix, handleWatchError);
    } catch (error) {
      handleWatchError(error);
    }
  }

  async function startTask(indicatorText) {
    if (!shallow(indicatorText, taskIndicatorText)) {
      await device.location.startBackgroundUpdates(indicatorText);
      taskIndicatorText = indicatorText;
    }
  }

  async function stopTask() {
    if (taskIndicatorText !== null) {
      taskIndicatorText = undefined;
      await device.location.stopBackgroundUpdates();
      taskIndicatorText = null;
    }
  }

  async function updateTask({ isForeground, isLocationAvailable, needsTask, title, body }) {
    if (!needsTask) {
      await stopTask();
    } else if (!isLocationAvailable) {
      // On Android a task that starts while location services are off never delivers a fix, so it
      // is started again once they are on.
      taskIndicatorText = undefined;
    } else if (isForeground) {
      // Android refuses to start a foreground service from the background.
      await startTask({ title, body });
    }
  }

  const updateSubscription = createSerialTask(async () => {
    const requirements = getRequirements();
    if (requirements.isRunning) {
      await logFailure('Updating the location task', updateTask(requirements));
    }

    const isTaskRunning = Boolean(taskIndicatorText);
    if (requirements.needsWatch && requirements.isLocationAvailable && !isTaskRunning) {
      await startWatch();
    } else {
      stopWatch();
    }
    stores.location.setState({ isTaskRunning });
  });

  function createSubscriptions() {
    const sourceStores = [stores.groups, stores.lifecycle, stores.location, stores.sharing];
    return [watchValue(sourceStores, getRequirements, updateSubscription)];
  }

  return { createSubscriptions, updateSubscription };
}
