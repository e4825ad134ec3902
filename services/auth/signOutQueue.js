import { createStoredRecord } from '../../stores/persistence.js';
import { isRefusal } from '../../utils/appError.js';
import { createSerialTask, logFailure } from '../../utils/asyncTasks.js';
import { sendStop } from '../sharing/sendStop.js';

/**
 * @typedef {object} SignOut
 * @property {string} token
 * @property {string} userId
 * @property {Record<string, import('../../stores/index.js').PendingStop>} stopsByGroupId
 */

/**
 * Completes sign-outs on the server: stops the device's share sessions, then revokes its token.
 * A sign-out made offline waits in secure storage until the server can be reached.
 */
export function createSignOutQueue({ device, createApiForToken }) {
  const record = createStoredRecord(device.secureStorage, 'signOuts');
  const readSignOuts = async () => (await record.readData()) ?? [];

  /** @param {SignOut} signOut */
  async function addSignOut(signOut) {
    await record.writeData([...(await readSignOuts()), signOut]);
  }

  async function removeSignOut({ token }) {
    const signOuts = (await readSignOuts()).filter((signOut) => signOut.token !== token);
    await (signOuts.length > 0 ? record.writeData(signOuts) : record.removeData());
  }

  async function sendSignOut({ token, userId, stopsByGroupId }) {
    const api = createApiForToken(token);
    for (const [groupId, stop] of Object.entries(stopsByGroupId)) {
      await sendStop(api, { userId, groupId, ...stop });
    }
    try {
      await api.signOut();
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
  }

  const sendAllSignOuts = createSerialTask(async () => {
    for (const signOut of await readSignOuts()) {
      await sendSignOut(signOut);
      await removeSignOut(signOut);
    }
  });

  return { addSignOut, sendSignOuts: () => logFailure('Sending a sign-out', sendAllSignOuts()) };
}
