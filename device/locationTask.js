import * as TaskManager from 'expo-task-manager';
import { logger } from '../utils/logger.js';
import { LOCATION_TASK_NAME, toFix } from './location.js';

/**
 * Call this while the entry module loads: the system can start the app without a screen to deliver
 * fixes, and an event for an undefined task unregisters the task.
 * @param {(fixes: import('./location.js').Fix[]) => Promise<void>} handleFixes
 */
export function defineLocationTask(handleFixes) {
  TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (error) {
      logger.warn('The background location task reported an error', error);
      return;
    }
    // Android runs timers in the background only while this handler is pending.
    await handleFixes(data.locations.map(toFix));
  });
}
