import { selectMember } from '../../stores/selectors.js';
import { isRefusal } from '../../utils/appError.js';
import { SECOND_MS } from '../../utils/timeUnits.js';

const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

async function findStoppedSessionId(api, { userId, groupId, stoppedAtMs }) {
  const session = selectMember(await api.getGroup(groupId), userId)?.shareSession;
  const isStopped =
    session?.state === 'active' &&
    Date.parse(session.startedAt) <= stoppedAtMs + CLOCK_TOLERANCE_MS;
  return isStopped ? session.id : null;
}

/**
 * Ends on the server the session that the user stopped, and never a newer one. Without a
 * `sessionId`, as after a lost response to the start, that session is found by its start time.
 * Resolves to the id of the ended session, or null. Rejects only when the stop must be sent again.
 */
export async function sendStop(api, stop) {
  try {
    const sessionId = stop.sessionId ?? (await findStoppedSessionId(api, stop));
    if (sessionId) {
      await api.stopSession(stop.groupId, sessionId);
    }
    return sessionId;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return null;
  }
}
