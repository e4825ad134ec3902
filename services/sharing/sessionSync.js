import { removeEntry } from '../../stores/entries.js';
import { isRefusal } from '../../utils/appError.js';
import { createSerialTask, logFailure } from '../../utils/asyncTasks.js';
import { sendStop } from './sendStop.js';

/** Returns a function that sends the server every start and stop that it has not confirmed yet. */
export function createSessionSync({ stores, api, shares }) {
  const getPendingStops = () => stores.sharing.getState().pendingStopsByGroupId;
  const removeStop = (groupId) => removeEntry(stores.sharing, 'pendingStopsByGroupId', groupId);

  async function sendStart(groupId, { endsAtMs }) {
    // The user can stop or change the share while the request is in flight.
    const isUnchanged = () => shares.getShare(groupId)?.endsAtMs === endsAtMs;
    let session = null;
    try {
      const endsAt = endsAtMs === null ? null : new Date(endsAtMs).toISOString();
      session = await api.startSession(groupId, endsAt);
      if (isUnchanged()) {
        shares.confirmShare(groupId, session);
        removeStop(groupId);
      }
    } catch (error) {
      if (isRefusal(error) && isUnchanged()) {
        await shares.endShare(groupId);
      }
      throw error;
    } finally {
      if (getPendingStops()[groupId] && !shares.getShare(groupId)) {
        shares.queueStop(groupId, session?.id ?? null);
      }
    }
  }

  async function syncGroup(groupId) {
    const share = shares.getShare(groupId);
    if (share?.sessionId === null) {
      await sendStart(groupId, share);
    }

    const stop = getPendingStops()[groupId];
    if (stop) {
      const userId = stores.session.getState().user.id;
      shares.confirmStop(groupId, await sendStop(api, { userId, groupId, ...stop }));
      if (getPendingStops()[groupId] === stop) {
        removeStop(groupId);
      }
    }
  }

  return createSerialTask(async () => {
    const { isRunning } = stores.lifecycle.getState();
    if (!isRunning || stores.connection.getState().networkType === 'none') {
      return;
    }
    await shares.endExpiredShares();
    const { sharesByGroupId, pendingStopsByGroupId } = stores.sharing.getState();
    const groupIds = Object.keys({ ...sharesByGroupId, ...pendingStopsByGroupId });
    await Promise.all(
      groupIds.map((groupId) => logFailure('Syncing a share session', syncGroup(groupId))),
    );
  });
}
