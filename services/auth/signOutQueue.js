import { createStoredRecord } from '../../stores/persistence.js';
import { isRefusal } from '../../utils/appError.js';
import { createSerialTask, logFailure } from '../../utils/asyncTasks.js';

/**
 * Sends sign-outs to the server, which revokes the token and stops the shares that it started.
 * After a sign-out made offline, the token waits in secure storage until the server is reached.
 */
export function createSignOutQueue({ device, createApiForToken }) {
  const record = createStoredRecord(device.secureStorage, 'signedOutTokens');
  const readTokens = async () => (await record.readData()) ?? [];

  async function addToken(token) {
    await record.writeData([...(await readTokens()), token]);
  }

  async function removeToken(revokedToken) {
    const tokens = (await readTokens()).filter((token) => token !== revokedToken);
    await (tokens.length > 0 ? record.writeData(tokens) : record.removeData());
  }

  async function revokeToken(token) {
    try {
      await createApiForToken(token).signOut();
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
  }

  const revokeAllTokens = createSerialTask(async () => {
    for (const token of await readTokens()) {
      await revokeToken(token);
      await removeToken(token);
    }
  });

  return { addToken, sendSignOuts: () => logFailure('Sending a sign-out', revokeAllTokens()) };
}
